import { groupBy } from '../../../shared/collections';
import type { Area, Building, Emirate, PriceFigures, Snapshot } from './snapshot';

const NO_FIGURES: PriceFigures[] = [];

/** The snapshot, with lookups by id. */
export interface Catalog extends Snapshot {
  getBuilding(buildingId: string): Building | undefined;
  getArea(areaId: string): Area | undefined;
  getBuildingFigures(buildingId: string): PriceFigures[];
  getAreaFigures(areaId: string): PriceFigures[];
  /** False where no registry records exist, so that no building of the emirate has a price. */
  hasRegistryRecords(emirate: Emirate): boolean;
}

function indexById<Entity extends { id: string }>(entities: Entity[]): Map<string, Entity> {
  const index = new Map<string, Entity>();
  for (const entity of entities) {
    index.set(entity.id, entity);
  }
  return index;
}

export function createCatalog(snapshot: Snapshot): Catalog {
  const buildingsById = indexById(snapshot.buildings);
  const areasById = indexById(snapshot.areas);
  const figuresByBuildingId = groupBy(snapshot.estimates, estimate => estimate.buildingId);
  const figuresByAreaId = groupBy(snapshot.areaEstimates, estimate => estimate.areaId);
  return {
    ...snapshot,
    getBuilding: buildingId => buildingsById.get(buildingId),
    getArea: areaId => areasById.get(areaId),
    getBuildingFigures: buildingId => figuresByBuildingId.get(buildingId) ?? NO_FIGURES,
    getAreaFigures: areaId => figuresByAreaId.get(areaId) ?? NO_FIGURES,
    hasRegistryRecords: emirate => snapshot.sources.some(source => source.emirate === emirate),
  };
}
