import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { AppResources } from '@/services/context';

import { databaseApi } from './databaseApi';
import { draftsSlice } from './draftsSlice';
import { createListeners } from './listeners';
import { settingsSlice } from './settingsSlice';
import { taskApi } from './taskApi';
import { todaySlice } from './todaySlice';

const rootReducer = combineSlices(settingsSlice, draftsSlice, todaySlice, databaseApi, taskApi);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppResources, UnknownAction>;
export type AppThunk = ThunkAction<Promise<void>, RootState, AppResources, UnknownAction>;
export type AppStore = ReturnType<typeof createStore>;

export function createStore(
  resources: AppResources,
  preloadedState: Pick<RootState, 'settings' | 'drafts'>,
) {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: resources },
        // These development checks traverse every cached report on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(resources))
        .concat(databaseApi.middleware, taskApi.middleware),
  });
}
