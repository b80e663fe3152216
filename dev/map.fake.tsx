import { createContext, type ReactElement, useContext, useEffect, useMemo, useState } from 'react';
import { PanResponder, Pressable, StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { MapViewProps, MarkerProps } from '../src/features/map/application/ports';
import { MAP_COLORS } from '../src/features/map/components/mapColors';
import { EMIRATE_CAMERAS } from '../src/features/map/domain/emirates';
import {
  clampZoom,
  type MapCamera,
  offsetCoordinate,
  type Point,
  type Viewport,
} from '../src/features/map/domain/viewport';
import { useThemeScheme } from '../src/shared/ui';
import type { FakeOptions } from './fakeOptions';
import { MapCanvas, projectToView } from './mapCanvas.fake';

const DRAG_THRESHOLD_PT = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;
const NO_OFFSET = { x: 0, y: 0 };

const ViewportContext = createContext<Viewport | null>(null);

function isDrag(dx: number, dy: number): boolean {
  return Math.hypot(dx, dy) > DRAG_THRESHOLD_PT;
}

function FakeMapView({ renderer, ...props }: MapViewProps & { renderer: FakeMapRenderer }): ReactElement {
  const { size, targetCamera, outlines, selectedOutlineId, onCameraIdle, onPress, children } = props;
  const { width, height } = size;
  const camera = useStore(renderer.camera);
  const [dragOffset, setDragOffset] = useState<Point>(NO_OFFSET);
  const viewport = useMemo(() => ({ ...camera, width, height }), [camera, width, height]);

  useEffect(() => renderer.camera.subscribe(onCameraIdle), [renderer, onCameraIdle]);
  useEffect(() => renderer.moveCamera(targetCamera), [renderer, targetCamera]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponderCapture: () => (renderer.isDragging = false),
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => isDrag(dx, dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove(_event, { dx, dy }) {
          renderer.isDragging ||= isDrag(dx, dy);
          setDragOffset({ x: dx, y: dy });
        },
        onPanResponderRelease(_event, { dx, dy }) {
          setDragOffset(NO_OFFSET);
          if (renderer.isDragging) {
            renderer.dragBy({ x: dx, y: dy });
          } else {
            onPress();
          }
        },
      }),
    [renderer, onPress],
  );

  // React Native for Web passes this handler to the element, though View's types do not have it.
  const wheelHandler = {
    onWheel: (event: { deltaY: number }) => renderer.zoomBy(-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
  };
  const background = { backgroundColor: MAP_COLORS[useThemeScheme()].land };
  const translation = { transform: [{ translateX: dragOffset.x }, { translateY: dragOffset.y }] };

  return (
    <View testID="map-view" style={[styles.map, background]} {...panResponder.panHandlers} {...wheelHandler}>
      <View style={[StyleSheet.absoluteFill, translation]}>
        <MapCanvas viewport={viewport} outlines={outlines} selectedOutlineId={selectedOutlineId} />
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </View>
    </View>
  );
}

/** Only this renders again when the camera moves. */
function MarkerPosition({ coordinate, zIndex, children }: Pick<MarkerProps, 'coordinate' | 'zIndex' | 'children'>) {
  const { x, y } = projectToView(coordinate, useContext(ViewportContext)!);
  return <View style={[styles.marker, { left: x, top: y, zIndex }]}>{children}</View>;
}

function FakeMarker({ renderer, ...props }: MarkerProps & { renderer: FakeMapRenderer }): ReactElement {
  const { coordinate, label, zIndex, testID, onPress, children } = props;
  return (
    <MarkerPosition coordinate={coordinate} zIndex={zIndex}>
      <Pressable
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        testID={testID}
        onPress={() => !renderer.isDragging && onPress?.()}
      >
        {children}
      </Pressable>
    </MarkerPosition>
  );
}

/** A flat Web Mercator map that moves without animation. */
export class FakeMapRenderer {
  readonly camera: StoreApi<MapCamera> = createStore(() => EMIRATE_CAMERAS.DXB);
  readonly MapView = (props: MapViewProps): ReactElement => <FakeMapView {...props} renderer={this} />;
  readonly Marker = (props: MarkerProps): ReactElement => <FakeMarker {...props} renderer={this} />;
  /** Stays true until the next touch, because a mouse drag that starts on a marker ends with a click on it. */
  isDragging = false;

  moveCamera({ center, zoom }: MapCamera): void {
    this.camera.setState({ center, zoom: clampZoom(zoom) });
  }

  dragBy({ x, y }: Point): void {
    const { center, zoom } = this.camera.getState();
    this.moveCamera({ center: offsetCoordinate(center, { x: -x, y: -y }, zoom), zoom });
  }

  zoomBy(levelCount: number): void {
    const { center, zoom } = this.camera.getState();
    this.moveCamera({ center, zoom: zoom + levelCount });
  }
}

export function createMapFakes(_options: FakeOptions) {
  return { mapRenderer: new FakeMapRenderer() };
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
