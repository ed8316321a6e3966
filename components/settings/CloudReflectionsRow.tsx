import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { type Fact, FactList } from '@/components/ui/FactList';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useAccount } from '@/contexts/AccountContext';
import { useStackNavigation } from '@/hooks/routes';
import { useIsPaidTier, useSettingsState } from '@/hooks/useAccountState';
import { useToastAction } from '@/hooks/useAction';
import { TOKEN_COSTS } from '@/practice/prices';

const TITLE = 'Cloud reflections';

const CONSENT_FACTS: Fact[] = [
  {
    icon: 'cloud-upload',
    text: 'Each new take’s audio, transcript, prompt and measurements leave your phone.',
  },
  { icon: 'server', text: 'A language model on our own servers may read the transcript.' },
  { icon: 'lock-closed', text: 'Earlier takes stay here, and you can turn this off any time.' },
];

export function CloudReflectionsRow(): ReactElement {
  const navigation = useStackNavigation();
  const { settings } = useAccount();
  const isPaidTier = useIsPaidTier();
  const isCloudMode = useSettingsState().reflectionMode === 'cloud';
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const turnOff = useToastAction(() => settings.setReflectionMode('device'));

  if (!isPaidTier) {
    return (
      <ListRow
        icon="cloud"
        title={TITLE}
        value="Pro"
        isLocked
        onPress={() => navigation.navigate('Wallet')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="cloud"
        title={TITLE}
        subtitle={
          isCloudMode ? `${TOKEN_COSTS.cloud_reflection} tokens each` : 'Off, so takes stay here'
        }
        accessory={
          <Toggle
            label={TITLE}
            isOn={isCloudMode}
            onPress={isCloudMode ? turnOff.run : () => setIsAskingConsent(true)}
          />
        }
      />
      {isAskingConsent && (
        <ConfirmSheet
          title="Turn on cloud reflections?"
          message={`They also coach what you say and how it’s built, for ${TOKEN_COSTS.cloud_reflection} tokens each.`}
          confirmTitle="Agree and turn on"
          cancelTitle="Keep it on my phone"
          onConfirm={() => settings.setReflectionMode('cloud')}
          onClose={() => setIsAskingConsent(false)}
        >
          <FactList facts={CONSENT_FACTS} />
        </ConfirmSheet>
      )}
    </>
  );
}
