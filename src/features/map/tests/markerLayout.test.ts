import fc from 'fast-check';

import { createBuilding, createEstimate, createSnapshot, createStatistics } from '../../../../dev/snapshot.fake';
import { type Coordinate, isInBounds, projectToMercator } from '../../../shared/geo';
import { type Building, createCatalog, type Snapshot } from '../../catalog';
import type { PriceSelection } from '../../settings';
import { createBuildingGrid } from '../domain/buildingGrid';
import { createExpansionCamera } from '../domain/clusters';
import { findEmirateInView } from '../domain/emirates';
import { getMarkerSizes } from '../domain/markerSizes';
import { createMarkerSource } from '../domain/markerSource';
import { MAX_OUTLINE_COUNT, selectOutlines } from '../domain/outlines';
import { createPricing } from '../domain/pricing';
import { getViewportBounds, getWorldSize, MAX_ZOOM, offsetCoordinate, type Size } from '../domain/viewport';

const CENTER = { lat: 25.085, lon: 55.145 };
const ANY_SIZE_RENT: PriceSelection = { priceMode: 'RENT', bedroom: null };
const SIZES = getMarkerSizes(ANY_SIZE_RENT, 'en', 1);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

/** 6,000 buildings scattered over about 16 km around `CENTER`. */
const CITY = fc
  .sample(fc.noBias(fc.tuple(fc.integer({ min: -7500, max: 7500 }), fc.integer({ min: -7500, max: 7500 }))), {
    seed: 1,
    numRuns: 6000,
  })
  .map(([north, east], index) =>
    createBuilding({
      id: `way-${index}`,
      lat: CENTER.lat + north / 1e5,
      lon: CENTER.lon + east / 1e5,
      heightM: index % 97,
    }),
  );

interface ViewOptions {
  center?: Coordinate;
  size?: Size;
  selectedBuilding?: Building;
  topInset?: number;
}

function createSource(fields: Partial<Snapshot>, selection = ANY_SIZE_RENT, sizes = SIZES) {
  const catalog = createCatalog(createSnapshot(fields));
  const getMarkers = createMarkerSource(
    createBuildingGrid(catalog.buildings),
    createPricing(catalog, selection),
    sizes,
  );
  return (zoom: number, { center = CENTER, selectedBuilding, topInset, size }: ViewOptions = {}) =>
    getMarkers({ ...createViewport(zoom, center), ...size }, selectedBuilding ?? null, topInset);
}

function createViewport(zoom: number, center = CENTER) {
  return { center, zoom, width: 390, height: 844 };
}

function createNeighbors(count: number): Building[] {
  return Array.from({ length: count }, (_, index) =>
    createBuilding({ id: `way-${index}`, lat: CENTER.lat, lon: CENTER.lon + index * 1e-6 }),
  );
}

function hasOverlap(markers: { coordinate: Coordinate }[], zoom: number, { width, height }: Size): boolean {
  const points = markers.map(marker => projectToMercator(marker.coordinate));
  const worldSize = getWorldSize(zoom);
  return points.some((point, index) =>
    points
      .slice(0, index)
      .some(
        other =>
          Math.abs(other.x - point.x) * worldSize < width - 0.01 &&
          Math.abs(other.y - point.y) * worldSize < height - 0.01,
      ),
  );
}

const getCityMarkers = createSource({ buildings: CITY });

