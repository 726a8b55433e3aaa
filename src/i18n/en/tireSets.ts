export const tireSetsStrings = {
  tireChange: {
    title: 'Tire changes',
    subtitle: 'Rotation, new tires or a seasonal swap',
    intro: 'Record a change, and wear estimates follow each tire to its new position.',
    kind: 'Kind of change',
    kinds: { rotation: 'Rotation', replacement: 'New tires', swap: 'Seasonal' },
    pattern: 'Rotation pattern',
    patterns: {
      frontToRear: { name: 'Front to rear', description: 'Each tire stays on its side' },
      forwardCross: {
        name: 'Forward cross',
        description: 'Fronts go straight back; rears cross to the front',
      },
      rearwardCross: {
        name: 'Rearward cross',
        description: 'Rears go straight forward; fronts cross to the rear',
      },
      cross: { name: 'X pattern', description: 'Each tire moves to the opposite corner' },
    },
    choosePositions: 'Which tires are new?',
    firstSwap: 'The four tires on the car go into storage, and your other set goes on.',
    laterSwap:
      'Your stored set goes back on, each tire where it last was. The four on the car go into storage.',
    odometer: 'Odometer at the change',
    beforeLastCheck: 'Done before the last check',
    lastCheck: 'Tires were last checked on {{date}}',
    save: 'Save tire change',
    saved: 'Tire change saved',
    earlier: 'Earlier changes',
    undo: 'Undo',
    undoTitle: 'Undo this tire change?',
    undoMessage: 'Wear estimates will treat the tires as if they had not moved.',
  },
};
