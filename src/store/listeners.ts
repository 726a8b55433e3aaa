import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { i18n } from '@/i18n/i18n';
import type { AppResources, ServiceContext } from '@/services/context';
import { logError } from '@/services/diagnostics/errorLog';
import { updateReminders, updateTireAlert } from '@/services/notifications/notifications';
import { deleteMediaFiles } from '@/services/storage/mediaFiles';
import { saveDrafts } from '@/services/storage/preferences';

import { appActivated } from './appActions';
import type { AppDispatch, RootState } from './createStore';
import { databaseApi, invalidateDatabaseQueries } from './databaseApi';
import { draftActions } from './draftsSlice';
import { settingsChanged } from './settingsSlice';
import { invalidateDeviceState, taskApi } from './taskApi';

const writes = databaseApi.endpoints;
const tasks = taskApi.endpoints;

const affectsReminders = isAnyOf(
  appActivated,
  settingsChanged,
  tasks.requestPermission.matchFulfilled,
  tasks.analyzeReport.matchFulfilled,
  tasks.restoreBackup.matchFulfilled,
  writes.saveVehicle.matchFulfilled,
  writes.deleteReport.matchFulfilled,
  writes.saveGaugeReading.matchFulfilled,
  writes.setFindingDismissed.matchFulfilled,
  writes.addUserFinding.matchFulfilled,
  writes.recordTireChange.matchFulfilled,
  writes.undoTireChange.matchFulfilled,
);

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
    matcher: tasks.analyzeReport.matchFulfilled,
    effect: async ({ meta }, api) => {
      api.dispatch(invalidateDatabaseQueries());
      await updateTireAlert(createContext(api.getState()), meta.arg.originalArgs.reportId);
    },
  });

  startListening({
    predicate: (action, state, previous) =>
      tasks.restoreBackup.matchFulfilled(action) ||
      state.settings.alertThresholdMm !== previous.settings.alertThresholdMm,
    effect: (_action, api) => {
      api.dispatch(invalidateDatabaseQueries());
    },
  });

  startListening({
    matcher: writes.saveGaugeReading.matchFulfilled,
    effect: ({ meta }, api) =>
      updateTireAlert(createContext(api.getState()), meta.arg.originalArgs.reportId),
  });

  startListening({
    matcher: isAnyOf(appActivated, tasks.requestPermission.matchFulfilled),
    effect: (_action, api) => {
      api.dispatch(invalidateDeviceState());
    },
  });

  startListening({
    matcher: affectsReminders,
    effect: async (_action, api) => {
      await updateReminders(createContext(api.getState()));
      api.dispatch(invalidateDeviceState());
    },
  });

  return middleware;
}
