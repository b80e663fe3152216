import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import NativeMapView, { Marker as NativeMarker, Polygon, type Region } from 'react-native-maps';

import { press } from '../../../../dev/jest/interactions';
import { createTestDevice } from '../../../../dev/jest/testDevice';
import { type ColorScheme, ThemeScope } from '../../../shared/ui';
import type { MapViewProps } from '../application/ports';
import { MAP_COLORS } from '../components/mapColors';
import { getViewportBounds, type MapCamera, offsetCoordinate } from '../domain/viewport';
import { googleMapRenderer } from '../infrastructure/googleMapRenderer';
import { FIRST_TOWER, openMap } from './mapDriver';

// The library's own components run. Only its native module, the native view registry and view commands are replaced.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native/Libraries/ReactNative/UIManager', () => ({
  __esModule: true,
  default: { hasViewManagerConfig: () => true, getViewManagerConfig: () => ({}) },
}));

const { MapView, Marker } = googleMapRenderer;
const SIZE = { width: 390, height: 754 };
const DUBAI: MapCamera = { center: { lat: 25.17, lon: 55.27 }, zoom: 10.5 };
const MARINA: MapCamera = { center: FIRST_TOWER, zoom: 13 };
const NATIVE_MARINA = {
  center: { latitude: expect.closeTo(25.07, 8), longitude: expect.closeTo(55.14, 8) },
  zoom: 13,
  heading: 0,
  pitch: 0,
};

const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera').mockImplementation(() => {});
const redrawMarker = jest.spyOn(NativeMarker.prototype, 'redraw').mockImplementation(() => {});
const onCameraIdle = jest.fn();
const onPress = jest.fn();

beforeEach(() => jest.clearAllMocks());

function createMap(props: Partial<MapViewProps> = {}, scheme: ColorScheme = 'light'): ReactElement {
  const defaults = { size: SIZE, targetCamera: DUBAI, bottomInset: 0, outlines: [], selectedOutlineId: null };
  return (
    <ThemeScope scheme={scheme}>
      <MapView {...defaults} onCameraIdle={onCameraIdle} onPress={onPress} {...props} />
    </ThemeScope>
  );
}

/** The props that the library gives to the native map view. */
function getNativeProps() {
  return screen.UNSAFE_getByType(NativeMapView).find(node => typeof node.type === 'string').props;
}

function emitMapReady() {
  act(() => {
    getNativeProps().onMapReady();
  });
}

function emitCameraIdle(camera: MapCamera, { isGesture = false, width = SIZE.width } = {}) {
  const { north, south, east, west } = getViewportBounds({ ...camera, width, height: SIZE.height });
  const { lat: latitude, lon: longitude } = camera.center;
  const region: Region = { latitude, longitude, latitudeDelta: north - south, longitudeDelta: east - west };
  act(() => {
    getNativeProps().onRegionChangeComplete({ nativeEvent: { region, isGesture } });
  });
}

function renderIdleMap(props?: Partial<MapViewProps>) {
  render(createMap(props));
  emitMapReady();
  emitCameraIdle(DUBAI);
  jest.clearAllMocks();
}

describe('the map', () => {
  it('uses the Google provider', () => {
    renderIdleMap();

    expect(screen.UNSAFE_getByType(NativeMapView).props.provider).toBe('google');
  });

  it.each(['light', 'dark'] as const)('takes the %s style from the theme', scheme => {
    render(createMap({}, scheme));

    expect(JSON.parse(getNativeProps().customMapStyleString)).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: MAP_COLORS[scheme].water }],
    });
  });

  it("lifts Google's logo above the sheet with padding that keeps the centre", () => {
    renderIdleMap({ bottomInset: 230 });

    expect(getNativeProps().mapPadding).toEqual({ top: 230, bottom: 230, left: 0, right: 0 });
  });

  it('reports the centre of the whole view when the sheet covers more than half of it', () => {
    renderIdleMap({ bottomInset: 450 });
    const { top, bottom } = getNativeProps().mapPadding;
    const paddedCenter = offsetCoordinate(MARINA.center, { x: 0, y: (top - bottom) / 2 }, MARINA.zoom);

    emitCameraIdle({ ...MARINA, center: paddedCenter });

    expect(top + bottom).toBeLessThan(SIZE.height);
    expect(onCameraIdle.mock.lastCall[0].center.lat).toBeCloseTo(MARINA.center.lat, 8);
  });

  it('reports zoom 13 for a region that is a pixel wider than the view', () => {
    renderIdleMap();

    emitCameraIdle(MARINA, { width: SIZE.width + 1 });

    expect(onCameraIdle.mock.lastCall[0].zoom).toBe(13);
  });

  it('ignores the empty region of a map without a size', () => {
    renderIdleMap();

    emitCameraIdle(MARINA, { width: 0 });

    expect(onCameraIdle).not.toHaveBeenCalled();
  });

  it.each([
    ['press', 1],
    ['marker-press', 0],
  ])('reports a %s event as %d background taps', (action, expectedCount) => {
    renderIdleMap();

    getNativeProps().onPress({ nativeEvent: { action } });

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  it('draws an outline as a polygon, in latitude and longitude order', () => {
    renderIdleMap({ outlines: [{ id: 'way-1', heightM: 10, ring: [55.1, 25.1, 55.2, 25.1, 55.2, 25.3] }] });

    expect(screen.UNSAFE_getByType(Polygon).props.coordinates).toEqual([
      { latitude: 25.1, longitude: 55.1 },
      { latitude: 25.1, longitude: 55.2 },
      { latitude: 25.3, longitude: 55.2 },
    ]);
  });
});

