import { createTestDevice, setOnline, type TestDevice } from '../../../../dev/jest/testDevice';
import { API_CLIENT } from '../../../shared/api';
import type { Container } from '../../../shared/di';
import { SESSION_SERVICE, SESSION_STORE } from '../application/services';
import { flushPromises, setUpHeadlessApps, signIn } from './headlessApp';

const startApp = setUpHeadlessApps();

let device: TestDevice;
let container: Container;
let token: string;

beforeEach(async () => {
  device = createTestDevice();
  container = await startApp(device);
  await signIn(container);
  [token] = device.accountApi.usersByToken.keys();
});

const getAccount = (app: Container) => app.resolve(SESSION_STORE).getState().account;
const signOut = () => container.resolve(SESSION_SERVICE).signOut();

describe('a session', () => {
  it('survives a restart without a network', async () => {
    setOnline(device, false);

    expect(getAccount(await startApp(device))).toMatchObject({ email: 'tester@example.com' });
  });

  it('keeps its token in the keychain only', () => {
    expect(device.keychain.secret).toContain(token);
    expect([...device.storage.entries.values()].join()).not.toContain(token);
  });

  it('is sent as a bearer header', async () => {
    await container.resolve(API_CLIENT).get('/snapshot');

    expect(device.api.requests.at(-1)?.headers.Authorization).toBe(`Bearer ${token}`);
  });

  it('is not sent to another host', () => {
    const url = container.resolve(API_CLIENT).getUri({ url: 'https://other.example/path' });

    expect(new URL(url).host).toBe('api.burjlens.example');
  });

  it('is deleted when only the keychain survived an uninstall', async () => {
    device.storage.entries.clear();

    const reinstalled = await startApp(device);

    expect([getAccount(reinstalled), device.keychain.secret]).toEqual([null, null]);
  });

  it('is absent when a backup restored the storage without the keychain', async () => {
    device.keychain.secret = null;

    expect(getAccount(await startApp(device))).toBeNull();
  });

  it('returns at the launch after a keychain failure', async () => {
    jest.spyOn(device.keychain, 'readSecret').mockRejectedValueOnce(new Error('Keychain is locked'));

    expect(getAccount(await startApp(device))).toBeNull();
    expect(getAccount(await startApp(device))).not.toBeNull();
  });
});

describe('a 401', () => {
  it('drops the session and its token', async () => {
    device.accountApi.usersByToken.clear();

    await expect(container.resolve(API_CLIENT).get('/watchlist')).rejects.toThrow('401');

    await flushPromises();
    expect(container.resolve(SESSION_STORE).getState()).toEqual({ account: null, isSessionRejected: true });
    expect(device.keychain.secret).toBeNull();
  });

  it('for an earlier session keeps the current one', async () => {
    await signOut();
    await signIn(container);

    const request = container.resolve(API_CLIENT).get('/watchlist', { headers: { Authorization: `Bearer ${token}` } });

    await expect(request).rejects.toThrow('401');
    expect(getAccount(container)).not.toBeNull();
  });
});

describe('a retried request', () => {
  it('keeps the token of the session that made it', async () => {
    device.api.addRoute('GET', '/unavailable', () => ({ status: 503 }));
    const request = container.resolve(API_CLIENT).get('/unavailable', { 'axios-retry': { retries: 1 } });
    const failure = request.catch(error => error);
    await flushPromises();

    await signOut();
    await signIn(container);
    await jest.advanceTimersByTimeAsync(5000);

    await failure;
    const authorizations = device.api.getRequests('/unavailable').map(({ headers }) => headers.Authorization);
    expect(authorizations).toEqual([`Bearer ${token}`, `Bearer ${token}`]);
  });
});

describe('sign-out', () => {
  it('revokes the token and deletes it from the keychain', async () => {
    await signOut();

    expect([device.accountApi.usersByToken.size, device.keychain.secret]).toEqual([0, null]);
  });

  it('holds across a restart while offline', async () => {
    setOnline(device, false);

    await signOut();

    expect(getAccount(await startApp(device))).toBeNull();
  });

  it('made offline revokes the token when the network returns', async () => {
    setOnline(device, false);
    await signOut();
    await startApp(device);

    setOnline(device, true);

    await flushPromises();
    expect([device.accountApi.usersByToken.size, device.keychain.secret]).toEqual([0, null]);
  });
});
