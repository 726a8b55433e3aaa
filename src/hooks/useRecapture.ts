import type { PhotoSubject } from '@/domain/capture/photo';
import { canAmendReport, type Report } from '@/domain/reports/report';
import { CAPTURE_ROUTES } from '@/navigation/routes';

import { useAppNavigation } from './useAppNavigation';

/** Returns the function that opens the camera to retake a photo of `report`. */
export function useRecapture(report: Report) {
  const navigation = useAppNavigation();
  return (subject: PhotoSubject) =>
    navigation.push(CAPTURE_ROUTES[report.type], {
      vehicleId: report.vehicleId,
      amendedReportId: canAmendReport(report, Date.now()) ? report.id : undefined,
      ...(subject.type === 'paint'
        ? { initialArea: { zone: subject.zone, panel: subject.panel } }
        : { initialPosition: subject.tirePosition }),
    });
}
