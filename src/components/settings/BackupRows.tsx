import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useChangeSettings } from '@/hooks/useSettings';
import { useShareFile } from '@/hooks/useShareFile';
import { taskApi } from '@/store/taskApi';

import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ProgressOverlay } from '../common/ProgressOverlay';
import { useShowToast } from '../common/Toast';

/** `progress` is null while no task runs. */
function useProgress() {
  const [progress, setProgress] = useState<number | null>(null);

  function trackProgress<Result>(
    runTask: (onProgress: (fraction: number) => void) => Promise<Result>,
  ) {
    setProgress(0);
    // Whole percents limit the renders to one hundred.
    const setPercent = (fraction: number) => setProgress(Math.floor(fraction * 100) / 100);
    return runTask(setPercent).finally(() => setProgress(null));
  }

  return { progress, trackProgress };
}

export function ExportBackupRow() {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const [exportBackup] = taskApi.useExportBackupMutation();
  const { progress, trackProgress } = useProgress();

  async function exportAndShare() {
    shareFile(await trackProgress((onProgress) => exportBackup({ onProgress }).unwrap()), 'zip');
  }

  return (
    <>
      <ListRow
        leading={<IconTile name="archive-outline" />}
        title={t('backup.export')}
        subtitle={t('backup.exportHint')}
        onPress={exportAndShare}
      />
      {progress !== null && <ProgressOverlay title={t('backup.exporting')} fraction={progress} />}
    </>
  );
}

export function RestoreBackupRow() {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const showToast = useShowToast();
  const changeSettings = useChangeSettings();
  const [restoreBackup] = taskApi.useRestoreBackupMutation();
  const { progress, trackProgress } = useProgress();

  async function pickAndRestore() {
    const archiveUri = await filePicker.pickArchive();
    if (!archiveUri) return;
    const { vehicleCount, reportCount, settings } = await trackProgress((onProgress) =>
      restoreBackup({ archiveUri, onProgress }).unwrap(),
    );
    const text = t('backup.restoredMessage', { vehicleCount, reportCount });
    showToast({ tone: 'ok', title: t('backup.restoredTitle'), text });
    await changeSettings(settings);
  }

  return (
    <>
      <ListRow
        leading={<IconTile name="download-outline" />}
        title={t('backup.restore')}
        subtitle={t('backup.restoreHint')}
        onPress={pickAndRestore}
      />
      {progress !== null && <ProgressOverlay title={t('backup.restoring')} fraction={progress} />}
    </>
  );
}
