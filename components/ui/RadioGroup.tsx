import type { ReactElement } from 'react';

import { ChoiceRow } from './ChoiceRow';
import { Column } from './Layout';

export interface Option<Value> {
  value: Value;
  label: string;
  overline?: string;
}

export interface OptionControlProps<Value> {
  label: string;
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function RadioGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionControlProps<Value>): ReactElement {
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          role="radio"
          title={option.label}
          overline={option.overline}
          isChecked={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </Column>
  );
}
