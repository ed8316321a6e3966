import type { ReactElement } from 'react';

import { LegalLinks } from '@/components/settings/LegalLinks';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TextLink } from '@/components/ui/TextLink';
import { useOffers } from '@/hooks/useOffers';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';

import { PackList } from './PackList';
import { PlanPicker } from './PlanPicker';

/** Plans and packs at the store's prices, with Restore, Terms and Privacy. */
export function OffersSection({ onPurchased }: { onPurchased?: () => void }): ReactElement {
  const offers = useOffers(onPurchased);
  const restore = useRestorePurchases();
  return (
    <>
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
          <PlanPicker offers={offers} />
          <PackList offers={offers} />
        </>
      )}
      <LegalLinks>
        <TextLink title="Restore" onPress={restore.run} />
      </LegalLinks>
    </>
  );
}
