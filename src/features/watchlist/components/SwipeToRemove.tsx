import Trash2 from 'lucide-react-native/icons/trash-2';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useIsRightToLeft } from '../../../shared/i18n';
import { AppText, Icon } from '../../../shared/ui';

const ACTION_WIDTH = 88;
const REMOVAL_WIDTH_FRACTION = 0.4;
const ACTIVATION_DISTANCE = 12;
const SETTLE_TIMING = { duration: 160 };

/**
 * A short swipe toward the start of the line reveals Remove, and a long one removes. The gesture library's Swipeable
 * follows the device's layout direction, which can differ from the app's language.
 */
export function SwipeToRemove(props: PropsWithChildren<{ onRemove: () => void; testID: string }>): ReactElement {
  const { onRemove, testID, children } = props;
  const { t } = useTranslation('watchlist');
  const directionSign = useIsRightToLeft() ? 1 : -1;
  const removalDistance = useWindowDimensions().width * REMOVAL_WIDTH_FRACTION;
  const [state, setState] = useState<'closed' | 'dragging' | 'open'>('closed');
  const revealedWidth = useSharedValue(0);
  const startWidth = useSharedValue(0);

  function getDraggedWidth(translationX: number): number {
    return Math.max(0, startWidth.get() + translationX * directionSign);
  }

  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      startWidth.set(revealedWidth.get());
      setState('dragging');
    })
    .onUpdate(({ translationX }) => revealedWidth.set(getDraggedWidth(translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      const width = isCompleted ? getDraggedWidth(translationX) : 0;
      if (width >= removalDistance) {
        onRemove();
        return;
      }
      const isOpen = width >= ACTION_WIDTH / 2;
      revealedWidth.set(withTiming(isOpen ? ACTION_WIDTH : 0, SETTLE_TIMING));
      setState(isOpen ? 'open' : 'closed');
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: revealedWidth.get() * directionSign }] }));

  return (
    <View className="overflow-hidden rounded-card">
      {state !== 'closed' && (
        <Pressable
          role="button"
          aria-label={t('remove')}
          onPress={onRemove}
          className="absolute bottom-0 left-0 right-0 top-0 items-end justify-center bg-danger active:opacity-80"
        >
          <View className="items-center gap-0.5" style={{ width: ACTION_WIDTH }}>
            <Icon icon={Trash2} color="onFill" />
            <AppText size="caption" weight="SemiBold" color="onFill" maxFontSizeMultiplier={1.3}>
              {t('remove')}
            </AppText>
          </View>
        </Pressable>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
