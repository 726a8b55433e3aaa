import { createContext, useContext, useRef, useState } from 'react';

/** Shows an error to the user: as a toast, or inside the sheet that contains the caller. */
export const ErrorHandlerContext = createContext<(error: unknown) => void>(console.error);

/**
 * Wraps an event handler. While the promise that `action` returns is pending, further calls are
 * ignored, so a double tap acts once. A rejection is shown to the user.
 */
export function useAction<Arguments extends unknown[]>(action: (...values: Arguments) => unknown) {
  const showError = useContext(ErrorHandlerContext);
  const [isPending, setIsPending] = useState(false);
  // State updates after the next render; a second tap can arrive before it.
  const isPendingRef = useRef(false);

  function setPending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(...values: Arguments): void {
    if (isPendingRef.current) return;
    const result = action(...values);
    if (!(result instanceof Promise)) return;
    setPending(true);
    void result.catch(showError).finally(() => setPending(false));
  }

  return [runAction, isPending] as const;
}
