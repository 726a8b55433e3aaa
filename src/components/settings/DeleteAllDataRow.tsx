import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/hooks/useStore';
import { getDeviceLanguage } from '@/i18n/deviceLocale';
import { databaseApi } from '@/store/databaseApi';
import { settingsReset } from '@/store/settingsSlice';
import { colors } from '@/theme/tokens';

import { Paragraph } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

function DeleteAllDataSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteAllData] = databaseApi.useDeleteAllDataMutation();
  const [step, setStep] = useState<'first' | 'second'>('first');

  async function deleteAndReset() {
    await deleteAllData().unwrap();
    onClose();
    dispatch(settingsReset(getDeviceLanguage()));
  }

  const confirmLabel = t(`settings.deleteAllSteps.${step}.confirm`);
  // The two confirmations are on opposite sides of Cancel, so a double tap cannot give both.
  return (
    <BottomSheet title={t(`settings.deleteAllSteps.${step}.title`)} onClose={onClose}>
      <Paragraph variant="body">{t(`settings.deleteAllSteps.${step}.message`)}</Paragraph>
      {step === 'first' && (
        <Button label={confirmLabel} variant="danger" onPress={() => setStep('second')} />
      )}
      <Button label={t('common.cancel')} variant="outline" onPress={onClose} />
      {step === 'second' && (
        <Button label={confirmLabel} variant="danger" onPress={deleteAndReset} />
      )}
    </BottomSheet>
  );
}

export function DeleteAllDataRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile name="trash-outline" color={colors.urgent} />}
        title={t('settings.deleteAll')}
        titleColor={colors.urgent}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAllDataSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
