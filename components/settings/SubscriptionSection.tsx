import type { ReactElement } from 'react';

import { OfflineError } from '@/api/errors';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useServices } from '@/contexts/ServicesContext';
import { useToastAction } from '@/hooks/useAction';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';

export function SubscriptionSection(): ReactElement {
  const { billing, connectivity } = useServices();
  const restore = useRestorePurchases();
  const manage = useToastAction(async () => {
    if (!connectivity.isOnline()) throw new OfflineError();
    await billing.openSubscriptionManagement();
  });
  return (
    <ListSection title="Subscription">
      <ListRow icon="card" title="Manage subscription" onPress={manage.run} />
      <ListRow
        icon="refresh"
        title="Restore purchases"
        isBusy={restore.isPending}
        onPress={restore.run}
      />
    </ListSection>
  );
}
