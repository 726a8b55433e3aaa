import { saveMeasurement } from '@/services/tires/measurements';
import { deleteTireChange, listTireChanges, recordTireChange } from '@/services/tires/tireChanges';

import { databaseApi } from './databaseApi';
import { createDatabaseEndpointBuilders } from './databaseEndpoints';

export const tireApi = databaseApi.injectEndpoints({
  endpoints: (build) => {
    const { defineQuery, defineMutation } = createDatabaseEndpointBuilders(build);
    return {
      listTireChanges: defineQuery(listTireChanges),
      recordTireChange: defineMutation(recordTireChange),
      deleteTireChange: defineMutation(deleteTireChange),
      saveMeasurement: defineMutation(saveMeasurement),
    };
  },
});
