import { changeKey } from '@/services/changes/kinds';
import { groupBy } from '@/services/collections';
import { needsWarning, type KeyExpiry } from '@/services/connection/keyExpiry';
import { digestOf } from '@/services/digest';
import { comebacksIn, revocationKey, type Comeback } from '@/services/nodes/revocations';
import { pendingRouteCount } from '@/services/nodes/routes';
import { isExpiring, perStateOfNodes, statusOf } from '@/services/nodes/status';
import { isInEffect, routeTableOf, type RouteEntry, type RouteState } from '@/services/routes/table';
import { sortedBy } from '@/services/sorting';
import type { Change, PolicyDoubt, Revocation } from '@/types/change';
import type { FindingsSummary } from '@/types/overview';
import type { Tailnet, TailnetNode } from '@/types/tailnet';

type RouteConcern = { kind: 'routeDown' | 'lastRouter'; entry: RouteEntry };
type NodeConcern = { kind: 'taggedOffline' | 'expiring' | 'pending'; node: TailnetNode };

type Subject =
  | RouteConcern
  | NodeConcern
  | { kind: 'policyDoubt'; doubt: PolicyDoubt }
  | { kind: 'comeback'; comeback: Comeback }
  | { kind: 'policyUnreadable'; reason: string }
  | { kind: 'policyFindings'; findings: FindingsSummary }
  | { kind: 'unfinished'; change: Change }
  | { kind: 'journalUnreadable' }
  | { kind: 'apiKey'; expiry: KeyExpiry };

/** One thing that needs the admin. Its id changes when it does, which is what ends a mute. */
export type Concern = Subject & { id: string };
export type ConcernKind = Concern['kind'];

/** Worst first. */
export const CONCERN_KINDS = [
  'routeDown',
  'policyDoubt',
  'lastRouter',
  'comeback',
  'taggedOffline',
  'expiring',
  'pending',
  'policyUnreadable',
  'policyFindings',
  'unfinished',
  'journalUnreadable',
  'apiKey',
] as const satisfies ConcernKind[];

/** These come of the admin's own changes, and each has its own way to be settled. */
const NEVER_MUTED: ConcernKind[] = ['policyDoubt', 'comeback', 'unfinished', 'journalUnreadable'];

export const canMute = ({ kind }: Concern): boolean => !NEVER_MUTED.includes(kind);

const concern = (subject: Subject, ...facts: unknown[]): Concern => ({
  ...subject,
  id: `${subject.kind} ${facts.join(' ')}`,
});

/** With when it was last seen, so that an outage which follows an unnoticed return is a new one. */
const presenceOf = (node: TailnetNode, now: number): string =>
  `${node.id} ${statusOf(node, now)} ${node.online ? '' : node.lastSeen}`;

const ROUTE_CONCERNS: Partial<Record<RouteState, RouteConcern['kind']>> = {
  down: 'routeDown',
  stalled: 'routeDown',
  lastRouter: 'lastRouter',
};

const isServerDown = (node: TailnetNode, now: number): boolean =>
  // An ephemeral node is meant to come and go.
  node.tags.length > 0 && statusOf(node, now) !== 'online' && !node.preAuthKey?.isEphemeral;

function findNetworkConcerns(tailnet: Tailnet, now: number): Concern[] {
  const concerns: Concern[] = [];
  const namedRouters = new Set<TailnetNode>();
  for (const entry of sortedBy(routeTableOf(tailnet, now), ({ isExit }) => Number(isExit))) {
    const kind = ROUTE_CONCERNS[entry.state];
    if (!kind) continue;
    const routers = entry.routers.filter(isInEffect).map(({ node }) => node);
    for (const node of routers) namedRouters.add(node);
    concerns.push(concern({ kind, entry }, entry.key, ...routers.map((node) => presenceOf(node, now))));
  }
  for (const node of tailnet.nodes) {
    if (isServerDown(node, now) && !namedRouters.has(node))
      concerns.push(concern({ kind: 'taggedOffline', node }, presenceOf(node, now)));
    if (isExpiring(node, now)) concerns.push(concern({ kind: 'expiring', node }, node.id, node.expiry));
    if (pendingRouteCount(node) > 0) {
      const pending = node.availableRoutes.filter((prefix) => !node.approvedRoutes.includes(prefix));
      concerns.push(concern({ kind: 'pending', node }, node.id, pending.sort()));
    }
  }
  return concerns;
}

// The Overview opens on what its card has worked out.
const networkConcerns = perStateOfNodes(findNetworkConcerns);

/** Everything that this device knows of a server. */
export interface Evidence {
  tailnet: Tailnet;
  /** By the server's clock. */
  now: number;
  revocations: Revocation[];
  doubt: PolicyDoubt | null;
  /** Why the policy cannot be read. */
  policyFailure: string | null;
  findings: FindingsSummary | null;
  unfinished: Change[];
  isJournalUnreadable: boolean;
  keyExpiry: KeyExpiry | null;
}

/** Worst first. */
export function concernsIn(evidence: Evidence): Concern[] {
  const { tailnet, revocations, doubt, policyFailure, findings, unfinished, keyExpiry } = evidence;
  const concerns = [...networkConcerns(tailnet, evidence.now)];
  for (const comeback of comebacksIn(revocations, tailnet))
    concerns.push(concern({ kind: 'comeback', comeback }, revocationKey(comeback.revocation)));
  if (doubt) concerns.push(concern({ kind: 'policyDoubt', doubt }));
  if (policyFailure !== null)
    concerns.push(concern({ kind: 'policyUnreadable', reason: policyFailure }, digestOf(policyFailure)));
  if (findings) concerns.push(concern({ kind: 'policyFindings', findings }, findings.digest));
  for (const change of unfinished) concerns.push(concern({ kind: 'unfinished', change }, changeKey(change)));
  if (evidence.isJournalUnreadable) concerns.push(concern({ kind: 'journalUnreadable' }));
  if (keyExpiry && needsWarning(keyExpiry))
    concerns.push(concern({ kind: 'apiKey', expiry: keyExpiry }, keyExpiry.at, keyExpiry.phase));
  const byKind = groupBy(concerns, ({ kind }) => kind);
  return CONCERN_KINDS.flatMap((kind) => byKind.get(kind) ?? []);
}
