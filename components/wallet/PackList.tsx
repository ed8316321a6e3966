import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { formatCount } from '@/constants/format';
import type { Offers } from '@/hooks/useOffers';
import { useIsCompact } from '@/hooks/useTheme';
import type { PackId } from '@/platform/billing/Billing';
import { PACK_TOKENS, TOKEN_COSTS } from '@/practice/prices';

const PACK_IDS: PackId[] = ['pack_600', 'pack_1800', 'pack_4500'];

export function PackList({ offers }: { offers: Offers }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <ListSection title="Token packs, which never expire">
      {PACK_IDS.map((packId) => {
        const price = offers.prices[packId];
        if (!price) return null;
        const title = `${formatCount(PACK_TOKENS[packId])} tokens`;
        return (
          <ListRow
            key={packId}
            icon={isCompact ? undefined : 'sparkles'}
            tone="accent"
            title={title}
            subtitle={`${PACK_TOKENS[packId] / TOKEN_COSTS.device_reflection} reflections`}
            accessory={
              <Button
                title={price}
                label={`Buy ${title} for ${price}`}
                variant="secondary"
                isSmall
                isBusy={offers.busyProductId === packId}
                isDisabled={offers.busyProductId !== null}
                onPress={() => offers.purchase(packId)}
                style={styles.priceButton}
              />
            }
          />
        );
      })}
    </ListSection>
  );
}

const styles = StyleSheet.create({ priceButton: { minWidth: 84 } });
