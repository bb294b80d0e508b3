import { recentResults } from '@/services/memo';
import { flowsOverlap, type Flow } from '@/services/access/sets/flows';
import type { Situation } from '@/services/users/impact';
import type { StoredPolicy } from '@/types/policy';
import type { Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';
import { findOwners, type Ground } from './owners';
import { compilePermits, spelledOut, type Permit, type Resolved } from './permits';
import { numberPoints, type Points } from './points';
import { findRouters } from './routers';
import { prefixesIn, readPolicy, type AccessPolicy } from './rules';
import { resolveSides } from './sides';

/** The part of a situation that a model is worked out from. */
interface Setting extends Pick<Situation, 'abilities'> {
  tailnet: Pick<Tailnet, 'nodes' | 'users'>;
  policy: Pick<StoredPolicy, 'text' | 'unreadable'>;
}

/** Who can reach what, under one policy on one tailnet and release. */
export interface AccessModel extends Resolved {
  permits: Permit[];
  /** What may be allowed besides. */
  unsure: Permit[];
}

function build(ground: Ground): AccessModel {
  const owners = findOwners(ground);
  const resolved = { ...ground, ...resolveSides(ground, owners), owners, routers: findRouters(ground) };
  const all = compilePermits(resolved);
  return {
    ...resolved,
    permits: all.filter(({ doubt }) => !doubt),
    unsure: all.filter(({ doubt }) => doubt),
  };
}

// Enough for the server's policy and a draft, or for the stages of a rename.
const knownPolicies = recentResults<AccessPolicy>(3);
const knownModels = recentResults<AccessModel>(4);
let numbered: (Setting['tailnet'] & { points: Points; prefixes: Set<string> }) | undefined;

/** Keeps the last numbering for as long as it serves, since a model is of use only with its own. */
function pointsFor({ nodes, users }: Setting['tailnet'], newUsers: TailnetUser[], wanted: string[]): Points {
  const last = numbered?.nodes === nodes && numbered.users === users ? numbered : undefined;
  const isEnough =
    wanted.every((prefix) => last?.prefixes.has(prefix)) &&
    newUsers.every(({ id }) => last?.points.hasUser(id));
  if (last && isEnough) return last.points;
  const prefixes = new Set([...(last?.prefixes ?? []), ...wanted]);
  numbered = { nodes, users, prefixes, points: numberPoints(nodes, [...users, ...newUsers], [...prefixes]) };
  return numbered.points;
}

/**
 * Makes a function that gives any of these settings a model, all with their points numbered alike so
 * that they can be compared. No later setting may have a node that the first lacks.
 */
export function comparableModels(first: Setting, ...later: Setting[]): (setting: Setting) => AccessModel {
  const policyOf = ({ policy, abilities }: Setting): AccessPolicy =>
    knownPolicies([policy.text, policy.unreadable, abilities], () => readPolicy(policy, abilities));
  // A change adds its user at the end.
  const newUsers = later.at(-1)?.tailnet.users.slice(first.tailnet.users.length) ?? [];
  const points = pointsFor(first.tailnet, newUsers, [first, ...later].map(policyOf).flatMap(prefixesIn));
  return (setting) => {
    const {
      tailnet: { nodes, users },
      abilities,
    } = setting;
    return knownModels([...inputsOf(setting), points], () =>
      build({ nodes, users, abilities, points, policy: policyOf(setting) }),
    );
  };
}

/** The situation with another policy text, such as a draft. */
export const withPolicyText = (situation: Situation, text: string): Situation => ({
  ...situation,
  policy: { mode: 'database', text, updatedAt: null, unreadable: null },
});

/** All that a model depends on. A refresh that changes nothing keeps each of these. */
const inputsOf = ({ tailnet, policy, abilities }: Setting): unknown[] => [
  tailnet.nodes,
  tailnet.users,
  policy.text,
  policy.unreadable,
  abilities,
];

const PREVIEWED_FIELDS = [
  'id',
  'machineKey',
  'givenName',
  'userId',
  'ipAddresses',
  'tags',
  'advertisedTags',
  'availableRoutes',
  'approvedRoutes',
] as const;

let previewedNodes: TailnetNode[] = [];

/** The same for a preview, which also outlasts the refreshes in which devices only go on and off line. */
export function previewInputsOf(setting: Setting): unknown[] {
  const { nodes, users } = setting.tailnet;
  const isAsBefore = (node: TailnetNode, at: number): boolean =>
    node === previewedNodes[at] ||
    PREVIEWED_FIELDS.every((field) => node[field] === previewedNodes[at]?.[field]);
  if (nodes.length !== previewedNodes.length || !nodes.every(isAsBefore)) previewedNodes = nodes;
  return inputsOf({ ...setting, tailnet: { nodes: previewedNodes, users } });
}

export const accessModelOf = (setting: Setting): AccessModel => comparableModels(setting)(setting);

/** Those of the permits that allow any of a flow, spelled out. */
export const permitsTouching = (flow: Flow, permits: Permit[], { owners }: AccessModel): Permit[] =>
  permits
    .filter((permit) => flowsOverlap(permit, flow))
    .flatMap((permit) => spelledOut(permit, flow.from, owners))
    .filter((permit) => flowsOverlap(permit, flow));

export const doubtsIn = (permits: Permit[]): string[] => [
  ...new Set(permits.flatMap(({ doubt }) => doubt ?? [])),
];
