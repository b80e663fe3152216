import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { IconTile, type Tone } from './IconTile';

export type MessageProps = PropsWithChildren<{ icon: LucideIcon; title: string; help: string; tone?: Tone }>;

/** An icon tile, a title and a line of help above its children, which are the actions. */
export function Message({ icon, title, help, tone, children }: MessageProps): ReactElement {
  return (
    <View className="w-full max-w-[360px] items-center gap-2 self-center">
      <IconTile icon={icon} size="large" tone={tone} />
      <AppText role="heading" size="heading" weight="Bold" align="center" className="mt-2">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {help}
      </AppText>
      {children ? <View className="mt-3 gap-2.5 self-stretch">{children}</View> : null}
    </View>
  );
}

/** A message centred in the available space, which scrolls when it does not fit. */
export function EmptyState(props: MessageProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center px-8 py-6">
      <Message {...props} />
    </ScrollView>
  );
}
