import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { usePermission } from './usePermission';

export type CameraProblem = 'denied' | 'failed';

/** Requests the camera permission and tracks whether the preview can run. */
export function useCamera() {
  const { status, requestPermission } = usePermission('camera');
  const isFocused = useIsFocused();
  const [phase, setPhase] = useState<'starting' | 'ready' | 'failed'>('starting');
  useFocusEffect(useCallback(() => () => setPhase('starting'), []));

  const askForPermission = useEffectEvent(() => {
    requestPermission().catch(() => setPhase('failed'));
  });
  useEffect(() => {
    if (status === 'undetermined') askForPermission();
  }, [status]);

  let problem: CameraProblem | null = null;
  if (status === 'denied') problem = 'denied';
  else if (phase === 'failed') problem = 'failed';
  // A preview that stays mounted behind another screen comes back black.
  const isPreviewMounted = status === 'granted' && isFocused && !problem;

  return {
    problem,
    isPreviewMounted,
    isReady: isPreviewMounted && phase === 'ready',
    handleReady: () => setPhase('ready'),
    handleError: () => setPhase('failed'),
    restartCamera: () => setPhase('starting'),
  };
}
