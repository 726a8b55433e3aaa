import { useTranslation } from 'react-i18next';

import type { CameraProblem } from '@/hooks/useCamera';
import { useServices } from '@/hooks/useServices';

import { Button } from '../common/Button';
import { Notice } from '../common/Status';

export function CameraProblemNotice({
  problem,
  onRetry,
}: {
  problem: CameraProblem;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const isDenied = problem === 'denied';
  return (
    <Notice
      tone="attention"
      title={t(isDenied ? 'capture.cameraDeniedTitle' : 'capture.cameraFailedTitle')}
      text={t(isDenied ? 'capture.cameraDeniedMessage' : 'capture.cameraFailedMessage')}
    >
      <Button
        label={t(isDenied ? 'common.openSettings' : 'common.retry')}
        variant="glass"
        size="small"
        onPress={isDenied ? () => permissions.openSystemSettings() : onRetry}
      />
    </Notice>
  );
}
