import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { FLOATING_SHADOW } from './tokens';

export const MAX_CONTROL_FONT_SCALE = 1.4;

export interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Shows a chevron: the chip opens a sheet of options. */
  hasOptions?: boolean;
  isFloating?: boolean;
  testID?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, accessibilityLabel = label, icon, isSelected, hasOptions, isFloating, testID } = props;
  const color = isSelected ? 'brand' : 'textPrimary';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      testID={testID}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        style={isFloating && FLOATING_SHADOW}
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-brandTint bg-brandTint' : 'border-divider bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText
          size="label"
          weight="SemiBold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {label}
        </AppText>
        {hasOptions && <Icon icon={ChevronDown} size={15} color={color} />}
      </View>
    </Pressable>
  );
}
