import { CREDIT_TOPICS, CREDITS } from '@/analysis/credits';
import { aboutStrings } from '@/i18n/en/about';

export const MODELS_PAGE_PATH = 'docs/models.md';
const HEADING = '## Credits';

/** Returns `page` with its last section, the credits, generated from `CREDITS`. */
export function replaceCreditsSection(page: string): string {
  const { creditTopics, unstatedLicence } = aboutStrings.about;
  const sections = CREDIT_TOPICS.map((topic) => {
    const items = CREDITS[topic].map(
      ({ licence, sources }) => `- **${licence ?? unstatedLicence}:** ${sources.join('; ')}\n`,
    );
    return `\n### ${creditTopics[topic]}\n\n${items.join('')}`;
  });
  const introduction =
    '`npm run generate:credits` writes this section from `src/analysis/credits.ts`, which the About screen shows. A name with a slash is a GitHub repository.';
  return `${page.split(HEADING)[0]}${HEADING}\n\n${introduction}\n${sections.join('')}`;
}
