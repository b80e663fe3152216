import { FakeApi } from '../../../../dev/api.fake';
import { createSnapshot } from '../../../../dev/snapshot.fake';
import { createApiClient } from '../client';

function createClientWithStatuses(...statuses: number[]) {
  const api = new FakeApi(createSnapshot());
  const requestTimes: number[] = [];
  api.addRoute('GET', '/health', () => {
    requestTimes.push(Date.now());
    return { status: statuses.length > 1 ? statuses.shift() : statuses[0] };
  });
  return { client: createApiClient({ baseUrl: 'https://api.burjlens.example', adapter: api.adapter }), requestTimes };
}

async function getFinalStatus(request: Promise<{ status: number }>) {
  const status = request.then(
    response => response.status,
    error => error.response.status,
  );
  await jest.runAllTimersAsync();
  return status;
}

describe('the API client', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('times out after 15 s', () => {
    expect(createClientWithStatuses(200).client.defaults.timeout).toBe(15_000);
  });

  it('retries a 5xx until it succeeds', async () => {
    const { client } = createClientWithStatuses(503, 500, 200);

    expect(await getFinalStatus(client.get('/health'))).toBe(200);
  });

  it('waits longer before each retry, and gives up after three', async () => {
    const { client, requestTimes } = createClientWithStatuses(500);

    await getFinalStatus(client.get('/health'));

    const [firstDelay, secondDelay, thirdDelay] = requestTimes
      .slice(1)
      .map((time, index) => time - requestTimes[index]);
    expect(requestTimes).toHaveLength(4);
    expect(firstDelay < secondDelay && secondDelay < thirdDelay).toBe(true);
  });

  it('does not retry a 4xx', async () => {
    const { client, requestTimes } = createClientWithStatuses(404);

    await getFinalStatus(client.get('/health'));

    expect(requestTimes).toHaveLength(1);
  });

  it('sends an absolute URL to the API host all the same', () => {
    const url = createClientWithStatuses(200).client.getUri({ url: 'https://other.example/path' });

    expect(new URL(url).hostname).toBe('api.burjlens.example');
  });
});
