import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

/** The two taps of a double tap are up to 400 ms apart. */
export const TAP_LOCK_DURATION_MS = 450;

const TapLockContext = createContext({ isLocked: false, lockTaps: () => {} });

/** After `lockTaps`, every control inside the provider ignores taps for `TAP_LOCK_DURATION_MS`. */
export function TapLockProvider({ children }: PropsWithChildren) {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) return;
    const timeoutId = setTimeout(() => setIsLocked(false), TAP_LOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isLocked]);

  const lockTaps = useCallback(() => setIsLocked(true), []);
  const tapLock = useMemo(() => ({ isLocked, lockTaps }), [isLocked, lockTaps]);
  return <TapLockContext value={tapLock}>{children}</TapLockContext>;
}

export function useTapLock() {
  return useContext(TapLockContext);
}
