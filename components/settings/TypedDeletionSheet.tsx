import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { normalizeWord } from '@/analysis/text/tokenize';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextField } from '@/components/ui/TextField';

const CONFIRMATION_WORD = 'delete';

interface TypedDeletionSheetProps {
  title: string;
  message: string;
  confirmTitle: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** Enables its action once the user types "delete", in any case and with any outer spaces. */
export function TypedDeletionSheet({
  children,
  ...sheetProps
}: TypedDeletionSheetProps): ReactElement {
  const { control, formState } = useForm({ mode: 'onChange', defaultValues: { confirmation: '' } });
  const { field } = useController({
    control,
    name: 'confirmation',
    rules: { validate: (text) => normalizeWord(text).trim() === CONFIRMATION_WORD },
  });
  return (
    <ConfirmSheet {...sheetProps} isDestructive isDisabled={!formState.isValid}>
      {children}
      <TextField
        label={`Type “${CONFIRMATION_WORD}” to confirm`}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
      />
    </ConfirmSheet>
  );
}
