import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText, Button, Card, Chip, IconTile, SectionTitle } from '../../../shared/ui';
import { SampleBadge, useCatalogText } from '../../catalog';
import type { PriceMode } from '../../settings';
import type { PricedArea } from '../domain/searchResults';

interface SuggestionsProps {
  recentQueries: string[];
  popularAreas: PricedArea[];
  priceMode: PriceMode;
  onSelectQuery: (query: string) => void;
  onClearRecentQueries: () => void;
}

function AreaRow(props: PricedArea & Pick<SuggestionsProps, 'priceMode' | 'onSelectQuery'>): ReactElement {
  const { area, figures, priceMode, onSelectQuery } = props;
  const text = useCatalogText();
  const name = text.getAreaName(area.id);
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${text.describePrice(figures, priceMode)}`}
      onPress={() => onSelectQuery(name)}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-1.5 active:opacity-60"
    >
      <IconTile icon={MapPin} size="small" />
      <View className="flex-1">
        <AppText weight="SemiBold">{name}</AppText>
        <AppText size="caption" color="textSecondary">
          {text.getEmirateName(area.emirate)}
        </AppText>
      </View>
      {figures && (
        <View className="items-end">
          <AppText size="large" weight="Bold">
            {text.formatPrice(figures, priceMode)}
          </AppText>
          <AppText size="caption" color="textSecondary">
            {text.getBedroomName(figures)}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

export function Suggestions(props: SuggestionsProps): ReactElement {
  const { recentQueries, popularAreas, priceMode, onSelectQuery, onClearRecentQueries } = props;
  const { t } = useTranslation('search');
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" contentContainerClassName="px-4 pb-4">
      {recentQueries.length > 0 && (
        <>
          <View className="flex-row items-center justify-between">
            <SectionTitle title={t('recentTitle')} />
            <Button variant="plain" isCompact label={t('clearRecent')} onPress={onClearRecentQueries} />
          </View>
          <View className="flex-row flex-wrap gap-x-2">
            {recentQueries.map(query => (
              <Chip key={query} icon={History} label={query} onPress={() => onSelectQuery(query)} />
            ))}
          </View>
        </>
      )}
      {popularAreas.length > 0 && (
        <>
          <View className="min-h-11 flex-row items-center justify-between gap-2">
            <SectionTitle title={t('popularTitle')} />
            <SampleBadge />
          </View>
          <Card className="py-1.5">
            {popularAreas.map(item => (
              <AreaRow key={item.area.id} {...item} priceMode={priceMode} onSelectQuery={onSelectQuery} />
            ))}
          </Card>
        </>
      )}
    </ScrollView>
  );
}
