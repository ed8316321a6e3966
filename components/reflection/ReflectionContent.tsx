import type { ReactElement } from 'react';

import { ShareStatus } from '@/components/takes/ShareStatus';
import { TakeActions } from '@/components/takes/TakeActions';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { CHECK_IN_INTERVAL } from '@/constants/limits';
import { useAccount } from '@/contexts/AccountContext';
import { usePlaybackController } from '@/hooks/playback/usePlaybackController';
import { useStackNavigation } from '@/hooks/routes';
import type { TakeDetail, TakeSummary } from '@/practice/types';

import { CheckInCard } from './CheckInCard';
import { MetricsSection } from './MetricsSection';
import { ReflectionNoteCard } from './ReflectionNoteCard';
import { ReflectionParts } from './ReflectionParts';
import { SurpriseCallout } from './SurpriseCallout';
import { TakePlayerCard } from './TakePlayerCard';
import { TranscriptCard } from './TranscriptCard';

interface ReflectionContentProps {
  take: TakeSummary;
  detail: TakeDetail;
  onAnswerCheckIn: (helpful: boolean) => void;
}

export function ReflectionContent({
  take,
  detail,
  onAnswerCheckIn,
}: ReflectionContentProps): ReactElement {
  const navigation = useStackNavigation();
  const controller = usePlaybackController(useAccount().takes);
  const { analysis, reflection, note } = detail;

  function playFrom(positionSec: number): void {
    void controller.playFrom(take.id, positionSec);
  }

  const checkInCard = take.ordinal % CHECK_IN_INTERVAL === 0 && (
    <CheckInCard
      question={
        analysis.hasEnoughSpeech
          ? 'Was this reflection helpful?'
          : 'Have your reflections been helpful?'
      }
      helpful={detail.helpful}
      onAnswer={onAnswerCheckIn}
    />
  );
  const tryAgainButton = (
    <Button
      title="Try again"
      icon="mic"
      variant={analysis.hasEnoughSpeech ? 'secondary' : 'primary'}
      onPress={() => navigation.replace('Record', { prompt: take.prompt, previousTakeId: take.id })}
    />
  );

  return (
    <>
      <TakePlayerCard take={take} analysis={analysis} controller={controller} />
      <ShareStatus take={take} />
      {analysis.hasEnoughSpeech ? (
        <>
          {note && <ReflectionNoteCard note={note} language={take.language} />}
          <ReflectionParts reflection={reflection} onPlayFrom={playFrom} />
          <SurpriseCallout surprise={reflection.surprise} onPlayFrom={playFrom} />
          {checkInCard}
          {tryAgainButton}
          <MetricsSection analysis={analysis} />
          {analysis.words.length > 0 && (
            <TranscriptCard
              takeId={take.id}
              analysis={analysis}
              controller={controller}
              onPlayFrom={playFrom}
            />
          )}
        </>
      ) : (
        <>
          <StateMessage
            icon="ear"
            title="We couldn’t hear enough to reflect on."
            message={`${reflection.tryNext.text} No tokens were used.`}
          >
            {tryAgainButton}
          </StateMessage>
          {checkInCard}
        </>
      )}
      <TakeActions take={take} isCloudReflection={reflection.source === 'cloud'} />
    </>
  );
}
