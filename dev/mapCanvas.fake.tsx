import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Outline, useOutlines } from '../src/features/catalog';
import { MAP_COLORS } from '../src/features/map/components/mapColors';
import { listVertices } from '../src/features/map/domain/outlines';
import { getViewportBounds, getWorldSize, type Point, type Viewport } from '../src/features/map/domain/viewport';
import { type Coordinate, projectToMercator } from '../src/shared/geo';
import { useThemeScheme } from '../src/shared/ui';
import { BASE_SHAPES } from './mapBase.fake';

/** The length of the 25th parallel. */
const WORLD_WIDTH_M = 36_340_000;
const MIN_ROAD_WIDTH_PT = 2;
/** From this zoom the base shows footprints, in place of those that Google's map has. */
const MIN_FOOTPRINT_ZOOM = 14;

export function projectToView(coordinate: Coordinate, { center, zoom, width, height }: Viewport): Point {
  const point = projectToMercator(coordinate);
  const origin = projectToMercator(center);
  const worldSize = getWorldSize(zoom);
  return { x: (point.x - origin.x) * worldSize + width / 2, y: (point.y - origin.y) * worldSize + height / 2 };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function createOutlinePath(outlines: Outline[], viewport: Viewport): string {
  const formatVertex = (vertex: Coordinate) => formatPoint(projectToView(vertex, viewport));
  return outlines.map(outline => `M${listVertices(outline).map(formatVertex).join('L')}Z`).join('');
}

/** A quadratic curve through the midpoint of each edge. */
function createRoundedPath(latLons: number[], viewport: Viewport): string {
  const points = Array.from({ length: latLons.length / 2 }, (_, index) =>
    projectToView({ lat: latLons[index * 2], lon: latLons[index * 2 + 1] }, viewport),
  );
  const curves = points.map((point, index) => {
    const next = points[index + 1] ?? point;
    return `Q${formatPoint(point)} ${formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}`;
}

interface MapCanvasProps {
  viewport: Viewport;
  outlines: Outline[];
  selectedOutlineId: string | null;
}

export const MapCanvas = memo(function MapCanvasContent({ viewport, outlines, selectedOutlineId }: MapCanvasProps) {
  const colors = MAP_COLORS[useThemeScheme()];
  const footprints = useOutlines(viewport.zoom >= MIN_FOOTPRINT_ZOOM ? getViewportBounds(viewport) : null);
  const pointsPerMeter = getWorldSize(viewport.zoom) / WORLD_WIDTH_M;
  const selectedOutlines = outlines.filter(outline => outline.id === selectedOutlineId);
  return (
    <Svg
      width={viewport.width}
      height={viewport.height}
      style={styles.canvas}
      testID={footprints.isLoading ? 'map-base-loading' : 'map-base'}
    >
      {BASE_SHAPES.map(({ color, widthM, points }, index) => (
        <Path
          key={index}
          d={createRoundedPath(points, viewport)}
          fill={widthM ? 'none' : colors[color]}
          stroke={widthM ? colors[color] : 'none'}
          strokeWidth={Math.max((widthM ?? 0) * pointsPerMeter, color === 'highway' ? MIN_ROAD_WIDTH_PT : 0)}
          strokeLinecap="round"
        />
      ))}
      <Path d={createOutlinePath(footprints.outlines, viewport)} fill={colors.building} />
      {outlines.length > 0 && (
        <Path
          testID="map-outlines"
          d={createOutlinePath(outlines, viewport)}
          fill={colors.outlineFill}
          stroke={colors.outlineStroke}
        />
      )}
      <Path
        d={createOutlinePath(selectedOutlines, viewport)}
        fill={colors.selectedOutlineFill}
        stroke={colors.selectedOutlineStroke}
        strokeWidth={2}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ canvas: { overflow: 'visible', pointerEvents: 'none' } });
