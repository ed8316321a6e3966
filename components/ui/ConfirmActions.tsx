import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';

import { Button } from './Button';
import { Column } from './Layout';
import { ErrorNotice } from './Notice';

export interface ConfirmActionsProps {
  confirmTitle: string;
  cancelTitle?: string;
  /** A rejection is shown above the buttons, and the sheet stays open. */
  onConfirm: () => Promise<unknown> | void;
  /** Called on cancel and after `onConfirm` succeeds. */
  onClose: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ConfirmActions({
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onClose,
  isDestructive,
  isDisabled,
}: ConfirmActionsProps): ReactElement {
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Column gap="sm">
      <ErrorNotice message={confirmation.errorMessage} />
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={confirmation.run}
        isBusy={confirmation.isPending}
        isDisabled={isDisabled}
      />
      <Button title={cancelTitle} variant="plain" onPress={onClose} isSmall />
    </Column>
  );
}
