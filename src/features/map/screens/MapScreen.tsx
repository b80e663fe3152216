import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '../../../shared/ui';
import { MapFooter } from '../components/MapFooter';
import { MapHeader } from '../components/MapHeader';
import { MarkerLayer } from '../components/MarkerLayer';
import { MissingRecordsCard } from '../components/MissingRecordsCard';
import { SummarySheet } from '../components/SummarySheet';
import { useMapScreen } from '../hooks/useMapScreen';

const MAX_SHEET_HEIGHT_RATIO = 0.62;

export function MapScreen(): ReactElement {
  const viewModel = useMapScreen();
  const { MapView, camera, summary, missingRecords, myLocation } = viewModel;
  const [sheetHeight, setSheetHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const bottomInset = (summary ? sheetHeight : 0) + (missingRecords ? cardHeight : 0);

  return (
    <View
      testID="map-screen"
      className="flex-1 overflow-hidden bg-screen"
      onLayout={event => camera.setViewSize(event.nativeEvent.layout)}
    >
      <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
        <MapView
          size={camera.viewport}
          targetCamera={camera.targetCamera}
          bottomInset={bottomInset}
          outlines={viewModel.outlines}
          selectedOutlineId={summary?.item.building.id ?? null}
          onCameraIdle={camera.setIdleCamera}
          onPress={viewModel.clearSelection}
        >
          <MarkerLayer
            markers={viewModel.markers}
            selectedItem={summary?.item ?? null}
            userPosition={myLocation.position}
            onBuildingPress={viewModel.selectBuilding}
            onClusterPress={viewModel.expandCluster}
          />
        </MapView>
      </DirectionView>
      <MapHeader emirateInView={viewModel.emirateInView} onEmiratePress={viewModel.showEmirate} />
      <MapFooter bottomInset={bottomInset} myLocation={myLocation} />
      {missingRecords && (
        <MissingRecordsCard {...missingRecords} onEmiratePress={viewModel.showEmirate} onHeightChange={setCardHeight} />
      )}
      <SummarySheet
        summary={summary}
        maxHeight={Math.round(camera.viewport.height * MAX_SHEET_HEIGHT_RATIO)}
        onOpenBuilding={viewModel.openBuilding}
        onClose={viewModel.clearSelection}
        onHeightChange={setSheetHeight}
      />
    </View>
  );
}
