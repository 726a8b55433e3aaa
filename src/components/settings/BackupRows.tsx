import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useChangeSettings } from '@/hooks/useSettings';
import { useShareFile } from '@/hooks/useShareFile';
import { useAppDispatch } from '@/hooks/useStore';
import type { RestoreResult } from '@/services/backup/restoreBackup';
import { draftActions } from '@/store/draftsSlice';
import { taskApi } from '@/store/taskApi';

import { RestoreResultSheet } from './RestoreResultSheet';
import { useBackupTask } from './useBackupTask';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

export function ExportBackupRow() {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const [exportBackup] = taskApi.useExportBackupMutation();
  const { runTask, overlay } = useBackupTask(t('backup.exporting'));

  async function exportAndShare() {
    const uri = await runTask((control) => exportBackup(control).unwrap());
    if (uri) shareFile(uri, 'zip');
  }

  return (
    <>
      <ListRow
        leading={<IconTile name="archive-outline" />}
        title={t('backup.export')}
        subtitle={t('backup.exportHint')}
        onPress={exportAndShare}
      />
      {overlay}
    </>
  );
}

export function RestoreBackupRow() {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const dispatch = useAppDispatch();
  const changeSettings = useChangeSettings();
  const [restoreBackup] = taskApi.useRestoreBackupMutation();
  const { runTask, overlay } = useBackupTask(t('backup.restoring'));
  const [shownResult, setShownResult] = useState<RestoreResult | null>(null);

  async function pickAndRestore() {
    const archiveUri = await filePicker.pickArchive();
    if (!archiveUri) return;
    const result = await runTask((control) => restoreBackup({ archiveUri, ...control }).unwrap());
    if (!result) return;
    for (const draft of result.draftChanges.removed) dispatch(draftActions.draftSubmitted(draft));
    dispatch(draftActions.draftsRestored(result.draftChanges.added));
    setShownResult(result);
    await changeSettings(result.settings);
  }

  return (
    <>
      <ListRow
        leading={<IconTile name="download-outline" />}
        title={t('backup.restore')}
        subtitle={t('backup.restoreHint')}
        onPress={pickAndRestore}
      />
      {overlay}
      {shownResult && (
        <RestoreResultSheet result={shownResult} onClose={() => setShownResult(null)} />
      )}
    </>
  );
}
