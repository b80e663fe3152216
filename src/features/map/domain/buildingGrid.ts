import { groupBy } from '../../../shared/collections';
import { type Bounds, type Coordinate, type MercatorPoint, projectToMercator } from '../../../shared/geo';
import type { Building } from '../../catalog';

/** A cell is about 1 km wide, which is smaller than a cluster's marker at every clustered zoom. */
const CELLS_PER_DEGREE = 100;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

export interface GridCell {
  id: number;
  buildings: Building[];
  centroid: Coordinate;
  point: MercatorPoint;
}

export interface BuildingGrid {
  /** The cells that have a building, the fullest first. */
  cells: GridCell[];
  listCellsInBounds(bounds: Bounds): GridCell[];
}

function getCellId({ lat, lon }: Coordinate): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * COLUMN_COUNT + Math.floor(lon * CELLS_PER_DEGREE);
}

function createCell(id: number, buildings: Building[]): GridCell {
  let latSum = 0;
  let lonSum = 0;
  for (const building of buildings) {
    latSum += building.lat;
    lonSum += building.lon;
  }
  const centroid = { lat: latSum / buildings.length, lon: lonSum / buildings.length };
  return { id, buildings, centroid, point: projectToMercator(centroid) };
}

export function createBuildingGrid(buildings: Building[]): BuildingGrid {
  const cells = Array.from(groupBy(buildings, getCellId), ([id, members]) => createCell(id, members));
  cells.sort((first, second) => second.buildings.length - first.buildings.length);
  const cellsById = new Map(cells.map(cell => [cell.id, cell]));

  function listCellsInBounds({ south, west, north, east }: Bounds): GridCell[] {
    const cellsInBounds: GridCell[] = [];
    for (let row = Math.floor(south * CELLS_PER_DEGREE); row <= north * CELLS_PER_DEGREE; row++) {
      for (let column = Math.floor(west * CELLS_PER_DEGREE); column <= east * CELLS_PER_DEGREE; column++) {
        const cell = cellsById.get(row * COLUMN_COUNT + column);
        if (cell) {
          cellsInBounds.push(cell);
        }
      }
    }
    return cellsInBounds;
  }

  return { cells, listCellsInBounds };
}
