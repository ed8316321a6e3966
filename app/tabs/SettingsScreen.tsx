import type { ReactElement } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { DataSection } from '@/components/settings/DataSection';
import { PlanCard } from '@/components/settings/PlanCard';
import { PracticeSection } from '@/components/settings/PracticeSection';
import { SubscriptionSection } from '@/components/settings/SubscriptionSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

export function SettingsScreen(): ReactElement {
  return (
    <Screen isTab>
      <ScreenTitle title="Settings" />
      <PlanCard />
      <PracticeSection />
      <SubscriptionSection />
      <DataSection />
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}
