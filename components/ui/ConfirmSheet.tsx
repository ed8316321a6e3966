import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { ConfirmActions, type ConfirmActionsProps } from './ConfirmActions';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends ConfirmActionsProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  children,
  onClose,
  ...actionProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {(close) => (
        <>
          <AppText color="textMuted">{message}</AppText>
          {children}
          <ConfirmActions {...actionProps} onClose={close} />
        </>
      )}
    </Sheet>
  );
}
