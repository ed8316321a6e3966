import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { WrappingRow } from '@/components/ui/Layout';
import { TextLink } from '@/components/ui/TextLink';
import { useStackNavigation } from '@/hooks/routes';

/** Links to the Terms and the privacy page, after any links in `children`. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <WrappingRow style={styles.row}>
      {children}
      <TextLink
        title="Terms"
        onPress={() => navigation.navigate('Document', { documentId: 'terms' })}
      />
      <TextLink
        title="Privacy"
        onPress={() => navigation.navigate('Document', { documentId: 'privacy' })}
      />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
