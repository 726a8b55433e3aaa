import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { databaseApi } from '@/store/databaseApi';

import { ConfirmSheet } from '../common/ConfirmSheet';

export function DeleteReportSheet({
  reportId,
  onClose,
}: {
  reportId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [deleteReport] = databaseApi.useDeleteReportMutation();

  async function deleteAndLeave() {
    await deleteReport(reportId).unwrap();
    onClose();
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('report.deleteTitle')}
      message={t('report.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteAndLeave}
      onCancel={onClose}
    />
  );
}
