import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { CARD_CLASS } from './Card';
import type { ColorName } from './tokens';

interface StatTileProps {
  label: string;
  value: string;
  color?: ColorName;
  /** A card of its own, instead of an inset tile within a card or sheet. */
  isCard?: boolean;
}

/** Put tiles in a `flex-row flex-wrap gap-2` row: they share its width, and wrap when their text does not fit. */
export function StatTile({ label, value, color, isCard }: StatTileProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className={clsx('grow', isCard ? [CARD_CLASS, 'px-4 py-3'] : 'rounded-tile bg-surfaceInset px-2.5 py-2')}
    >
      <AppText size="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText size="large" weight="Bold" color={color}>
        {value}
      </AppText>
    </View>
  );
}
