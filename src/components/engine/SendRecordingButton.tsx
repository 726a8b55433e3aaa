import { useTranslation } from 'react-i18next';

import { useShareFile } from '@/hooks/useShareFile';
import type { RecordingExport } from '@/services/engine/recordingFiles';
import { engineTaskApi } from '@/store/engineApi';

import { Button } from '../common/Button';

export function SendRecordingButton(recordingExport: RecordingExport) {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const [createRecordingExport] = engineTaskApi.useCreateRecordingExportMutation();

  async function sendRecording(): Promise<void> {
    shareFile(await createRecordingExport(recordingExport).unwrap(), 'wav');
  }

  return (
    <Button
      label={t('engine.send')}
      icon="musical-notes-outline"
      variant="outline"
      onPress={sendRecording}
    />
  );
}
