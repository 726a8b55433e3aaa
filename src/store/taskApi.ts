import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ModelName } from '@/analysis/modelNames';
import { exportBackup } from '@/services/backup/exportBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { analyzeReport } from '@/services/capture/analyzeReport';
import { findPhotoRejections, importPhoto } from '@/services/capture/importPhoto';
import { getShotResult } from '@/services/capture/shotResult';
import { requestPermission } from '@/services/permissions';
import type { PermissionName } from '@/services/services';
import {
  createConditionPdf,
  nameConditionImage,
} from '@/services/sharing/conditionReport/createConditionPdf';
import { createReportPdf, nameReportImage } from '@/services/sharing/exportFiles';
import { isStorageLow } from '@/services/storage/mediaFiles';

import { createQueryFn, type ServiceError, type ServiceFunction } from './serviceCall';

/**
 * Work that can take seconds or wait for the user. It is apart from `databaseApi`, which postpones
 * invalidation while any of its own requests is pending.
 */
export const taskApi = createApi({
  reducerPath: 'tasks',
  baseQuery: fakeBaseQuery<ServiceError>(),
  tagTypes: ['DeviceState'],
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  endpoints: (build) => {
    const defineTask = <Result, Argument>(service: ServiceFunction<Argument, Result>) =>
      build.mutation<Result, Argument>({ queryFn: createQueryFn(service) });
    const defineDeviceQuery = <Result, Argument = void>(
      service: ServiceFunction<Argument, Result>,
    ) =>
      build.query<Result, Argument>({
        queryFn: createQueryFn(service),
        providesTags: ['DeviceState'],
      });

    return {
      isStorageLow: defineDeviceQuery<boolean>(({ fileStorage }) => isStorageLow(fileStorage)),
      getPermission: defineDeviceQuery(({ permissions }, name: PermissionName) =>
        permissions.getStatus(name),
      ),
      requestPermission: defineTask(requestPermission),
      lookUpVin: defineTask(({ vinLookup }, vin: string) => vinLookup.lookup(vin)),

      preloadModel: defineTask(async ({ analyzers }, modelName: ModelName) => {
        await analyzers.getModel(modelName);
      }),
      importPhoto: defineTask(importPhoto),
      findPhotoRejections: build.query({ queryFn: createQueryFn(findPhotoRejections) }),
      getShotResult: defineTask(getShotResult),
      analyzeReport: defineTask(analyzeReport),

      createReportPdf: defineTask(createReportPdf),
      createConditionPdf: defineTask(createConditionPdf),
      nameConditionImage: defineTask(nameConditionImage),
      nameReportImage: defineTask(nameReportImage),
      exportBackup: defineTask(exportBackup),
      restoreBackup: defineTask(restoreBackup),
    };
  },
});

/** Permissions and free storage can change outside the app. */
export function invalidateDeviceState() {
  return taskApi.util.invalidateTags(['DeviceState']);
}
