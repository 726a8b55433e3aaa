import type { ManualMeasurement } from '@/domain/tire/tireReading';
import { getChangeDay } from '@/services/tires/changeDay';
import { importCoinPhoto } from '@/services/tires/coinPhotos';
import {
  addMeasurement,
  listRecentMeasurements,
  saveMeasurement,
} from '@/services/tires/measurements';
import { deleteTireChange, recordTireChange } from '@/services/tires/tireChanges';
import { getTireHistory } from '@/services/tires/tireHistory';
import { getTireOverview } from '@/services/tires/tireOverview';
import { saveTireSet } from '@/services/tires/tireSets';

import { databaseApi } from './databaseApi';
import { createDatabaseEndpointBuilders } from './databaseEndpoints';
import { createQueryFn } from './serviceCall';
import { taskApi } from './taskApi';

export const tireApi = databaseApi.injectEndpoints({
  endpoints: (build) => {
    const { defineQuery, defineMutation } = createDatabaseEndpointBuilders(build);
    return {
      getTireHistory: defineQuery(getTireHistory),
      getTireOverview: defineQuery(getTireOverview),
      saveTireSet: defineMutation(saveTireSet),

      getChangeDay: defineQuery(getChangeDay),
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
