import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { MessageIcon, MessageView } from '@/components/common/MessageView';
import { Screen } from '@/components/common/Screen';
import { Notice } from '@/components/common/Status';
import { ShareErrorLogButton } from '@/components/settings/ShareErrorLogButton';
import { useBackupTask } from '@/components/settings/useBackupTask';
import type { ErrorCode } from '@/domain/common/errors';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/i18n/errorText';
import { restoreBackup, type RestoreResult } from '@/services/backup/restoreBackup';
import { recoverWithNewDatabase } from '@/store/launchApp';
import { colors } from '@/theme/tokens';

interface RecoveryScreenProps {
  errorCode: ErrorCode;
  onRetry: () => Promise<void>;
  onRestored: (result: RestoreResult) => void;
}

export function RecoveryScreen({ errorCode, onRetry, onRestored }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { runTask, overlay } = useBackupTask(t('backup.restoring'));
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const isDataLost = errorCode === 'DATABASE_DAMAGED' || errorCode === 'DATABASE_EMPTY';
  const cause =
    isDataLost || errorCode === 'DATABASE_NEWER_VERSION'
      ? describeError(t, errorCode)
      : { title: t('recovery.unknownCause.title'), text: t('recovery.unknownCause.text') };

  async function pickAndRestore() {
    const archiveUri = await services.filePicker.pickArchive();
    if (!archiveUri) return;
    const result = await runTask((control) =>
      recoverWithNewDatabase(services, (context) =>
        restoreBackup(context, { archiveUri, ...control }),
      ),
    );
    if (!result) return;
    await onRetry();
    onRestored(result);
  }

  async function startEmpty() {
    await recoverWithNewDatabase(services, () => Promise.resolve());
    setIsConfirmingReset(false);
    await onRetry();
  }

  const restoreButton = (
    <Button
      label={t('backup.restore')}
      icon="download-outline"
      variant={isDataLost ? 'primary' : 'outline'}
      onPress={pickAndRestore}
    />
  );

  return (
    <Screen>
      <MessageView
        illustration={<MessageIcon name="medkit-outline" color={colors.attention} />}
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <Notice tone="attention" {...cause} />
        {isDataLost && restoreButton}
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant={isDataLost ? 'outline' : 'primary'}
          onPress={onRetry}
        />
        {!isDataLost && restoreButton}
        <Button
          label={t('recovery.startEmpty')}
          icon="add"
          variant="outline"
          onPress={() => setIsConfirmingReset(true)}
        />
        <ShareErrorLogButton />
      </MessageView>
      {overlay}
      {isConfirmingReset && (
        <ConfirmSheet
          title={t('recovery.startEmptyTitle')}
          message={t('recovery.startEmptyMessage')}
          confirmLabel={t('recovery.startEmptyConfirm')}
          onConfirm={startEmpty}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
