export const inspectionStrings = {
  inspection: {
    title: 'Full inspection',
    resume: 'Resume inspection',
    latest: 'Last full inspection',
    introTitle: 'Every check in one visit',
    intro: 'It takes about twenty minutes. You can skip a step, or stop and pick it up later.',
    start: 'Start inspection',
    stepHints: {
      engine: '15 seconds of idle, with the hood open',
      paint: 'A walk around the car with the camera',
      tire: 'One close photo of each tread',
      checklist: 'What only you can see, smell and feel',
    },
    progress: '{{doneCount}} of {{total}} checks done',
    nextStep: 'Next: {{check}}',
    preparations: {
      engine:
        'Let the engine warm up and idle. Open the hood, and ask everyone to keep quiet for a moment.',
      paint:
        'Shade or an overcast sky shows damage best. Wipe off dirt and water, which can hide scratches.',
      tire: 'Turn the steering wheel to one side to expose the front treads. Switch the engine off before you crouch by the wheels.',
      checklist:
        'Bring a tissue and a flashlight. Let the engine cool before you touch anything under the hood.',
    },
    skip: 'Skip this step',
    skipped: 'Skipped',
    doNow: 'Do it now',
    draftKept: 'Started, but not analysed yet',
    unfinished: 'Unfinished',
    correctOdometer: 'Correct the odometer',
    correctOdometerHint: 'The reports of this inspection get the corrected reading too.',
    cancel: 'Cancel inspection',
    delete: 'Delete inspection',
    keep: 'Keep it',
    cancelMessage: 'Its engine, paint and tire reports stay in History, as separate checks.',
    deletedAnswers_one: 'Your {{count}} checklist answer is deleted, with its note and photo.',
    deletedAnswers_other:
      'Your {{count}} checklist answers are deleted, with their notes and photos.',
    deletedDraftItems_one: '{{count}} photo or reading that is not analysed yet is deleted.',
    deletedDraftItems_other: '{{count}} photos or readings that are not analysed yet are deleted.',
    expiredTitle: 'Started on {{date}}',
    expiredMessage:
      'After {{dayCount}} days, a new check would get the wrong odometer reading. Start again, and this inspection stays in History.',
    restart: 'Start again',
    finish: 'See the summary',
    summaryTitle: 'Inspection summary',
  },
  checklist: {
    title: 'Checklist',
    start: 'Open the checklist',
    finish: 'Done',
    progress: '{{answeredCount}} of {{totalCount}} answered',
    fineCount: '{{fineCount}} of {{totalCount}} fine',
    problemCount: '{{problemCount}} problems',
    choices: { fine: 'Fine', problem: 'Problem', skip: 'Skip' },
    note: 'Note',
    noteHint: 'What did you notice, and where?',
    photoOf: 'Your photo: {{item}}',
    skipTitle: 'Skip this item?',
    skipMessage: 'Your answer is deleted, with its note and photo.',
    hints: {
      warningLights:
        'They should light up when you switch the car on, and go out once it is running.',
      leaks: 'Look under the car and the hood for drips, wet patches or fresh stains.',
      oil: 'With the engine off, the dipstick should read between its marks, with no milky film under the cap.',
      coolant:
        'It should be clear and between the marks on the tank; never open the cap while it is hot.',
      exhaustSmoke:
        'Outdoors and once warm, a short rev should give no blue, black or thick white smoke.',
      rust: 'Look along the sills, wheel arches and door bottoms for bubbles or flaking metal.',
      panelGaps:
        'Gaps and paint shades should match left and right, or a panel may have been replaced.',
      damp: 'Feel under the floor mats and the trunk lining for moisture, silt or a musty smell.',
      brakes:
        'On a quiet road, the car should stop straight, without a shudder or a grinding noise.',
      steering:
        'The car should run straight on a level road, and turn fully both ways without knocking.',
      gearbox: 'Every gear, reverse included, should engage without a crunch, a jolt or slipping.',
      papers: "The VIN on the car should match the papers, and the name on them the seller's ID.",
      charging:
        'The battery should show no warning and, if the car plugs in, charge from an undamaged port.',
      pressure: "With the tires cold, compare each with the label in the driver's door frame.",
      sidewalls: 'Look around each tire for bulges, cuts and cracks.',
      fluids:
        'Once the car has cooled, every tank under the hood, and any dipstick, should read between its marks.',
      lights: 'Walk around with the headlights and hazards on, and have someone press the brake.',
      wipers: 'With the washers on, the blades should clear the glass without streaks.',
    },
  },
};
