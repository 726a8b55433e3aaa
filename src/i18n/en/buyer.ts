export const buyerStrings = {
  inspection: {
    title: 'Full inspection',
    resume: 'Resume inspection',
    latest: 'Last full inspection',
    introTitle: 'Every check in one visit',
    intro: 'It takes about ten minutes. You can skip a step, or stop and pick it up later.',
    start: 'Start inspection',
    stepHints: {
      engine: '15 seconds of idle, with the hood open',
      paint: 'A walk around the car with the camera',
      tire: 'One close photo of each tread',
    },
    progress: '{{doneCount}} of {{total}} checks done',
    nextStep: 'Next: {{check}}',
    preparations: {
      engine:
        'Let the engine warm up and idle. Open the hood, and ask everyone to keep quiet for a moment.',
      paint:
        'Shade or an overcast sky shows damage best. Wipe off dirt and water, which can hide scratches.',
      tire: 'Turn the steering wheel to one side to expose the front treads. Switch the engine off before you crouch by the wheels.',
    },
    skip: 'Skip this step',
    skipped: 'Skipped',
    finish: 'See the summary',
    summaryTitle: 'Inspection summary',
    verdicts: {
      ok: 'Nothing found in any check',
      attention: 'Some things need a closer look',
      urgent: 'Something needs urgent care',
      partial: 'Nothing found so far',
      unchecked: 'No check was run',
    },
    sharePdf: 'Share full report as PDF',
  },
  compare: {
    title: 'Compare',
    choose: 'Choose two or three vehicles',
    chooseMessage: 'Their latest results appear side by side.',
    latestResults: 'Latest results',
    lowestTread: 'Lowest tread',
    tiresToReplace: 'Tires to replace',
    wornCount: '{{wornCount}} of {{checkedCount}}',
    zoneCount: '{{checkedCount}} of {{totalCount}} zones',
    noEngine: 'No engine',
    runCheck: {
      engine: 'Check the engine of {{nickname}}',
      paint: 'Check the paint of {{nickname}}',
      tire: 'Check the tires of {{nickname}}',
    },
  },
  seller: {
    title: 'Ask the seller of {{nickname}}',
    questions: {
      knock:
        'The engine may be knocking. Has it ever run low on oil, and can my mechanic hear it before I buy?',
      belt: 'When were the drive belt and its tensioner last replaced?',
      bearing: 'Have the alternator, water pump or any pulleys been replaced?',
      valve: 'The valves may be tapping. Can I see the oil change records?',
      misfire: 'Has the engine light been on, and when were the spark plugs and coils changed?',
      wornTires:
        'Some tires need replacing. Will you fit new ones, or take their cost off the price?',
      alignment:
        'A tire is worn on one side. When was the wheel alignment last checked, and has the suspension been repaired?',
      pressure: 'The wear suggests the wrong tire pressure. Does any tire lose air?',
      scratch: 'Does the price allow for the scratches?',
      deepScratch: 'A scratch goes through the paint. How old is it, and has it started to rust?',
      dent: 'How did the dent happen? Has the car had an accident or an insurance claim?',
      chip: 'Have the paint chips been touched up, and is there rust under them?',
      aging: 'Has the car been kept outside, and has any panel been resprayed?',
    },
  },
};
