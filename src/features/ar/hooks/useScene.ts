import { useEffect, useMemo, useState } from 'react';

import { type Coordinate, getBoundsAround, isInBounds } from '../../../shared/geo';
import { priceBuilding, type PricedBuilding, useCatalog, useOutlines } from '../../catalog';
import { usePriceSelection } from '../../settings';
import { buildScene, MAX_LABEL_DISTANCE_M, removeDuplicateTargets, type Scene, type Target } from '../domain/scene';

const OUTLINE_TIMEOUT_MS = 3000;

export interface PricedScene {
  scene: Scene;
  /** The targets that have a price for the current rent/buy and bedroom settings. */
  targets: Target[];
  pricedBuildingsById: ReadonlyMap<string, PricedBuilding>;
}

function useHasTimedOut(isRunning: boolean, timeoutMs: number): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    setHasTimedOut(false);
    const timer = isRunning ? setTimeout(() => setHasTimedOut(true), timeoutMs) : undefined;
    return () => clearTimeout(timer);
  }, [isRunning, timeoutMs]);
  return hasTimedOut;
}

/** Returns null while outline tiles load. On a slow network it goes on without them, and adds them as they arrive. */
export function useScene(observer: Coordinate | null): PricedScene | null {
  const catalog = useCatalog();
  const selection = usePriceSelection();
  const bounds = useMemo(() => observer && getBoundsAround(observer, MAX_LABEL_DISTANCE_M), [observer]);
  const buildings = useMemo(
    () => (bounds ? catalog.buildings.filter(building => isInBounds(building, bounds)) : []),
    [catalog, bounds],
  );
  const { outlines, isLoading } = useOutlines(bounds);
  const isWaiting = !useHasTimedOut(isLoading, OUTLINE_TIMEOUT_MS) && isLoading;
  const scene = useMemo(
    () => (observer && !isWaiting ? buildScene(observer, buildings, outlines) : null),
    [observer, isWaiting, buildings, outlines],
  );

  return useMemo(() => {
    if (!scene) {
      return null;
    }
    const pricedBuildings = buildings
      .map(building => priceBuilding(catalog, building, selection))
      .filter(({ amountAed }) => amountAed !== null);
    const pricedBuildingsById = new Map(pricedBuildings.map(item => [item.building.id, item]));
    const targets = removeDuplicateTargets(
      scene.targets.filter(target => pricedBuildingsById.has(target.buildingId)),
      ({ buildingId }) => catalog.getBuilding(buildingId)?.name ?? buildingId,
    );
    return { scene, targets, pricedBuildingsById };
  }, [scene, buildings, catalog, selection]);
}
