import { t } from '@/localization';
import { mentionsIn } from '@/services/policy/names/mentions';
import { parsePolicy } from '@/services/policy/text/document';
import { bitsOf } from '@/services/routes/addresses';
import { entryName, routesLostWith } from '@/services/routes/cautions';
import { hostNamesIn } from '@/services/routes/hostNames';
import { routeTableOf } from '@/services/routes/table';
import type { Situation } from '@/services/users/impact';
import type { Release } from '@/types/server';
import type { TailnetNode } from '@/types/tailnet';
import { handOversBefore, type CutOff } from './handOver';
import { commandsToRevoke, openKeysOf, type Revoking } from './joinKeys';
import { routesOf } from './routes';
import { statusOf } from './status';

const words = t.nodes.caution;

/** By an address's bits, the host name or the bare address that stands for it in the policy. */
function addressNamesIn(policyText: string): Map<string | null, string> {
  const { document } = parsePolicy(policyText);
  if (!document) return new Map();
  const aliases = new Set(mentionsIn(document).map(({ alias }) => alias));
  const bare = [...aliases].map((alias) => [alias, alias.replace(/[[\]]/g, '')] as const);
  const names = new Map([...bare, ...document.model.hosts].map(([name, address]) => [bitsOf(address), name]));
  names.delete(null);
  return names;
}

function namedByAddress(nodes: TailnetNode[], policyText: string): string[] {
  const names = addressNamesIn(policyText);
  if (names.size === 0) return [];
  const named = nodes.flatMap(({ givenName, ipAddresses }) => {
    const name = ipAddresses.map((address) => names.get(bitsOf(address))).find(Boolean);
    return name === undefined ? [] : [words.namedAs(givenName, name)];
  });
  return named.length > 0 ? [words.namedByAddress(named)] : [];
}

function withdrawnFirst(act: CutOff, nodes: TailnetNode[], situation: Situation): string[] {
  const routes = handOversBefore(act, nodes, situation).flatMap(({ node, subnets }) =>
    subnets.map((subnet) => t.routes.on(subnet, node.givenName)),
  );
  return routes.length > 0 ? [words.withdrawnFirst[act](routes)] : [];
}

/** What cutting these nodes off does to the subnets that they route. */
export function routerCautions(act: CutOff, nodes: TailnetNode[], situation: Situation): string[] {
  const { tailnet, policy } = situation;
  const ids = new Set(nodes.map(({ id }) => id));
  const lost = routesLostWith(routeTableOf(tailnet, tailnet.serverTime), ({ node }) => ids.has(node.id));
  const hostNameOf = hostNamesIn(policy.text);
  const names = lost.map((entry) => entryName(entry, hostNameOf));
  return [
    ...(lost.length > 0 ? [t.routes.caution.noRouterLeft(names)] : []),
    ...withdrawnFirst(act, nodes, situation),
  ];
}

export interface CutOffCautions {
  lines: string[];
  /** The pre-auth keys that can enrol another device. */
  openKeys: { id: string; commands: Revoking | null }[];
}

/** What cutting these nodes off does beyond the nodes themselves, and what it fails to do. */
export function cutOffCautions(
  act: CutOff,
  nodes: TailnetNode[],
  situation: Situation | null,
  release: Release,
): CutOffCautions {
  if (!situation) return { lines: [], openKeys: [] };
  const { tailnet, policy, abilities } = situation;
  const lines = routerCautions(act, nodes, situation);
  if (act === 'delete') lines.push(...namedByAddress(nodes, policy.text));
  else if (abilities.restartUndoesRevoking) lines.push(t.nodes.expiryNotKept);
  const openKeys = openKeysOf(nodes, tailnet.serverTime).map((key) => ({
    id: key.id,
    commands: commandsToRevoke(key, tailnet.users, release),
  }));
  return { lines, openKeys };
}

/** The nodes that are easily swept up in a selection by mistake. */
export function selectionCautions(nodes: TailnetNode[], now: number): string[] {
  if (nodes.length < 2) return [];
  const namesOf = (isMeant: (node: TailnetNode) => boolean): string[] =>
    nodes.filter(isMeant).map(({ givenName }) => givenName);
  const groups = {
    routers: namesOf((node) => routesOf(node).some(({ advertised }) => advertised)),
    tagged: namesOf(({ tags }) => tags.length > 0),
    online: namesOf((node) => statusOf(node, now) === 'online'),
  };
  return (['routers', 'tagged', 'online'] as const)
    .filter((kind) => groups[kind].length > 0)
    .map((kind) => words[kind](groups[kind]));
}
