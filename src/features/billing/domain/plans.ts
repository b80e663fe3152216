export const PLANS = ['FREE', 'PRO', 'INVESTOR'] as const;

export type Plan = (typeof PLANS)[number];
export type PaidPlan = Exclude<Plan, 'FREE'>;

/** The keys are the product ids in both stores and on the server, in the paywall's order. */
export const PRODUCTS = {
  'burjlens.pro.yearly': { plan: 'PRO', period: 'YEAR' },
  'burjlens.pro.monthly': { plan: 'PRO', period: 'MONTH' },
  'burjlens.investor.monthly': { plan: 'INVESTOR', period: 'MONTH' },
} as const;

export type PlanId = keyof typeof PRODUCTS;

export const PLAN_IDS = Object.keys(PRODUCTS) as PlanId[];

/** Null is unlimited. */
export const WATCHLIST_LIMITS = { FREE: 3, PRO: 20, INVESTOR: null } as const;

export function isPlanId(productId: string): productId is PlanId {
  return Object.hasOwn(PRODUCTS, productId);
}

/** Negative if `first` is the lower plan. */
export function comparePlans(first: Plan, second: Plan): number {
  return PLANS.indexOf(first) - PLANS.indexOf(second);
}

export function includesPlan(plan: Plan, requiredPlan: Plan): boolean {
  return comparePlans(plan, requiredPlan) >= 0;
}

export function getNextPlan(plan: Plan): PaidPlan {
  return plan === 'FREE' ? 'PRO' : 'INVESTOR';
}

/** The lowest paid plan that allows one more save. After a downgrade, `savedCount` can be above Pro's limit too. */
export function getPlanForNextSave(savedCount: number): PaidPlan {
  return savedCount < WATCHLIST_LIMITS.PRO ? 'PRO' : 'INVESTOR';
}
