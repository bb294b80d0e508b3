import { nodeApi } from './nodeApi';
import { policyApi } from './policyApi';
import {
  FAKE_VERSIONS,
  newState,
  nowOn,
  Refusal,
  type ApiRoute,
  type FakeMinor,
  type FakeState,
  type Seed,
} from './state';
import { userApi } from './userApi';

export interface FakeRequest {
  method: string;
  /** The path and query. */
  url: string;
  authorization: string | undefined;
  body: string;
}

export interface FakeReply {
  status: number;
  contentType: string;
  body: string;
}

/** "silence" never answers; "cut" drops the connection. */
export type FakeOutcome = FakeReply | 'silence' | 'cut';

export const json = (status: number, value: object): FakeReply => ({
  status,
  contentType: 'application/json',
  body: JSON.stringify(value),
});
export const plain = (status: number, body: string): FakeReply => ({
  status,
  contentType: 'text/plain; charset=utf-8',
  body,
});
export const page = (status: number, title: string): FakeReply => ({
  status,
  contentType: 'text/html',
  body: `<html><title>${title}</title></html>`,
});
export const refusal = ({ status, code, message }: Refusal): FakeReply =>
  json(status, { code, message, details: [] });

const API: (ApiRoute & { method: string; pattern: RegExp })[] = [
  ...userApi,
  ...nodeApi,
  ...policyApi,
  { route: 'GET /health', since: 27, answer: () => ({ databaseConnectivity: true }) },
].map((entry) => {
  const [method = '', path = ''] = entry.route.split(' ');
  return { ...entry, method, pattern: new RegExp(`^/api/v1${path.replaceAll(':', '([^/]+)')}$`) };
});

/** One in-memory Headscale that answers on the wire as the chosen release does. The demo runs on it. */
export class FakeApi {
  readonly state: FakeState;

  constructor(
    minor: FakeMinor,
    public apiKey: string,
    seed: Seed = {},
  ) {
    this.state = newState(minor, seed);
  }

  headersOf({ contentType }: FakeReply): Record<string, string> {
    return { 'content-type': contentType, date: new Date(nowOn(this.state)).toUTCString() };
  }

  handle(request: FakeRequest): FakeOutcome {
    return this.answer(request);
  }

  protected answer({ method, url, authorization, body }: FakeRequest): FakeReply {
    const { pathname, searchParams } = new URL(url, 'http://fake');
    const { minor } = this.state;
    if (!pathname.startsWith('/api/')) return this.answerOutsideApi(pathname);
    if (authorization !== `Bearer ${this.apiKey}`) {
      return plain(minor <= 26 && authorization?.startsWith('Bearer ') ? 500 : 401, 'Unauthorized');
    }

    const onPath = API.filter(
      ({ pattern, since = 0, until = Infinity }) =>
        minor >= since && minor <= until && pattern.test(pathname),
    );
    const route = onPath.find((entry) => entry.method === method);
    if (!route)
      return refusal(
        onPath.length > 0 ? new Refusal('Method Not Allowed', 501, 12) : new Refusal('Not Found', 404, 5),
      );
    const params = (route.pattern.exec(pathname) ?? []).slice(1).map(decodeURIComponent);
    try {
      return json(
        200,
        route.answer(this.state, { params, query: searchParams, body: JSON.parse(body || '{}') }),
      );
    } catch (error) {
      if (error instanceof Refusal) return refusal(error);
      throw error;
    }
  }

  private answerOutsideApi(path: string): FakeReply {
    const { minor } = this.state;
    if (path === '/health') return json(200, { status: 'pass' });
    if (path === '/version' && minor >= 27)
      return json(200, { version: `v${FAKE_VERSIONS[minor]}`, dirty: false });
    if (minor === 28) return page(200, '');
    return plain(404, minor >= 29 ? '404 page not found\n' : '');
  }
}
