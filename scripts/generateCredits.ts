import { readFileSync, writeFileSync } from 'node:fs';

import { MODELS_PAGE_PATH, replaceCreditsSection } from './credits/creditsSection';

writeFileSync(MODELS_PAGE_PATH, replaceCreditsSection(readFileSync(MODELS_PAGE_PATH, 'utf8')));
