import type { WallPalette } from './BuildingShapes';
import type { GradientStop } from './VerticalGradient';

export const ZENITH_COLOR = '#0a1740';
export const DEEP_WATER_COLOR = '#0d1730';
export const REFLECTION_COLOR = '#1b2a55';

export const SKY_STOPS: GradientStop[] = [
  [0, ZENITH_COLOR],
  [0.28, '#173577'],
  [0.52, '#2d5cb0'],
  [0.7, '#7479bd'],
  [0.84, '#d698b0'],
  [1, '#ffc39a'],
];

export const WATER_STOPS: GradientStop[] = [
  [0, '#b58aa0'],
  [0.25, '#5b63a3'],
  [0.55, '#27468a'],
  [1, '#1a2f63'],
];

/** Drawn over the reflections, which fade with depth. */
export const WATER_SHADE_STOPS: GradientStop[] = [
  [0, '#2b4583', 0.35],
  [0.45, '#1b3064', 0.7],
  [1, DEEP_WATER_COLOR, 1],
];

/** The glow of the streets on the lowest floors. */
export const STREET_GLOW_STOPS: GradientStop[] = [
  [0, '#8f86c9', 0],
  [0.85, '#b594c0', 0.2],
  [1, '#ffc39a', 0.38],
];

export const DUSK_WALLS: WallPalette = {
  shadow: '#0c1430',
  light: '#3d5596',
  haze: '#8580b8',
  floorLine: '#a9c2f5',
  window: '#ffd98e',
};
