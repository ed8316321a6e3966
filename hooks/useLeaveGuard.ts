import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export interface LeaveGuard {
  /** True while a blocked navigation waits for the user's answer. */
  isConfirming: boolean;
  /** Dispatches `action`, after asking when there is unsaved work. */
  requestLeave: (action: NavigationAction) => void;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/**
 * Holds back the header button, Android back and the iOS swipe. A `replace` passes. While
 * `isSaving`, leaving is ignored: the save's `replace` would otherwise remove another screen.
 */
export function useLeaveGuard(hasUnsavedWork: boolean, isSaving: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else if (!isSaving) setBlockedAction(action);
  });
  return {
    isConfirming: blockedAction !== null,
    requestLeave: (action) => {
      if (hasUnsavedWork) setBlockedAction(action);
      else navigation.dispatch(action);
    },
    confirmLeave: () => {
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
  };
}
