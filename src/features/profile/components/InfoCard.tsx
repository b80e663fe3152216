import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Card, IconTile } from '../../../shared/ui';

export function InfoCard(props: PropsWithChildren<{ icon: LucideIcon; title: string; text?: string }>): ReactElement {
  return (
    <Card className="flex-row gap-3 p-3.5">
      <IconTile icon={props.icon} size="small" />
      <View className="flex-1 gap-1">
        <AppText role="heading" size="large" weight="SemiBold">
          {props.title}
        </AppText>
        {props.text ? (
          <AppText size="label" color="textSecondary">
            {props.text}
          </AppText>
        ) : null}
        {props.children}
      </View>
    </Card>
  );
}
