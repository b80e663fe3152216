import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackButton, useColors } from '../../../shared/ui';
import type { BuildingSummary } from '../domain/buildingSummary';
import { SummaryContent } from './SummaryContent';

const HANDLE_HEIGHT = 20;

interface SummarySheetProps {
  summary: BuildingSummary | null;
  /** Taller content scrolls. */
  maxHeight: number;
  onOpenBuilding(buildingId: string): void;
  onClose(): void;
  onHeightChange(height: number): void;
}

/** It has no backdrop, so the map above it stays usable. */
export const SummarySheet = memo(function SummarySheetContent(props: SummarySheetProps): ReactElement | null {
  const { summary, maxHeight, onOpenBuilding, onClose, onHeightChange } = props;
  const colors = useColors();
  const sheetRef = useRef<BottomSheet>(null);
  const isOpen = summary !== null;
  // The last summary stays until the sheet has slid away.
  const [displayedSummary, setDisplayedSummary] = useState(summary);
  if (summary && summary !== displayedSummary) {
    setDisplayedSummary(summary);
  }

  useEffect(() => (isOpen ? sheetRef.current?.expand() : sheetRef.current?.close()), [isOpen]);
  useBackButton(useIsFocused() && isOpen ? onClose : null);

  if (!displayedSummary) {
    return null;
  }
  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleStyle={styles.handle}
      handleIndicatorStyle={[styles.handleIndicator, { backgroundColor: colors.textSecondary }]}
      onClose={() => {
        setDisplayedSummary(null);
        onClose();
      }}
    >
      <BottomSheetScrollView>
        <View
          testID="map-summary"
          aria-hidden={!isOpen}
          aria-live="polite"
          onAccessibilityEscape={onClose}
          onLayout={event => onHeightChange(Math.min(event.nativeEvent.layout.height + HANDLE_HEIGHT, maxHeight))}
        >
          <SummaryContent summary={displayedSummary} onOpenBuilding={onOpenBuilding} onClose={onClose} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    boxShadow: '0 -2px 16px rgba(15, 23, 42, 0.16)',
  },
  handle: { height: HANDLE_HEIGHT, padding: 8 },
  handleIndicator: { width: 36, opacity: 0.35 },
});
