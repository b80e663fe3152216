import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip, FLOATING_SHADOW } from '../../../shared/ui';
import { type Emirate, EMIRATES, OfflineNotice, SampleBadge, useCatalogText, useIsCatalogOffline } from '../../catalog';
import { BedroomChip, PriceModeControl } from '../../settings';

interface MapHeaderProps {
  emirateInView: Emirate | null;
  onEmiratePress(emirate: Emirate): void;
}

function EmirateChips({ emirateInView, onEmiratePress }: MapHeaderProps): ReactElement {
  const text = useCatalogText();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2 px-4 pb-2"
    >
      {EMIRATES.map(emirate => (
        <Chip
          key={emirate}
          isFloating
          label={text.getEmirateName(emirate)}
          isSelected={emirate === emirateInView}
          testID={`map-emirate-${emirate}`}
          onPress={() => onEmiratePress(emirate)}
        />
      ))}
    </ScrollView>
  );
}

/** The controls and notices that float over the top of the map. Touches between them reach the map. */
export const MapHeader = memo(function MapHeaderContent(props: MapHeaderProps): ReactElement {
  const position = { paddingTop: useSafeAreaInsets().top + 8 };
  const isOffline = useIsCatalogOffline();
  return (
    <View className="absolute left-0 right-0 top-0" style={[position, styles.controls]}>
      <View className="flex-row gap-2 px-4 pb-0.5" style={styles.controls}>
        <PriceModeControl isFloating />
        <BedroomChip isFloating />
      </View>
      <EmirateChips {...props} />
      <View className="flex-row flex-wrap items-center gap-2 px-4" style={styles.notices}>
        {isOffline && (
          <View style={FLOATING_SHADOW} className="shrink rounded-full bg-surface px-3 py-1">
            <OfflineNotice />
          </View>
        )}
        <SampleBadge />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  notices: { pointerEvents: 'none' },
});
