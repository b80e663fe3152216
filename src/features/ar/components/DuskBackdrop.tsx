import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type GradientStop, VerticalGradient } from './VerticalGradient';

const SKY_STOPS: GradientStop[] = [
  [0, '#0b1220'],
  [0.45, '#14234d'],
  [0.75, '#343a72'],
  [0.92, '#7a5a80'],
];
const FAR_TOWERS_PATH =
  'M0 200V118h22V96h26v36h20V84l14-10 14 10v50h26V104h30v24h24V90h28v44h30V110h24V70h22v56h26V98h30v26h24V88h30v112Z';
const NEAR_TOWERS_PATH =
  'M0 200V150h30v-26h28v34h22v-44h8v-10h12v10h8v50h24v-28h32v30h20v-22h26v22h22v-34h6V96h5V62h4V30h2V0h1v30h2v38h4v36h5v' +
  '34h6v24h24v-40l26-12v46h24v-22h30v24h19v42Z';

/** Behind the states that show neither the camera nor the demo. */
export function DuskBackdrop({ height }: { height: number }): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0">
      <VerticalGradient stops={SKY_STOPS} height={height} />
      <View className="absolute bottom-0 h-48 w-full">
        <Svg width="100%" height="100%" viewBox="0 0 390 200" preserveAspectRatio="none">
          <Path d={FAR_TOWERS_PATH} fill="#262f5c" />
          <Path d={NEAR_TOWERS_PATH} fill="#0f172e" />
        </Svg>
      </View>
    </View>
  );
}
