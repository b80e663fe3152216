import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../shared/i18n';
import { AppText, Badge, Card, SectionTitle } from '../../../shared/ui';
import { getAmountAed, getStatistics, type PriceFigures, SampleBadge, useCatalogText } from '../../catalog';
import { type PriceMode, PriceModeControl } from '../../settings';
import { getRangeFraction } from '../domain/pageFigures';
import { useFigureText } from '../hooks/useFigureText';

type Statistics = NonNullable<PriceFigures['rentStatistics']>;

function RangeBar({ amountAed, statistics }: { amountAed: number; statistics: Statistics }): ReactElement {
  const { t } = useTranslation('building');
  const { formatAed, formatInteger } = useFormatters();
  const { lowerBoundAed, upperBoundAed } = statistics;
  const fraction = getRangeFraction(amountAed, lowerBoundAed, upperBoundAed);
  const [leadingSpace, trailingSpace] = [{ flexGrow: fraction }, { flexGrow: 1 - fraction }];
  return (
    <View
      accessible
      role="img"
      aria-label={t('headline.rangeDescription', { lower: formatAed(lowerBoundAed), upper: formatAed(upperBoundAed) })}
      className="gap-2.5 pt-1"
    >
      <View className="h-2 rounded-full bg-surfaceInset px-5">
        <View className="h-2 flex-row items-center rounded-full bg-brandSoft">
          <View style={leadingSpace} />
          <View className="h-[18px] w-[18px] rounded-full border-[3px] border-surface bg-brand" />
          <View style={trailingSpace} />
        </View>
      </View>
      <View className="flex-row justify-between gap-2">
        <AppText size="caption" weight="Medium" isTabular className="shrink-0">
          {formatInteger(lowerBoundAed)}
        </AppText>
        <AppText size="caption" color="textSecondary" align="center" className="shrink">
          {t('headline.range')}
        </AppText>
        <AppText size="caption" weight="Medium" isTabular className="shrink-0">
          {formatInteger(upperBoundAed)}
        </AppText>
      </View>
    </View>
  );
}

function Basis(props: { statistics: Statistics; priceMode: PriceMode; areaName: string }): ReactElement {
  const { statistics, priceMode, areaName } = props;
  const { t } = useTranslation('building');
  const { formatInteger } = useFormatters();
  const { aggregationLevel, sampleSize } = statistics;
  const isAreaLevel = aggregationLevel === 'AREA';
  return (
    <View className="mt-1 gap-1.5 border-t border-divider pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Badge tone={isAreaLevel ? 'neutral' : 'positive'} label={t(`headline.levels.${aggregationLevel}`)} />
        <AppText size="caption" color="textSecondary">
          {/* A registry that publishes only averages gives no record count. */}
          {sampleSize === 0
            ? t('headline.publishedAverages')
            : t(`headline.samples.${priceMode}`, { count: sampleSize, formattedCount: formatInteger(sampleSize) })}
        </AppText>
      </View>
      {isAreaLevel && (
        <AppText size="caption" color="textSecondary">
          {t('headline.areaHelp', { area: areaName })}
        </AppText>
      )}
    </View>
  );
}

export function HeadlineCard(props: { figures: PriceFigures; priceMode: PriceMode; areaName: string }): ReactElement {
  const { figures, priceMode, areaName } = props;
  const { t } = useTranslation(['building', 'catalog']);
  const bedroomName = useCatalogText().getBedroomName(figures);
  const { formatPrice } = useFigureText();
  const amountAed = getAmountAed(figures, priceMode);
  const statistics = getStatistics(figures, priceMode);
  return (
    <Card testID="headline-card" className="gap-2 px-4 pb-3.5 pt-2">
      <View>
        <View className="-me-1 flex-row items-center justify-between gap-2">
          <SectionTitle title={`${bedroomName} · ${t(`catalog:figures.${priceMode}`)}`} className="shrink" />
          <PriceModeControl />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText size="display" weight="Bold" maxFontSizeMultiplier={1.2} testID="headline-price" className="shrink">
            {formatPrice(figures, priceMode)}
          </AppText>
          <SampleBadge />
        </View>
      </View>
      {amountAed !== null && statistics ? (
        <>
          <RangeBar amountAed={amountAed} statistics={statistics} />
          <Basis statistics={statistics} priceMode={priceMode} areaName={areaName} />
        </>
      ) : (
        <AppText size="label" color="textSecondary">
          {t(`headline.missing.${priceMode}`)}
        </AppText>
      )}
    </Card>
  );
}
