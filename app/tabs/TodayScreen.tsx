import type { ReactElement } from 'react';

import { ReflectionPartRow } from '@/components/reflection/ReflectionPartRow';
import { PromptCard } from '@/components/today/PromptCard';
import { SessionExpiredNotice } from '@/components/today/SessionExpiredNotice';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { BalanceChip } from '@/components/wallet/BalanceChip';
import { formatDuration } from '@/constants/format';
import { EMPTY_HISTORY_MESSAGE } from '@/constants/labels';
import { useStackNavigation } from '@/hooks/routes';
import { useTodayScreen } from '@/hooks/useTodayScreen';

export function TodayScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { dateText, prompt, lastTip, todaysTake, ...flags } = useTodayScreen();
  return (
    <Screen isTab>
      <ScreenTitle title="Today" overline={dateText} accessory={<BalanceChip />} />
      <SessionExpiredNotice />
      <PromptCard prompt={prompt} onRecord={() => navigation.navigate('Record', { prompt })} />
      {!flags.isOnline && (
        <Notice icon="airplane" message="You’re offline. Practice still works." />
      )}
      {lastTip ? (
        <Card>
          <ReflectionPartRow slot="tryNext" title="From last time" text={lastTip} />
        </Card>
      ) : null}
      <ListSection>
        {flags.isHistoryEmpty && (
          <ListRow icon="time" title="No takes yet" subtitle={EMPTY_HISTORY_MESSAGE} />
        )}
        {todaysTake && (
          <ListRow
            icon="leaf"
            tone="success"
            title="Your take today"
            value={formatDuration(todaysTake.durationSec)}
            onPress={() => navigation.navigate('Reflection', { takeId: todaysTake.id })}
          />
        )}
        <ListRow
          icon="people"
          title="Hear other takes"
          subtitle="Anonymous voices on this prompt"
          onPress={() => navigation.navigate('Tabs', { screen: 'Community' })}
        />
        {flags.isPaidTier && (
          <ListRow
            icon="create"
            title="Custom prompt"
            subtitle="Practise for something coming up"
            onPress={() => navigation.navigate('CustomPrompt')}
          />
        )}
      </ListSection>
      <Column align="center">
        <IconLabel
          variant="secondary"
          icon={flags.isCloudMode ? 'cloud' : 'lock-closed'}
          text={flags.isCloudMode ? 'Cloud reflections are on' : 'Recordings stay on this phone'}
        />
      </Column>
    </Screen>
  );
}
