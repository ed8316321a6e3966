import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export interface LeaveGuard {
  /** True while a blocked navigation waits for the user's answer. */
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** Holds back the header button, Android back and the iOS swipe. A `replace` passes. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setBlockedAction(action);
  });
  return {
    isConfirming: blockedAction !== null,
    confirmLeave: () => {
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
  };
}
