import type { Page } from '@playwright/test';

import { sizes } from '@/theme/tokens';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab', 'textbox'] as const;

async function findControlProblems(page: Page): Promise<string[]> {
  const problems: string[] = [];
  for (const role of CONTROL_ROLES) {
    const unlabelledCount = await page.getByRole(role, { name: /^$/ }).count();
    if (unlabelledCount > 0) problems.push(`${unlabelledCount} × ${role} without a label`);
    const undersizedLabels = await page
      .getByRole(role)
      .evaluateAll(
        (controls: HTMLElement[], minSize) =>
          controls
            .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
            .map((control) => control.ariaLabel ?? control.innerText),
        sizes.touchTarget,
      );
    problems.push(...undersizedLabels.map((label) => `${role} "${label}" is too small`));
  }
  return problems;
}

function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const problems: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement?.closest('[aria-hidden="true"]')) continue;
      for (const { 0: word, index } of (node as Text).data.matchAll(/\w+/g)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) problems.push(`"${word}" breaks across lines`);
      }
    }
    return problems;
  });
}

/** Lists unlabelled and undersized controls, and words that are wider than their column. */
export async function findLayoutProblems(page: Page): Promise<string[]> {
  return [...(await findControlProblems(page)), ...(await findBrokenWords(page))];
}
