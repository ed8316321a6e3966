import { type ReactElement, useState } from 'react';

import { AppText, MutedText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ConfirmActions } from '@/components/ui/ConfirmActions';
import { type Fact, FactList } from '@/components/ui/FactList';
import { OfflineNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { COMMUNITY_RULES_SUMMARY } from '@/constants/documents';
import { useAccount } from '@/contexts/AccountContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TakeSummary } from '@/practice/types';

const SHARING_FACTS: Fact[] = [
  { icon: 'shuffle', text: 'It gets a random name, like “Voice 4821”, new each time.' },
  { icon: 'ear', text: 'Someone who knows you may still recognise your voice.' },
  { icon: 'lock-closed', text: 'Only the audio is shared, and you can take it back.' },
];

interface ShareSheetProps {
  take: TakeSummary;
  onClose: () => void;
}

export function ShareSheet({ take, onClose }: ShareSheetProps): ReactElement {
  const { sharing } = useAccount();
  const isOnline = useIsOnline();
  const [hasAcceptedRules, setHasAcceptedRules] = useState(false);

  if (take.prompt.isCustom) {
    return (
      <Sheet title="This one stays private" onClose={onClose}>
        {(close) => (
          <>
            <AppText color="textMuted">
              The community gathers around the daily prompt. A custom prompt is yours alone, so
              there’s no feed to share this take to.
            </AppText>
            <Button title="Got it" variant="secondary" onPress={close} />
          </>
        )}
      </Sheet>
    );
  }
  return (
    <Sheet title="Share anonymously?" onClose={onClose}>
      {(close) => (
        <>
          <FactList facts={SHARING_FACTS} />
          <MutedText text={COMMUNITY_RULES_SUMMARY} />
          <ChoiceRow
            role="checkbox"
            title="I accept the community rules"
            isChecked={hasAcceptedRules}
            onPress={() => setHasAcceptedRules(!hasAcceptedRules)}
          />
          {!isOnline && <OfflineNotice />}
          <ConfirmActions
            confirmTitle="Share take"
            isDisabled={!hasAcceptedRules || !isOnline}
            onConfirm={() => sharing.shareTake(take.id)}
            onClose={close}
          />
        </>
      )}
    </Sheet>
  );
}
