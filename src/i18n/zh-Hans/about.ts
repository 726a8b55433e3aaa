import type { aboutStrings as english } from '../en/about';
import type { Translation } from '../translation';

export const aboutStrings: Translation<typeof english> = {
  about: {
    title: '关于',
    subtitle: '准确度、局限与致谢',
    version: '版本 {{version}}',
    accuracyTitle: '准确度如何？',
    creditsTitle: '致谢',
    method: '',
    limits: { engine: '', paint: '', tire: '' },
    credits: {
      engine: { title: '', text: '' },
      paint: { title: '', text: '' },
      tire: { title: '', text: '' },
      models: { title: '', text: '' },
      software: { title: '', text: '' },
    },
  },
};
