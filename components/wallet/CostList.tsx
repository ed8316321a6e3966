import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { TOKEN_COSTS } from '@/practice/prices';

export function CostList(): ReactElement {
  return (
    <ListSection title="What things cost">
      <ListRow icon="leaf" title="Reflection" value={`${TOKEN_COSTS.device_reflection} tokens`} />
      <ListRow icon="create" title="Three rewrites" value={`${TOKEN_COSTS.rewrite} tokens`} />
      <ListRow
        icon="cloud"
        title="Cloud reflection"
        value={`${TOKEN_COSTS.cloud_reflection} tokens`}
      />
      <ListRow
        icon="infinite"
        title="Shorter reflection"
        subtitle="Whenever tokens run out"
        value="Free"
      />
    </ListSection>
  );
}
