import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconProps } from './Icon';
import { FLOATING_SHADOW } from './tokens';

const VARIANT_CLASSES = {
  plain: '',
  tinted: 'bg-brandTint',
  filled: 'bg-brandFill',
  floating: 'border border-divider bg-surface',
};

interface IconButtonProps extends IconProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  testID?: string;
}

export function IconButton({ label, onPress, variant = 'plain', testID, ...iconProps }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={onPress}
      style={variant === 'floating' && FLOATING_SHADOW}
      className={clsx('h-11 w-11 items-center justify-center rounded-full active:opacity-60', VARIANT_CLASSES[variant])}
    >
      <Icon size={22} color="textPrimary" {...iconProps} />
    </Pressable>
  );
}
