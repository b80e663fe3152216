export { registerCostsServices, startCosts } from './application/services';
export { CostCard } from './components/CostCard';
export type { Apartment } from './domain/assumptions';
export type { Costs } from './domain/costs';
export { useCostCalculator } from './hooks/useCostCalculator';
