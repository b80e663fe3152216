import { waitFor } from '@testing-library/react-native';

import type { Spec, StorePurchase } from '../../../specs/NativeStoreBilling';
import { StoreBillingService } from '../infrastructure/StoreBillingService';

const PRO: StorePurchase = { productId: 'burjlens.pro.monthly', proof: 'pro-proof', isPending: false };
const INVESTOR: StorePurchase = { productId: 'burjlens.investor.monthly', proof: 'investor-proof', isPending: false };

function createNativeError(code: string): Error {
  return Object.assign(new Error(`Rejected with ${code}`), { code });
}

function createService(ownedPurchases: StorePurchase[] = []) {
  const nativeModule = {
    getProducts: jest.fn(),
    getPurchases: jest.fn().mockResolvedValue(ownedPurchases),
    purchase: jest.fn().mockResolvedValue([]),
    getUnfinishedPurchaseIds: jest.fn().mockResolvedValue([]),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    observePurchases: jest.fn(),
    onPurchasesChanged: jest.fn().mockReturnValue({ remove: jest.fn() }),
  } satisfies Spec;
  return { nativeModule, service: new StoreBillingService('GOOGLE', nativeModule) };
}

describe('getOffers', () => {
  it("returns the store's prices for the products that it offers", async () => {
    const { nativeModule, service } = createService();
    nativeModule.getProducts.mockResolvedValue([{ id: 'burjlens.pro.yearly', displayPrice: '39,99 €', price: 39.99 }]);

    expect(await service.getOffers()).toEqual([
      { planId: 'burjlens.pro.yearly', displayPrice: '39,99 €', price: 39.99 },
    ]);
  });
});

describe('currentEntitlement', () => {
  it("has StoreKit's expiry and proof", async () => {
    const { service } = createService([{ ...PRO, expiresAtMs: Date.parse('2027-02-10T00:00:00Z') }]);

    expect(await service.currentEntitlement()).toMatchObject({
      entitlement: { plan: 'PRO', period: 'MONTH', expiresAt: '2027-02-10T00:00:00.000Z' },
      proof: 'pro-proof',
    });
  });

  it('lasts 7 days when the store reports no expiry', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-10T00:00:00Z') });

    const current = await createService([PRO]).service.currentEntitlement();

    jest.useRealTimers();
    expect(current?.entitlement.expiresAt).toBe('2027-01-17T00:00:00.000Z');
  });

  it('is the highest plan owned', async () => {
    expect((await createService([PRO, INVESTOR]).service.currentEntitlement())?.proof).toBe('investor-proof');
  });

  it.each([
    ['a pending purchase', { ...PRO, isPending: true }],
    ['an unknown product', { ...PRO, productId: 'burjlens.unknown' }],
  ])('ignores %s', async (_name, purchase) => {
    expect(await createService([purchase]).service.currentEntitlement()).toBeNull();
  });

  it('finishes the transactions that arrived while the app was closed', async () => {
    const { nativeModule, service } = createService([PRO]);
    nativeModule.getUnfinishedPurchaseIds.mockResolvedValue(['1', '2']);

    await service.currentEntitlement();

    await waitFor(() => expect(nativeModule.finishPurchase.mock.calls).toEqual([['1'], ['2']]));
  });
});

