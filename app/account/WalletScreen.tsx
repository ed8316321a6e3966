import type { ReactElement } from 'react';

import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { BalanceCard } from '@/components/wallet/BalanceCard';
import { CostList } from '@/components/wallet/CostList';
import { LedgerList } from '@/components/wallet/LedgerList';
import { OffersSection } from '@/components/wallet/OffersSection';

export function WalletScreen(): ReactElement {
  return (
    <Screen header={<NavigationHeader title="Tokens" />}>
      <BalanceCard />
      <OffersSection />
      <CostList />
      <LedgerList />
    </Screen>
  );
}
