import { classifyWindow } from '@/analysis/engine/analyzeEngine';
import type { AnalysisWindow } from '@/analysis/engine/modelInput';
import { listEarlierRecordings } from '@/services/engine/earlierRecordings';
import { createRecordingExport } from '@/services/engine/recordingFiles';
import { addSoundProfile } from '@/services/engine/recordingProfile';

import { databaseApi } from './databaseApi';
import { createDatabaseEndpointBuilders } from './databaseEndpoints';
import { createQueryFn } from './serviceCall';
import { taskApi } from './taskApi';

export const engineApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listEarlierRecordings: createDatabaseEndpointBuilders(build).defineQuery(listEarlierRecordings),
  }),
});

export const engineTaskApi = taskApi.injectEndpoints({
  endpoints: (build) => ({
    detectEngine: build.mutation({
      queryFn: createQueryFn(async ({ analyzers }, window: AnalysisWindow) => {
        const model = await analyzers.getModel('engine');
        return (await classifyWindow(window, model)).engineProbability;
      }),
    }),
    addSoundProfile: build.query({ queryFn: createQueryFn(addSoundProfile) }),
    createRecordingExport: build.mutation({ queryFn: createQueryFn(createRecordingExport) }),
  }),
});
