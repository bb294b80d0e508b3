import type { TailnetNode } from '@/types/tailnet';

const MODELLED_FIELDS = [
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

/** What a model knows of a node, which leaves out whether it is online. */
export type ModelNode = Pick<TailnetNode, (typeof MODELLED_FIELDS)[number]>;

let latest: ModelNode[] = [];

const isAsBefore = (node: TailnetNode, at: number): boolean =>
  node === latest[at] || MODELLED_FIELDS.every((field) => node[field] === latest[at]?.[field]);

/** Stays the very same list through the refreshes in which devices only go on and off line. */
export function modelledNodes(nodes: TailnetNode[]): ModelNode[] {
  if (nodes.length !== latest.length || !nodes.every(isAsBefore)) latest = nodes;
  return latest;
}
