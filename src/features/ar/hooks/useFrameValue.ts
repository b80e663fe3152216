import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Frame, ViewTracker } from '../application/ViewTracker';

/**
 * Mirrors a part of each frame in a shared value, without a React render. `select` must be stable. Its result is copied
 * to the UI thread on every frame, so it should be small.
 */
export function useFrameValue<Value>(
  tracker: ViewTracker,
  select: (frame: Frame) => Value,
  initialValue: Value,
): SharedValue<Value> {
  const value = useSharedValue(initialValue);
  useEffect(() => tracker.subscribe(frame => value.set(select(frame))), [tracker, select, value]);
  return value;
}
