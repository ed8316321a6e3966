import type { ReactElement } from 'react';

import type { ConfirmActionsProps } from '@/components/ui/ConfirmActions';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export function UnshareSheet(
  handlers: Pick<ConfirmActionsProps, 'onConfirm' | 'onClose'>,
): ReactElement {
  return (
    <ConfirmSheet
      title="Stop sharing this take?"
      message="It leaves the community right away. Your own copy is kept."
      confirmTitle="Unshare take"
      {...handlers}
    />
  );
}
