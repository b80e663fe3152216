import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { API_CLIENT, isConnectionError } from '../../../shared/api';
import { useService } from '../../../shared/di';
import { KEY_VALUE_STORAGE } from '../../../shared/storage';
import { useCatalog } from '../../catalog';
import type { Apartment } from '../../costs';
import { useSetting } from '../../settings';
import { loadHistory } from '../application/history';
import { computeChange, createTrend, type Trend, type TrendMetric, type TrendYears } from '../domain/trend';

export type TrendState =
  { status: 'LOADING' } | { status: 'OFFLINE' | 'FAILED' | 'INSUFFICIENT' } | { status: 'READY'; trend: Trend };

export interface TrendCardViewModel {
  state: TrendState;
  metric: TrendMetric;
  setMetric: (metric: TrendMetric) => void;
  years: TrendYears;
  setYears: (years: TrendYears) => void;
  retry: () => void;
}

export function useTrendCard({ building, figures }: Apartment): TrendCardViewModel {
  const { asOf, outlineVersion } = useCatalog();
  const dependencies = { apiClient: useService(API_CLIENT), storage: useService(KEY_VALUE_STORAGE) };
  const defaultMetric = useSetting('priceMode') === 'RENT' ? 'RENT' : 'PRICE_PER_SQFT';
  const [chosenMetric, setMetric] = useState<TrendMetric | null>(null);
  const [years, setYears] = useState<TrendYears>(3);
  const metric = chosenMetric ?? defaultMetric;
  const revision = `${asOf}/${outlineVersion}`;
  const {
    data: history,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['history', building.id, revision],
    queryFn: () => loadHistory(dependencies, building.id, revision),
  });

  function getState(): TrendState {
    if (history) {
      const trend = createTrend(history, { metric, years, figures, asOf });
      const hasLine = [trend.buildingValues, trend.areaValues].some(computeChange);
      return hasLine ? { status: 'READY', trend } : { status: 'INSUFFICIENT' };
    }
    if (isFetching || !error) {
      return { status: 'LOADING' };
    }
    return { status: isConnectionError(error) ? 'OFFLINE' : 'FAILED' };
  }

  return { state: getState(), metric, setMetric, years, setYears, retry: refetch };
}
