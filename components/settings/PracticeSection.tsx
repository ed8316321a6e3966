import type { ReactElement } from 'react';

import { ListSection } from '@/components/ui/ListSection';
import { formatMinuteOfDay } from '@/constants/format';
import { LANGUAGE_LABELS } from '@/constants/languages';
import { useSettingsState } from '@/hooks/useAccountState';

import { CloudReflectionsRow } from './CloudReflectionsRow';
import { LanguageSheet } from './LanguageSheet';
import { ReminderSheet } from './ReminderSheet';
import { SheetRow } from './SheetRow';
import { SpeechModelRow } from './SpeechModelRow';

export function PracticeSection(): ReactElement {
  const { language, reminderMinuteOfDay } = useSettingsState();
  return (
    <ListSection title="Practice">
      <CloudReflectionsRow />
      <SheetRow
        icon="language"
        title="Language"
        value={LANGUAGE_LABELS[language]}
        renderSheet={(onClose) => <LanguageSheet onClose={onClose} />}
      />
      <SheetRow
        icon="notifications"
        title="Daily reminder"
        value={reminderMinuteOfDay === null ? 'Off' : formatMinuteOfDay(reminderMinuteOfDay)}
        renderSheet={(onClose) => <ReminderSheet onClose={onClose} />}
      />
      <SpeechModelRow />
    </ListSection>
  );
}
