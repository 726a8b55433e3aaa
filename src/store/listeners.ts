import { createListenerMiddleware, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { i18n } from '@/i18n/i18n';
import type { AppResources, ServiceContext } from '@/services/context';
import { logError } from '@/services/diagnostics/errorLog';
import { updateNotifications } from '@/services/notifications/notifications';
import { deleteMediaFiles } from '@/services/storage/mediaFiles';
import { saveDrafts } from '@/services/storage/preferences';

import { appActivated } from './appActions';
import type { AppDispatch, RootState } from './createStore';
import { databaseApi, invalidateDatabaseQueries } from './databaseApi';
import { draftActions } from './draftsSlice';
import { settingsChanged } from './settingsSlice';
import { invalidateDeviceState, taskApi } from './taskApi';

const tasks = taskApi.endpoints;

const isDatabaseWrite = (action: UnknownAction) =>
  action.type === `${databaseApi.reducerPath}/executeMutation/fulfilled`;

/** The condition also follows the time, and the results of tasks that write to the database. */
const changesCondition = isAnyOf(
  appActivated,
  tasks.analyzeReport.matchFulfilled,
  tasks.restoreBackup.matchFulfilled,
);

const changesNotificationRules = isAnyOf(settingsChanged, tasks.requestPermission.matchFulfilled);

function affectsNotifications(action: UnknownAction): boolean {
  if (databaseApi.endpoints.saveNote.matchFulfilled(action)) return false;
  return isDatabaseWrite(action) || changesCondition(action) || changesNotificationRules(action);
}

/** Creates the side effects that follow store actions. A failed effect is logged, not thrown. */
export function createListeners(resources: AppResources) {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>({
    onError: (error) => logError('run store listener', error),
  });
  const createContext = ({ settings }: RootState): ServiceContext => ({ ...resources, settings });

  startListening({
    predicate: (_action, state, previous) => state.settings.language !== previous.settings.language,
    effect: async (_action, api) => {
      await i18n.changeLanguage(api.getState().settings.language);
    },
  });

  startListening({
    predicate: (_action, state, previous) => state.drafts !== previous.drafts,
    effect: async (action, api) => {
      const previousPhotos = api.getOriginalState().drafts.flatMap((draft) => draft.photos);
      const { drafts } = api.getState();
      await saveDrafts(resources.keyValueStorage, drafts);
      if (draftActions.draftSubmitted.match(action)) return;

      const keptIds = drafts.flatMap((draft) => draft.photos).map((photo) => photo.id);
      const removedPhotos = previousPhotos.filter((photo) => !keptIds.includes(photo.id));
      await deleteMediaFiles(resources.fileStorage, removedPhotos);
    },
  });

  startListening({
    predicate: (action, state, previous) =>
      changesCondition(action) ||
      state.settings.alertThresholdMm !== previous.settings.alertThresholdMm,
    effect: (_action, api) => {
      api.dispatch(invalidateDatabaseQueries());
    },
  });

  startListening({
    matcher: isAnyOf(appActivated, tasks.requestPermission.matchFulfilled),
    effect: (_action, api) => {
      api.dispatch(invalidateDeviceState());
    },
  });

  startListening({
    predicate: affectsNotifications,
    effect: async (_action, api) => {
      await updateNotifications(createContext(api.getState()));
      api.dispatch(invalidateDeviceState());
    },
  });

  return middleware;
}
