import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { VehicleOverview } from '@/domain/condition/vehicleOverview';
import type { Vehicle } from '@/domain/garage/vehicle';
import type { Report } from '@/domain/reports/report';
import { amendReport, reopenReport } from '@/services/capture/amendReport';
import { saveCapture } from '@/services/capture/saveCapture';
import { getVehicleOverview, listVehicleOverviews } from '@/services/garage/overviews';
import { listTireMounts, recordTireChange, undoTireChange } from '@/services/garage/tireChanges';
import { getVehicle, listVehicles, saveVehicle } from '@/services/garage/vehicles';
import {
  getInspectionDetail,
  getLatestInspection,
  startInspection,
  updateInspection,
} from '@/services/inspection/inspections';
import { listReports, type ReportCursor, type ReportFilter } from '@/services/reports/history';
import { getReportDetail } from '@/services/reports/reportDetail';
import {
  addUserFinding,
  correctOdometer,
  saveGaugeReading,
  saveNote,
  setFindingDismissed,
} from '@/services/reports/reportEdits';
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
      listVehicles: defineQuery<Vehicle[]>(listVehicles),
      getVehicle: defineQuery(getVehicle),
      listVehicleOverviews: defineQuery<VehicleOverview[]>(listVehicleOverviews),
      getVehicleOverview: defineQuery(getVehicleOverview),
      saveVehicle: defineMutation(saveVehicle),
      deleteVehicle: defineMutation(deleteVehicle),

      listTireMounts: defineQuery(listTireMounts),
      recordTireChange: defineMutation(recordTireChange),
      undoTireChange: defineMutation(undoTireChange),

      getLatestInspection: defineQuery(getLatestInspection),
      getInspectionDetail: defineQuery(getInspectionDetail),
      startInspection: defineMutation(startInspection),
      updateInspection: defineMutation(updateInspection),

      saveCapture: defineMutation(saveCapture),
      amendReport: defineMutation(amendReport),
      reopenReport: defineMutation(reopenReport),

      listReports: defineQuery(listReports),
      listHistory: build.infiniteQuery<Report[], ReportFilter, ReportCursor | null>({
        queryFn: createQueryFn(
          (context, page: { queryArg: ReportFilter; pageParam: ReportCursor | null }) =>
            listReports(context, {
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
      saveGaugeReading: defineMutation(saveGaugeReading),
      setFindingDismissed: defineMutation(setFindingDismissed),
      addUserFinding: defineMutation(addUserFinding),
      deleteReport: defineMutation(deleteReport),

      deleteAllData: defineMutation<void>(deleteAllData),
    };
  },
});

export function invalidateDatabaseQueries() {
  return databaseApi.util.invalidateTags([...DATABASE_TAGS]);
}
