import { createAction } from '@reduxjs/toolkit';

/** The app returned to the foreground, possibly from the system settings. */
export const appActivated = createAction('app/activated', () => ({ payload: Date.now() }));
