import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ShareSheet } from '@/components/takes/ShareSheet';
import { UnshareSheet } from '@/components/takes/UnshareSheet';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/spacing';
import { useAccount } from '@/contexts/AccountContext';
import { useStackNavigation } from '@/hooks/routes';
import type { TakeSummary } from '@/practice/types';

const STACKED_FONT_SCALE = 1.3;

export function ReflectionFooter({ take }: { take: TakeSummary }): ReactElement {
  const navigation = useStackNavigation();
  const { sharing } = useAccount();
  const [openSheet, setOpenSheet] = useState<'share' | 'unshare' | null>(null);
  const isPrivate = take.shareState === 'private';
  const Layout = useWindowDimensions().fontScale > STACKED_FONT_SCALE ? Column : Row;
  return (
    <Layout gap="sm" align="stretch">
      {take.shareState !== 'removed' && (
        <Button
          title={isPrivate ? 'Share anonymously' : 'Stop sharing'}
          variant="secondary"
          onPress={() => setOpenSheet(isPrivate ? 'share' : 'unshare')}
          style={styles.button}
        />
      )}
      <Button
        title="Try it like this"
        onPress={() => navigation.navigate('Rewrite', { takeId: take.id })}
        style={styles.button}
      />
      {openSheet === 'share' && <ShareSheet take={take} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'unshare' && (
        <UnshareSheet
          onConfirm={() => sharing.unshareTake(take.id)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Layout>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
