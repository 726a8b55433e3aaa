import { deleteUnattachedImages, storeImage } from '@/services/attachments/attachedImages';
import { nameComparisonImage } from '@/services/garage/comparisonImage';

import { createQueryFn } from './serviceCall';
import { taskApi } from './taskApi';

export const imageApi = taskApi.injectEndpoints({
  endpoints: (build) => ({
    storeImage: build.mutation({ queryFn: createQueryFn(storeImage) }),
    deleteUnattachedImages: build.mutation({ queryFn: createQueryFn(deleteUnattachedImages) }),
    nameComparisonImage: build.mutation({ queryFn: createQueryFn(nameComparisonImage) }),
  }),
});
