import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useStackNavigation } from '@/hooks/routes';

export function AboutSection(): ReactElement {
  const navigation = useStackNavigation();
  const { contactEmail, version } = useServices().config;
  const showToast = useShowToast();

  function openMailApp(): void {
    Linking.openURL(`mailto:${contactEmail}`).catch(() =>
      showToast(`No mail app opened. Write to ${contactEmail}.`),
    );
  }

  return (
    <ListSection title="About">
      <ListRow
        icon="people"
        title="Community rules"
        onPress={() => navigation.navigate('Document', { documentId: 'communityRules' })}
      />
      <ListRow
        icon="document-text"
        title="Terms"
        onPress={() => navigation.navigate('Document', { documentId: 'terms' })}
      />
      <ListRow icon="mail" title="Contact us" subtitle={contactEmail} onPress={openMailApp} />
      <ListRow icon="information-circle" title="Version" value={version} />
    </ListSection>
  );
}
