export const errorsStrings = {
  errors: {
    RECORDING_TOO_SHORT: {
      title: 'Recording too short',
      text: 'We need at least 10 seconds. Record again and wait for the mark on the ring.',
    },
    RECORDING_SILENT: {
      title: 'The recording is silent',
      text: 'Check that the engine is running and nothing covers the microphone.',
    },
    ENGINE_NOT_FOUND: {
      title: "We couldn't hear an engine",
      text: 'Hold the phone near the open engine bay, away from talking, music and wind.',
    },
    TREAD_NOT_FOUND: {
      title: 'Tread not found',
      text: 'Fill the frame with the part of the tire that touches the road.',
    },
    CAR_NOT_FOUND: {
      title: 'No car body found',
      text: "Fill the photo with a painted panel, from about an arm's length.",
    },
    COIN_NOT_FOUND: {
      title: "We couldn't find the coin",
      text: 'Drag the dots onto its rim and the top of the tread, or take the photo again.',
    },
    COIN_TOO_SMALL: {
      title: 'The coin is too small',
      text: 'Move closer, until the coin fills about half of the frame.',
    },
    COIN_VIEW_TOO_STEEP: {
      title: 'The view is too steep',
      text: 'Lower the phone until it looks straight at the face of the coin, from just above the tread.',
    },
    MEDIA_UNREADABLE: {
      title: "We couldn't read this file",
      text: "It is damaged, or in a format that this phone can't open.",
    },
    MEDIA_MISSING: {
      title: 'The file is missing',
      text: 'The photo or recording is no longer on this phone. Please take it again.',
    },
    PHOTO_TOO_LARGE: {
      title: 'This photo is too large',
      text: 'Choose one of 250 megapixels or less.',
    },
    PHOTO_DUPLICATE: {
      title: 'Already added',
      text: 'This photo has been used before. Choose another one.',
    },
    MODEL_FAILED: {
      title: "The analysis didn't finish",
      text: 'What was already saved is safe. Try again, or restart Tappet if it keeps happening.',
    },
    MICROPHONE_UNAVAILABLE: {
      title: 'The microphone is busy',
      text: 'End any call or other recording, then try again.',
    },
    LOW_STORAGE: {
      title: 'Not enough storage',
      text: 'A check needs 50 MB free. Delete old reports or other files, then try again.',
    },
    INTERRUPTED: {
      title: 'The analysis was interrupted',
      text: 'Tappet closed before it finished. What you captured is saved.',
    },
    VIN_LOOKUP_UNREACHABLE: {
      title: 'No connection',
      text: 'Lookup needs internet. Enter details manually',
    },
    VIN_SERVICE_UNAVAILABLE: {
      title: 'The lookup service is unavailable',
      text: 'Try again later, or enter details manually',
    },
    VIN_NOT_FOUND: { title: 'No match', text: "We couldn't find this VIN. Enter details manually" },
    BACKUP_DAMAGED: {
      title: 'This backup is damaged',
      text: 'It may not have finished copying. Copy it again. Nothing was changed.',
    },
    BACKUP_ENCRYPTED: {
      title: 'This file is password-protected',
      text: 'Unzip it with its password, then zip it again without one. Nothing was changed.',
    },
    BACKUP_FOREIGN: {
      title: "This isn't a Tappet backup",
      text: 'Choose a file made with Export backup. Nothing was changed.',
    },
    BACKUP_NEWER_VERSION: {
      title: 'This backup is from a newer Tappet',
      text: 'Update the app, then restore it again. Nothing was changed.',
    },
    BACKUP_UNSAFE_ENTRY: {
      title: "This backup isn't safe to restore",
      text: "It would put a file outside Tappet's photos and recordings. Nothing was changed.",
    },
    BACKUP_EXCEEDS_STORAGE: {
      title: 'Not enough storage for this backup',
      text: 'Free up some space, then try again. Nothing was changed.',
    },
    DATABASE_DAMAGED: {
      title: 'The file with your reports is damaged',
      text: 'Restore a backup to get them back. The damaged file and your photos stay on this phone.',
    },
    DATABASE_EMPTY: {
      title: 'The file with your reports is empty',
      text: 'Your photos and recordings are still here. Restore a backup to get their reports back.',
    },
    DATABASE_NEWER_VERSION: {
      title: 'Your data is from a newer Tappet',
      text: 'Update the app to open it. If you restore a backup instead, Tappet shows only what is in that backup.',
    },
    CANCELLED: { title: 'Cancelled', text: 'Nothing was changed.' },
    UNKNOWN: {
      title: "That didn't work",
      text: 'Please try again. If it keeps happening, check that the phone has free storage.',
    },
  },
  vinMakeOnly: {
    title: 'Only the make was found',
    text: 'Enter the model and year yourself. The US database lacks many cars sold elsewhere.',
  },
  crash: {
    title: "This screen couldn't be shown",
    message:
      'Your vehicles and reports are safe. If it happens again, the error log can help us fix it.',
    back: 'Back to the garage',
  },
  errorLog: {
    title: 'Something not working?',
    description:
      'Tappet keeps a short list of recent errors on this phone. It goes nowhere unless you share it.',
    privacy: 'The log holds no VIN, name, note, photo or recording.',
    share: 'Share error log',
    empty: 'No errors have been recorded.',
  },
};
