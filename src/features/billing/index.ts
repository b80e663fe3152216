export { type BillingAdapters, registerBillingServices, startBilling } from './application/services';
export { PlanCard } from './components/PlanCard';
export { SubscriptionRows } from './components/SubscriptionRows';
export { useBuildingPageAccess } from './hooks/useBuildingPageAccess';
export { usePlan, useWatchlistLimit } from './hooks/usePlan';
export { useRequestUpgrade } from './hooks/useUpgradeRequest';
export { PaywallScreen } from './screens/PaywallScreen';
