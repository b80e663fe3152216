import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useColors } from './theme';

const VARIANTS = {
  primary: { className: 'bg-brandFill', color: 'onFill' },
  secondary: { className: 'bg-brandTint', color: 'brand' },
  danger: { className: 'bg-danger', color: 'onFill' },
  plain: { className: '', color: 'brand' },
  disabled: { className: 'bg-surfaceInset', color: 'textSecondary' },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'disabled'> {
  label: string;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isIconFilled?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isIconFilled,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isPlain = variant === 'plain';
  const color = VARIANTS[isDisabled ? 'disabled' : variant].color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-[14px] py-2 active:opacity-70',
        isCompact ? 'min-h-11' : 'min-h-[50px]',
        !isPlain && ['px-4', VARIANTS[isDisabled ? 'disabled' : variant].className],
        className,
      )}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={isCompact ? 16 : 19} color={color} isFilled={isIconFilled} />}
      <AppText size={isCompact ? 'label' : 'large'} weight="SemiBold" color={color} align="center" className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={isCompact ? 16 : 19} color={color} isDirectional />}
    </Pressable>
  );
}
