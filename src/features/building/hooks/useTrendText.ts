import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n';
import { computeChange, type Trend, type TrendValues } from '../domain/trend';

export interface SeriesText {
  name: string;
  /** "Up 12%" */
  change: string;
  /** The first and last quarters that have a value. */
  period: string | null;
  /** The first and last values, for a screen reader. */
  description: string;
}

export interface TrendText {
  building: SeriesText;
  area: SeriesText;
  /** The chart as a table, newest quarter first. */
  rows: [quarter: string, buildingValue: string, areaValue: string][];
}

function getDirection(percent: number): 'UP' | 'DOWN' | 'FLAT' {
  if (percent === 0) {
    return 'FLAT';
  }
  return percent > 0 ? 'UP' : 'DOWN';
}

export function useTrendText(trend: Trend, areaName: string): TrendText {
  const { t } = useTranslation(['building', 'common']);
  const { formatAed, formatInteger } = useFormatters();
  const quarterNames = trend.quarters.map(quarter => t('trend.quarter', { ...quarter }));

  function describeSeries(name: string, values: TrendValues): SeriesText {
    const change = computeChange(values);
    if (!change) {
      return { name, change: t('trend.noChange'), period: null, description: `${name}: ${t('trend.noChange')}.` };
    }
    const { first, last, percent } = change;
    const period = { firstQuarter: quarterNames[first.quarterIndex], lastQuarter: quarterNames[last.quarterIndex] };
    return {
      name,
      change: t(`trend.changes.${getDirection(percent)}`, {
        percent: t('common:units.percent', { value: Math.abs(percent) }),
      }),
      period: t('trend.period', period),
      description: t('trend.seriesDescription', {
        name,
        firstValue: formatAed(first.valueAed),
        lastValue: formatAed(last.valueAed),
        ...period,
      }),
    };
  }

  const rows: TrendText['rows'] = quarterNames.map((quarterName, index) => [
    quarterName,
    formatInteger(trend.buildingValues[index]),
    formatInteger(trend.areaValues[index]),
  ]);
  return {
    building: describeSeries(t(`trend.series.${trend.isProjectLevel ? 'PROJECT' : 'BUILDING'}`), trend.buildingValues),
    area: describeSeries(areaName, trend.areaValues),
    rows: rows.reverse(),
  };
}
