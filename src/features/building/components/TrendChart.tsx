import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { useFormatters, useIsRightToLeft } from '../../../shared/i18n';
import { AppText, DirectionView, useColors } from '../../../shared/ui';
import { computeTimeTicks, computeValueTicks } from '../domain/chartAxes';
import { splitAtGaps, type Trend, type TrendPoint } from '../domain/trend';

export const AREA_LINE_DASHES = [4, 4];

const HEIGHT = 180;
const MARGINS = { top: 12, right: 8, bottom: 28, left: 52 };
const BASELINE_Y = HEIGHT - MARGINS.bottom;
const LABEL = { width: 84, height: 18, gap: 8 };
const MAX_LABEL_FONT_SCALE = 1.15;
const MIN_COMPACT_VALUE = 10_000;

/** Time runs from left to right in both languages. `description` is what a screen reader says. */
export function TrendChart({ trend, description }: { trend: Trend; description: string }): ReactElement {
  const { t } = useTranslation('building');
  const { formatCompact, formatInteger } = useFormatters();
  const colors = useColors();
  const textDirection = useIsRightToLeft() ? 'rtl' : 'ltr';
  const [width, setWidth] = useState(0);
  const buildingSegments = splitAtGaps(trend.buildingValues);
  const areaSegments = splitAtGaps(trend.areaValues);
  const valueTicks = computeValueTicks([...buildingSegments, ...areaSegments].flat().map(point => point.valueAed));
  const [minValue, maxValue] = [valueTicks[0], valueTicks[valueTicks.length - 1]];
  const formatTick = maxValue < MIN_COMPACT_VALUE ? formatInteger : formatCompact;

  const getX = (quarterIndex: number): number =>
    MARGINS.left + ((width - MARGINS.left - MARGINS.right) * quarterIndex) / (trend.quarters.length - 1);
  const getY = (value: number): number =>
    BASELINE_Y - ((BASELINE_Y - MARGINS.top) * (value - minValue)) / (maxValue - minValue);
  const listPoints = (segment: TrendPoint[]): string =>
    segment.map(point => `${getX(point.quarterIndex)},${getY(point.valueAed)}`).join(' ');

  function renderSegment(segment: TrendPoint[], isArea: boolean): ReactElement {
    const color = isArea ? colors.textSecondary : colors.brand;
    const [first, last] = [segment[0], segment[segment.length - 1]];
    const baseline = `${getX(last.quarterIndex)},${BASELINE_Y} ${getX(first.quarterIndex)},${BASELINE_Y}`;
    // The area's line needs a dot only where a single quarter draws no line.
    const dots = isArea && segment.length > 1 ? [] : segment;
    return (
      <Fragment key={first.quarterIndex}>
        {!isArea && <Polygon points={`${listPoints(segment)} ${baseline}`} fill={color} opacity={0.09} />}
        <Polyline
          points={listPoints(segment)}
          fill="none"
          stroke={color}
          strokeWidth={isArea ? 1.5 : 2.5}
          strokeDasharray={isArea ? AREA_LINE_DASHES : undefined}
          strokeLinejoin="round"
        />
        {dots.map(({ quarterIndex, valueAed }) => (
          <Circle key={quarterIndex} cx={getX(quarterIndex)} cy={getY(valueAed)} r={isArea ? 2 : 3} fill={color} />
        ))}
      </Fragment>
    );
  }

  function renderLabel(
    text: string,
    frame: { left: number; top: number; width: number },
    alignItems: 'center' | 'flex-end',
  ): ReactElement {
    return (
      <View key={text} style={[styles.label, frame, { alignItems }]}>
        <DirectionView direction={textDirection}>
          <AppText size="tiny" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {text}
          </AppText>
        </DirectionView>
      </View>
    );
  }

  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={description}
      testID="trend-chart"
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={HEIGHT}>
            {valueTicks.map(tick => (
              <Line key={tick} x1={MARGINS.left} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
            ))}
            {areaSegments.map(segment => renderSegment(segment, true))}
            {buildingSegments.map(segment => renderSegment(segment, false))}
          </Svg>
          {valueTicks.map(tick =>
            renderLabel(
              formatTick(tick),
              { left: -LABEL.gap, top: getY(tick) - LABEL.height / 2, width: MARGINS.left },
              'flex-end',
            ),
          )}
          {computeTimeTicks(trend.quarters).map(({ quarterIndex, isYear }) => {
            const quarter = trend.quarters[quarterIndex];
            const isLast = quarterIndex === trend.quarters.length - 1;
            const left = isLast ? width - LABEL.width : getX(quarterIndex) - LABEL.width / 2;
            const text = isYear ? String(quarter.year) : t('trend.quarter', { ...quarter });
            return renderLabel(
              text,
              { left, top: BASELINE_Y + LABEL.gap, width: LABEL.width },
              isLast ? 'flex-end' : 'center',
            );
          })}
        </>
      )}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  label: { position: 'absolute', height: LABEL.height, justifyContent: 'center' },
});
