import { type RouteProp, useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { API_CONFIGURATION } from '../../../shared/api';
import { useService } from '../../../shared/di';
import { type PaywallReason, type StackParams, useAppNavigation } from '../../../shared/navigation';
import { useOpenUrl } from '../../../shared/ui';
import { BILLING_SERVICE } from '../application/tokens';
import type { Entitlement } from '../domain/entitlement';
import { type Offer, selectOffers } from '../domain/offers';
import { includesPlan, type PlanId } from '../domain/plans';
import { useEntitlement } from './usePlan';
import { type StoreAction, type StoreOutcome, useStoreAction } from './useStoreAction';
import { useOpenUpgradeRequest } from './useUpgradeRequest';

export interface PaywallViewModel {
  reason: PaywallReason;
  /** What to confirm after the upgrade. The watchlist's banner opens the paywall without a building to save. */
  completedReason: PaywallReason;
  entitlement: Entitlement;
  isLimitLifted: boolean;
  isLoading: boolean;
  /** Empty when the store is offline or refuses. */
  offers: Offer[];
  selectedOffer: Offer | undefined;
  runningAction: StoreAction | null;
  outcome: StoreOutcome | null;
  selectOffer(planId: PlanId): void;
  startAction(action: StoreAction): void;
  reloadOffers(): void;
  openPage(page: 'terms' | 'privacy'): void;
  close(): void;
}

export function usePaywallScreen(): PaywallViewModel {
  const { reason, buildingId } = useRoute<RouteProp<StackParams, 'Paywall'>>().params;
  const navigation = useAppNavigation();
  const { i18n } = useTranslation();
  const openUrl = useOpenUrl();
  const { baseUrl } = useService(API_CONFIGURATION);
  const billingService = useService(BILLING_SERVICE);
  const entitlement = useEntitlement();
  const { requiredPlan, onUpgrade } = useOpenUpgradeRequest(entitlement.plan);
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);
  // Not kept after the paywall closes, so that it never shows an earlier price.
  const offersQuery = useQuery({ queryKey: ['offers'], queryFn: () => billingService.getOffers(), gcTime: 0 });

  const offers = selectOffers(offersQuery.data ?? [], requiredPlan);
  const isLimitLifted = includesPlan(entitlement.plan, requiredPlan);

  return {
    ...useStoreAction(),
    reason,
    completedReason: reason === 'WATCHLIST_LIMIT' && !onUpgrade ? 'BROWSE' : reason,
    entitlement,
    isLimitLifted,
    isLoading: offersQuery.isFetching,
    offers,
    selectedOffer: offers.find(offer => offer.planId === selectedPlanId) ?? offers.at(0),
    selectOffer: setSelectedPlanId,
    reloadOffers: () => offersQuery.refetch(),
    openPage: page => openUrl(`${baseUrl}/${page}?lang=${i18n.language}`),
    close: () => (isLimitLifted && buildingId ? navigation.replace('Building', { buildingId }) : navigation.goBack()),
  };
}
