import { useState } from 'react';

import type { MeasurementEntry } from '@/domain/tire/measuring';
import type { MeasureParams } from '@/navigation/routes/tires';
import { draftActions } from '@/store/draftsSlice';
import { tireApi } from '@/store/tireApi';

import { useAppDispatch } from './useStore';

/** Returns the function that stores an entry. It resolves to a new report's id, or else to null. */
export function useMeasurementDestination({ destination, correctedMeasurement }: MeasureParams) {
  const dispatch = useAppDispatch();
  const [addMeasurement] = tireApi.useAddMeasurementMutation();
  const [saveMeasurement] = tireApi.useSaveMeasurementMutation();
  const [newReportId, setNewReportId] = useState<string | null>(null);

  return async (entry: MeasurementEntry): Promise<string | null> => {
    const { measurement, photos = [] } = entry;
    if ('draftKey' in destination) {
      const key = destination.draftKey;
      dispatch(draftActions.measurementAdded({ key, measurement }));
      for (const photo of photos) dispatch(draftActions.photoAdded({ key, photo }));
      return null;
    }
    const request = { ...entry, reportId: newReportId ?? destination.reportId };
    if (measurement.sequence === correctedMeasurement?.sequence) {
      await saveMeasurement(request).unwrap();
      return null;
    }
    const reportId = await addMeasurement(request).unwrap();
    if (reportId === destination.reportId) return null;
    setNewReportId(reportId);
    return reportId;
  };
}
