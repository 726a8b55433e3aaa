import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { amendReport, reopenReport } from '@/services/capture/amendReport';
import { saveCapture } from '@/services/capture/saveCapture';
import {
  getVehicle,
  listVehicles,
  saveVehicle,
  type VehicleName,
} from '@/services/garage/vehicles';
import {
  listHistory,
  listReports,
  type HistoryEntry,
  type HistoryFilter,
  type ReportCursor,
} from '@/services/reports/history';
import { removeFromReport } from '@/services/reports/removeFromReport';
import { getReportDetail } from '@/services/reports/reportDetail';
import { correctOdometer, saveNote } from '@/services/reports/reportEdits';
import { getTrends } from '@/services/reports/trends';
import { deleteAllData, deleteReport, deleteVehicle } from '@/services/storage/deletion';

import { createDatabaseEndpointBuilders, DATABASE_TAGS } from './databaseEndpoints';
import { createQueryFn, type ServiceError } from './serviceCall';

const HISTORY_PAGE_SIZE = 20;

export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: fakeBaseQuery<ServiceError>(),
  tagTypes: DATABASE_TAGS,
  endpoints: (build) => {
    const { defineQuery, defineMutation } = createDatabaseEndpointBuilders(build);

    return {
      listVehicles: defineQuery<VehicleName[]>(listVehicles),
      getVehicle: defineQuery(getVehicle),
      saveVehicle: defineMutation(saveVehicle),
      deleteVehicle: defineMutation(deleteVehicle),

      saveCapture: defineMutation(saveCapture),
      amendReport: defineMutation(amendReport),
      reopenReport: defineMutation(reopenReport),

      listReports: defineQuery(listReports),
      listHistory: build.infiniteQuery<HistoryEntry[], HistoryFilter, ReportCursor | null>({
        queryFn: createQueryFn(
          (context, page: { queryArg: HistoryFilter; pageParam: ReportCursor | null }) =>
            listHistory(context, {
              ...page.queryArg,
              cursor: page.pageParam,
              pageSize: HISTORY_PAGE_SIZE,
            }),
        ),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.at(HISTORY_PAGE_SIZE - 1),
        },
        providesTags: DATABASE_TAGS,
      }),
      getReportDetail: defineQuery(getReportDetail),
      getTrends: defineQuery(getTrends),
      saveNote: defineMutation(saveNote),
      correctOdometer: defineMutation(correctOdometer),
      removeFromReport: defineMutation(removeFromReport),
      deleteReport: defineMutation(deleteReport),

      deleteAllData: defineMutation<void>(deleteAllData),
    };
  },
});

export function invalidateDatabaseQueries() {
  return databaseApi.util.invalidateTags([...DATABASE_TAGS]);
}