describe('a camera move', () => {
  it('starts when the target changes', () => {
    renderIdleMap();

    screen.rerender(createMap({ targetCamera: MARINA }));

    expect(animateCamera.mock.calls).toEqual([[NATIVE_MARINA, { duration: 400 }]]);
  });

  it('is repeated when it was requested before the map was ready', () => {
    render(createMap());
    screen.rerender(createMap({ targetCamera: MARINA }));
    animateCamera.mockClear();

    emitMapReady();

    expect(animateCamera).toHaveBeenCalledWith(NATIVE_MARINA, expect.anything());
  });

  it('is not repeated when Android rebuilds an idle map', () => {
    renderIdleMap();

    emitMapReady();

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it.each([
    ['resumes after a change of padding stopped it', false, 1],
    ['does not resume after a gesture stopped it', true, 0],
  ])('%s', (_name, isGesture, expectedCount) => {
    renderIdleMap();
    screen.rerender(createMap({ targetCamera: MARINA }));
    screen.rerender(createMap({ targetCamera: MARINA, bottomInset: 230 }));
    animateCamera.mockClear();

    emitCameraIdle(DUBAI, { isGesture });

    expect(animateCamera).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('a marker', () => {
  const marker = (
    <Marker coordinate={FIRST_TOWER} appearanceKey="120K" label="Test Tower" zIndex={1} testID="marker">
      <View testID="content" />
    </Marker>
  );

  /** The native map takes a bitmap once for each of these. */
  function listMarkerInstances() {
    return screen.UNSAFE_getAllByType(NativeMarker).map(node => node.instance);
  }

  async function openMapWithMarkers() {
    await openMap(Object.assign(createTestDevice(), { mapRenderer: googleMapRenderer }));
    emitMapReady();
    emitCameraIdle(MARINA, { width: 750 });
  }

  it('does not track view changes', () => {
    renderIdleMap({ children: marker });

    expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
  });

  it('is redrawn once its content is laid out', () => {
    renderIdleMap({ children: marker });

    fireEvent(screen.getByTestId('content'), 'layout');

    expect(redrawMarker).toHaveBeenCalledTimes(1);
  });

  it('is replaced when the theme changes', () => {
    renderIdleMap({ children: marker });
    const [lightInstance] = listMarkerInstances();

    screen.rerender(createMap({ children: marker }, 'dark'));

    expect(listMarkerInstances().includes(lightInstance)).toBe(false);
  });

  it('is replaced for each price after a switch from rent to buy', async () => {
    await openMapWithMarkers();
    const rentInstances = listMarkerInstances().filter(({ props }) => props.testID.startsWith('map-marker-'));

    await press(screen.getByRole('radio', { name: 'Buy' }));

    expect(rentInstances.length).toBeGreaterThan(1);
    expect(listMarkerInstances().filter(instance => rentInstances.includes(instance))).toHaveLength(0);
  });

  it('is kept through a pan', async () => {
    await openMapWithMarkers();
    const instances = listMarkerInstances();

    emitCameraIdle({ ...MARINA, center: offsetCoordinate(FIRST_TOWER, { x: 10, y: 0 }, 13) }, { width: 750 });

    expect(listMarkerInstances().filter(instance => instances.includes(instance))).toHaveLength(instances.length);
  });
});
