export const settingsStrings = {
  settings: {
    title: 'Settings',
    subtitle: 'Everything stays on this phone',
    sections: {
      general: 'General',
      alerts: 'Alerts',
      permissions: 'Permissions',
      data: 'Your data',
    },
    language: 'Language',
    depthUnit: 'Depth unit',
    depthUnits: { mm: 'mm', '32nds': '1/32 in' },
    threshold: 'Replacement alert',
    thresholdHint: 'Tread below this reads “Replace soon”',
    lowerThreshold: 'Lower the alert depth',
    raiseThreshold: 'Raise the alert depth',
    reminders: 'Reminders',
    remindersHint: "Worn tire alerts, and when it's time to check again",
    remindersBlocked: "Notifications are off for Tappet, so reminders can't reach you.",
    permissions: { camera: 'Camera', microphone: 'Microphone', notifications: 'Notifications' },
    permissionStatuses: { granted: 'Allowed', denied: 'Off', undetermined: 'Not asked' },
    openSystemSettings: 'Open system settings',
    deleteAll: 'Delete all data',
    deleteAllSteps: {
      first: {
        title: 'Delete all data?',
        message:
          'Every vehicle, report, photo, recording and setting will be removed from this phone.',
        confirm: 'Continue',
      },
      second: {
        title: "This can't be undone",
        message:
          'There is no copy in the cloud. Without a backup file, your data is gone for good.',
        confirm: 'Delete everything',
      },
    },
  },
  backup: {
    export: 'Export backup',
    exportHint: 'One file, also for a new phone',
    restore: 'Restore backup',
    restoreHint: 'Adds to what is already here',
    exporting: 'Creating backup',
    restoring: 'Restoring backup',
    restoredTitle: 'Backup restored',
    restoredMessage: 'Vehicles added: {{vehicleCount}}. Reports added: {{reportCount}}.',
  },
  recovery: {
    title: "We couldn't open your data",
    message:
      'Nothing has been deleted. Free up some storage or restart the phone, then try again. Reinstalling Tappet erases its data, so do that only if you have a backup.',
  },
};
