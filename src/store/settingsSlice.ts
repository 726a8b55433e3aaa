import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createSettingsSchema, type Language, type Settings } from '@/domain/settings/settings';
import { saveSettings } from '@/services/storage/preferences';

import type { AppThunk } from './createStore';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createSettingsSchema('en').parse({}),
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
    settingsReset: (_settings, { payload: deviceLanguage }: PayloadAction<Language>) =>
      createSettingsSchema(deviceLanguage).parse({}),
  },
});

export const { settingsChanged, settingsReset } = settingsSlice.actions;

/** Applies `changes` immediately, and rejects when they could not be stored. */
export function changeSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, getState, { keyValueStorage }) => {
    dispatch(settingsChanged(changes));
    await saveSettings(keyValueStorage, getState().settings);
  };
}
