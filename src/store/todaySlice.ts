import { createSlice } from '@reduxjs/toolkit';
import { startOfDay } from 'date-fns/startOfDay';

import { appActivated } from './appActions';

/** The start of the current day. Screens that say "Today" render again when it changes. */
export const todaySlice = createSlice({
  name: 'today',
  initialState: () => startOfDay(Date.now()).getTime(),
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(appActivated, (_today, { payload: now }) => startOfDay(now).getTime());
  },
});
