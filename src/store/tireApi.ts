import type { ManualMeasurement } from '@/domain/tire/tireReading';
import { importCoinPhoto } from '@/services/tires/coinPhotos';
import {
  addMeasurement,
  listRecentMeasurements,
  saveMeasurement,
} from '@/services/tires/measurements';
import { deleteTireChange, listTireChanges, recordTireChange } from '@/services/tires/tireChanges';
import { getTireHistory } from '@/services/tires/tireHistory';

import { databaseApi } from './databaseApi';
import { createDatabaseEndpointBuilders } from './databaseEndpoints';
import { createQueryFn } from './serviceCall';
import { taskApi } from './taskApi';

export const tireApi = databaseApi.injectEndpoints({
  endpoints: (build) => {
    const { defineQuery, defineMutation } = createDatabaseEndpointBuilders(build);
    return {
      getTireHistory: defineQuery(getTireHistory),
      listTireChanges: defineQuery(listTireChanges),
      recordTireChange: defineMutation(recordTireChange),
      deleteTireChange: defineMutation(deleteTireChange),

      listRecentMeasurements: defineQuery<ManualMeasurement[]>(listRecentMeasurements),
      addMeasurement: defineMutation(addMeasurement),
      saveMeasurement: defineMutation(saveMeasurement),
    };
  },
});

export const tireTaskApi = taskApi.injectEndpoints({
  endpoints: (build) => ({
    importCoinPhoto: build.mutation({ queryFn: createQueryFn(importCoinPhoto) }),
  }),
});
