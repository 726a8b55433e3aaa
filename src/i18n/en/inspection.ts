export const inspectionStrings = {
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
    sharePdf: 'Share full report as PDF',
  },
};
