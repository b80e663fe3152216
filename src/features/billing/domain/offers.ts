import { includesPlan, type PaidPlan, PLAN_IDS, type PlanId, PRODUCTS } from './plans';

const MONTHS_PER_YEAR = 12;

export interface Offer {
  planId: PlanId;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  price: number;
}

/** The offers of `requiredPlan` and above, in the paywall's order. */
export function selectOffers(offers: Offer[], requiredPlan: PaidPlan): Offer[] {
  return PLAN_IDS.filter(planId => includesPlan(PRODUCTS[planId].plan, requiredPlan)).flatMap(planId =>
    offers.filter(offer => offer.planId === planId),
  );
}

/** What a yearly offer saves on 12 months of the same plan, rounded down so that it is never overstated. */
export function getSavingPercent(offer: Offer, offers: Offer[]): number | null {
  const { plan, period } = PRODUCTS[offer.planId];
  const monthlyOffer = offers.find(
    ({ planId }) => PRODUCTS[planId].plan === plan && PRODUCTS[planId].period === 'MONTH',
  );
  if (period !== 'YEAR' || !monthlyOffer) {
    return null;
  }
  const percent = Math.floor(100 - (100 * offer.price) / (MONTHS_PER_YEAR * monthlyOffer.price));
  return percent > 0 ? percent : null;
}
