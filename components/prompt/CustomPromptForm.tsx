import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { MutedText } from '@/components/ui/AppText';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { TextField } from '@/components/ui/TextField';
import { MAX_CUSTOM_PROMPT_LENGTH } from '@/constants/limits';
import { PROMPT_KIND_DISPLAY, PROMPT_KINDS } from '@/constants/promptKinds';
import type { CustomPromptValues } from '@/hooks/useCustomPromptScreen';

const KIND_OPTIONS = PROMPT_KINDS.map((kind) => ({
  value: kind,
  label: PROMPT_KIND_DISPLAY[kind].label,
}));

export function CustomPromptForm({
  control,
}: {
  control: Control<CustomPromptValues>;
}): ReactElement {
  const text = useController({ control, name: 'text' });
  const kind = useController({ control, name: 'kind' });
  return (
    <>
      <TextField
        label="What do you want to practise?"
        placeholder="Tell the panel why you want this job."
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={text.field.value}
        onChangeText={text.field.onChange}
        onBlur={text.field.onBlur}
        hint={`${text.field.value.trim().length} of ${MAX_CUSTOM_PROMPT_LENGTH} characters`}
        errorMessage={text.fieldState.error?.message}
      />
      <OptionPicker
        label="Kind"
        options={KIND_OPTIONS}
        selectedValue={kind.field.value}
        onSelect={kind.field.onChange}
      />
      <MutedText text={PROMPT_KIND_DISPLAY[kind.field.value].summary} />
    </>
  );
}
