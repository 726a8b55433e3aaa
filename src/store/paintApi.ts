import {
  addUserFinding,
  confirmSuggestion,
  correctFinding,
  setFindingDismissed,
} from '@/services/paint/findings';

import { databaseApi } from './databaseApi';
import { createDatabaseEndpointBuilders } from './databaseEndpoints';

export const paintApi = databaseApi.injectEndpoints({
  endpoints: (build) => {
    const { defineMutation } = createDatabaseEndpointBuilders(build);
    return {
      setFindingDismissed: defineMutation(setFindingDismissed),
      confirmSuggestion: defineMutation(confirmSuggestion),
      correctFinding: defineMutation(correctFinding),
      addUserFinding: defineMutation(addUserFinding),
    };
  },
});
