import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText, Button, EmptyState, Screen, TabHeader } from '../../../shared/ui';
import { OfflineNotice } from '../../catalog';
import { BedroomChip, PriceModeControl } from '../../settings';
import { BudgetChip } from '../components/BudgetChip';
import { EmirateChip } from '../components/EmirateChip';
import { ResultList } from '../components/ResultList';
import { SearchField } from '../components/SearchField';
import { Suggestions } from '../components/Suggestions';
import { type SearchViewModel, useSearchScreen } from '../hooks/useSearchScreen';

function Content({ viewModel }: { viewModel: SearchViewModel }): ReactElement {
  const { t } = useTranslation('search');
  const { content } = viewModel;
  switch (content.kind) {
    case 'suggestions':
      return (
        <Suggestions
          recentQueries={viewModel.recentQueries}
          popularAreas={content.popularAreas}
          priceMode={viewModel.priceMode}
          onSelectQuery={viewModel.setQuery}
          onClearRecentQueries={viewModel.clearRecentQueries}
        />
      );
    case 'tooShort':
      return (
        <AppText color="textSecondary" align="center" className="px-8 pt-8">
          {t('tooShort')}
        </AppText>
      );
    case 'noMatch':
      return content.isCausedByFilters ? (
        <EmptyState icon={SearchX} title={t('noMatch.title')} help={t('noMatch.filtersHelp')}>
          <Button variant="secondary" label={t('noMatch.clearFilters')} onPress={viewModel.clearFilters} />
        </EmptyState>
      ) : (
        <EmptyState icon={SearchX} title={t('noMatch.title')} help={t('noMatch.queryHelp')}>
          <Button variant="secondary" label={t('noMatch.browseAreas')} onPress={() => viewModel.setQuery('')} />
        </EmptyState>
      );
    case 'results':
      return <ResultList {...viewModel} results={content} />;
  }
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useSearchScreen();
  return (
    <Screen testID="search-screen">
      <TabHeader title={t('tabs.Search')}>
        <PriceModeControl />
      </TabHeader>
      <View className="px-4 pb-2 pt-1">
        <SearchField query={viewModel.query} onChange={viewModel.setQuery} onSubmit={viewModel.recordQuery} />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4"
        >
          <BedroomChip />
          <BudgetChip
            priceMode={viewModel.priceMode}
            budgetAed={viewModel.budgetAed}
            onChange={viewModel.setBudgetAed}
          />
          <EmirateChip value={viewModel.emirate} onChange={viewModel.setEmirate} />
        </ScrollView>
      </View>
      <View className="flex-1">
        <Content viewModel={viewModel} />
      </View>
      <OfflineNotice className="px-4 py-2" />
    </Screen>
  );
}
