import { type Entitlement, FREE_ENTITLEMENT, selectBestEntitlement } from '../domain/entitlement';
import { getSavingPercent, type Offer, selectOffers } from '../domain/offers';
import { getPlanForNextSave, isPlanId } from '../domain/plans';

const NOW = new Date('2027-01-10T12:00:00Z');
const PRO: Entitlement = { ...FREE_ENTITLEMENT, plan: 'PRO', period: 'MONTH', expiresAt: '2027-02-01T00:00:00Z' };
const INVESTOR: Entitlement = { ...PRO, plan: 'INVESTOR' };

const MONTHLY_OFFER: Offer = { planId: 'burjlens.pro.monthly', displayPrice: 'AED 19.99', price: 19.99 };
const YEARLY_OFFER: Offer = { planId: 'burjlens.pro.yearly', displayPrice: 'AED 149.99', price: 149.99 };
const INVESTOR_OFFER: Offer = { planId: 'burjlens.investor.monthly', displayPrice: 'AED 49.99', price: 49.99 };
const OFFERS = [INVESTOR_OFFER, MONTHLY_OFFER, YEARLY_OFFER];

describe('selectBestEntitlement', () => {
  it('selects the higher plan', () => {
    expect(selectBestEntitlement([PRO, INVESTOR], NOW)).toBe(INVESTOR);
  });

  it('skips an entitlement from the moment it expires', () => {
    expect(selectBestEntitlement([{ ...INVESTOR, expiresAt: NOW.toISOString() }, PRO], NOW)).toBe(PRO);
  });

  it('prefers the first of two equal plans', () => {
    expect(selectBestEntitlement([PRO, { ...PRO, source: 'RESTORED' }], NOW)).toBe(PRO);
  });
});

describe('getPlanForNextSave', () => {
  it.each([
    [3, 'PRO'],
    [19, 'PRO'],
    [20, 'INVESTOR'],
    [25, 'INVESTOR'],
  ])('requires, with %i saved, %s', (savedCount, expected) => {
    expect(getPlanForNextSave(savedCount)).toBe(expected);
  });
});

describe('isPlanId', () => {
  it.each(['burjlens.unknown', 'constructor'])('rejects %s', productId => {
    expect(isPlanId(productId)).toBe(false);
  });
});

describe('selectOffers', () => {
  it("uses the paywall's order, not the store's", () => {
    expect(selectOffers(OFFERS, 'PRO')).toEqual([YEARLY_OFFER, MONTHLY_OFFER, INVESTOR_OFFER]);
  });

  it('omits plans below the required one', () => {
    expect(selectOffers(OFFERS, 'INVESTOR')).toEqual([INVESTOR_OFFER]);
  });
});

describe('getSavingPercent', () => {
  it('compares a year with 12 months of the same plan', () => {
    expect(getSavingPercent(YEARLY_OFFER, OFFERS)).toBe(37);
  });

  it('claims no saving for a monthly offer', () => {
    expect(getSavingPercent(MONTHLY_OFFER, OFFERS)).toBeNull();
  });

  it('claims no saving without a monthly offer to compare with', () => {
    expect(getSavingPercent(YEARLY_OFFER, [YEARLY_OFFER, INVESTOR_OFFER])).toBeNull();
  });

  it('claims no saving when the year costs more', () => {
    expect(getSavingPercent({ ...YEARLY_OFFER, price: 250 }, OFFERS)).toBeNull();
  });
});
