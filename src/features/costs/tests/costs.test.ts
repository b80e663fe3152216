import fc from 'fast-check';

import { DUBAI_COST_ASSUMPTIONS } from '../../../../dev/snapshot.fake';
import { computeCosts, computeMonthlyPaymentAed } from '../domain/costs';
import type { CostInputs } from '../domain/inputs';

const MORTGAGE_TERMS = { mortgageDepositPct: 20, mortgageRatePct: 3.75, mortgageTermYears: 25 };

function computeDubaiCosts(inputs: CostInputs, isFurnished = false) {
  return computeCosts({ ...DUBAI_COST_ASSUMPTIONS, ...inputs }, isFurnished);
}

describe('cost to rent', () => {
  it('needs 22,938 up front for a furnished rent of 135,000', () => {
    expect(computeDubaiCosts({ rentAedYear: 135_000 }, true).moveIn?.totalAed).toBe(22_938);
  });

  it('takes the lower deposit for an unfurnished apartment', () => {
    expect(computeDubaiCosts({ rentAedYear: 135_000 }).moveIn?.depositAed).toBe(6750);
  });

  it('adds the rent and the housing fee for the first year', () => {
    expect(computeDubaiCosts({ rentAedYear: 135_000 }, true).firstYear?.totalAed).toBe(135_000 + 6750 + 22_938);
  });

  it('counts both deposits as refundable', () => {
    expect(computeDubaiCosts({ rentAedYear: 135_000 }, true).moveIn?.refundableAed).toBe(13_500 + 2000);
  });
});

describe('cost to buy', () => {
  it('costs 2,312,455 and nets 3.42% for 2,175,000 and 1,304 sq ft renting at 111,000', () => {
    const costs = computeDubaiCosts({ buyAed: 2_175_000, sizeSqft: 1304, rentAedYear: 111_000 });

    expect(costs).toMatchObject({ purchase: { totalAed: 2_312_455 }, netYieldPct: 3.42 });
  });

  it.each([
    [499_999, 2680],
    [500_000, 4780],
  ])('at a price of %d charges %d for the trustee and title deed', (buyAed, expectedFeeAed) => {
    expect(computeDubaiCosts({ buyAed }).purchase?.trusteeAndTitleAed).toBe(expectedFeeAed);
  });

  it('charges the full trustee fee where no reduced fee is known', () => {
    const costs = computeDubaiCosts({ buyAed: 400_000, reducedTrusteeFeeAed: undefined });

    expect(costs.purchase?.trusteeAndTitleAed).toBe(4780);
  });

  it('gives a negative net yield when the running costs exceed the rent', () => {
    expect(computeDubaiCosts({ buyAed: 1_000_000, sizeSqft: 2000, rentAedYear: 20_000 }).netYieldPct).toBe(-1.31);
  });

  it('gives no net yield without a size', () => {
    expect(computeDubaiCosts({ buyAed: 1_000_000, rentAedYear: 70_000 }).netYieldPct).toBeNull();
  });
});

describe('mortgage', () => {
  it('pays 4,936 a month on 960,000 at 3.75% over 25 years', () => {
    const { mortgage } = computeDubaiCosts({ buyAed: 1_200_000, ...MORTGAGE_TERMS });

    expect(mortgage).toMatchObject({ loanAed: 960_000, monthlyPaymentAed: 4936 });
  });

  it('charges 0.25% of the loan plus 290 for registration', () => {
    expect(computeDubaiCosts({ buyAed: 1_200_000, ...MORTGAGE_TERMS }).mortgage?.registrationAed).toBe(2690);
  });

  it('needs the deposit and every fee in cash', () => {
    const { cashToBuyAed } = computeDubaiCosts({ buyAed: 1_200_000, ...MORTGAGE_TERMS });

    expect(cashToBuyAed).toBe(240_000 + 48_000 + 25_200 + 4780 + 2690);
  });

  it('repays an interest-free loan in equal parts', () => {
    expect(computeMonthlyPaymentAed(120_000, 0, 10)).toBe(1000);
  });

  it('pays within one dirham of the amount that clears the balance at the end of the term', () => {
    const loans = fc.record({
      loanAed: fc.integer({ min: 10_000, max: 50_000_000 }),
      ratePct: fc.integer({ min: 0, max: 3000 }).map(basisPoints => basisPoints / 100),
      termYears: fc.integer({ min: 1, max: 40 }),
    });
    fc.assert(
      fc.property(loans, ({ loanAed, ratePct, termYears }) => {
        const computeFinalBalance = (paymentAed: number) =>
          Array.from({ length: termYears * 12 }).reduce<number>(
            balance => balance * (1 + ratePct / 1200) - paymentAed,
            loanAed,
          );
        const paymentAed = computeMonthlyPaymentAed(loanAed, ratePct, termYears);

        expect(computeFinalBalance(paymentAed - 1)).toBeGreaterThan(0);
        expect(computeFinalBalance(paymentAed + 1)).toBeLessThan(0);
      }),
      { seed: 1 },
    );
  });
});

it('gives no total without fees', () => {
  const costs = computeCosts({ rentAedYear: 90_000, buyAed: 1_200_000, sizeSqft: 800, ...MORTGAGE_TERMS }, false);

  expect(new Set(Object.values(costs))).toEqual(new Set([null]));
});
