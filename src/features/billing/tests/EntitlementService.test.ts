import { FakeApi } from '../../../../dev/api.fake';
import { FakeBillingService } from '../../../../dev/billing.fake';
import { addBillingRoutes } from '../../../../dev/billingApi.fake';
import { FakeClock, FakeCrashReporter } from '../../../../dev/device.fake';
import { createSnapshot } from '../../../../dev/snapshot.fake';
import { FakeStorage } from '../../../../dev/storage.fake';
import { createApiClient } from '../../../shared/api';
import { submitProof } from '../application/entitlementApi';
import { createEntitlementCache } from '../application/entitlementCache';
import { EntitlementService } from '../application/EntitlementService';

const ACCOUNT_INVESTOR = {
  plan: 'INVESTOR',
  period: 'MONTH',
  expiresAt: '2099-01-01T00:00:00Z',
  store: 'GOOGLE',
} as const;

function createService(plan = 'FREE') {
  const api = new FakeApi(createSnapshot());
  const storage = new FakeStorage();
  const dependencies = {
    apiClient: createApiClient({ baseUrl: 'https://api.burjlens.example', adapter: api.adapter }),
    billingService: new FakeBillingService({ plan }),
    cache: createEntitlementCache(storage),
    clock: new FakeClock(),
    crashReporter: new FakeCrashReporter(),
  };
  const service = new EntitlementService(dependencies);

  async function signIn(accountId = 'account-1'): Promise<void> {
    service.setAccountId(accountId);
    await service.refresh();
  }

  return { ...dependencies, api, server: addBillingRoutes(api), storage, service, signIn };
}

describe("the store's entitlement", () => {
  it('needs no account and no server', async () => {
    const { api, service } = createService();

    await service.purchase('burjlens.pro.yearly');
    await service.syncAccount();

    expect([service.getPlan(), api.requests]).toEqual(['PRO', []]);
  });

  it.each(['offline', 'refused'] as const)('is kept while the store is %s', async availability => {
    const { billingService, service } = createService('PRO');
    await service.refresh();
    billingService.availability = availability;

    await service.refresh();

    expect(service.getPlan()).toBe('PRO');
  });

  it('ends at its expiry without an answer from the store', async () => {
    const { cache, clock, service } = createService('PRO');
    await service.refresh();

    clock.setTime(cache.getState().storeEntitlement.expiresAt!);

    expect(service.getPlan()).toBe('FREE');
  });

  it('ends when the store no longer lists it', async () => {
    const { billingService, service } = createService('PRO');
    await service.refresh();
    await billingService.setOwnedPlan(null);

    await service.refresh();

    expect(service.getPlan()).toBe('FREE');
  });

  it('is not overwritten by a query that started before the purchase', async () => {
    const { billingService, service } = createService();
    let answerQuery = (_result: null): void => {};
    jest
      .spyOn(billingService, 'currentEntitlement')
      .mockReturnValueOnce(new Promise(resolve => (answerQuery = resolve)));
    const slowRefresh = service.refresh();
    await service.purchase('burjlens.pro.yearly');

    answerQuery(null);
    await slowRefresh;

    expect(service.getPlan()).toBe('PRO');
  });

  it('is granted even if the device cannot store it', async () => {
    const { service, storage } = createService();
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('The disk is full'));

    await service.purchase('burjlens.pro.yearly');

    expect(service.getPlan()).toBe('PRO');
  });
});

describe('the proof of purchase', () => {
  it('is submitted at sign-in', async () => {
    const { server, signIn } = createService('PRO');

    await signIn();

    expect(server.entitlement.plan).toBe('PRO');
  });

  it('is submitted once, however often the app refreshes', async () => {
    const { api, service, signIn } = createService('PRO');
    await signIn();

    await service.refresh();

    expect(api.getRequests('/purchases/apple')).toHaveLength(1);
  });

  it('is submitted again for another account', async () => {
    const { api, signIn } = createService('PRO');
    await signIn('account-1');

    await signIn('account-2');

    expect(api.getRequests('/purchases/apple')).toHaveLength(2);
  });

  it('is retried after a connection failure', async () => {
    const { api, server, service, signIn } = createService('PRO');
    api.isReachable = false;
    await signIn();
    api.isReachable = true;

    await service.refresh();

    expect(server.entitlement.plan).toBe('PRO');
  });

  it("does not hide the account's plan when the server rejects it", async () => {
    const { api, server, service, signIn } = createService('PRO');
    api.addRoute('POST', '/purchases/apple', () => ({ status: 400, data: { code: 'invalid_proof' } }));
    server.entitlement = ACCOUNT_INVESTOR;

    await signIn();

    expect(service.getPlan()).toBe('INVESTOR');
  });

  it('is a purchase token on Google Play', async () => {
    const { api, apiClient } = createService();

    await submitProof(apiClient, 'GOOGLE', 'token-1');

    expect(api.requests).toMatchObject([{ path: '/purchases/google', body: { purchaseToken: 'token-1' } }]);
  });
});

describe("the account's entitlement", () => {
  it("never lowers the store's", async () => {
    const { api, service, signIn } = createService('PRO');
    api.addRoute('POST', '/purchases/apple', () => ({ status: 404, data: { code: 'store_disabled' } }));

    await signIn();

    expect(service.getPlan()).toBe('PRO');
  });

  it('is kept while the server is unreachable', async () => {
    const { api, server, service, signIn } = createService();
    server.entitlement = ACCOUNT_INVESTOR;
    await signIn();
    api.isReachable = false;

    await service.refresh();

    expect(service.getPlan()).toBe('INVESTOR');
  });

  it("is cleared at sign-out, and the store's stays", async () => {
    const { server, service, signIn } = createService('PRO');
    await signIn();
    server.entitlement = ACCOUNT_INVESTOR;
    await service.syncAccount();

    service.setAccountId(null);

    expect(service.getPlan()).toBe('PRO');
  });

  it('is dropped when it arrives after sign-out', async () => {
    const { api, service, signIn } = createService();
    api.addRoute('GET', '/entitlement', () => {
      service.setAccountId(null);
      return { data: ACCOUNT_INVESTOR };
    });

    await signIn();

    expect(service.getPlan()).toBe('FREE');
  });
});
