import { getBoundsAround } from '../coordinates';
import { listTilesInBounds, projectToMercator, unprojectFromMercator } from '../mercator';

const DOWNTOWN = { lat: 25.196, lon: 55.2745 };

describe('Web Mercator', () => {
  it('unprojects a projected coordinate', () => {
    const { lat, lon } = unprojectFromMercator(projectToMercator(DOWNTOWN));

    expect([lat, lon]).toEqual([expect.closeTo(DOWNTOWN.lat, 9), expect.closeTo(DOWNTOWN.lon, 9)]);
  });

  it('numbers tiles as OpenStreetMap does', () => {
    expect(listTilesInBounds(getBoundsAround(DOWNTOWN, 1), 15)).toEqual([{ x: 21415, y: 14012 }]);
  });

  it('lists every tile that bounds touch', () => {
    expect(listTilesInBounds({ south: -1, west: -1, north: 1, east: 1 }, 1)).toHaveLength(4);
  });
});
