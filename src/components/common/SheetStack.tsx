import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

/** Two frames, so that UIKit has dismissed one modal before it is asked to present the next. */
export const HANDOVER_DELAY_MS = 32;

interface SheetStack {
  presentedId: string | undefined;
  setMountedIds: Dispatch<SetStateAction<string[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

/**
 * Presents only the newest of the mounted sheets; an older one returns when it unmounts. UIKit
 * refuses a second modal on one view controller, and React Native still marks it as presented.
 */
export function SheetStackProvider({ children }: PropsWithChildren) {
  const [mountedIds, setMountedIds] = useState<string[]>([]);
  const newestId = mountedIds.at(-1);
  const [settledId, setSettledId] = useState<string>();
  useEffect(() => {
    if (settledId === newestId) return;
    const timeoutId = setTimeout(() => setSettledId(newestId), HANDOVER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [newestId, settledId]);

  const isHandingOver = settledId !== undefined && settledId !== newestId;
  const presentedId = isHandingOver ? undefined : newestId;
  return <SheetStackContext value={{ presentedId, setMountedIds }}>{children}</SheetStackContext>;
}

/** Registers the calling sheet while it is mounted, and returns whether it may show its modal. */
export function useIsSheetPresented(): boolean {
  const id = useId();
  const stack = useContext(SheetStackContext);
  const setMountedIds = stack?.setMountedIds;
  useLayoutEffect(() => {
    setMountedIds?.((ids) => [...ids, id]);
    return () => setMountedIds?.((ids) => ids.filter((mountedId) => mountedId !== id));
  }, [id, setMountedIds]);
  return stack === null || stack.presentedId === id;
}
