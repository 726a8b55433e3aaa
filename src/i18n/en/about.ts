export const aboutStrings = {
  about: {
    title: 'About Tappet',
    subtitle: 'Accuracy, limits and credits',
    version: 'Version {{version}}',
    accuracyTitle: 'How accurate is it?',
    method:
      'The paint figures come from public photos that the app had not learned from. For the engine and tires, we tested trial versions that learned from only part of the public data; the app learned from all of it. Your phone, car and light can give different results.',
    figures: {
      faultRecall: 'Faulty engines whose fault it names',
      unseenSourceFaultRecall: 'The same, on recordings from an unfamiliar source',
      healthySpecificity: 'Normal engines with no false alarm',
      damageRecall: 'Photos of damage in which it finds some',
      boxPrecision: 'Marks on those photos that are right',
      cleanFalsePositiveRate: 'Undamaged photos with a false mark',
      depthError: 'Average error in tread depth',
      unsafeRecall: 'Unsafe tires that it says to replace',
      wornAsOkRate: 'Worn tires wrongly shown as OK',
    },
    figureDetail: '{{sampleCount}} tested · 95% confidence range {{range}}',
    limits: {
      engine:
        'For your phone, the lower figure is the safer guide; knocking in particular was missed in unfamiliar recordings. No mechanic is known to have confirmed the faults in the test recordings. There were too few with valve tapping or a misfire to say how well those are heard.',
      paint:
        'Small scratches and shallow dents are often missed. Stone chips are often missed or shown as another kind of damage. A reflection can be taken for damage. Chips, scratch depth and the aging score have been checked almost only on simulated damage.',
      tire: 'To be on the safe side, a photo often asks you to measure, even when the tread is deep. The measured test photos were published with enhanced contrast. Depth from an ordinary photo, and which side is worn, have not been checked against a gauge. The coin measurement has been scored only on computer-drawn pictures. When it matters, use a gauge.',
    },
    creditsTitle: 'Credits',
    unstatedLicence: 'No licence stated',
    creditTopics: {
      engine: 'Engine recordings',
      paint: 'Paint photos',
      tire: 'Tire photos',
      models: 'Starting point of the photo models',
      software: 'Software and fonts',
    },
  },
};
