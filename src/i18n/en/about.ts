export const aboutStrings = {
  about: {
    title: 'About Tappet',
    subtitle: 'Accuracy, limits and credits',
    version: 'Version {{version}}',
    accuracyTitle: 'How accurate is it?',
    creditsTitle: 'Credits',
  },
};
