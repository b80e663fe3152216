import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsRightToLeft } from '../i18n';
import { useColors } from './theme';
import type { ColorName } from './tokens';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left layout, as arrows and chevrons need. */
  isDirectional?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'brand', isFilled, isDirectional }: IconProps): ReactElement {
  const colorValue = useColors()[color];
  const isMirrored = useIsRightToLeft() && isDirectional;
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
