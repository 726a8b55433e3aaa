import type { PhotoSubject } from '@/domain/capture/photo';
import type { Report } from '@/domain/reports/report';
import { CAPTURE_ROUTES, getSubjectParams } from '@/navigation/routes/capture';

import { useAppNavigation } from './useAppNavigation';

/** Returns the function that opens the camera to retake a photo of `report`. */
export function useRecapture(report: Report) {
  const navigation = useAppNavigation();
  return (subject: PhotoSubject) =>
    navigation.push(CAPTURE_ROUTES[report.type], {
      vehicleId: report.vehicleId,
      amendedReportId: report.id,
      ...getSubjectParams(subject),
    });
}
