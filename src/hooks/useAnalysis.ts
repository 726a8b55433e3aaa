import { useContext } from 'react';

import type { AnalysisRequest } from '@/services/capture/analyzeReport';
import { databaseApi } from '@/store/databaseApi';
import { taskApi } from '@/store/taskApi';

import { ErrorHandlerContext } from './useAction';
import { useAppDispatch } from './useStore';

/** An analysis runs in the background and outlives the screen that started it. */
export function useAnalysis() {
  const dispatch = useAppDispatch();
  const showError = useContext(ErrorHandlerContext);
  const [reopenReport] = databaseApi.useReopenReportMutation();

  function startAnalysis(request: AnalysisRequest): void {
    const task = dispatch(taskApi.endpoints.analyzeReport.initiate(request, { track: false }));
    task.unwrap().catch(showError);
  }

  async function retryAnalysis(reportId: string): Promise<void> {
    await reopenReport(reportId).unwrap();
    startAnalysis({ reportId });
  }

  return { startAnalysis, retryAnalysis };
}
