import { tellEngine } from './engine';
import { FakeApi, json, page, plain, refusal, type FakeOutcome, type FakeRequest } from './FakeApi';
import { reaches, restart } from './network';
import { storePolicy } from './policyApi';
import { newNode, Refusal, type FakeNode, type SeedNode } from './state';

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

/** The fake with what tests need besides: faults, devices and restarts. None of this ships in the app. */
export class FakeHeadscale extends FakeApi {
  fault: Fault | null = null;
  /** Told of each request before it is answered. */
  onRequest: (line: string) => void = () => undefined;
  private readonly lateRequests: FakeRequest[] = [];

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

  override handle(request: FakeRequest): FakeOutcome {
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
}
