import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

const SIZES = {
  small: { className: 'h-9 w-9 rounded-[10px]', iconSize: 18 },
  medium: { className: 'h-10 w-10 rounded-tile', iconSize: 20 },
  large: { className: 'h-16 w-16 rounded-[18px]', iconSize: 30 },
};

const TONES = {
  brand: { className: 'bg-brandTint', color: 'brand' },
  positive: { className: 'bg-positiveTint', color: 'positive' },
  danger: { className: 'bg-dangerTint', color: 'dangerText' },
} as const;

export type Tone = keyof typeof TONES;

interface IconTileProps {
  icon: LucideIcon;
  size?: keyof typeof SIZES;
  tone?: Tone;
}

export function IconTile({ icon, size = 'medium', tone = 'brand' }: IconTileProps): ReactElement {
  return (
    <View className={clsx('items-center justify-center', SIZES[size].className, TONES[tone].className)}>
      <Icon icon={icon} size={SIZES[size].iconSize} color={TONES[tone].color} />
    </View>
  );
}
