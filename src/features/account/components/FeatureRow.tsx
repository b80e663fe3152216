import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, IconTile, type Tone } from '../../../shared/ui';

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  help: string;
  tone?: Tone;
}

export function FeatureRow({ icon, title, help, tone }: FeatureRowProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText weight="SemiBold">{title}</AppText>
        <AppText size="label" color="textSecondary">
          {help}
        </AppText>
      </View>
    </View>
  );
}
