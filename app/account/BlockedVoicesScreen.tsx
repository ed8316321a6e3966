import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Block } from '@/api/types';
import { MutedText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { QueryFailure } from '@/components/ui/QueryFailure';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateMessage } from '@/components/ui/StateMessage';
import { formatDayAndMonth } from '@/constants/format';
import { useAccount } from '@/contexts/AccountContext';
import { useToastAction } from '@/hooks/useAction';

export function BlockedVoicesScreen(): ReactElement {
  const { community } = useAccount();
  const query = useQuery({ queryKey: ['blocks'], queryFn: () => community.getBlocks(), gcTime: 0 });

  function renderBody(): ReactElement {
    if (query.isError) return <QueryFailure error={query.error} onRetry={query.refetch} />;
    if (query.isPending) return <SkeletonList rowCount={2} />;
    if (query.data.length === 0) {
      return (
        <StateMessage
          icon="ban"
          title="No blocked voices."
          message="To block a voice, open the menu on its card in Community."
        />
      );
    }
    return (
      <>
        <ListSection>
          {query.data.map((block) => (
            <BlockRow key={block.id} block={block} onUnblocked={query.refetch} />
          ))}
        </ListSection>
        <MutedText text="Each name is from the take you blocked." />
      </>
    );
  }

  return <Screen header={<NavigationHeader title="Blocked voices" />}>{renderBody()}</Screen>;
}

interface BlockRowProps {
  block: Block;
  onUnblocked: () => Promise<unknown>;
}

function BlockRow({ block, onUnblocked }: BlockRowProps): ReactElement {
  const { community } = useAccount();
  const unblock = useToastAction(async () => {
    await community.unblockVoice(block.id);
    await onUnblocked();
  });
  return (
    <ListRow
      title={block.anonHandle}
      subtitle={`Blocked on ${formatDayAndMonth(block.createdAt)}`}
      accessory={
        <Button
          title="Unblock"
          label={`Unblock ${block.anonHandle}`}
          variant="secondary"
          isSmall
          isBusy={unblock.isPending}
          onPress={unblock.run}
        />
      }
    />
  );
}
