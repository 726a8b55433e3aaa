import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { SheetPresenceContext, SLIDE_OUT } from '@/hooks/useSheetMotion';

/**
 * Keeps a sheet that its caller has removed until it has slid out. Omit it where a system picker or
 * share sheet follows the removal: iOS would dismiss that together with the modal.
 */
export function SheetPresence({ children }: PropsWithChildren) {
  const [lastSheet, setLastSheet] = useState(children);
  if (children && children !== lastSheet) setLastSheet(children);
  const isLeaving = !children && Boolean(lastSheet);

  useEffect(() => {
    if (!isLeaving) return;
    const timeoutId = setTimeout(() => setLastSheet(null), SLIDE_OUT.duration);
    return () => clearTimeout(timeoutId);
  }, [isLeaving]);

  const presence = useMemo(() => ({ isLeaving, skipExit: () => setLastSheet(null) }), [isLeaving]);
  return <SheetPresenceContext value={presence}>{children || lastSheet}</SheetPresenceContext>;
}
