import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Spinner } from '@/components/ui/Spinner';
import { formatCount } from '@/constants/format';
import type { Offers } from '@/hooks/useOffers';
import type { PackId } from '@/platform/billing/Billing';
import { PACK_TOKENS } from '@/practice/prices';

import { OfferTile, OfferTileGroup } from './OfferTile';

const PACK_IDS: PackId[] = ['pack_600', 'pack_1800', 'pack_4500'];

export function PackList({ offers }: { offers: Offers }): ReactElement {
  const { prices, busyProductId } = offers;
  return (
    <OfferTileGroup>
      {PACK_IDS.filter((packId) => prices[packId]).map((packId) => {
        const tokenCount = formatCount(PACK_TOKENS[packId]);
        const isBusy = busyProductId === packId;
        return (
          <OfferTile
            key={packId}
            label={`Buy ${tokenCount} tokens for ${prices[packId]}`}
            disabled={busyProductId !== null}
            aria-busy={isBusy}
            onPress={() => offers.purchase(packId)}
          >
            <Row gap="xs">
              <Icon name="sparkles" size={15} color="accent" />
              <AppText variant="heading">{tokenCount}</AppText>
            </Row>
            {isBusy ? (
              <Spinner />
            ) : (
              <AppText variant="button" color="primary">
                {prices[packId]}
              </AppText>
            )}
          </OfferTile>
        );
      })}
    </OfferTileGroup>
  );
}
