import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { MAX_CONTROL_FONT_SCALE } from './Chip';

const TONES = {
  positive: { className: 'bg-positiveTint', color: 'positive' },
  brand: { className: 'bg-brandTint', color: 'brand' },
  neutral: { className: 'bg-surfaceInset', color: 'textSecondary' },
  warning: { className: 'bg-warning', color: 'onWarning' },
} as const;

export function Badge({ label, tone = 'positive' }: { label: string; tone?: keyof typeof TONES }): ReactElement {
  return (
    <View className={clsx('shrink rounded-full px-2 py-px', TONES[tone].className)}>
      <AppText
        size="caption"
        weight="SemiBold"
        color={TONES[tone].color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}
