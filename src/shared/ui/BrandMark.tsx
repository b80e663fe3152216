import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The app icon: a stepped tower inside a viewfinder. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Defs>
        <LinearGradient id="brandMarkBackground" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#172554" />
          <Stop offset="1" stopColor="#2563eb" />
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={22} fill="url(#brandMarkBackground)" />
      <Path
        d="M20 33v-7a6 6 0 0 1 6-6h7M63 20h7a6 6 0 0 1 6 6v7M76 63v7a6 6 0 0 1-6 6h-7M33 76h-7a6 6 0 0 1-6-6v-7"
        fill="none"
        stroke="#93c5fd"
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M48 18l1.6 15H52v11h3v12h3.5v15h-21V60H41V48h3V37h2.2z" fill="#ffffff" />
    </Svg>
  );
}
