import { getReportDetail } from '@/services/reports/reportDetail';

import type { TestContext } from './createTestServices';

/** Resolves to the report with the status that it shows, or to null. */
export async function loadReport(context: TestContext, reportId: string) {
  return (await getReportDetail(context, reportId))?.report ?? null;
}
