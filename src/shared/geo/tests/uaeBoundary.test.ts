import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { isInsideUae, isOriginInRing } from '..';

it.each([
  ['Downtown Dubai', 25.196, 55.2745],
  ['Palm Jumeirah', 25.131, 55.117],
  ['Bluewaters', 25.08, 55.121],
  ['Al Reem Island', 24.497, 54.406],
  ['Al Marjan Island', 25.679, 55.741],
  ['Al Ain', 24.224, 55.765],
  ['Hatta', 24.8, 56.12],
  ['Fujairah', 25.123, 56.327],
  ['Nahwa', 25.268, 56.28],
])('includes %s', (_name, lat, lon) => {
  expect(isInsideUae({ lat, lon })).toBe(true);
});

it.each([
  ['Buraimi', 24.251, 55.793],
  ['Khasab', 26.18, 56.248],
  ['Madha', 25.283, 56.333],
  ['Doha', 25.286, 51.531],
  ['London', 51.507, -0.128],
])('excludes %s', (_name, lat, lon) => {
  expect(isInsideUae({ lat, lon })).toBe(false);
});

const BOUNDARY_PATH = path.resolve('../shared/data/reference/uae-boundary.geojson');

(existsSync(BOUNDARY_PATH) ? it : it.skip)(
  'agrees with the OpenStreetMap boundary on 99% of the eastern border region (needs uae-boundary.geojson)',
  () => {
    const rings: number[][][] = JSON.parse(readFileSync(BOUNDARY_PATH, 'utf8')).geometry.coordinates.flat();
    const points = Array.from({ length: 2500 }, (_, index) => ({
      lat: 24 + Math.floor(index / 50) * 0.035,
      lon: 55.5 + (index % 50) * 0.018,
    }));

    const mismatches = points.filter(({ lat, lon }) => {
      const enclosingRings = rings.filter(ring =>
        isOriginInRing(ring.map(([x, y]) => ({ east: x - lon, north: y - lat }))),
      );
      return isInsideUae({ lat, lon }) !== (enclosingRings.length % 2 === 1);
    });

    expect(mismatches.length / points.length).toBeLessThan(0.01);
  },
);
