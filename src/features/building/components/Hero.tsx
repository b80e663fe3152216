import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useFormatters, useIsRightToLeft } from '../../../shared/i18n';
import { AppText, DirectionView } from '../../../shared/ui';
import type { BuildingPageViewModel } from '../hooks/useBuildingScreen';

const GRADIENT_COLORS = { top: '#16275c', bottom: '#2158d8' };
// The header bar, and the distance that the title scrolls before the bar takes it over.
const TITLE_OFFSET = 72;
const SKYLINE = { width: 156, height: 124 };
const TOWERS = [
  { x: 0, width: 26, height: 62, opacity: 0.08 },
  { x: 32, width: 22, height: 98, opacity: 0.1 },
  { x: 61, width: 32, height: 124, opacity: 0.16 },
  { x: 100, width: 28, height: 88, opacity: 0.13 },
  { x: 134, width: 22, height: 56, opacity: 0.1 },
];

function Backdrop(): ReactElement {
  const gradientId = useId();
  const skylineSide = useIsRightToLeft() ? styles.skylineLeft : styles.skylineRight;
  return (
    <DirectionView direction="ltr" aria-hidden style={StyleSheet.absoluteFill}>
      <View style={styles.overscrollFill} />
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={GRADIENT_COLORS.top} />
            <Stop offset={1} stopColor={GRADIENT_COLORS.bottom} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={skylineSide}>
        <Svg {...SKYLINE}>
          {TOWERS.map(tower => (
            <Rect key={tower.x} {...tower} y={SKYLINE.height - tower.height} fill="white" />
          ))}
        </Svg>
      </View>
    </DirectionView>
  );
}

export function Hero({ building, name, areaName, emirateName }: BuildingPageViewModel): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const padding = { paddingTop: useSafeAreaInsets().top + TITLE_OFFSET };
  const height = building.heightM ? t('units.meters', { value: formatInteger(building.heightM) }) : null;
  return (
    <View className="px-4 pb-12" style={padding}>
      <Backdrop />
      <AppText role="heading" size="title" weight="Bold" color="onFill" maxFontSizeMultiplier={1.5}>
        {name}
      </AppText>
      <AppText size="label" color="onFill">
        {[areaName, emirateName, height].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Shows above the hero while iOS bounces the page.
  overscrollFill: { position: 'absolute', top: -600, height: 600, width: '100%', backgroundColor: GRADIENT_COLORS.top },
  skylineRight: { position: 'absolute', bottom: 0, right: 0 },
  skylineLeft: { position: 'absolute', bottom: 0, left: 0, transform: [{ scaleX: -1 }] },
});
