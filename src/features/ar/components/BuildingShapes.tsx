import type { ReactElement } from 'react';
import { interpolateColor } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { MAX_LABEL_DISTANCE_M } from '../domain/scene';
import { type BuildingShape, SHADE_COUNT } from '../domain/skyline';

export interface WallPalette {
  shadow: string;
  light: string;
  haze: string;
  floorLine: string;
  window: string;
}

const MAX_HAZE = 0.85;

function mixColors(first: string, second: string, share: number): string {
  return interpolateColor(share, [0, 1], [first, second], 'RGB', { gamma: 1 });
}

function Building({ shape, palette }: { shape: BuildingShape; palette: WallPalette }): ReactElement {
  const remoteness = Math.min(shape.distanceM / MAX_LABEL_DISTANCE_M, 1);
  return (
    <G fill="none">
      {shape.wallPathsByShade.map((path, shade) => {
        const wallColor = mixColors(palette.shadow, palette.light, shade / (SHADE_COUNT - 1));
        const color = mixColors(wallColor, palette.haze, MAX_HAZE * remoteness ** 1.3);
        // The stroke closes the antialiasing gaps between adjacent walls.
        return path ? <Path key={shade} d={path} fill={color} stroke={color} strokeLinejoin="round" /> : null;
      })}
      <Path d={shape.floorsPath} stroke={palette.floorLine} strokeOpacity={0.2 - 0.15 * remoteness} strokeWidth={0.8} />
      <Path
        d={shape.litWindowsPath}
        stroke={palette.window}
        strokeOpacity={0.85 - 0.55 * remoteness}
        strokeWidth={2.6 - 1.6 * remoteness}
      />
    </G>
  );
}

/** The children of an `Svg`. */
export function BuildingShapes({ shapes, palette }: { shapes: BuildingShape[]; palette: WallPalette }): ReactElement {
  return (
    <>
      {shapes.map(shape => (
        <Building key={shape.id} shape={shape} palette={palette} />
      ))}
    </>
  );
}
