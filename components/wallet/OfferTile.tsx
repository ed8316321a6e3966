import type { ComponentProps, ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { AdaptiveRow } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook, useIsCompact } from '@/hooks/useTheme';

export function OfferTileGroup(viewProps: ViewProps): ReactElement {
  return <AdaptiveRow gap="sm" {...viewProps} />;
}

/** A plan or a pack: a centred column beside its siblings, or a full-width row when compact. */
export function OfferTile(
  touchableProps: Omit<ComponentProps<typeof Touchable>, 'style'>,
): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.tile,
        useIsCompact() ? styles.row : styles.column,
        touchableProps['aria-checked'] && styles.selected,
      ]}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
    boxShadow: `0 1px 4px ${palette.shadow}`,
  },
  column: { flex: 1, gap: 2, paddingHorizontal: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
