import { getVehicleStatus } from '@/domain/condition/vehicleOverview';
import { getInspectionOverview, type InspectionDetail } from '@/domain/inspection/inspection';

import { joinDetails, type Localizer } from './localizer';
import type { VerdictText } from './reportText';
import { describeVehicleStatus } from './vehicleText';

export function summarizeInspection(localizer: Localizer, detail: InspectionDetail): VerdictText {
  const { t, formatDate, formatOdometer } = localizer;
  const { vehicle, inspection } = detail;
  const overview = getInspectionOverview(detail);
  return {
    headline: t(`inspection.verdicts.${getVehicleStatus(overview)}`),
    status: describeVehicleStatus(localizer, overview),
    subtitle: joinDetails(
      vehicle.nickname,
      formatDate(inspection.createdAt),
      formatOdometer(inspection),
    ),
  };
}
