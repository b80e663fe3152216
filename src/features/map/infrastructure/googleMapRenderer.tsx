import { memo, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, {
  type Camera,
  type Details,
  type LatLng,
  type MapMarker,
  Marker,
  Polygon,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinate } from '../../../shared/geo';
import { useThemeScheme } from '../../../shared/ui';
import type { Outline } from '../../catalog';
import type { MapRenderer, MapViewProps, MarkerProps } from '../application/ports';
import { MAP_COLORS } from '../components/mapColors';
import { listVertices } from '../domain/outlines';
import { getZoomForSpan, type MapCamera, MAX_ZOOM, MIN_ZOOM, offsetCoordinate } from '../domain/viewport';
import { createGoogleMapStyle } from './googleMapStyle';

const ANIMATION_DURATION_MS = 400;
const MIN_UNPADDED_HEIGHT_PT = 48;
/** The region's width is in whole pixels, so the zoom derived from it needs rounding: 12.998 would still cluster. */
const ZOOM_STEPS_PER_LEVEL = 20;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MAP_STYLES = { light: createGoogleMapStyle(MAP_COLORS.light), dark: createGoogleMapStyle(MAP_COLORS.dark) };

function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/**
 * Google keeps its logo inside the padding, and its camera target at the centre of what is left. Equal padding at the
 * top therefore lifts the logo without moving the map. `targetOffsetPt` is above 0 only if there is no room for that.
 */
function computePadding(bottomInset: number, viewHeight: number) {
  const top = Math.max(0, Math.min(bottomInset, viewHeight - bottomInset - MIN_UNPADDED_HEIGHT_PT));
  return { mapPadding: { top, bottom: bottomInset, left: 0, right: 0 }, targetOffsetPt: (bottomInset - top) / 2 };
}

function convertToNativeCamera({ center, zoom }: MapCamera, targetOffsetPt: number): Camera {
  const target = offsetCoordinate(center, { x: 0, y: -targetOffsetPt }, zoom);
  return { center: convertToLatLng(target), zoom, heading: 0, pitch: 0 };
}

function convertRegionToCamera(region: Region, viewWidth: number, targetOffsetPt: number): MapCamera {
  const exactZoom = getZoomForSpan(region.longitudeDelta / 360, viewWidth);
  const zoom = Math.round(exactZoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL;
  const target = { lat: region.latitude, lon: region.longitude };
  return { center: offsetCoordinate(target, { x: 0, y: targetOffsetPt }, zoom), zoom };
}

const OutlinePolygon = memo(function OutlineShape({ outline, isSelected }: { outline: Outline; isSelected: boolean }) {
  const colors = MAP_COLORS[useThemeScheme()];
  return (
    <Polygon
      coordinates={listVertices(outline).map(convertToLatLng)}
      fillColor={isSelected ? colors.selectedOutlineFill : colors.outlineFill}
      strokeColor={isSelected ? colors.selectedOutlineStroke : colors.outlineStroke}
      strokeWidth={isSelected ? 2 : 1}
      zIndex={isSelected ? 1 : 0}
      tappable={false}
    />
  );
});

function GoogleMapView(props: MapViewProps): ReactElement {
  const { size, targetCamera, bottomInset, outlines, selectedOutlineId, onCameraIdle, onPress, children } = props;
  const scheme = useThemeScheme();
  const shouldReduceMotion = useReducedMotion();
  const { mapPadding, targetOffsetPt } = computePadding(bottomInset, size.height);
  const [initialCamera] = useState(() => convertToNativeCamera(targetCamera, targetOffsetPt));
  const mapRef = useRef<MapView>(null);
  /** Set from the start of a move to `targetCamera` until the map is idle. */
  const moveRef = useRef<{ bottomInset: number }>(null);

  function moveToTarget(): void {
    moveRef.current = { bottomInset };
    const camera = convertToNativeCamera(targetCamera, targetOffsetPt);
    if (shouldReduceMotion) {
      mapRef.current?.setCamera(camera);
    } else {
      mapRef.current?.animateCamera(camera, { duration: ANIMATION_DURATION_MS });
    }
  }

  const handleTargetChange = useEffectEvent(moveToTarget);
  useEffect(() => handleTargetChange(), [targetCamera]);

  // Android drops a move until its map is ready, and builds a new map each time the tab is shown again.
  function handleMapReady(): void {
    if (moveRef.current) {
      moveToTarget();
    }
  }

  function handleRegionChangeComplete(region: Region, { isGesture }: Details): void {
    // On Android a change of padding stops the animation, which happens when the sheet opens during a move.
    if (moveRef.current && moveRef.current.bottomInset !== bottomInset && !isGesture) {
      moveToTarget();
    } else {
      moveRef.current = null;
    }
    // A map that has not been laid out reports an empty region.
    if (region.longitudeDelta > 0) {
      onCameraIdle(convertRegionToCamera(region, size.width, targetOffsetPt));
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLES[scheme]}
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      mapPadding={mapPadding}
      paddingAdjustmentBehavior="never"
      // The marker layout assumes a flat map with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsMyLocationButton={false}
      showsBuildings={false}
      showsIndoors={false}
      poiClickEnabled={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChangeComplete}
      // A marker's press event bubbles to the map.
      onPress={event => event.nativeEvent.action !== 'marker-press' && onPress()}
    >
      {outlines.map(outline => (
        <OutlinePolygon key={outline.id} outline={outline} isSelected={outline.id === selectedOutlineId} />
      ))}
      {children}
    </MapView>
  );
}

/** With `tracksViewChanges` off, the map keeps the bitmap that it took of the content, so a change needs a new key. */
function GoogleMarker(props: MarkerProps): ReactElement {
  const { coordinate, appearanceKey, label, zIndex, testID, onPress, children } = props;
  const scheme = useThemeScheme();
  const { fontScale } = useWindowDimensions();
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker
      key={`${appearanceKey}/${scheme}/${fontScale}`}
      ref={markerRef}
      coordinate={convertToLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
      zIndex={zIndex}
      accessibilityLabel={label}
      testID={testID}
      onPress={onPress}
    >
      {/* The first bitmap can be taken before the text is laid out. */}
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}

export const googleMapRenderer: MapRenderer = { MapView: GoogleMapView, Marker: GoogleMarker };
