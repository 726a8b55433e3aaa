import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { getDefectDetail, listResolvedDefects } from '@/services/condition/defectDetail';
import { getVehicleOverview, listVehicleOverviews } from '@/services/condition/overviews';
import { resolveDefect, undoResolution } from '@/services/condition/resolutions';

import { databaseApi } from './databaseApi';
import { createDatabaseEndpointBuilders } from './databaseEndpoints';

export const conditionApi = databaseApi.injectEndpoints({
  endpoints: (build) => {
    const { defineQuery, defineMutation } = createDatabaseEndpointBuilders(build);
    return {
      listVehicleOverviews: defineQuery<VehicleOverview[]>(listVehicleOverviews),
      getVehicleOverview: defineQuery(getVehicleOverview),
      getDefectDetail: defineQuery(getDefectDetail),
      listResolvedDefects: defineQuery(listResolvedDefects),
      resolveDefect: defineMutation(resolveDefect),
      undoResolution: defineMutation(undoResolution),
    };
  },
});
