import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ViewTracker } from '../application/ViewTracker';
import { clampValue } from '../domain/angles';
import { getHorizontalFieldOfViewDeg, type Viewport } from '../domain/projection';
import type { ArActions } from '../hooks/useArScreen';
import { useLabelView } from '../hooks/useLabelView';
import type { PricedScene } from '../hooks/useScene';
import { AlignmentOutline } from './AlignmentOutline';
import { AlignmentPanel } from './AlignmentPanel';
import { BuildingListSheet } from './BuildingListSheet';
import { LABEL_ROW_HEIGHT, MAX_LABEL_FONT_SCALE } from './LabelCard';
import { LabelLayer } from './LabelLayer';
import { Radar } from './Radar';
import { StatusCard } from './StatusCard';
import { BottomControls, OverlayText, TopControls } from './ViewControls';

const TOP_MARGIN = 8;

interface LabelViewProps {
  pricedScene: PricedScene;
  tracker: ViewTracker;
  viewport: Viewport;
  isActive: boolean;
  actions: ArActions;
}

/** The labels and controls above the camera or the demo's skyline. */
export function LabelView({ pricedScene, tracker, viewport, isActive, actions }: LabelViewProps): ReactElement {
  const { scene, targets, pricedBuildingsById } = pricedScene;
  const { t } = useTranslation(['ar', 'common']);
  const insets = useSafeAreaInsets();
  const rowHeight = LABEL_ROW_HEIGHT * clampValue(useWindowDimensions().fontScale, 1, MAX_LABEL_FONT_SCALE);
  const model = useLabelView({ tracker, targets, viewport, rowHeight, isActive });
  const { summary, isAligning } = model;
  const hasTargets = targets.length > 0;

  return (
    <>
      <GestureDetector gesture={model.dragGesture}>
        <View collapsable={false} testID="ar-drag-surface" style={StyleSheet.absoluteFill}>
          {isAligning ? (
            <AlignmentOutline scene={scene} tracker={tracker} />
          ) : (
            <LabelLayer
              tracker={tracker}
              targets={summary?.labelled ?? []}
              pricedBuildingsById={pricedBuildingsById}
              width={viewport.width}
              rowHeight={rowHeight}
            />
          )}
        </View>
      </GestureDetector>

      <View style={[styles.controls, { paddingTop: insets.top + TOP_MARGIN }]}>
        <TopControls onExitDemo={tracker.isDemo ? actions.exitDemo : undefined} />
        <View style={[styles.labelArea, hasTargets && styles.untouchable]} onLayout={model.measureLabelArea}>
          {!hasTargets && !isAligning && <StatusCard name="nothingInRange" actions={actions} />}
          {hasTargets && !isAligning && summary?.labelled.length === 0 && (
            <View className="px-8">
              <OverlayText size="label" text={t(tracker.isDemo ? 'hints.drag' : 'hints.turn')} />
            </View>
          )}
        </View>
        <View className="gap-1 px-4 pb-1">
          {isAligning ? (
            <AlignmentPanel tracker={tracker} onDone={() => model.setIsAligning(false)} />
          ) : (
            <BottomControls
              radar={
                <Radar tracker={tracker} targets={targets} fieldOfViewDeg={getHorizontalFieldOfViewDeg(viewport)} />
              }
              summary={summary}
              isAligned={tracker.getAlignmentDeg() !== 0}
              shouldShowOccluded={model.shouldShowOccluded}
              onToggleOccluded={model.toggleOccluded}
              onAlign={() => model.setIsAligning(true)}
              onOpenList={model.openList}
            />
          )}
          <OverlayText size="tiny" text={t('common:outlineAttribution')} />
        </View>
      </View>

      <BuildingListSheet {...model.list} pricedBuildingsById={pricedBuildingsById} onClose={model.closeList} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, pointerEvents: 'box-none' },
  labelArea: { flex: 1, justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
});
