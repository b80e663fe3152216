import type { ColorScheme } from '../../../shared/ui';

export interface MapPalette {
  land: string;
  water: string;
  park: string;
  road: string;
  highway: string;
  building: string;
  label: string;
  outlineFill: string;
  outlineStroke: string;
  selectedOutlineFill: string;
  selectedOutlineStroke: string;
}

/** The base map is pale and has few hues, so that prices are the strongest marks on it. */
export const MAP_COLORS: Record<ColorScheme, MapPalette> = {
  light: {
    land: '#eef2f7',
    water: '#c5dcf5',
    park: '#dcecdc',
    road: '#ffffff',
    highway: '#ffffff',
    building: '#d8dfe9',
    label: '#5b6b82',
    outlineFill: '#d3dbe7',
    outlineStroke: '#b9c5d6',
    selectedOutlineFill: '#bcd3fb',
    selectedOutlineStroke: '#2563eb',
  },
  dark: {
    land: '#111a2b',
    water: '#0d2647',
    park: '#122a29',
    road: '#1e2a40',
    highway: '#27354e',
    building: '#202c43',
    label: '#94a3b8',
    outlineFill: '#26344e',
    outlineStroke: '#384a6b',
    selectedOutlineFill: '#21468c',
    selectedOutlineStroke: '#60a5fa',
  },
};
