import type { LeaveGuard } from '@/hooks/useLeaveGuard';

import { ConfirmSheet, useDiscardChangesText } from './ConfirmSheet';
import { SheetPresence } from './SheetPresence';

/** Asks whether to leave a form, while `guard` is blocking an attempt. */
export function DiscardChangesSheet({ guard }: { guard: LeaveGuard }) {
  const discardText = useDiscardChangesText();
  return (
    <SheetPresence>
      {guard.isConfirming && (
        <ConfirmSheet
          {...discardText}
          onConfirm={guard.confirmLeave}
          onCancel={guard.cancelLeave}
        />
      )}
    </SheetPresence>
  );
}
