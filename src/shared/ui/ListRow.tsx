import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile, type Tone } from './IconTile';

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-1';

type ListRowProps = PropsWithChildren<{
  icon: LucideIcon;
  label: string;
  value?: string;
  tone?: Tone;
  /** Makes the row a button with a chevron. Otherwise `children` is the row's control. */
  onPress?: () => void;
  testID?: string;
}>;

/** A row of a settings card: `<Card className="py-1">`. */
export function ListRow({ icon, label, value, tone, onPress, testID, children }: ListRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} size="small" tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText weight="Medium" color={tone === 'danger' ? 'dangerText' : 'textPrimary'} className="shrink">
          {label}
        </AppText>
        {value ? (
          <AppText size="caption" color="textSecondary">
            {value}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASS}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      testID={testID}
      onPress={onPress}
      className={`${ROW_CLASS} active:opacity-60`}
    >
      {content}
      <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />
    </Pressable>
  );
}
