import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../shared/ui';

export function StepHeading({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText role="heading" size="title" weight="Bold" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <AppText color="textSecondary">{children}</AppText>
    </View>
  );
}
