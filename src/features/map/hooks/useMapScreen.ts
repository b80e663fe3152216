import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useService } from '../../../shared/di';
import { type TabParams, useOpenBuilding } from '../../../shared/navigation';
import { type Building, type Emirate, EMIRATES, useCatalog } from '../../catalog';
import { usePriceSelection } from '../../settings';
import { MAP_RENDERER, type MapRenderer } from '../application/ports';
import { type BuildingSummary, summarizeBuilding } from '../domain/buildingSummary';
import { type Cluster, createExpansionCamera } from '../domain/clusters';
import { EMIRATE_CAMERAS } from '../domain/emirates';
import { createFocusCamera, STREET_ZOOM } from '../domain/viewport';
import { type MapCameraState, useMapCamera } from './useMapCamera';
import { type MapContent, useMapContent } from './useMapContent';
import { type MyLocation, useMyLocation } from './useMyLocation';

const MY_LOCATION_ZOOM = 15;

export interface MapViewModel extends MapContent {
  MapView: MapRenderer['MapView'];
  camera: MapCameraState;
  myLocation: MyLocation;
  summary: BuildingSummary | null;
  /** The emirate in view if it has no registry records, and one that has. */
  missingRecords: { emirate: Emirate; alternative?: Emirate } | null;
  selectBuilding(building: Building): void;
  clearSelection(): void;
  expandCluster(cluster: Cluster): void;
  showEmirate(emirate: Emirate): void;
  openBuilding(buildingId: string): void;
}

export function useMapScreen(): MapViewModel {
  const catalog = useCatalog();
  const selection = usePriceSelection();
  const navigation = useNavigation<NavigationProp<TabParams, 'Map'>>();
  const requestedBuildingId = useRoute<RouteProp<TabParams, 'Map'>>().params?.buildingId;
  const camera = useMapCamera();
  const { moveCamera } = camera;
  const [selectedBuildingId, setSelectedBuildingId] = useState<string | null>(null);
  const selectedBuilding = (selectedBuildingId !== null && catalog.getBuilding(selectedBuildingId)) || null;
  const content = useMapContent(camera.viewport, selectedBuilding);

  const clearSelection = useCallback(() => setSelectedBuildingId(null), []);

  const selectBuilding = useCallback(
    (building: Building, zoom?: number) => {
      setSelectedBuildingId(building.id);
      moveCamera(viewport => createFocusCamera(building, zoom ?? viewport.zoom));
    },
    [moveCamera],
  );

  const deselectAndMove = useCallback<MapCameraState['moveCamera']>(
    createCamera => {
      clearSelection();
      moveCamera(createCamera);
    },
    [clearSelection, moveCamera],
  );
  const expandCluster = useCallback(
    (cluster: Cluster) => deselectAndMove(viewport => createExpansionCamera(cluster, viewport)),
    [deselectAndMove],
  );
  const showEmirate = useCallback(
    (emirate: Emirate) => deselectAndMove(() => EMIRATE_CAMERAS[emirate]),
    [deselectAndMove],
  );
  const myLocation = useMyLocation(({ lat, lon }) =>
    deselectAndMove(viewport => ({ center: { lat, lon }, zoom: Math.max(viewport.zoom, MY_LOCATION_ZOOM) })),
  );

  useEffect(() => {
    if (requestedBuildingId === undefined) {
      return;
    }
    const building = catalog.getBuilding(requestedBuildingId);
    if (building) {
      selectBuilding(building, STREET_ZOOM);
    }
    // Without this, a second request for the same building would not change the parameter.
    navigation.setParams({ buildingId: undefined });
  }, [requestedBuildingId, catalog, navigation, selectBuilding]);

  const summary = useMemo(
    () => selectedBuilding && summarizeBuilding(catalog, selectedBuilding, selection),
    [catalog, selectedBuilding, selection],
  );
  const { emirateInView } = content;

  return {
    ...content,
    MapView: useService(MAP_RENDERER).MapView,
    camera,
    myLocation,
    summary,
    missingRecords:
      emirateInView && !summary && !catalog.hasRegistryRecords(emirateInView)
        ? { emirate: emirateInView, alternative: EMIRATES.find(catalog.hasRegistryRecords) }
        : null,
    selectBuilding,
    clearSelection,
    expandCluster,
    showEmirate,
    openBuilding: useOpenBuilding(),
  };
}
