import pLimit from 'p-limit';

/** Runs one change at a time, so that a slow update cannot undo a later update or a deletion. */
export const enqueueNotificationChange = pLimit(1);
