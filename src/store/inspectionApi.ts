import {
  getInspectionDetail,
  getLatestInspection,
  startInspection,
  updateInspection,
} from '@/services/inspection/inspections';

import { databaseApi } from './databaseApi';
import { createDatabaseEndpointBuilders } from './databaseEndpoints';

export const inspectionApi = databaseApi.injectEndpoints({
  endpoints: (build) => {
    const { defineQuery, defineMutation } = createDatabaseEndpointBuilders(build);
    return {
      getLatestInspection: defineQuery(getLatestInspection),
      getInspectionDetail: defineQuery(getInspectionDetail),
      startInspection: defineMutation(startInspection),
      updateInspection: defineMutation(updateInspection),
    };
  },
});
