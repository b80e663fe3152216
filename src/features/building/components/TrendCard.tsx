import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Card, Chip, IconTile, SegmentedControl, Skeleton } from '../../../shared/ui';
import { useCatalogText } from '../../catalog';
import type { Apartment } from '../../costs';
import { TREND_YEARS } from '../domain/trend';
import { type TrendState, useTrendCard } from '../hooks/useTrendCard';
import { TrendFigures } from './TrendFigures';

const METRICS = ['RENT', 'PRICE_PER_SQFT'] as const;
const MESSAGE_ICONS = { OFFLINE: CloudOff, FAILED: CircleAlert, INSUFFICIENT: ChartLine };

function TrendContent({
  state,
  areaName,
  onRetry,
}: {
  state: TrendState;
  areaName: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['building', 'common']);
  if (state.status === 'READY') {
    return <TrendFigures trend={state.trend} areaName={areaName} />;
  }
  if (state.status === 'LOADING') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common:loading')}
        testID="trend-LOADING"
        className="gap-3 pb-10 pt-3"
      >
        <Skeleton className="h-40 rounded-tile" />
        <Skeleton className="h-4 rounded-md" />
        <Skeleton className="h-4 w-2/3 rounded-md" />
      </View>
    );
  }
  return (
    <View testID={`trend-${state.status}`} className="items-center gap-1 py-6">
      <IconTile icon={MESSAGE_ICONS[state.status]} />
      <AppText weight="SemiBold" align="center" className="mt-2">
        {t(`trend.messages.${state.status}.title`)}
      </AppText>
      <AppText size="label" color="textSecondary" align="center">
        {t(`trend.messages.${state.status}.help`)}
      </AppText>
      {state.status !== 'INSUFFICIENT' && (
        <Button variant="secondary" isCompact label={t('common:actions.retry')} className="mt-2" onPress={onRetry} />
      )}
    </View>
  );
}

export function TrendCard(apartment: Apartment): ReactElement {
  const { t } = useTranslation('building');
  const text = useCatalogText();
  const viewModel = useTrendCard(apartment);
  return (
    <Card testID="trend-card" className="px-4 py-2">
      <View className="-me-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" size="large" weight="SemiBold">
          {t('trend.title')}
        </AppText>
        <SegmentedControl
          label={t('trend.periodTitle')}
          options={TREND_YEARS.map(value => ({ value, label: t(`trend.periods.${value}`) }))}
          value={viewModel.years}
          onChange={viewModel.setYears}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {METRICS.map(metric => (
          <Chip
            key={metric}
            label={t(`trend.metrics.${metric}`, { bedroom: text.getBedroomName(apartment.figures) })}
            isSelected={metric === viewModel.metric}
            testID={`trend-metric-${metric}`}
            onPress={() => viewModel.setMetric(metric)}
          />
        ))}
      </View>
      <TrendContent
        state={viewModel.state}
        areaName={text.getAreaName(apartment.building.areaId)}
        onRetry={viewModel.retry}
      />
    </Card>
  );
}
