import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useService } from '../../../shared/di';
import { useOpenBuilding } from '../../../shared/navigation';
import { useShowSaveFailure } from '../../../shared/ui';
import { type Emirate, type PricedBuilding, type SortOrder, useCatalog } from '../../catalog';
import { type PriceMode, usePriceSelection } from '../../settings';
import { RECENT_QUERIES_STORE } from '../application/services';
import { addRecentQuery } from '../domain/recentQueries';
import { SearchIndex } from '../domain/SearchIndex';
import {
  MIN_QUERY_LENGTH,
  type PricedArea,
  selectAreas,
  selectBuildings,
  selectPopularAreas,
} from '../domain/searchResults';

export type SearchContent =
  | { kind: 'suggestions'; popularAreas: PricedArea[] }
  | { kind: 'tooShort' }
  | { kind: 'noMatch'; isCausedByFilters: boolean }
  | { kind: 'results'; key: string; areas: PricedArea[]; buildings: PricedBuilding[] };

export interface SearchViewModel {
  query: string;
  setQuery: (query: string) => void;
  priceMode: PriceMode;
  emirate: Emirate | null;
  setEmirate: (emirate: Emirate | null) => void;
  budgetAed: number | null;
  setBudgetAed: (budgetAed: number | null) => void;
  clearFilters: () => void;
  sortOrder: SortOrder;
  setSortOrder: (sortOrder: SortOrder) => void;
  content: SearchContent;
  recentQueries: string[];
  recordQuery: () => void;
  clearRecentQueries: () => void;
  openBuilding: (buildingId: string) => void;
}

// A rent budget and a purchase budget differ by a factor of ten or more, so each mode keeps its own.
const NO_BUDGETS: Record<PriceMode, number | null> = { RENT: null, BUY: null };

export function useSearchScreen(): SearchViewModel {
  const catalog = useCatalog();
  const selection = usePriceSelection();
  const recentQueriesStore = useService(RECENT_QUERIES_STORE);
  const showSaveFailure = useShowSaveFailure();
  const openBuilding = useOpenBuilding();
  const [query, setQuery] = useState('');
  const [emirate, setEmirate] = useState<Emirate | null>(null);
  const [budgets, setBudgets] = useState(NO_BUDGETS);
  const [sortOrder, setSortOrder] = useState<SortOrder>('BEST_YIELD');
  const budgetAed = budgets[selection.priceMode];
  // Typing stays responsive while the results of the previous keystroke render.
  const searchedQuery = useDeferredValue(query.trim());

  const index = useMemo(() => new SearchIndex(catalog.areas, catalog.buildings), [catalog]);
  const content = useMemo((): SearchContent => {
    if (searchedQuery === '') {
      return { kind: 'suggestions', popularAreas: selectPopularAreas(catalog, selection, emirate) };
    }
    if (searchedQuery.length < MIN_QUERY_LENGTH) {
      return { kind: 'tooShort' };
    }
    const matches = index.search(searchedQuery);
    const areas = selectAreas(catalog, matches, selection, emirate);
    const buildings = selectBuildings(catalog, matches.buildings, selection, { emirate, budgetAed }, sortOrder);
    if (buildings.length === 0 && (matches.buildings.length > 0 || areas.length === 0)) {
      return { kind: 'noMatch', isCausedByFilters: matches.buildings.length > 0 };
    }
    const key = JSON.stringify([searchedQuery, selection, emirate, budgetAed, sortOrder]);
    return { kind: 'results', key, areas, buildings };
  }, [catalog, index, searchedQuery, selection, emirate, budgetAed, sortOrder]);

  function recordQuery(): void {
    if (content.kind === 'results') {
      recentQueriesStore.update(queries => addRecentQuery(queries, searchedQuery)).catch(showSaveFailure);
    }
  }

  return {
    query,
    setQuery,
    priceMode: selection.priceMode,
    emirate,
    setEmirate,
    budgetAed,
    setBudgetAed: amountAed => setBudgets({ ...budgets, [selection.priceMode]: amountAed }),
    clearFilters() {
      setEmirate(null);
      setBudgets(NO_BUDGETS);
    },
    sortOrder,
    setSortOrder,
    content,
    recentQueries: useStore(recentQueriesStore),
    recordQuery,
    clearRecentQueries: () => recentQueriesStore.update(() => []).catch(showSaveFailure),
    openBuilding(buildingId) {
      recordQuery();
      openBuilding(buildingId);
    },
  };
}
