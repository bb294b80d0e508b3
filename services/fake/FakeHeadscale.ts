import { reaches, restart, tellEngine } from './engine';
import { nodeApi } from './nodeApi';
import { policyApi, storePolicy } from './policyApi';
import {
  FAKE_VERSIONS,
  newNode,
  newState,
  nowOn,
  Refusal,
  type ApiRoute,
  type FakeMinor,
  type FakeNode,
  type FakeState,
  type Seed,
  type SeedNode,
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

const json = (status: number, value: object): FakeReply => ({
  status,
  contentType: 'application/json',
  body: JSON.stringify(value),
});
const plain = (status: number, body: string): FakeReply => ({
  status,
  contentType: 'text/plain; charset=utf-8',
  body,
});
const page = (status: number, title: string): FakeReply => ({
  status,
  contentType: 'text/html',
  body: `<html><title>${title}</title></html>`,
});
const refusal = ({ status, code, message }: Refusal): FakeReply =>
  json(status, { code, message, details: [] });

const FAULTS = {
  unauthorized: plain(401, 'Unauthorized'),
  serverError: page(502, '502 Bad Gateway'),
  refusal: refusal(new Refusal('database is locked')),
  notJson: page(200, 'Welcome'),
  truncated: { ...json(200, {}), body: '{"nodes":[{"id":"1","na' },
  wrongShape: json(200, ['unexpected']),
  timeout: 'silence',
  cut: 'cut',
} satisfies Record<string, FakeOutcome>;

export interface Fault {
  kind: keyof typeof FAULTS;
  /** Tested against "METHOD /path". Without it, every request fails. */
  on?: RegExp;
  /** How many matching requests to let through first. */
  skip?: number;
  times?: number;
  /** The server does the work, and only its answer is lost. */
  afterActing?: boolean;
  /** The server does the work only at `landLateRequests`. */
  late?: boolean;
}

const API: (ApiRoute & { method: string; pattern: RegExp })[] = [
  ...userApi,
  ...nodeApi,
  ...policyApi,
  { route: 'GET /health', since: 27, answer: () => ({ databaseConnectivity: true }) },
].map((entry) => {
  const [method = '', path = ''] = entry.route.split(' ');
  return { ...entry, method, pattern: new RegExp(`^/api/v1${path.replaceAll(':', '([^/]+)')}$`) };
});

/** One in-memory Headscale that answers on the wire as the chosen release does. */
export class FakeHeadscale {
  readonly state: FakeState;
  fault: Fault | null = null;
  /** Told of each request before it is answered. */
  onRequest: (line: string) => void = () => undefined;
  private readonly lateRequests: FakeRequest[] = [];

  constructor(
    minor: FakeMinor,
    public apiKey: string,
    seed: Seed = {},
  ) {
    this.state = newState(minor, seed);
  }

  /** As if another admin had saved it. */
  changePolicy(text: string): void {
    storePolicy(this.state, text);
  }

  /** Throws if the server would not come up again. */
  restart(): void {
    restart(this.state);
  }

  /** As if a device had signed in. Throws if it would be turned away. */
  join(seed: SeedNode): void {
    const { minor, nodes, users } = this.state;
    nodes.push(newNode(minor, this.state.nextNodeId++, { online: true, ...seed }, users));
    tellEngine(this.state, 'nodeJoined');
  }

  /** Whether the node of one name may open a TCP port on the other, by what is in force. */
  reaches(from: string, to: string, port: number): boolean {
    const named = (name: string): FakeNode => {
      const node = this.state.nodes.find((candidate) => candidate.name === name);
      if (!node) throw new Error(`No node is named ${name}.`);
      return node;
    };
    return reaches(this.state, named(from), named(to), port);
  }

  landLateRequests(): void {
    for (const request of this.lateRequests.splice(0)) this.answer(request);
  }

  headersOf({ contentType }: FakeReply): Record<string, string> {
    return { 'content-type': contentType, date: new Date(nowOn(this.state)).toUTCString() };
  }

  handle(request: FakeRequest): FakeOutcome {
    const line = `${request.method} ${request.url}`;
    this.onRequest(line);
    const { fault } = this;
    if (!fault || fault.times === 0 || fault.on?.test(line) === false) return this.answer(request);
    if (fault.skip) {
      fault.skip -= 1;
      return this.answer(request);
    }
    if (fault.times) fault.times -= 1;
    if (fault.afterActing) this.answer(request);
    if (fault.late) this.lateRequests.push(request);
    return FAULTS[fault.kind];
  }

  private answer({ method, url, authorization, body }: FakeRequest): FakeReply {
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
