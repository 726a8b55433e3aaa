import { readFileSync } from 'node:fs';

import { MODELS_PAGE_PATH, replaceCreditsSection } from '../creditsSection';

it('keeps the credits of the models page equal to those of the About screen', () => {
  const page = readFileSync(MODELS_PAGE_PATH, 'utf8');
  expect(page).toBe(replaceCreditsSection(page));
});

it('keeps the text before the credits', () => {
  expect(replaceCreditsSection('# Models\n\n## Credits\n\nStale')).toMatch(
    /^# Models\n\n## Credits/,
  );
});
