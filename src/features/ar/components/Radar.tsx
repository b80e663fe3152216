import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../../../shared/ui';
import type { Frame, ViewTracker } from '../application/ViewTracker';
import { RADIANS_PER_DEGREE } from '../domain/angles';
import { MAX_LABEL_DISTANCE_M, type Target } from '../domain/scene';
import { useFrameValue } from '../hooks/useFrameValue';

const SIZE = 80;
const RADIUS = SIZE / 2 - 1;
const RANGE_RADIUS = RADIUS - 5;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;
const NORTH_MARK_PATH = `M0 ${-RADIUS}l3.5 6h-7Z`;

function formatPolar(bearingDeg: number, radius: number): string {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return `${(radius * Math.sin(bearing)).toFixed(1)} ${(-radius * Math.cos(bearing)).toFixed(1)}`;
}

/** Each dot is the round cap of a very short line, so that hundreds of them are one native node. */
function formatDots(targets: Target[]): string {
  return targets
    .map(target => `M${formatPolar(target.bearingDeg, (RANGE_RADIUS * target.distanceM) / MAX_LABEL_DISTANCE_M)}h0.1`)
    .join('');
}

const selectHeadingDeg = (frame: Frame): number => frame.view.pose.headingDeg;

interface RadarProps {
  tracker: ViewTracker;
  targets: Target[];
  fieldOfViewDeg: number;
}

/** The priced buildings from above, with the heading at the top. */
export const Radar = memo(function RadarView({ tracker, targets, fieldOfViewDeg }: RadarProps): ReactElement {
  const colors = useColors();
  const headingDeg = useFrameValue(tracker, selectHeadingDeg, 0);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${-headingDeg.get().toFixed(2)}deg` }] }));
  const [left, right] = [-1, 1].map(side => formatPolar((side * fieldOfViewDeg) / 2, RADIUS));
  return (
    <View aria-hidden testID="ar-radar">
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        <Circle r={RADIUS} fill={colors.screen} fillOpacity={0.85} stroke={colors.inverseSurface} />
        <Circle r={RADIUS / 2} fill="none" stroke={colors.divider} />
        <Path d={`M0 0L${left}A${RADIUS} ${RADIUS} 0 0 1 ${right}Z`} fill={colors.brandFill} fillOpacity={0.7} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, style]}>
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
          <Path
            d={formatDots(targets.filter(target => target.isOccluded))}
            stroke="#64748b"
            strokeWidth={1.3}
            strokeLinecap="round"
          />
          <Path
            d={formatDots(targets.filter(target => !target.isOccluded))}
            stroke="#dbeafe"
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Path d={NORTH_MARK_PATH} fill={colors.dangerText} />
          <Circle r={3.5} fill={colors.onFill} stroke={colors.brandFill} strokeWidth={1.5} />
        </Svg>
      </Animated.View>
    </View>
  );
});
