import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/palette';
import type { TextVariant } from '@/constants/typography';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface IconLabelProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  variant?: TextVariant;
}

export function IconLabel({
  icon,
  text,
  color = 'textMuted',
  variant = 'label',
}: IconLabelProps): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <AppText variant={variant} color={color}>
        {text}
      </AppText>
    </Row>
  );
}
