import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASS = 'rounded-card border border-divider bg-surface';

export function Card({ className = 'p-4', ...viewProps }: ViewProps): ReactElement {
  return <View className={clsx(CARD_CLASS, className)} {...viewProps} />;
}
