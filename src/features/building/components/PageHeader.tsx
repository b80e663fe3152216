import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, LightStatusBar, StackHeader } from '../../../shared/ui';
import { SampleBadge } from '../../catalog';

const FADE_DURATION_MS = 140;

interface PageHeaderProps {
  title: string;
  /** True once the hero's title has scrolled under the bar. */
  isScrolled: boolean;
  onShare: () => void;
}

/** Floats over the hero, and gains a background and the title as the page scrolls. */
export function PageHeader({ title, isScrolled, onShare }: PageHeaderProps): ReactElement {
  const { t } = useTranslation('building');
  const padding = { paddingTop: useSafeAreaInsets().top };
  const color = isScrolled ? 'textPrimary' : 'onFill';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return (
    <View testID="building-header" className="absolute left-0 right-0 top-0 z-10" style={padding}>
      {!isScrolled && <LightStatusBar />}
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View className="flex-1 border-b border-divider bg-screen" />
      </Animated.View>
      <StackHeader title={isScrolled ? title : undefined} color={color}>
        <IconButton icon={Share} color={color} label={t('actions.share')} testID="share-button" onPress={onShare} />
      </StackHeader>
      {isScrolled && (
        <View className="absolute left-0 right-0 top-full -mt-2.5 items-center">
          <SampleBadge />
        </View>
      )}
    </View>
  );
}
