import { useTranslation } from 'react-i18next';

import type { ReportDetail } from '@/domain/reports/reportDetail';
import { taskApi } from '@/store/taskApi';

import { ShareOptions } from './ShareOptions';
import { SummaryCard } from './SummaryCard';
import { BottomSheet } from '../common/BottomSheet';

/** Stays open under the system share sheet, which iOS cannot present during a dismissal. */
export function ShareSheet({ detail, onClose }: { detail: ReportDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const [createReportPdf] = taskApi.useCreateReportPdfMutation();
  const [nameReportImage] = taskApi.useNameReportImageMutation();
  return (
    <BottomSheet title={t('sharing.title')} onClose={onClose}>
      <ShareOptions
        createPdf={() => createReportPdf(detail).unwrap()}
        nameImage={(imageUri) => nameReportImage({ detail, imageUri }).unwrap()}
      >
        <SummaryCard detail={detail} />
      </ShareOptions>
    </BottomSheet>
  );
}
