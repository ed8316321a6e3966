import { type ReactElement, useState } from 'react';

import type { Language } from '@/analysis/types';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { LANGUAGE_LABELS } from '@/constants/languages';
import { useAccount } from '@/contexts/AccountContext';
import { useSettingsState } from '@/hooks/useAccountState';

const LANGUAGES: Language[] = ['en', 'hinglish'];

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { settings } = useAccount();
  const [language, setLanguage] = useState(useSettingsState().language);
  return (
    <ConfirmSheet
      title="Language"
      message="Hinglish also listens for matlab, achha, haan and toh, and expects a quicker pace."
      confirmTitle="Save"
      onConfirm={() => settings.setLanguage(language)}
      onClose={onClose}
    >
      <OptionPicker
        label="I practise in"
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_LABELS[value] }))}
        selectedValue={language}
        onSelect={setLanguage}
      />
    </ConfirmSheet>
  );
}
