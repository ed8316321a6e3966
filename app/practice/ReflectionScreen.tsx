import type { ReactElement } from 'react';

import { AnalysisProgress } from '@/components/reflection/AnalysisProgress';
import { ReflectionContent } from '@/components/reflection/ReflectionContent';
import { ReflectionFooter } from '@/components/reflection/ReflectionFooter';
import { TakeProblem } from '@/components/reflection/TakeProblem';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { BalanceChip } from '@/components/wallet/BalanceChip';
import type { StackScreenProps } from '@/hooks/routes';
import { useReflectionScreen } from '@/hooks/useReflectionScreen';

export function ReflectionScreen({ route }: StackScreenProps<'Reflection'>): ReactElement {
  const { take, detail, reload, isAnalysing, hasProblem, answerCheckIn } = useReflectionScreen(
    route.params.takeId,
  );

  function renderBody(): ReactElement | null {
    if (!take) return null;
    if (isAnalysing) return <AnalysisProgress />;
    if (hasProblem) return <TakeProblem take={take} onReload={reload} />;
    if (!detail) return <SkeletonList />;
    return <ReflectionContent take={take} detail={detail} onAnswerCheckIn={answerCheckIn.run} />;
  }

  return (
    <Screen
      header={<NavigationHeader title="Reflection" accessory={<BalanceChip />} />}
      footer={take && detail?.analysis.hasEnoughSpeech && <ReflectionFooter take={take} />}
    >
      {renderBody()}
    </Screen>
  );
}
