import type { ReactElement } from 'react';

import { LegalLinks } from '@/components/settings/LegalLinks';
import { SectionLabel } from '@/components/ui/ListSection';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TextLink } from '@/components/ui/TextLink';
import { useWalletState } from '@/hooks/useAccountState';
import { useOffers } from '@/hooks/useOffers';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';

import { LifetimeOffer } from './LifetimeOffer';
import { PackList } from './PackList';
import { PlanPicker } from './PlanPicker';

/** Plans and packs at the store's prices, with Restore, Terms and Privacy. */
export function OffersSection({ onPurchased }: { onPurchased?: () => void }): ReactElement {
  const offers = useOffers(onPurchased);
  const { tier } = useWalletState();
  const restore = useRestorePurchases();
  return (
    <>
      {offers.status !== 'ready' && <SectionLabel text="Plans and token packs" />}
      {offers.status === 'offline' && <OfflineNotice />}
      {offers.status === 'loading' && <SkeletonList rowCount={2} />}
      {offers.status === 'error' && (
        <Notice
          icon="storefront"
          message="The store isn’t answering, so prices can’t be shown."
          action={{ title: 'Retry', onPress: offers.reload }}
        />
      )}
      {offers.status === 'ready' && (
        <>
          {tier === 'free' ? (
            <PlanPicker offers={offers} />
          ) : (
            <SectionLabel text="Token packs, which never expire" />
          )}
          <PackList offers={offers} />
          {(tier === 'pro_monthly' || tier === 'pro_annual') && <LifetimeOffer offers={offers} />}
        </>
      )}
      <LegalLinks>
        <TextLink title="Restore" onPress={restore.run} />
      </LegalLinks>
    </>
  );
}
