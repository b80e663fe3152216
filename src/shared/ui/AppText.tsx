import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors, useFontFamily } from './theme';
import type { ColorName, FontSizeName, FontWeight } from './tokens';

const SIZE_CLASSES: Record<FontSizeName, string> = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  large: 'text-large',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
  tiny: 'text-tiny',
};

// React Native swaps left and right alignment in a right-to-left layout.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  size?: FontSizeName;
  weight?: FontWeight;
  color?: ColorName;
  align?: keyof typeof ALIGNMENT_CLASSES;
  isTabular?: boolean;
}

export function AppText({
  size = 'body',
  weight = 'Regular',
  color = 'textPrimary',
  align = 'start',
  isTabular = false,
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const font = { fontFamily: useFontFamily(weight), color: useColors()[color] };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(SIZE_CLASSES[size], ALIGNMENT_CLASSES[align], className)}
      style={[font, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
