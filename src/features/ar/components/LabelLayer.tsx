import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { PricedBuilding } from '../../catalog';
import type { Frame, ViewTracker } from '../application/ViewTracker';
import type { Placement } from '../domain/labelLayout';
import type { Target } from '../domain/scene';
import { useFrameValue } from '../hooks/useFrameValue';
import { LabelCard } from './LabelCard';

const FADE_IN_MS = 160;
const DOT_SIZE = 18;
const LEADER_LENGTH = 100;
/** Where a label waits between losing its placement and being unmounted. */
const OFF_SCREEN: Placement = { anchorX: -1000, anchorY: 0, cardX: -1000, cardY: 0, cardWidth: 0, row: 0 };

type Placements = Record<string, Placement | undefined>;

interface PartProps {
  buildingId: string;
  placements: SharedValue<Placements>;
  centerX: number;
}

function useFadeIn(): SharedValue<number> {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_IN_MS })), [opacity]);
  return opacity;
}

function Leader({ buildingId, placements, centerX, isOccluded }: PartProps & { isOccluded: boolean }): ReactElement {
  const opacity = useFadeIn();
  const lineStyle = useAnimatedStyle(() => {
    const { anchorX, anchorY, cardY } = placements.get()[buildingId] ?? OFF_SCREEN;
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: anchorX - centerX },
        { translateY: (anchorY + cardY - LEADER_LENGTH) / 2 },
        { scaleY: Math.max(Math.abs(anchorY - cardY), 1) / LEADER_LENGTH },
      ],
    };
  });
  const dotStyle = useAnimatedStyle(() => {
    const { anchorX, anchorY } = placements.get()[buildingId] ?? OFF_SCREEN;
    return {
      opacity: opacity.get(),
      transform: [{ translateX: anchorX - centerX }, { translateY: anchorY - DOT_SIZE / 2 }],
    };
  });
  return (
    <>
      <Animated.View style={[styles.part, styles.line, isOccluded && styles.occludedLine, lineStyle]} />
      <Animated.View testID={`ar-anchor-${buildingId}`} style={[styles.part, styles.halo, dotStyle]}>
        <View style={[styles.dot, isOccluded && styles.occludedDot]} />
      </Animated.View>
    </>
  );
}

type CardFrameProps = PropsWithChildren<PartProps & { height: number; tracker: ViewTracker }>;

function CardFrame({ buildingId, placements, centerX, height, tracker, children }: CardFrameProps): ReactElement {
  const opacity = useFadeIn();
  const style = useAnimatedStyle(() => {
    const { cardX, cardY } = placements.get()[buildingId] ?? OFF_SCREEN;
    return { opacity: opacity.get(), transform: [{ translateX: cardX - centerX }, { translateY: cardY - height / 2 }] };
  });
  return (
    <Animated.View
      style={[styles.part, styles.card, { height }, style]}
      onLayout={({ nativeEvent }) => tracker.setCardWidth(buildingId, nativeEvent.layout.width)}
    >
      {children}
    </Animated.View>
  );
}

const selectPlacements = (frame: Frame): Placements => Object.fromEntries(frame.layout);

interface LabelLayerProps {
  tracker: ViewTracker;
  targets: Target[];
  pricedBuildingsById: ReadonlyMap<string, PricedBuilding>;
  width: number;
  rowHeight: number;
}

/** Each part starts at the top centre and moves by transform, which a right-to-left layout does not mirror. */
export function LabelLayer({ tracker, targets, pricedBuildingsById, width, rowHeight }: LabelLayerProps): ReactElement {
  const shared = { placements: useFrameValue(tracker, selectPlacements, {}), centerX: width / 2 };
  return (
    <>
      <View aria-hidden style={styles.leaders}>
        {targets.map(({ buildingId, isOccluded }) => (
          <Leader key={buildingId} buildingId={buildingId} isOccluded={isOccluded} {...shared} />
        ))}
      </View>
      {targets.map(target => {
        const { buildingId } = target;
        const item = pricedBuildingsById.get(buildingId);
        return (
          <CardFrame key={buildingId} buildingId={buildingId} height={rowHeight} tracker={tracker} {...shared}>
            {item && <LabelCard target={target} item={item} />}
          </CardFrame>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  leaders: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  part: { position: 'absolute', top: 0, alignSelf: 'center' },
  card: { justifyContent: 'center' },
  line: { width: 1.5, height: LEADER_LENGTH, backgroundColor: 'rgba(255, 255, 255, 0.9)' },
  occludedLine: { width: 1, backgroundColor: 'rgba(255, 255, 255, 0.5)' },
  halo: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(59, 130, 246, 0.5)',
  },
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5, borderColor: '#ffffff', backgroundColor: '#ffffff' },
  occludedDot: { backgroundColor: 'transparent' },
});
