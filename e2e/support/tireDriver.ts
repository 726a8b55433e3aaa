import type { Page } from '@playwright/test';

/** Presses the coin handle `name` and moves it down by `distance` points, without releasing it. */
export async function holdHandle(page: Page, name: string, distance: number) {
  const handle = page.getByRole('slider', { name });
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error(`handle "${name}" is not visible`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distance, { steps: 18 });
}

export async function dragHandle(page: Page, name: string, distance: number) {
  await holdHandle(page, name, distance);
  await page.mouse.up();
}
