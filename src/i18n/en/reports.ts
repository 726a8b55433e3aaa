export const reportsStrings = {
  report: {
    titles: { engine: 'Engine report', paint: 'Paint report', tire: 'Tire report' },
    analyzingTitle: 'Analysing',
    analyzingMessage: 'This happens on your phone and takes a moment.',
    stillAnalyzingTitle: 'Still analysing',
    stillAnalyzingMessage:
      'This is taking longer than usual. You can leave this screen: the report will be in History.',
    whatToDo: 'What to do',
    note: 'Note',
    addNote: 'Add a note',
    editNote: 'Edit note',
    noteHint: 'What you noticed, or what the mechanic said',
    delete: 'Delete report',
    deleteTitle: 'Delete this report?',
    deleteMessage: "Its photos or recording are deleted too. This can't be undone.",
  },
  changes: {
    title: 'Since {{date}}',
    none: 'Nothing is new or worse.',
    engine: {
      new: '{{issue}} is new',
      worse: '{{issue}} is worse',
      better: '{{issue}} is fainter',
      gone: '{{issue}} is no longer heard',
    },
    paint: {
      first: '{{damage}}, on the first check there',
      new: '{{damage}}, not seen before',
      worse: '{{damage}}, worse than before',
      dismissedBefore: '{{damage}}. You dismissed this before',
    },
    treadLost: '{{position}} lost {{depth}}',
    treadGained:
      '{{position}} reads {{depth}} deeper. If it was moved or replaced, record a tire change.',
  },
};
