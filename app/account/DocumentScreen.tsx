import type { ReactElement } from 'react';

import { AppText, MutedText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { DOCUMENTS } from '@/constants/documents';
import { useServices } from '@/contexts/ServicesContext';
import type { StackScreenProps } from '@/hooks/routes';

export function DocumentScreen({ route }: StackScreenProps<'Document'>): ReactElement {
  const { contactEmail } = useServices().config;
  const { title, introduction, sections } = DOCUMENTS[route.params.documentId];
  return (
    <Screen header={<NavigationHeader title={title} />}>
      <Card tone="primary">
        <AppText variant="quote">{introduction}</AppText>
      </Card>
      {sections.map((section) => (
        <Card key={section.title}>
          <Row gap="md">
            <IconTile icon={section.icon} size={32} />
            <AppText variant="heading" role="heading">
              {section.title}
            </AppText>
          </Row>
          <AppText>{section.text}</AppText>
        </Card>
      ))}
      <MutedText text={`Questions? Write to ${contactEmail}.`} />
    </Screen>
  );
}
