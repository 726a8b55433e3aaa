import { useCallback, useEffect, useState } from 'react';

import { getErrorCode, type ErrorCode } from '@/domain/common/errors';
import { logError } from '@/services/diagnostics/errorLog';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/createStore';
import { launchApp } from '@/store/launchApp';

type LaunchState =
  | { phase: 'launching' }
  | { phase: 'ready'; store: AppStore }
  | { phase: 'failed'; errorCode: ErrorCode };

export function useAppLaunch(services: Services) {
  const [launch, setLaunch] = useState<LaunchState>({ phase: 'launching' });

  const startLaunch = useCallback(
    () =>
      launchApp(services).then(
        (store) => setLaunch({ phase: 'ready', store }),
        (error: unknown) => {
          logError('launch app', error);
          setLaunch({ phase: 'failed', errorCode: getErrorCode(error) });
        },
      ),
    [services],
  );
  useEffect(() => void startLaunch(), [startLaunch]);

  return { launch, retryLaunch: startLaunch };
}
