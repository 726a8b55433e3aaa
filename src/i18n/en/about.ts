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
    credits: {
      engine: {
        title: 'Engine recordings',
        text: 'Public collections on GitHub by AwaisSabit, santifonttt, KaroDievas (MIT) and others, many with no stated licence; ESC-50 by Karol Piczak, and Freesound contributors (CC0, CC BY).',
      },
      paint: {
        title: 'Paint photos',
        text: 'Public collections on GitHub by heliyahasani and Hacksutates (CC BY 4.0), dsmlr and others, some with no stated licence; Roboflow sets by het-m73ej, agni-4nqn3, cardetecion and others; Humans in the Loop (CC0); NCAT12-DET by Gyimah and others; Open Images and COCO photographers (CC BY, CC BY-SA 2.0).',
      },
      tire: {
        title: 'Tire photos',
        text: 'Smart Tire Analyzer by Markes10 (MIT). TyreNet by Pathmanaban P, Abishek C, Kousik Muthayala Sai, Karthick S and Aakash S (CC BY 4.0).',
      },
      models: {
        title: 'Models',
        text: 'The photo models start from SSDLite MobileNetV2 by Google (Apache 2.0).',
      },
      software: {
        title: 'Software and fonts',
        text: 'React Native, Expo and Ionicons (MIT); LiteRT (Apache 2.0); Raleway and DM Sans (SIL Open Font License).',
      },
    },
  },
};
