import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../shared/i18n';
import { AppText, Card, Icon, SectionTitle } from '../../../shared/ui';
import { BuildingRow, FigureTiles, type PricedBuilding, SampleBadge, SortButton, useCatalogText } from '../../catalog';
import { SaveIconButton } from '../../watchlist';
import type { PricedArea } from '../domain/searchResults';
import type { SearchContent, SearchViewModel } from '../hooks/useSearchScreen';

type ResultListProps = Pick<SearchViewModel, 'priceMode' | 'sortOrder' | 'setSortOrder' | 'openBuilding'> & {
  results: Extract<SearchContent, { kind: 'results' }>;
};

function AreaCard({ area, figures }: PricedArea): ReactElement {
  const { t } = useTranslation('search');
  const text = useCatalogText();
  return (
    <Card testID={`area-card-${area.id}`} className="mb-2 gap-2 p-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon icon={MapPin} size={17} />
        <AppText weight="SemiBold" className="shrink grow">
          {text.getAreaName(area.id)}
        </AppText>
        <AppText size="caption" color="textSecondary">
          {figures && t('typicalFigures', { bedroom: text.getBedroomName(figures) })}
        </AppText>
      </View>
      <FigureTiles figures={figures} />
    </Card>
  );
}

export function ResultList({
  results,
  priceMode,
  sortOrder,
  setSortOrder,
  openBuilding,
}: ResultListProps): ReactElement {
  const { t } = useTranslation('search');
  const { formatInteger } = useFormatters();
  const listRef = useRef<FlashListRef<PricedBuilding>>(null);
  const count = results.buildings.length;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.key]);

  return (
    <>
      <View className="flex-row items-center gap-x-2 px-4">
        <View aria-live="polite" className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1">
          <SectionTitle title={t('resultCount', { count, formattedCount: formatInteger(count) })} />
          <SampleBadge />
        </View>
        <SortButton value={sortOrder} onChange={setSortOrder} />
      </View>
      <FlashList
        ref={listRef}
        data={results.buildings}
        keyExtractor={item => item.building.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="px-4">
            {results.areas.map(item => (
              <AreaCard key={item.area.id} {...item} />
            ))}
          </View>
        }
        renderItem={({ item }) => (
          <View className="px-4 pb-2">
            <BuildingRow
              item={item}
              priceMode={priceMode}
              leadingControl={<SaveIconButton building={item.building} />}
              onPress={() => openBuilding(item.building.id)}
            />
          </View>
        )}
      />
    </>
  );
}
