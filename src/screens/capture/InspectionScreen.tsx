import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { InspectionProgress } from '@/components/inspection/InspectionProgress';
import { InspectionSummary } from '@/components/inspection/InspectionSummary';
import type { ScreenProps } from '@/navigation/routes';
import { inspectionApi } from '@/store/inspectionApi';

export function InspectionScreen({ route }: ScreenProps<'Inspection'>) {
  const { t } = useTranslation();
  const query = inspectionApi.useGetInspectionDetailQuery(route.params.inspectionId);
  return (
    <QueryScreen query={query} title={t('inspection.title')}>
      {(detail) =>
        detail.inspection.completedAt === null ? (
          <InspectionProgress detail={detail} />
        ) : (
          <InspectionSummary detail={detail} />
        )
      }
    </QueryScreen>
  );
}
