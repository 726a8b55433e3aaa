export const buyerStrings = {
  compare: {
    title: 'Compare',
    choose: 'Choose two or three vehicles',
    chooseMessage: 'Their latest results appear side by side.',
    latestResults: 'Latest results',
    lowestTread: 'Lowest tread',
    tiresToReplace: 'Tires to replace',
    wornCount: '{{wornCount}} of {{checkedCount}}',
    uncheckedTires_one: '{{count}} tire not checked',
    uncheckedTires_other: '{{count}} tires not checked',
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
      oldTires:
        'The tires are six years old or more. Will you replace them, or take that off the price?',
      checklistProblem: 'Did you know about this problem, and has a mechanic looked at it?',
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
