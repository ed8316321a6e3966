import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { formatMinuteOfDay } from '@/constants/format';
import { useAccount } from '@/contexts/AccountContext';
import { useSettingsState } from '@/hooks/useAccountState';

const OFF = 'off';
const FIRST_MINUTE_OF_DAY = 5 * 60;
const INTERVAL_MINUTES = 30;
const TIME_COUNT = 38;

const OPTIONS = [
  { value: OFF, label: 'Off' },
  ...Array.from({ length: TIME_COUNT }, (_, index) => {
    const minuteOfDay = FIRST_MINUTE_OF_DAY + index * INTERVAL_MINUTES;
    return { value: String(minuteOfDay), label: formatMinuteOfDay(minuteOfDay) };
  }),
];

export function ReminderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { settings } = useAccount();
  const [selection, setSelection] = useState(String(useSettingsState().reminderMinuteOfDay ?? OFF));
  return (
    <ConfirmSheet
      title="Daily reminder"
      message="One quiet note a day, from your own phone, to say that a new prompt is here."
      confirmTitle="Save"
      onConfirm={() => settings.setReminder(selection === OFF ? null : Number(selection))}
      onClose={onClose}
    >
      <OptionPicker
        label="Remind me at"
        options={OPTIONS}
        selectedValue={selection}
        onSelect={setSelection}
      />
    </ConfirmSheet>
  );
}
