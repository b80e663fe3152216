import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../../shared/ui';
import type { Frame, ViewTracker } from '../application/ViewTracker';
import { formatPolyline } from '../domain/projection';
import type { Scene } from '../domain/scene';
import { sliceSilhouette, traceSilhouette } from '../domain/skyline';
import { useFrameValue } from '../hooks/useFrameValue';

const HALF_ANGLE_DEG = 40;
const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The only path that is redrawn on each frame: it must match the camera's perspective, and is shown briefly. */
export function AlignmentOutline({ scene, tracker }: { scene: Scene; tracker: ViewTracker }): ReactElement {
  const selectPath = useMemo(() => {
    const silhouette = traceSilhouette(scene.spansByColumn);
    return ({ view }: Frame): string =>
      formatPolyline(
        sliceSilhouette(silhouette, view.pose.headingDeg, HALF_ANGLE_DEG).map(corner =>
          view.project(corner.bearingDeg, corner.elevationDeg),
        ),
      );
  }, [scene]);
  const path = useFrameValue(tracker, selectPath, '');
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  return (
    <View aria-hidden testID="ar-alignment-outline" style={styles.layer}>
      <Svg width="100%" height="100%">
        <AnimatedPath
          animatedProps={animatedProps}
          fill="none"
          stroke={useColors().warning}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
