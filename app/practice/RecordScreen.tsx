import { type ReactElement, useState } from 'react';

import { MicrophoneMessage } from '@/components/record/MicrophoneMessage';
import { RecordingControls } from '@/components/record/RecordingControls';
import { RecordingStage } from '@/components/record/RecordingStage';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { PROMPT_KIND_DISPLAY } from '@/constants/promptKinds';
import { useRecordScreen } from '@/hooks/recording/useRecordScreen';
import type { StackScreenProps } from '@/hooks/routes';

export function RecordScreen({ route, navigation }: StackScreenProps<'Record'>): ReactElement {
  const { prompt } = route.params;
  const { controller, state, isLongEnough, save, leaveGuard } = useRecordScreen(route.params);
  const [isConfirmingStartOver, setIsConfirmingStartOver] = useState(false);
  const { phase } = state;
  const title = PROMPT_KIND_DISPLAY[prompt.kind].label;

  if (phase === 'explaining' || phase === 'denied' || phase === 'failed') {
    return (
      <Screen header={<NavigationHeader title={title} isModal />}>
        <MicrophoneMessage phase={phase} controller={controller} />
      </Screen>
    );
  }

  const hasStarted = phase === 'recording' || phase === 'paused' || phase === 'stopped';
  const startOverButton = hasStarted && !save.isPending && (
    <IconButton
      icon="refresh"
      label="Start over"
      color="text"
      size={22}
      onPress={() => setIsConfirmingStartOver(true)}
    />
  );
  const footer = hasStarted ? (
    <>
      <ErrorNotice message={save.errorMessage} />
      <RecordingControls
        phase={phase}
        isLongEnough={isLongEnough}
        isSaving={save.isPending}
        onDiscard={() => navigation.popTo('Tabs', { screen: 'Today' })}
        onStop={() => controller.stop()}
        onResume={() => controller.resume()}
        onSave={save.run}
      />
    </>
  ) : (
    <Button
      title="Start now"
      icon="mic"
      isBusy={phase !== 'countdown'}
      onPress={() => void controller.start()}
    />
  );

  return (
    <Screen
      header={<NavigationHeader title={title} isModal accessory={startOverButton} />}
      footer={footer}
      isFooterPlain
    >
      <RecordingStage
        prompt={prompt}
        state={state}
        hasSaveFailed={phase === 'stopped' && save.errorMessage !== null}
        meterStore={controller.meterStore}
      />
      {leaveGuard.isConfirming && (
        <ConfirmSheet
          title="Discard this take?"
          message="It isn’t saved, so it goes for good."
          confirmTitle="Discard take"
          cancelTitle="Keep it"
          isDestructive
          onConfirm={leaveGuard.confirmLeave}
          onClose={leaveGuard.cancelLeave}
        />
      )}
      {isConfirmingStartOver && (
        <ConfirmSheet
          title="Start over?"
          message="What you’ve recorded so far is discarded, and the countdown begins again."
          confirmTitle="Discard and start over"
          cancelTitle="Keep it"
          isDestructive
          onConfirm={() => controller.startOver()}
          onClose={() => setIsConfirmingStartOver(false)}
        />
      )}
    </Screen>
  );
}
