import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** True from a blocked attempt to leave until the user answers. */
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Lets later navigation through, for use once the work is saved. */
  disableGuard: () => void;
}

/** Intercepts the header button, the back gesture and Android's back button. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isDisabled.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmLeave: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
    disableGuard: () => {
      isDisabled.current = true;
    },
  };
}
