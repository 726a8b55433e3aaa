export const notificationsStrings = {
  notifications: {
    channelName: 'Tire alerts and reminders',
    tireAlert: '{{nickname}}: {{tires}}',
    reminderTitle: 'Time to check {{nickname}} again',
    reminders: {
      routine: {
        engine: 'The engine check is due.',
        paint: 'The paint check is due.',
        tire: 'The tire check is due.',
      },
      defect: {
        engine: 'The engine had a fault last time. See whether it has changed.',
        paint: 'The paint has damage. See whether it has changed.',
        tire: 'A tire needs attention. See whether it has changed.',
      },
    },
  },
};
