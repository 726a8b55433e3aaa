import type { InspectionDetail } from '@/domain/inspection/inspection';

import { describeCondition, describeStatus } from './conditionText';
import { joinDetails, type Localizer } from './localizer';
import type { VerdictText } from './reportText';

export function summarizeInspection(localizer: Localizer, detail: InspectionDetail): VerdictText {
  const { formatDate, formatOdometer } = localizer;
  const { vehicle, inspection, condition } = detail;
  return {
    headline: describeCondition(localizer, condition),
    status: describeStatus(localizer, condition.status),
    subtitle: joinDetails(
      vehicle.nickname,
      formatDate(inspection.createdAt),
      formatOdometer(inspection),
    ),
  };
}
