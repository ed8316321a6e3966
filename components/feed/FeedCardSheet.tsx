import { type ReactElement, useState } from 'react';

import type { FeedItem, ReportReason } from '@/api/types';
import { ReasonForm } from '@/components/takes/ReasonForm';
import { UnshareSheet } from '@/components/takes/UnshareSheet';
import { AppText } from '@/components/ui/AppText';
import { ConfirmActions } from '@/components/ui/ConfirmActions';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import type { Option } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';

const REPORT_REASONS: Option<ReportReason>[] = [
  { value: 'abuse', label: 'Abusive or hateful' },
  { value: 'personal_info', label: 'Shares personal information' },
  { value: 'spam', label: 'Spam or advertising' },
  { value: 'other', label: 'Something else' },
];

const BLOCK_MESSAGE = 'You won’t hear this person again, under any name. Undo it in Settings.';

interface FeedCardSheetProps {
  item: FeedItem;
  onRemoved: () => void;
  onClose: () => void;
}

/** A card's menu: unshare for the owner; report and block for everyone else. */
export function FeedCardSheet({ item, onRemoved, onClose }: FeedCardSheetProps): ReactElement {
  const { community } = useAccount();
  const showToast = useShowToast();
  const [step, setStep] = useState<'menu' | 'report' | 'reported' | 'block'>('menu');

  async function unshareTake(): Promise<void> {
    await community.unsharePublicTake(item.id);
    onRemoved();
  }

  async function reportTake(reason: ReportReason): Promise<void> {
    await community.reportTake(item.id, reason);
    onRemoved();
    setStep('reported');
  }

  async function blockVoice(): Promise<void> {
    await community.blockVoice(item.id);
    onRemoved();
    showToast(`${item.anonHandle} is blocked.`);
  }

  if (item.isOwn) return <UnshareSheet onConfirm={unshareTake} onClose={onClose} />;

  const titles = {
    menu: item.anonHandle,
    report: `Report ${item.anonHandle}`,
    reported: 'Thanks for telling us',
    block: `Block ${item.anonHandle}?`,
  };
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {(close) => (
        <>
          {step === 'menu' && (
            <Column>
              <ListRow icon="flag" title="Report this take" onPress={() => setStep('report')} />
              <ListRow icon="ban" title="Block this voice" onPress={() => setStep('block')} />
            </Column>
          )}
          {step === 'report' && (
            <ReasonForm
              message="They won’t know who reported it, and you won’t see it again."
              reasons={REPORT_REASONS}
              onReport={reportTake}
            />
          )}
          {(step === 'reported' || step === 'block') && (
            <>
              <AppText color="textMuted">
                {step === 'block'
                  ? BLOCK_MESSAGE
                  : `A moderator will listen. Block this voice too? ${BLOCK_MESSAGE}`}
              </AppText>
              <ConfirmActions
                confirmTitle="Block voice"
                cancelTitle={step === 'block' ? 'Cancel' : 'Done'}
                onConfirm={blockVoice}
                onClose={close}
              />
            </>
          )}
        </>
      )}
    </Sheet>
  );
}
