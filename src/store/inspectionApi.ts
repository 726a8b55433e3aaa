import {
  deleteChecklistAnswer,
  saveChecklistAnswer,
  updateChecklistAnswer,
} from '@/services/inspection/checklistAnswers';
import {
  cancelInspection,
  correctInspectionOdometer,
  getInspectionDetail,
  getLatestInspection,
  getOdometerBeforeInspection,
  skipInspectionStep,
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
      getOdometerBeforeInspection: defineQuery(getOdometerBeforeInspection),
      startInspection: defineMutation(startInspection),
      skipInspectionStep: defineMutation(skipInspectionStep),
      updateInspection: defineMutation(updateInspection),
      correctInspectionOdometer: defineMutation(correctInspectionOdometer),
      cancelInspection: defineMutation(cancelInspection),
      saveChecklistAnswer: defineMutation(saveChecklistAnswer),
      updateChecklistAnswer: defineMutation(updateChecklistAnswer),
      deleteChecklistAnswer: defineMutation(deleteChecklistAnswer),
    };
  },
});
