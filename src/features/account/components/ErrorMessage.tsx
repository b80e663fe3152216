import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText, Icon } from '../../../shared/ui';

export function ErrorMessage({ text }: { text: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View className="flex-row items-center gap-2.5 rounded-tile bg-dangerTint px-3.5 py-3">
      <Icon icon={CircleAlert} size={18} color="dangerText" />
      <AppText role="alert" size="label" weight="Medium" color="dangerText" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
