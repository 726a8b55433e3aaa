import { useRef } from 'react';

import type { OdometerReading } from '@/domain/common/units';
import { getDraftKey, type CaptureParams } from '@/navigation/routes/capture';
import type { CaptureContent } from '@/services/capture/saveCapture';
import { databaseApi } from '@/store/databaseApi';
import { draftActions } from '@/store/draftsSlice';

import { useAnalysis } from './useAnalysis';
import { useAppNavigation } from './useAppNavigation';
import type { LeaveGuard } from './useLeaveGuard';
import { useAppDispatch } from './useStore';

/** Returns the handler behind Analyse: save the capture, start its analysis, leave the screen. */
export function useSubmitCapture(params: CaptureParams, leaveGuard: LeaveGuard) {
  const { vehicleId, inspection, amendedReportId } = params;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { startAnalysis } = useAnalysis();
  const [saveCapture] = databaseApi.useSaveCaptureMutation();
  const [amendReport] = databaseApi.useAmendReportMutation();
  // The screen still receives taps while its exit transition runs.
  const isSubmitted = useRef(false);

  async function saveContent(content: CaptureContent, reading: OdometerReading): Promise<string> {
    if (amendedReportId && content.type !== 'engine') {
      return amendReport({ vehicleId, reportId: amendedReportId, content }).unwrap();
    }
    const inspectionId = inspection?.id ?? null;
    return saveCapture({
      vehicleId,
      inspectionId,
      reading,
      content,
    }).unwrap();
  }

  return async (content: CaptureContent, reading: OdometerReading): Promise<void> => {
    if (isSubmitted.current) return;
    const reportId = await saveContent(content, reading);
    isSubmitted.current = true;

    leaveGuard.disableGuard();
    const isShownBehind = !params.isResumed && (inspection || reportId === amendedReportId);
    if (isShownBehind) navigation.goBack();
    else navigation.replace('Report', { reportId });

    if (content.type === 'engine') {
      startAnalysis({ reportId, recording: content.recording });
    } else {
      dispatch(draftActions.draftSubmitted(getDraftKey(params, content.type)));
      startAnalysis({ reportId });
    }
  };
}
