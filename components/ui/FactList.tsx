import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';

export interface Fact {
  icon: IconName;
  text: string;
}

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Column gap="md">
      {facts.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <IconTile icon={icon} />
          <AppText>{text}</AppText>
        </Row>
      ))}
    </Column>
  );
}
