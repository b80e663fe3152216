import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ColorName } from './tokens';

interface NoticeProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  isCentered?: boolean;
  className?: string;
  testID?: string;
}

/** A quiet line of small text with an icon: the data date, a disclaimer, a sync status. */
export function Notice({
  icon,
  text,
  color = 'textSecondary',
  isCentered,
  className,
  testID,
}: NoticeProps): ReactElement {
  return (
    <View testID={testID} className={clsx('flex-row gap-2', isCentered && 'justify-center', className)}>
      <View className="pt-px">
        <Icon icon={icon} size={16} color={color} />
      </View>
      <AppText size="caption" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
