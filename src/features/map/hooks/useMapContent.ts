import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '../../../shared/i18n';
import { type Building, type Emirate, type Outline, useCatalog, useOutlines } from '../../catalog';
import { usePriceSelection } from '../../settings';
import { createBuildingGrid } from '../domain/buildingGrid';
import { findEmirateInView } from '../domain/emirates';
import { getMarkerSizes } from '../domain/markerSizes';
import { createMarkerSource, type MarkerLayout } from '../domain/markerSource';
import { selectOutlines } from '../domain/outlines';
import { createPricing } from '../domain/pricing';
import { getViewportBounds, STREET_ZOOM, type Viewport } from '../domain/viewport';

/** A tile holds the outlines whose centre is in it, so a neighbouring tile's can reach into the view. */
const OUTLINE_OVERSCAN_PT = 96;
/** The header's two rows of controls, and half of a marker. */
const HEADER_CLEARANCE_PT = 112;

export interface MapContent {
  markers: MarkerLayout;
  outlines: Outline[];
  emirateInView: Emirate | null;
}

function useVisibleOutlines(viewport: Viewport): Outline[] {
  const catalog = useCatalog();
  const bounds = useMemo(
    () => (viewport.zoom >= STREET_ZOOM ? getViewportBounds(viewport, OUTLINE_OVERSCAN_PT) : null),
    [viewport],
  );
  const { outlines } = useOutlines(bounds);
  return useMemo(
    () => (bounds ? selectOutlines(outlines, bounds, id => catalog.getBuilding(id) !== undefined) : []),
    [outlines, bounds, catalog],
  );
}

/** What the map draws in `viewport`. */
export function useMapContent(viewport: Viewport, selectedBuilding: Building | null): MapContent {
  const catalog = useCatalog();
  const selection = usePriceSelection();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + HEADER_CLEARANCE_PT;

  const grid = useMemo(() => createBuildingGrid(catalog.buildings), [catalog]);
  const getMarkers = useMemo(
    () => createMarkerSource(grid, createPricing(catalog, selection), getMarkerSizes(selection, language, fontScale)),
    [catalog, grid, selection, language, fontScale],
  );
  return {
    markers: useMemo(
      () => getMarkers(viewport, selectedBuilding, topInset),
      [getMarkers, viewport, selectedBuilding, topInset],
    ),
    outlines: useVisibleOutlines(viewport),
    emirateInView: useMemo(() => findEmirateInView(grid, viewport), [grid, viewport]),
  };
}
