import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFormatters } from '../../../shared/i18n';
import type { StackParams } from '../../../shared/navigation';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  IconTile,
  Notice,
  Screen,
  SegmentedControl,
  StackHeader,
} from '../../../shared/ui';
import { OfflineNotice, SampleBadge } from '../../catalog';
import { BEDROOMS } from '../../settings';
import { BestMark, ComparisonHeader, ComparisonTable } from '../components/ComparisonTable';
import type { ComparisonRow } from '../domain/comparison';
import { useCompareScreen } from '../hooks/useCompareScreen';

function Legend({ rows }: { rows: ComparisonRow[] }): ReactElement {
  const { t } = useTranslation('costs');
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <BestMark />
      <AppText size="caption" color="textSecondary" className="me-2">
        {t('comparison.best')}
      </AppText>
      {rows.some(row => row.cells.some(cell => cell.isAreaLevel)) && (
        <AppText size="caption" color="textSecondary">
          {t('comparison.areaLevel')}
        </AppText>
      )}
    </View>
  );
}

function UpgradeCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('costs');
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-3">
        <IconTile icon={Lock} />
        <View className="flex-1">
          <AppText size="large" weight="SemiBold">
            {t('comparison.locked.title')}
          </AppText>
          <AppText size="label" color="textSecondary">
            {t('comparison.locked.help')}
          </AppText>
        </View>
      </View>
      <Button label={t('comparison.locked.action')} testID="comparison-upgrade" onPress={onPress} />
    </Card>
  );
}

export function CompareScreen({ route }: NativeStackScreenProps<StackParams, 'Compare'>): ReactElement {
  const { t } = useTranslation(['costs', 'settings']);
  const { formatDate } = useFormatters();
  const viewModel = useCompareScreen(route.params.buildingIds);
  const { columns, rows } = viewModel;
  return (
    <Screen hasBottomInset testID="compare-screen">
      <StackHeader title={t('comparison.title')} />
      {columns.length < 2 ? (
        <EmptyState icon={Columns3} title={t('comparison.tooFew.title')} help={t('comparison.tooFew.help')}>
          <Button label={t('comparison.tooFew.action')} onPress={viewModel.goBack} />
        </EmptyState>
      ) : (
        <>
          <View className="items-center gap-1 px-4 pb-1">
            <SampleBadge />
            <SegmentedControl
              label={t('settings:bedroomTitle')}
              options={BEDROOMS.map(value => ({ value, label: t(`settings:bedrooms.${value}`) }))}
              value={viewModel.bedroom}
              onChange={viewModel.setBedroom}
            />
          </View>
          <ComparisonHeader columns={columns} onOpenBuilding={viewModel.openBuilding} />
          <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
            <ComparisonTable rows={rows} columns={columns} />
            <Legend rows={rows} />
            {viewModel.isLimited && <UpgradeCard onPress={viewModel.openPlans} />}
            {viewModel.hasMissingFees && <Notice icon={Info} text={t('comparison.missingFees')} />}
            <Notice icon={Info} text={t('comparison.disclaimer', { date: formatDate(viewModel.asOf) })} />
            <OfflineNotice />
          </ScrollView>
        </>
      )}
    </Screen>
  );
}
