export const aboutStrings = {
  about: {
    title: 'About Tappet',
    subtitle: 'Accuracy, limits and credits',
    version: 'Version {{version}}',
    accuracyTitle: 'How accurate is it?',
    creditsTitle: 'Credits',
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
