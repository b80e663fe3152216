import { type AxiosAdapter, AxiosError, AxiosHeaders, type InternalAxiosRequestConfig } from 'axios';

import type { Outline, Snapshot } from '../src/features/catalog';
import { projectToMercator } from '../src/shared/geo';

const TILE_COUNT = 2 ** 15;

export interface FakeRequest {
  method: string;
  path: string;
  /** The parsed JSON body. */
  body: unknown;
  headers: AxiosHeaders;
}

export interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type Handler = (request: FakeRequest, pathGroups: string[]) => FakeResponse | Promise<FakeResponse>;

function isInTile({ ring }: Outline, x: number, y: number): boolean {
  const point = projectToMercator({ lon: ring[0], lat: ring[1] });
  return Math.floor(point.x * TILE_COUNT) === x && Math.floor(point.y * TILE_COUNT) === y;
}

/** An in-memory server behind an axios adapter. */
export class FakeApi {
  isReachable = true;
  readonly requests: FakeRequest[] = [];
  private readonly routes: { method: string; pattern: RegExp; handler: Handler }[] = [];

  constructor(
    public snapshot: Snapshot,
    public outlines: Outline[] = [],
  ) {
    this.addRoute('GET', '/snapshot', request => {
      const etag = `"${this.snapshot.asOf}"`;
      const isCurrent = request.headers.get('If-None-Match') === etag;
      return isCurrent ? { status: 304, headers: { etag } } : { data: this.snapshot, headers: { etag } };
    });
    this.addRoute('GET', '/outlines/[^/]+/(\\d+)/(\\d+).json', (_request, [x, y]) => ({
      data: { outlines: this.outlines.filter(outline => isInTile(outline, Number(x), Number(y))) },
    }));
  }

  /** `pathPattern` is a regular expression for the whole path. The route added last wins. */
  addRoute(method: string, pathPattern: string, handler: Handler): void {
    this.routes.unshift({ method, pattern: new RegExp(`^${pathPattern}$`), handler });
  }

  getRequests(path: string): FakeRequest[] {
    return this.requests.filter(request => request.path === path);
  }

  readonly adapter: AxiosAdapter = async config => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status = 200, data = '', headers = {} } = await this.handleRequest(config);
    const body = typeof data === 'string' ? data : JSON.stringify(data);
    const response = { status, statusText: '', data: body, headers: new AxiosHeaders(headers), config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Request failed with status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<FakeResponse> {
    const request = {
      method: (config.method ?? 'get').toUpperCase(),
      path: config.url ?? '',
      body: config.data ? JSON.parse(config.data) : undefined,
      headers: config.headers,
    };
    this.requests.push(request);
    for (const { method, pattern, handler } of this.routes) {
      const match = method === request.method && pattern.exec(request.path);
      if (match) {
        return handler(request, match.slice(1));
      }
    }
    return { status: 404, data: { code: 'not_found', message: `No route for ${request.method} ${request.path}` } };
  }
}
