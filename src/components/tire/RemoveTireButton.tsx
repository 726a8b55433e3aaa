import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TireReport } from '@/domain/reports/report';
import type { TirePosition } from '@/domain/tire/tire';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { databaseApi } from '@/store/databaseApi';

import { IconButton } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { SheetPresence } from '../common/SheetPresence';

export function RemoveTireButton({
  report,
  position,
}: {
  report: TireReport;
  position: TirePosition;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [removeFromReport] = databaseApi.useRemoveFromReportMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnlyTire =
    report.tireReadings.every((reading) => reading.position === position) &&
    report.photos.every((photo) => photo.tirePosition === position);

  async function removeTire() {
    const isReportDeleted = await removeFromReport({ reportId: report.id, position }).unwrap();
    setIsConfirming(false);
    if (isReportDeleted) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('tire.remove', { position: t(`tire.positions.${position}`) })}
        onPress={() => setIsConfirming(true)}
      />
      <SheetPresence>
        {isConfirming && (
          <ConfirmSheet
            isDestructive
            title={t('tire.removeTitle')}
            message={t(isOnlyTire ? 'tire.removeLastMessage' : 'tire.removeMessage')}
            confirmLabel={t('tire.removeConfirm')}
            onConfirm={removeTire}
            onCancel={() => setIsConfirming(false)}
          />
        )}
      </SheetPresence>
    </>
  );
}
