import { flushErrorLog, logError } from '../diagnostics/errorLog';

/** Stalled storage must not keep a broken app on screen. */
const FLUSH_TIMEOUT_MS = 1000;

interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }) => void;
}

/** Adds uncaught exceptions and unhandled rejections to the error log. */
export function logUncaughtErrors(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    logError('uncaught exception', error);
    // The default handler terminates a release build, so the entry is stored first.
    const timeout = new Promise((resolve) => setTimeout(resolve, FLUSH_TIMEOUT_MS));
    void Promise.race([flushErrorLog(), timeout]).then(() => {
      defaultHandler(error, isFatal);
    });
  });

  // Hermes has one tracker, which a development build uses for LogBox.
  if (__DEV__) return;
  const hermes: HermesRuntime | null = HermesInternal;
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => logError('unhandled rejection', error),
  });
}
