export const tireStrings = {
  tire: {
    positions: {
      FL: 'Front left',
      FR: 'Front right',
      RL: 'Rear left',
      RR: 'Rear right',
      spare: 'Spare',
    },
    shortPositions: { FL: 'FL', FR: 'FR', RL: 'RL', RR: 'RR', spare: 'Spare' },
    zones: { inner: 'Inner', center: 'Center', outer: 'Outer' },
    safetyLevels: { good: 'Good', fair: 'Fair', 'replace soon': 'Replace soon', unsafe: 'Unsafe' },
    allGood: 'Tread looks good',
    verdicts: {
      uncertain_one: 'Measure {{count}} tire to be sure',
      uncertain_other: 'Measure {{count}} tires to be sure',
      good_one: '{{count}} tire looks good',
      good_other: '{{count}} tires look good',
      fair_one: 'Keep an eye on {{count}} tire',
      fair_other: 'Keep an eye on {{count}} tires',
      'replace soon_one': 'Replace {{count}} tire soon',
      'replace soon_other': 'Replace {{count}} tires soon',
      unsafe_one: '{{count}} tire is unsafe',
      unsafe_other: '{{count}} tires are unsafe',
    },
    advice: {
      good: 'This covers tread depth only. Also look for cracks and bulges, and check the pressure monthly.',
      fair: 'Grip on wet roads is starting to drop. Check again in a couple of months.',
      'replace soon': 'Plan new tires in the next few weeks, and leave extra distance in the rain.',
      unsafe:
        'The tread is below the 1.6 mm limit. It has little grip in the rain. Replace the tire before you drive on.',
    },
    uniformities: {
      even: 'Even wear',
      'inner wear': 'Inner wear',
      'outer wear': 'Outer wear',
      'center wear': 'Center wear',
      'edge wear': 'Edge wear',
    },
    wearCauses: {
      'inner wear': 'Wear on the inner side points to wheel alignment or worn suspension.',
      'outer wear': 'Wear on the outer side points to wheel alignment or hard cornering.',
      'center wear': 'Wear in the middle points to too much pressure.',
      'edge wear': 'Wear on both edges points to too little pressure.',
    },
    uncertainTires_one:
      '{{positions}}: the photo leaves it in doubt. Confirm with a gauge or coin.',
    uncertainTires_other:
      '{{positions}}: the photos leave them in doubt. Confirm with a gauge or coin.',
    partialDepth: '{{depth}} ({{checkedCount}}\u00a0of\u00a0{{totalCount}})',
    limit: 'Limit',
    newDepth: 'New',
    distanceLeft: 'Distance left',
    aboutDistance: 'About {{distance}}',
    notEnoughHistory: 'Not enough history',
    replaceNow: 'Replace now',
    interval: 'Likely range (80%)',
    measuredWith: 'Measured with',
    gauge: 'Tread gauge',
    photo: 'Photo of the tread: {{position}}',
    gaugeRequest:
      'A photo is only an estimate, and this tread could be as low as {{depth}}. Please check it by hand.',
    confirmWithGauge: 'Confirm with a gauge or coin',
    correctWithGauge: 'Correct with gauge values',
  },
  gauge: {
    title: '{{position}}: gauge values',
    gaugeTitle: 'With a gauge',
    gaugeSteps:
      'Push the pin to the bottom of a main groove, away from the raised wear bars. Measure the inner, center and outer grooves.',
    coinTitle: 'With a coin',
    coinSteps:
      'Stand any coin in the groove and mark the top of the tread with your thumbnail. Hold it against a ruler. Tread that is level with the wear bars is worn out.',
  },
};
