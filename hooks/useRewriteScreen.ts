import { useAccount } from '@/contexts/AccountContext';
import { TOKEN_COSTS } from '@/practice/prices';
import type { Rewrite } from '@/reflection/types';

import { useWalletState } from './useAccountState';
import { type Action, useToastAction } from './useAction';
import { useTakeDetail } from './useTakeDetail';

export type RewriteAccess =
  'loading' | 'noLine' | 'locked' | 'unaffordable' | 'revealable' | 'revealed';

interface RewriteScreenModel {
  access: RewriteAccess;
  rewrite: Rewrite | null;
  reveal: Action;
}

export function useRewriteScreen(takeId: string): RewriteScreenModel {
  const { takes } = useAccount();
  const { balance, hasPurchased } = useWalletState();
  const { detail, reload } = useTakeDetail(takeId);
  const reveal = useToastAction(async () => {
    await takes.revealRewrite(takeId);
    await reload();
  });

  function getAccess(): RewriteAccess {
    if (!detail) return 'loading';
    if (!detail.rewrite) return 'noLine';
    if (detail.isRewriteRevealed) return 'revealed';
    if (!hasPurchased) return 'locked';
    return balance >= TOKEN_COSTS.rewrite || reveal.isPending ? 'revealable' : 'unaffordable';
  }

  return { access: getAccess(), rewrite: detail?.rewrite ?? null, reveal };
}
