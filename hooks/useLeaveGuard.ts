import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export interface LeaveGuard {
  /** True while a blocked navigation waits for the user's answer. */
  isConfirming: boolean;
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
    // A covered screen cannot present its sheet, so it lets the action pass.
    if (action.type === 'REPLACE' || !navigation.isFocused()) navigation.dispatch(action);
    else if (!isSaving) setBlockedAction(action);
  });
  return {
    isConfirming: blockedAction !== null,
    confirmLeave: () => {
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
  };
}
