import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/hooks/useTheme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={usePalette()[color]} size={size} />;
}
