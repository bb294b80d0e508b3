import { perObject } from '@/services/collections';
import { cached, recentResults } from '@/services/memo';
import { flowsOverlap, type Flow } from '@/services/access/sets/flows';
import type { Situation } from '@/services/users/impact';
import type { StoredPolicy } from '@/types/policy';
import type { Tailnet, TailnetUser } from '@/types/tailnet';
import { modelledNodes, type ModelNode } from './nodes';
import { findOwners, type Ground } from './owners';
import { ruleCompiler, spelledOut, type Permit, type Resolved, type RuleCompiler } from './permits';
import { numberPoints, type Points } from './points';
import { findRouters } from './routers';
import { prefixesIn, readPolicy, type AccessPolicy, type Vocabulary } from './rules';
import { resolveSides } from './sides';

/** The part of a situation that a model is worked out from. */
interface Setting extends Pick<Situation, 'abilities'> {
  tailnet: Pick<Tailnet, 'nodes' | 'users'>;
  policy: Pick<StoredPolicy, 'text' | 'unreadable'>;
}

/** Who can reach what, under one policy on one tailnet and release. A rule is compiled when it is first asked about. */
export interface AccessModel extends Resolved, RuleCompiler {
  policy: AccessPolicy;
  readonly permits: Permit[];
  /** What may be allowed besides. */
  readonly unsure: Permit[];
}

function resolve(ground: Ground): Resolved & RuleCompiler {
  const owners = findOwners(ground);
  const resolved = { ...ground, ...resolveSides(ground, owners), owners, routers: findRouters(ground) };
  return { ...resolved, ...ruleCompiler(resolved) };
}

const vocabularyKey = perObject(({ groups, tagOwners, hosts, usesSelf }: Vocabulary) =>
  JSON.stringify([[...groups], [...tagOwners], [...hosts], usesSelf]),
);

// Enough for the server's policy and a draft, or for the stages of a rename.
const knownPolicies = recentResults<AccessPolicy>(3);
const knownMeanings = recentResults<Resolved & RuleCompiler>(4);
const knownModels = recentResults<AccessModel>(4);

/** Policies that differ only in their rules share what their names stand for, which makes them quick to compare. */
function modelOn(ground: Ground & Pick<AccessModel, 'policy'>): AccessModel {
  const { nodes, users, abilities, points, policy } = ground;
  const meanings = knownMeanings([nodes, users, abilities, points, vocabularyKey(policy)], () =>
    resolve(ground),
  );
  return knownModels([meanings, policy], () => {
    const permitsThat = cached((areSure: boolean) =>
      policy.rules.flatMap(meanings.permitsOf).filter(({ doubt }) => !doubt === areSure),
    );
    return {
      ...meanings,
      policy,
      get permits() {
        return permitsThat(true);
      },
      get unsure() {
        return permitsThat(false);
      },
    };
  });
}

let numbered: (Pick<Ground, 'nodes' | 'users' | 'points'> & { prefixes: Set<string> }) | undefined;

/** Keeps the last numbering for as long as it serves, since a model is of use only with its own. */
function pointsFor(
  nodes: ModelNode[],
  users: TailnetUser[],
  newUsers: TailnetUser[],
  wanted: string[],
): Points {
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
  const firstNodes = modelledNodes(first.tailnet.nodes);
  const prefixes = [first, ...later].map(policyOf).flatMap(prefixesIn);
  const points = pointsFor(firstNodes, first.tailnet.users, newUsers, prefixes);
  return (setting) => {
    const { tailnet, abilities } = setting;
    const nodes = tailnet.nodes === first.tailnet.nodes ? firstNodes : tailnet.nodes;
    return modelOn({ nodes, users: tailnet.users, abilities, points, policy: policyOf(setting) });
  };
}

/** The situation with another policy text, such as a draft. */
export const withPolicyText = (situation: Situation, text: string): Situation => ({
  ...situation,
  policy: { mode: 'database', text, updatedAt: null, unreadable: null },
});

/** All that a model depends on. */
export const modelInputsOf = ({ tailnet, policy, abilities }: Setting): unknown[] => [
  modelledNodes(tailnet.nodes),
  tailnet.users,
  policy.text,
  policy.unreadable,
  abilities,
];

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
