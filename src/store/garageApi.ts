import {
  listDefectNotes,
  listOverviewsWithNotes,
  saveDefectNote,
} from '@/services/garage/defectNotes';
import { recordDecision, saveCoverPhoto } from '@/services/garage/vehicles';

import { databaseApi } from './databaseApi';
import { createDatabaseEndpointBuilders } from './databaseEndpoints';

export const garageApi = databaseApi.injectEndpoints({
  endpoints: (build) => {
    const { defineQuery, defineMutation } = createDatabaseEndpointBuilders(build);
    return {
      listDefectNotes: defineQuery(listDefectNotes),
      listOverviewsWithNotes: defineQuery(listOverviewsWithNotes),
      saveDefectNote: defineMutation(saveDefectNote),
      saveCoverPhoto: defineMutation(saveCoverPhoto),
      recordDecision: defineMutation(recordDecision),
    };
  },
});
