import Calculator from 'lucide-react-native/icons/calculator';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MISSING_VALUE, useFormatters } from '../../../shared/i18n';
import { Card, ListRow, Message, Notice, StatTile } from '../../../shared/ui';
import { isAreaLevel, markApproximate, OfflineNotice, type PriceFigures } from '../../catalog';
import { CostCard } from '../../costs';
import type { BuildingPageViewModel } from '../hooks/useBuildingScreen';
import { ActionBar } from './ActionBar';
import { HeadlineCard } from './HeadlineCard';
import { Hero } from './Hero';
import { PageHeader } from './PageHeader';
import { PriceTable } from './PriceTable';
import { TrendCard } from './TrendCard';

// The scroll offset at which the hero's title reaches the header bar.
const HEADER_SCROLL_THRESHOLD = 36;

function Prices({ page, figures }: { page: BuildingPageViewModel; figures: PriceFigures }): ReactElement {
  const { t } = useTranslation(['building', 'common']);
  const { formatAed, formatDate, formatInteger } = useFormatters();
  const { pricePerSqftAed, sizeSqft } = figures;
  const isApproximate = pricePerSqftAed !== null && isAreaLevel(figures, 'BUY');
  return (
    <>
      <HeadlineCard figures={figures} priceMode={page.priceMode} areaName={page.areaName} />
      <OfflineNotice />
      <PriceTable rows={page.rows} selectedBedroom={figures.bedroom} onSelect={page.selectBedroom} />
      <View className="flex-row flex-wrap gap-3">
        <StatTile isCard label={t('pricePerSqft')} value={markApproximate(formatAed(pricePerSqftAed), isApproximate)} />
        <StatTile
          isCard
          label={t('typicalSize')}
          value={sizeSqft === null ? MISSING_VALUE : t('common:units.squareFeet', { value: formatInteger(sizeSqft) })}
        />
      </View>
      <Notice icon={Info} text={t('disclaimer', { date: formatDate(figures.asOf) })} />
      <TrendCard building={page.building} figures={figures} />
      <CostCard building={page.building} figures={figures} />
    </>
  );
}

function NoPrices({ emirateName: emirate, hasRegistryRecords }: BuildingPageViewModel): ReactElement {
  const { t } = useTranslation(['building', 'catalog']);
  return (
    <>
      <Card testID="no-prices" className="px-5 py-8">
        <Message
          icon={FileQuestionMark}
          title={hasRegistryRecords ? t('noPrices.title') : t('catalog:noRecordsTitle', { emirate })}
          help={hasRegistryRecords ? t('noPrices.help') : t('catalog:noRecordsHelp', { emirate })}
        />
      </Card>
      <OfflineNotice />
    </>
  );
}

export function BuildingPage({ page }: { page: BuildingPageViewModel }): ReactElement {
  const { t } = useTranslation('building');
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View testID="building-screen" className="flex-1 bg-screen">
      <PageHeader title={page.name} isScrolled={isScrolled} onShare={page.share} />
      <ScrollView
        testID="building-scroll"
        scrollEventThrottle={16}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > HEADER_SCROLL_THRESHOLD)}
      >
        <Hero {...page} />
        <View className="-mt-6 gap-3 px-4 pb-6">
          {page.figures ? <Prices page={page} figures={page.figures} /> : <NoPrices {...page} />}
          <Card className="py-1">
            <ListRow icon={MapPin} label={t('actions.showOnMap')} testID="show-on-map" onPress={page.showOnMap} />
            <ListRow icon={Calculator} label={t('actions.method')} onPress={page.openEstimateMethod} />
          </Card>
        </View>
      </ScrollView>
      <ActionBar {...page} />
    </View>
  );
}
