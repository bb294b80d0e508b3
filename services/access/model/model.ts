import { recentResults } from '@/services/memo';
import { flowsOverlap, type Flow } from '@/services/access/sets/flows';
import type { Situation } from '@/services/users/impact';
import type { StoredPolicy } from '@/types/policy';
import type { Tailnet } from '@/types/tailnet';
import { findOwners, type Ground } from './owners';
import { compilePermits, spelledOut, type Permit, type Resolved } from './permits';
import { numberPoints } from './points';
import { findRouters } from './routers';
import { prefixesIn, readPolicy } from './rules';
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

/** Models that number their points alike, and so can be compared. No later situation may add a node. */
export function comparableModels<S extends [Setting, ...Setting[]]>(
  ...situations: S
): { [K in keyof S]: AccessModel } {
  const grounds = situations.map(({ tailnet: { nodes, users }, policy, abilities }) => ({
    nodes,
    users,
    abilities,
    policy: readPolicy(policy, abilities),
  }));
  const { nodes, users } = situations[0].tailnet;
  const everyone = new Map(users.map((user) => [user.id, user]));
  for (const ground of grounds) {
    for (const user of ground.users) if (!everyone.has(user.id)) everyone.set(user.id, user);
  }
  const prefixes = grounds.flatMap(({ policy }) => prefixesIn(policy));
  const points = numberPoints(nodes, [...everyone.values()], prefixes);
  return grounds.map((ground) => build({ ...ground, points })) as { [K in keyof S]: AccessModel };
}

/** The situation with another policy text, such as a draft. */
export const withPolicyText = (situation: Situation, text: string): Situation => ({
  ...situation,
  policy: { mode: 'database', text, updatedAt: null, unreadable: null },
});

/** All that a model depends on. A refresh that changes nothing keeps each of these. */
export const inputsOf = ({ tailnet, policy, abilities }: Setting): unknown[] => [
  tailnet.nodes,
  tailnet.users,
  policy.text,
  policy.unreadable,
  abilities,
];

// The server's policy and the draft.
const remembered = recentResults<AccessModel>(2);

export const accessModelOf = (situation: Setting): AccessModel =>
  remembered(inputsOf(situation), () => comparableModels(situation)[0]);

/** Those of the permits that allow any of a flow, spelled out. */
export const permitsTouching = (flow: Flow, permits: Permit[], { owners }: AccessModel): Permit[] =>
  permits
    .filter((permit) => flowsOverlap(permit, flow))
    .flatMap((permit) => spelledOut(permit, flow.from, owners))
    .filter((permit) => flowsOverlap(permit, flow));

export const doubtsIn = (permits: Permit[]): string[] => [
  ...new Set(permits.flatMap(({ doubt }) => doubt ?? [])),
];
