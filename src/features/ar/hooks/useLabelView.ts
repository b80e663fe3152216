import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { ViewSummary, ViewTracker } from '../application/ViewTracker';
import type { Viewport } from '../domain/projection';
import type { Target } from '../domain/scene';
import { useViewSummary } from './useViewSummary';

interface LabelViewOptions {
  tracker: ViewTracker;
  targets: Target[];
  viewport: Viewport;
  rowHeight: number;
  isActive: boolean;
}

interface LabelViewModel {
  summary: ViewSummary | null;
  dragGesture: PanGesture;
  /** For the view that fills the space between the controls. */
  measureLabelArea(event: LayoutChangeEvent): void;
  isAligning: boolean;
  setIsAligning(isAligning: boolean): void;
  shouldShowOccluded: boolean;
  toggleOccluded(): void;
  list: { isOpen: boolean; targets: Target[] };
  openList(): void;
  closeList(): void;
}

export function useLabelView({ tracker, targets, viewport, rowHeight, isActive }: LabelViewOptions): LabelViewModel {
  const [isAligning, setIsAligning] = useState(false);
  const [shouldShowOccluded, setShouldShowOccluded] = useState(false);
  const [list, setList] = useState<LabelViewModel['list']>({ isOpen: false, targets: [] });
  // An estimate, until the space between the controls is measured.
  const [{ top, bottom }, setBounds] = useState({ top: 0.14 * viewport.height, bottom: 0.76 * viewport.height });

  const area = useMemo(() => ({ top, bottom, rowHeight }), [top, bottom, rowHeight]);
  const settings = useMemo(
    () => ({ targets, viewport, area, shouldShowOccluded }),
    [targets, viewport, area, shouldShowOccluded],
  );
  const summary = useViewSummary(tracker, settings, isActive);

  // The gesture runs on the JavaScript thread, where the sensor samples also arrive.
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('ar-drag')
        .enabled(isAligning || tracker.isDemo)
        .runOnJS(true)
        .onChange(({ changeX, changeY }) =>
          isAligning ? tracker.dragAlignment(changeX) : tracker.dragSkyline(changeX, changeY),
        ),
    [tracker, isAligning],
  );

  return {
    summary,
    dragGesture,
    measureLabelArea({ nativeEvent: { layout } }) {
      // The area of a screen that is not displayed measures zero.
      if (!isAligning && layout.height > 0) {
        setBounds({ top: layout.y, bottom: layout.y + layout.height });
      }
    },
    isAligning,
    setIsAligning,
    shouldShowOccluded,
    toggleOccluded: () => setShouldShowOccluded(!shouldShowOccluded),
    list,
    openList: () => setList({ isOpen: true, targets: summary?.inView ?? [] }),
    closeList: () => setList(current => ({ ...current, isOpen: false })),
  };
}
