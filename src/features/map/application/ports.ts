import type { ComponentType, ReactNode } from 'react';

import { createToken } from '../../../shared/di';
import type { Coordinate } from '../../../shared/geo';
import type { Outline } from '../../catalog';
import type { MapCamera, Size } from '../domain/viewport';

export interface MapViewProps {
  /** The view fills its parent, which has this size. */
  size: Size;
  /** The map starts here, and moves here each time this is another object. */
  targetCamera: MapCamera;
  /** The height that a panel covers. The provider's logo stays above it. */
  bottomInset: number;
  outlines: Outline[];
  selectedOutlineId: string | null;
  /** Called when a gesture or an animation ends. */
  onCameraIdle(camera: MapCamera): void;
  /** Called for a tap that hits no marker. */
  onPress(): void;
  /** Markers. */
  children?: ReactNode;
}

export interface MarkerProps {
  /** The content is centred here. */
  coordinate: Coordinate;
  /** The native map keeps a bitmap of the content, and draws it again only when this changes. */
  appearanceKey: string;
  label: string;
  zIndex: number;
  testID: string;
  onPress?(): void;
  children: ReactNode;
}

export interface MapRenderer {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MarkerProps>;
}

export const MAP_RENDERER = createToken<MapRenderer>('MapRenderer');