describe('purchase', () => {
  it("returns the new entitlement, even before the store's cache lists it", async () => {
    const { nativeModule, service } = createService([]);
    nativeModule.purchase.mockResolvedValue([PRO]);

    expect(await service.purchase('burjlens.pro.monthly')).toMatchObject({ entitlement: { plan: 'PRO' } });
  });

  it('replaces Pro when moving to Investor', async () => {
    const { nativeModule, service } = createService([PRO]);

    await service.purchase('burjlens.investor.monthly');

    expect(nativeModule.purchase).toHaveBeenCalledWith(
      'burjlens.investor.monthly',
      'burjlens.pro.monthly',
      'pro-proof',
    );
  });

  it('replaces a subscription that is paused or on account hold', async () => {
    const { nativeModule, service } = createService([{ ...PRO, isPending: true }]);

    await service.purchase('burjlens.pro.yearly');

    expect(nativeModule.purchase).toHaveBeenCalledWith('burjlens.pro.yearly', 'burjlens.pro.monthly', 'pro-proof');
  });

  it('acknowledges Pro before replacing it', async () => {
    const { nativeModule, service } = createService([PRO]);
    let isAcknowledged = false;
    nativeModule.getUnfinishedPurchaseIds.mockResolvedValue(['pro-proof']);
    nativeModule.finishPurchase.mockImplementation(async () => (isAcknowledged = true));
    nativeModule.purchase.mockImplementation(async () =>
      isAcknowledged ? [INVESTOR] : Promise.reject(createNativeError('refused')),
    );

    expect(await service.purchase('burjlens.investor.monthly')).toMatchObject({ proof: 'investor-proof' });
  });

  it('starts even if an earlier purchase fails to finish', async () => {
    const { nativeModule, service } = createService();
    nativeModule.getUnfinishedPurchaseIds.mockResolvedValue(['1']);
    nativeModule.finishPurchase.mockRejectedValue(createNativeError('refused'));
    nativeModule.purchase.mockResolvedValue([PRO]);

    expect(await service.purchase('burjlens.pro.monthly')).toMatchObject({ proof: 'pro-proof' });
  });

  it('is refused when the store returns an expired transaction', async () => {
    const { nativeModule, service } = createService();
    nativeModule.purchase.mockResolvedValue([{ ...PRO, expiresAtMs: Date.parse('2020-01-01T00:00:00Z') }]);

    await expect(service.purchase('burjlens.pro.monthly')).rejects.toMatchObject({ failure: 'refused' });
  });

  it('does not start when the subscription to replace cannot be read', async () => {
    const { nativeModule, service } = createService();
    nativeModule.getPurchases.mockRejectedValue(createNativeError('offline'));

    await expect(service.purchase('burjlens.investor.monthly')).rejects.toMatchObject({ failure: 'offline' });
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  it.each([
    ['StoreKit', []],
    ['Play Billing', [{ ...PRO, isPending: true }]],
  ])('is pending when %s awaits the payment', async (_store, purchases) => {
    const { nativeModule, service } = createService();
    nativeModule.purchase.mockResolvedValue(purchases);

    expect(await service.purchase('burjlens.pro.monthly')).toBe('pending');
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['offline', 'offline'],
    ['refused', 'refused'],
    ['already_owned', 'refused'],
    ['EUNSPECIFIED', 'refused'],
  ])('reports the native code %s as %s', async (code, expected) => {
    const { nativeModule, service } = createService();
    nativeModule.purchase.mockRejectedValue(createNativeError(code));

    await expect(service.purchase('burjlens.pro.monthly')).rejects.toMatchObject({ failure: expected });
  });

  it('delivers a plan that was already bought on another device', async () => {
    const { nativeModule, service } = createService([PRO]);
    nativeModule.purchase.mockRejectedValue(createNativeError('already_owned'));

    expect(await service.purchase('burjlens.pro.monthly')).toMatchObject({ proof: 'pro-proof' });
  });

  it('reports a plan that is already owned but paused or on hold as suspended', async () => {
    const { nativeModule, service } = createService([{ ...PRO, isPending: true, isSuspended: true }]);
    nativeModule.purchase.mockRejectedValue(createNativeError('already_owned'));

    await expect(service.purchase('burjlens.pro.monthly')).rejects.toMatchObject({ failure: 'suspended' });
  });

  it('retries an acknowledgement that timed out, and gives one entitlement', async () => {
    const { nativeModule, service } = createService([PRO]);
    nativeModule.purchase.mockResolvedValue([PRO]);
    nativeModule.getUnfinishedPurchaseIds.mockResolvedValueOnce([]).mockResolvedValue(['pro-proof']);
    nativeModule.finishPurchase.mockRejectedValueOnce(createNativeError('offline'));

    const results = [await service.purchase('burjlens.pro.monthly'), await service.currentEntitlement()];

    await waitFor(() => expect(nativeModule.finishPurchase).toHaveBeenCalledTimes(2));
    expect(results).toMatchObject([{ proof: 'pro-proof' }, { proof: 'pro-proof' }]);
  });
});

describe('restore', () => {
  it('reads the purchases after the store has reloaded them', async () => {
    const { nativeModule, service } = createService([]);
    nativeModule.syncPurchases.mockImplementation(async () => nativeModule.getPurchases.mockResolvedValue([PRO]));

    expect((await service.restore())?.entitlement.plan).toBe('PRO');
  });
});

describe('store timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['getOffers', 'getProducts'],
    ['currentEntitlement', 'getPurchases'],
  ] as const)('rejects %s as offline when %s does not settle in 30 seconds', async (method, nativeMethod) => {
    const { nativeModule, service } = createService();
    nativeModule[nativeMethod].mockReturnValue(new Promise(() => {}));

    const result = service[method]().catch(error => error);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toMatchObject({ failure: 'offline' });
  });

  it('does not apply to the payment sheet', async () => {
    const { nativeModule, service } = createService();
    nativeModule.purchase.mockReturnValue(new Promise(resolve => setTimeout(() => resolve([PRO]), 600_000)));

    const result = service.purchase('burjlens.pro.monthly');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(await result).toMatchObject({ proof: 'pro-proof' });
  });
});

describe('subscribeToEntitlementChanges', () => {
  it('receives an update that the store delivers as soon as it is observed', () => {
    const { nativeModule, service } = createService();
    nativeModule.observePurchases.mockImplementation(() => nativeModule.onPurchasesChanged.mock.calls[0][0]());
    const listener = jest.fn();

    service.subscribeToEntitlementChanges(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
