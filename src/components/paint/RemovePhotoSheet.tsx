import { useTranslation } from 'react-i18next';

import type { PaintReport } from '@/domain/reports/report';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { databaseApi } from '@/store/databaseApi';

import { ConfirmSheet } from '../common/ConfirmSheet';

interface RemovePhotoSheetProps {
  report: PaintReport;
  photoId: string;
  onClose: () => void;
}

export function RemovePhotoSheet({ report, photoId, onClose }: RemovePhotoSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [removeFromReport] = databaseApi.useRemoveFromReportMutation();

  async function removePhoto() {
    const isReportDeleted = await removeFromReport({ reportId: report.id, photoId }).unwrap();
    onClose();
    if (isReportDeleted) navigation.goBack();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('paint.removal.title')}
      message={t(report.photos.length > 1 ? 'paint.removal.message' : 'paint.removal.lastMessage')}
      confirmLabel={t('paint.removal.confirm')}
      onConfirm={removePhoto}
      onCancel={onClose}
    />
  );
}