describe('clusters', () => {
  it('replace building markers below zoom 13', () => {
    expect(getCityMarkers(12.99).clusters).not.toHaveLength(0);
    expect(getCityMarkers(13).clusters).toHaveLength(0);
  });

  it('count each building once', () => {
    const counts = getCityMarkers(10.5).clusters.map(cluster => cluster.buildingCount);

    expect(counts.reduce((sum, count) => sum + count)).toBe(CITY.length);
  });

  it('keep their keys after a pan of 10 pt', () => {
    const getKeys = (center: Coordinate) =>
      createSource({ buildings: CITY })(11.5, { center }).clusters.map(
        ({ id, buildingCount }) => `${id}:${buildingCount}`,
      );

    expect(getKeys(offsetCoordinate(CENTER, { x: 10, y: 10 }, 11.5))).toEqual(getKeys(CENTER));
  });

  it('never overlap', () => {
    fc.assert(
      fc.property(fc.double({ min: 6, max: 12.99, noNaN: true }), zoom => {
        expect(hasOverlap(getCityMarkers(zoom).clusters, zoom, SIZES.cluster)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('give a building to the nearest cluster, not to the largest that reaches it', () => {
    const offsetsPt = [0, 0, 0, 130, 130, 90];
    const buildings = offsetsPt.map((x, index) =>
      createBuilding({ id: `way-${index}`, ...offsetCoordinate(CENTER, { x, y: 0 }, 12) }),
    );

    const { clusters } = createSource({ buildings })(12);

    expect(clusters.map(cluster => cluster.buildingCount)).toEqual([3, 3]);
  });

  it('show the median price, which an outlier does not move', () => {
    const estimates = [90_000, 9_000_000, 80_000].map((rentAedYear, index) =>
      createEstimate({ buildingId: `way-${index}`, rentAedYear }),
    );

    const [cluster] = createSource({ buildings: createNeighbors(4), estimates })(11).clusters;

    expect(cluster.typicalPrice?.amountAed).toBe(90_000);
  });

  it('take the typical price from their most common unit type alone', () => {
    const estimates = [
      createEstimate({ buildingId: 'way-0', isStudio: true, rentAedYear: 40_000 }),
      createEstimate({ buildingId: 'way-1', rentAedYear: 60_000 }),
      createEstimate({ buildingId: 'way-2', bedroom: 'BR3', rentAedYear: 200_000 }),
      createEstimate({ buildingId: 'way-3', bedroom: 'BR3', rentAedYear: 220_000 }),
    ];

    const [cluster] = createSource({ buildings: createNeighbors(4), estimates })(11).clusters;

    expect(cluster.typicalPrice).toMatchObject({ unitType: { bedroom: 'BR3' }, amountAed: 200_000 });
  });

  it('have no typical price when no building has one', () => {
    const [cluster] = createSource({ buildings: createNeighbors(3), estimates: [] })(11).clusters;

    expect(cluster.typicalPrice).toBeNull();
  });

  it('leave an isolated building its own price marker', () => {
    const { clusters, priceMarkers } = createSource({ buildings: createNeighbors(1) })(11);

    expect([clusters.length, priceMarkers.length]).toEqual([0, 1]);
  });

  it('expand to a closer view that holds all of their cells', () => {
    for (const cluster of getCityMarkers(10).clusters) {
      const camera = createExpansionCamera(cluster, createViewport(10));
      const bounds = getViewportBounds(createViewport(camera.zoom, camera.center));

      expect(camera.zoom).toBeGreaterThanOrEqual(11);
      expect(cluster.cells.filter(cell => !isInBounds(cell.centroid, bounds))).toEqual([]);
    }
  });
});

describe('building markers', () => {
  it('are at most 60 price markers and 120 dots in a dense city at zoom 13', () => {
    const { priceMarkers, dots } = getCityMarkers(13, { size: { width: 1024, height: 1366 } });

    expect([priceMarkers.length, dots.length]).toEqual([60, 120]);
  });

  it('never overlap', () => {
    fc.assert(
      fc.property(fc.double({ min: 13, max: MAX_ZOOM, noNaN: true }), fc.constantFrom(...CITY), (zoom, center) => {
        expect(hasOverlap(getCityMarkers(zoom, { center }).priceMarkers, zoom, SIZES.price)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never overlap at their largest, in Arabic with large text', () => {
    const sizes = getMarkerSizes(ANY_SIZE_RENT, 'ar', 2);

    const { priceMarkers } = createSource({ buildings: CITY }, ANY_SIZE_RENT, sizes)(13);

    expect(hasOverlap(priceMarkers, 13, sizes.price)).toBe(false);
  });

  it('mostly stay the same after a pan of 10 pt', () => {
    const before = getCityMarkers(14).priceMarkers;

    const after = getCityMarkers(14, { center: offsetCoordinate(CENTER, { x: 10, y: 0 }, 14) }).priceMarkers;

    expect(after.filter(marker => before.includes(marker)).length / before.length).toBeGreaterThan(0.8);
  });

  it('give every priced building its own price marker at maximum zoom, even at one address', () => {
    const { priceMarkers } = createSource({ buildings: createNeighbors(5) })(MAX_ZOOM);

    expect(priceMarkers).toHaveLength(5);
    expect(hasOverlap(priceMarkers, MAX_ZOOM, SIZES.price)).toBe(false);
  });

  it("prefer a building's own price to an area estimate", () => {
    const estimates = [
      createEstimate({ buildingId: 'way-0', rentStatistics: createStatistics(120_000, 'AREA') }),
      createEstimate({ buildingId: 'way-1' }),
    ];

    const { priceMarkers } = createSource({ buildings: createNeighbors(2), estimates })(14);

    expect(priceMarkers.map(marker => marker.item.building.id)).toEqual(['way-1']);
  });

  it('show a building without a price for the selected size as a dot', () => {
    const getMarkers = createSource({ buildings: createNeighbors(1) }, { priceMode: 'RENT', bedroom: 'BR3' });

    const { priceMarkers, dots } = getMarkers(MAX_ZOOM);

    expect([priceMarkers.length, dots.length]).toEqual([0, 1]);
  });

  it('keep clear of the controls at the top', () => {
    const { priceMarkers, dots } = getCityMarkers(14, { topInset: 844 / 2 });

    expect(Math.max(...[...priceMarkers, ...dots].map(marker => marker.coordinate.lat))).toBeCloseTo(CENTER.lat, 2);
  });

  it('keep clear of the selected building', () => {
    const selectedBuilding = getCityMarkers(14).dots[0].item.building;

    const { priceMarkers } = getCityMarkers(14, { selectedBuilding });

    expect(hasOverlap([{ coordinate: selectedBuilding }, ...priceMarkers], 14, SIZES.price)).toBe(false);
  });
});

describe('the emirate in view', () => {
  const grid = createBuildingGrid([
    createBuilding({ emirate: 'DXB', lat: 25.29, lon: 55.375 }),
    createBuilding({ emirate: 'SHJ', lat: 25.305, lon: 55.375 }),
  ]);

  it.each([
    ['the Dubai side of Al Nahda', { lat: 25.292, lon: 55.375 }, 14, 'DXB'],
    ['the Sharjah side of Al Nahda', { lat: 25.303, lon: 55.375 }, 14, 'SHJ'],
    ['a city without buildings', { lat: 25.79, lon: 55.95 }, 12, 'RAK'],
    ['the desert', { lat: 23.5, lon: 54.5 }, 12, null],
    ['the whole country', { lat: 25.292, lon: 55.375 }, 7, null],
  ])('over %s', (_name, center, zoom, expected) => {
    expect(findEmirateInView(grid, { center, zoom })).toBe(expected);
  });
});

describe('outlines', () => {
  const bounds = getViewportBounds(createViewport(16));

  function createOutline(id: string, { lat, lon }: Coordinate) {
    return { id, heightM: 10, ring: [lon, lat, lon + 1e-4, lat, lon, lat + 1e-4] };
  }

  it('are left out when outside the view', () => {
    expect(selectOutlines([createOutline('way-1', { lat: 25.2, lon: 55.27 })], bounds, () => true)).toEqual([]);
  });

  it('are limited, with listed buildings first', () => {
    const outlines = Array.from({ length: 1000 }, (_, index) => createOutline(`way-${index}`, CENTER));

    const selected = selectOutlines(outlines, bounds, id => id === 'way-999');

    expect([selected.length, selected[0].id]).toEqual([MAX_OUTLINE_COUNT, 'way-999']);
  });
});
