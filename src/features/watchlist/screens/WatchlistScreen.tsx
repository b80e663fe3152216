import { FlashList } from '@shopify/flash-list';
import Heart from 'lucide-react-native/icons/heart';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, EmptyState, Notice, Screen, TabHeader } from '../../../shared/ui';
import { OfflineNotice, SampleBadge } from '../../catalog';
import { PriceModeControl } from '../../settings';
import { SavedRow } from '../components/SavedRow';
import { WatchlistToolbar } from '../components/WatchlistToolbar';
import { useWatchlistScreen, type WatchlistViewModel } from '../hooks/useWatchlistScreen';

function OverLimitBanner({ limit, openPlans }: WatchlistViewModel): ReactElement {
  const { t } = useTranslation('watchlist');
  return (
    <View className="mx-4 mb-2 flex-row items-center gap-3 rounded-card bg-brandTint p-3.5">
      <View className="flex-1">
        <AppText size="label" weight="SemiBold">
          {t('overLimit.title', { limit })}
        </AppText>
        <AppText size="caption">{t('overLimit.help')}</AppText>
      </View>
      <Button isCompact label={t('overLimit.action')} onPress={openPlans} />
    </View>
  );
}

export function WatchlistScreen(): ReactElement {
  const { t } = useTranslation(['watchlist', 'common']);
  const viewModel = useWatchlistScreen();
  const { rows, limit } = viewModel;
  const syncNotice = viewModel.isWaitingToSync && (
    <Notice icon={RefreshCw} text={t('waitingToSync')} isCentered className="px-4 pb-2" />
  );

  if (rows.length === 0) {
    return (
      <Screen testID="watchlist-screen">
        <TabHeader title={t('common:tabs.Watchlist')} />
        <EmptyState icon={Heart} title={t('empty.title')} help={t('empty.help')}>
          <Button label={t('empty.action')} onPress={viewModel.openSearch} />
        </EmptyState>
        {syncNotice}
      </Screen>
    );
  }
  return (
    <Screen testID="watchlist-screen">
      <TabHeader
        title={t('common:tabs.Watchlist')}
        subtitle={t(limit === null ? 'savedTotal' : 'savedOfLimit', { total: rows.length, limit })}
        badge={<SampleBadge />}
      >
        <PriceModeControl />
      </TabHeader>
      <WatchlistToolbar {...viewModel} />
      <FlashList
        testID="watchlist"
        data={rows}
        keyExtractor={row => row.item.buildingId}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={viewModel.isOverLimit ? <OverLimitBanner {...viewModel} /> : null}
        renderItem={({ item: row }) => (
          <View className="px-4 pb-2">
            <SavedRow row={row} viewModel={viewModel} />
          </View>
        )}
      />
      {syncNotice}
      <OfflineNotice className="px-4 pb-2" />
    </Screen>
  );
}
