import { type ComponentProps, type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';

interface SheetRowProps extends ComponentProps<typeof ListRow> {
  renderSheet: (onClose: () => void) => ReactElement;
}

/** A settings row that opens a sheet. */
export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
