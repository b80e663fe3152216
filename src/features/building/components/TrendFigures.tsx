import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText, Button, useColors } from '../../../shared/ui';
import type { Trend } from '../domain/trend';
import { type SeriesText, useTrendText } from '../hooks/useTrendText';
import { AREA_LINE_DASHES, TrendChart } from './TrendChart';

const SWATCH = { width: 20, height: 4 };

function LegendItem({ series, isArea }: { series: SeriesText; isArea?: boolean }): ReactElement {
  const color = isArea ? 'textSecondary' : 'brand';
  const stroke = useColors()[color];
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row items-center gap-2">
        <Svg {...SWATCH}>
          <Line
            x2={SWATCH.width}
            y1={2}
            y2={2}
            stroke={stroke}
            strokeWidth={isArea ? 1.5 : 3}
            strokeDasharray={isArea ? AREA_LINE_DASHES : undefined}
          />
        </Svg>
        <AppText size="caption" weight="SemiBold" color={color} numberOfLines={1} className="shrink">
          {series.name}
        </AppText>
      </View>
      <AppText weight="SemiBold">{series.change}</AppText>
      {series.period ? (
        <AppText size="tiny" color="textSecondary">
          {series.period}
        </AppText>
      ) : null}
    </View>
  );
}

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactElement {
  return (
    <View accessible role="row" aria-label={cells.join(', ')} className="flex-row gap-2 border-t border-divider py-1.5">
      {cells.map((cell, index) => (
        <AppText
          key={index}
          size={isHeader ? 'caption' : 'label'}
          color={isHeader || index === 0 ? 'textSecondary' : 'textPrimary'}
          align={index === 0 ? 'start' : 'end'}
          isTabular
          className="flex-1"
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

/** The chart, its legend, and on request the same values as a table. */
export function TrendFigures({ trend, areaName }: { trend: Trend; areaName: string }): ReactElement {
  const { t } = useTranslation('building');
  const { building, area, rows } = useTrendText(trend, areaName);
  const [isTableShown, setIsTableShown] = useState(false);
  return (
    <View className="gap-1.5">
      <TrendChart trend={trend} description={`${building.description} ${area.description}`} />
      <View className="flex-row gap-3">
        <LegendItem series={building} />
        <LegendItem series={area} isArea />
      </View>
      <View className="flex-row items-center gap-3">
        <AppText size="tiny" color="textSecondary" className="flex-1">
          {t('trend.note')}
        </AppText>
        <Button
          variant="plain"
          isCompact
          label={t(isTableShown ? 'trend.hideTable' : 'trend.showTable')}
          aria-expanded={isTableShown}
          testID="trend-table-toggle"
          onPress={() => setIsTableShown(!isTableShown)}
        />
      </View>
      {isTableShown && (
        <View role="table" testID="trend-table">
          <TableRow cells={[t('trend.quarterTitle'), building.name, area.name]} isHeader />
          {rows.map(cells => (
            <TableRow key={cells[0]} cells={cells} />
          ))}
        </View>
      )}
    </View>
  );
}
