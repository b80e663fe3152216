import { type Bounds, type Coordinate, projectToMercator, unprojectFromMercator } from '../../../shared/geo';

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 19;
/** Below this zoom, buildings are clustered. */
export const MIN_UNCLUSTERED_ZOOM = 13;
export const STREET_ZOOM = 16;

/** The width of the world at zoom 0, as Google Maps defines it. */
const WORLD_SIZE_PT = 256;
const ZOOM_STEP = 0.5;
/** A focused building is this far above the view's centre: between the controls and the summary sheet. */
const FOCUS_OFFSET_PT = 96;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface MapCamera {
  /** The coordinate at the centre of the whole view, including what the sheet covers. */
  center: Coordinate;
  zoom: number;
}

export type Viewport = MapCamera & Size;

export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_PT * 2 ** zoom;
}

/** Returns the zoom at which `spanRatio` of the world's width takes `lengthPt`. */
export function getZoomForSpan(spanRatio: number, lengthPt: number): number {
  return Math.log2(lengthPt / (spanRatio * WORLD_SIZE_PT));
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Markers are laid out at this zoom, so that a small pinch does not replace them. */
export function getLayoutZoom(zoom: number): number {
  return Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;
}

export function offsetCoordinate(coordinate: Coordinate, offsetPt: Point, zoom: number): Coordinate {
  const { x, y } = projectToMercator(coordinate);
  const worldSize = getWorldSize(zoom);
  return unprojectFromMercator({ x: x + offsetPt.x / worldSize, y: y + offsetPt.y / worldSize });
}

export function getViewportBounds({ center, zoom, width, height }: Viewport, marginPt = 0): Bounds {
  const x = width / 2 + marginPt;
  const y = height / 2 + marginPt;
  const northWest = offsetCoordinate(center, { x: -x, y: -y }, zoom);
  const southEast = offsetCoordinate(center, { x, y }, zoom);
  return { north: northWest.lat, west: northWest.lon, south: southEast.lat, east: southEast.lon };
}

export function createFocusCamera(coordinate: Coordinate, zoom: number): MapCamera {
  return { center: offsetCoordinate(coordinate, { x: 0, y: FOCUS_OFFSET_PT }, zoom), zoom };
}
