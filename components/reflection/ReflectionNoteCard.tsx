import type { ReactElement } from 'react';

import type { Language } from '@/analysis/types';
import { Notice } from '@/components/ui/Notice';
import { formatDayAndMonth } from '@/constants/format';
import { OFFLINE_MESSAGE, SPEECH_STATUS_TEXT } from '@/constants/labels';
import { useWalletState } from '@/hooks/useAccountState';
import { useSpeechModel } from '@/hooks/useSpeechModel';
import type { ReflectionNote } from '@/practice/types';

const FIXED_MESSAGES = {
  not_enough_speech: 'There were only a few words to go on, so no tokens were used.',
  cloud_offline: `${OFFLINE_MESSAGE} This reflection was made on your phone instead.`,
  cloud_failed: 'The cloud didn’t answer, so this was made on your phone, at the lower price.',
};

interface ReflectionNoteCardProps {
  note: ReflectionNote;
  language: Language;
}

/** Explains why the reflection is not of the kind that the user chose. */
export function ReflectionNoteCard({ note, language }: ReflectionNoteCardProps): ReactElement {
  const { nextGrantDate } = useWalletState();
  if (note === 'no_transcript') return <MissingTranscriptNotice language={language} />;
  const message =
    note === 'insufficient_tokens'
      ? `This is a free, shorter reflection, as your tokens had run low. More arrive on ${formatDayAndMonth(nextGrantDate)}.`
      : FIXED_MESSAGES[note];
  return <Notice message={message} />;
}

function MissingTranscriptNotice({ language }: { language: Language }): ReactElement {
  const { status, download } = useSpeechModel(language);
  const advice = status ? SPEECH_STATUS_TEXT[status].advice : '';
  return (
    <Notice
      message={`Your words weren’t transcribed, so this free reflection uses pauses and energy. ${advice}`}
      action={
        status === 'downloadable'
          ? { title: 'Download speech model', onPress: download.run }
          : undefined
      }
    />
  );
}
