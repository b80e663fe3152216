import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useService } from '../../../shared/di';
import type { Coordinate } from '../../../shared/geo';
import type { Building, PricedBuilding } from '../../catalog';
import { MAP_RENDERER } from '../application/ports';
import type { BuildingMarker } from '../domain/buildingMarkers';
import type { Cluster } from '../domain/clusters';
import type { ClusterMarker, MarkerLayout } from '../domain/markerSource';
import { type MarkerTextFormatter, useMarkerText } from '../hooks/useMarkerText';
import { BuildingDot, ClusterBubble, PositionDot, PricePill } from './MarkerShapes';

const Z_INDEXES = { position: 1, dot: 2, price: 3, cluster: 4, selected: 5 };

interface BuildingMarkerViewProps extends BuildingMarker {
  variant: 'dot' | 'price' | 'selected';
  formatter: MarkerTextFormatter;
  onPress(building: Building): void;
}

const BuildingMarkerView = memo(function BuildingMarkerContent(props: BuildingMarkerViewProps) {
  const { item, coordinate, variant, formatter, onPress } = props;
  const { Marker } = useService(MAP_RENDERER);
  const { price, unitType, label } = formatter.describeBuilding(item);
  const isSelected = variant === 'selected';
  const isPriced = price !== null;
  const isDot = variant === 'dot' || !isPriced;
  return (
    <Marker
      coordinate={coordinate}
      appearanceKey={(isDot ? [variant, isPriced] : [variant, price, unitType]).join()}
      label={label}
      zIndex={Z_INDEXES[variant]}
      testID={`${isDot ? 'map-dot' : 'map-marker'}-${item.building.id}`}
      onPress={() => onPress(item.building)}
    >
      {isDot ? (
        <BuildingDot isPriced={isPriced} isSelected={isSelected} />
      ) : (
        <PricePill price={price} unitType={unitType} isSelected={isSelected} />
      )}
    </Marker>
  );
});

interface ClusterMarkerViewProps {
  cluster: ClusterMarker;
  formatter: MarkerTextFormatter;
  onPress(cluster: Cluster): void;
}

const ClusterMarkerView = memo(function ClusterMarkerContent({ cluster, formatter, onPress }: ClusterMarkerViewProps) {
  const { Marker } = useService(MAP_RENDERER);
  const { label, ...text } = formatter.describeCluster(cluster);
  return (
    <Marker
      coordinate={cluster.coordinate}
      appearanceKey={Object.values(text).join()}
      label={label}
      zIndex={Z_INDEXES.cluster}
      testID={`map-cluster-${cluster.id}`}
      onPress={() => onPress(cluster)}
    >
      <ClusterBubble {...text} />
    </Marker>
  );
});

interface MarkerLayerProps {
  markers: MarkerLayout;
  selectedItem: PricedBuilding | null;
  userPosition: Coordinate | null;
  onBuildingPress(building: Building): void;
  onClusterPress(cluster: Cluster): void;
}

export function MarkerLayer(props: MarkerLayerProps): ReactElement {
  const { markers, selectedItem, userPosition, onBuildingPress, onClusterPress } = props;
  const { t } = useTranslation('map');
  const { Marker } = useService(MAP_RENDERER);
  const formatter = useMarkerText();

  function renderBuilding({ item, coordinate }: BuildingMarker, variant: BuildingMarkerViewProps['variant']) {
    return (
      <BuildingMarkerView
        key={item.building.id}
        item={item}
        coordinate={coordinate}
        variant={variant}
        formatter={formatter}
        onPress={onBuildingPress}
      />
    );
  }

  return (
    <>
      {markers.clusters.map(cluster => (
        <ClusterMarkerView key={cluster.id} cluster={cluster} formatter={formatter} onPress={onClusterPress} />
      ))}
      {markers.priceMarkers.map(marker => renderBuilding(marker, 'price'))}
      {markers.dots.map(marker => renderBuilding(marker, 'dot'))}
      {selectedItem && renderBuilding({ item: selectedItem, coordinate: selectedItem.building }, 'selected')}
      {userPosition && (
        <Marker
          coordinate={userPosition}
          appearanceKey="position"
          label={t('location.position')}
          zIndex={Z_INDEXES.position}
          testID="map-user-position"
        >
          <PositionDot />
        </Marker>
      )}
    </>
  );
}
