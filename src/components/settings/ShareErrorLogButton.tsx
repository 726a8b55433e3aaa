import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useShareFile } from '@/hooks/useShareFile';
import { exportErrorLog } from '@/services/diagnostics/exportErrorLog';

import { version } from '../../../package.json';
import { Button } from '../common/Button';
import { useShowToast } from '../common/Toast';

/** Needs neither the store nor the database, so it also works after a failed launch. */
export function ShareErrorLogButton() {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const shareFile = useShareFile();
  const showToast = useShowToast();

  async function shareErrorLog() {
    const heading = `Tappet ${version}, ${Platform.OS} ${Platform.Version}`;
    const uri = await exportErrorLog(fileStorage, heading);
    if (uri) shareFile(uri, 'txt');
    else showToast({ tone: 'ok', text: t('errorLog.empty') });
  }

  return (
    <Button
      label={t('errorLog.share')}
      icon="share-outline"
      variant="outline"
      onPress={shareErrorLog}
    />
  );
}
