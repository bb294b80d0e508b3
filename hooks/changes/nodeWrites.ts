import { t } from '@/localization';
import { abilitiesOf } from '@/services/headscale/releases';
import { routesOf, type NodeRoute } from '@/services/nodes/routes';
import { statusOf } from '@/services/nodes/status';
import type { Server } from '@/types/server';
import type { Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';
import { announceSuccess, buzz } from '@/stores/device/feedback';
import { writeAndReread } from './useWrite';

const find = ({ nodes }: Tailnet, { id }: TailnetNode): TailnetNode | undefined =>
  nodes.find((node) => node.id === id);

export async function renameNode(server: Server, node: TailnetNode, name: string): Promise<void> {
  await writeAndReread(
    server,
    (client) => client.renameNode(node.id, name),
    (after) => find(after, node)?.givenName === name,
  );
  announceSuccess(t.nodes.renamed(name));
}

export async function expireNode(server: Server, node: TailnetNode): Promise<void> {
  const isExpired = (after: Tailnet): boolean =>
    statusOf(find(after, node) ?? node, after.serverTime) === 'expired';
  await writeAndReread(server, (client) => client.expireNode(node.id), isExpired);
  announceSuccess(t.nodes.expired(node.givenName));
}

export async function moveNode(
  server: Server,
  node: TailnetNode,
  owner: TailnetUser,
  ownerLabel: string,
): Promise<void> {
  await writeAndReread(
    server,
    (client) => client.moveNode(node.id, owner),
    (after) => find(after, node)?.userId === owner.id,
  );
  announceSuccess(t.nodes.moved(node.givenName, ownerLabel));
}

export async function deleteNode(server: Server, node: TailnetNode): Promise<void> {
  await writeAndReread(
    server,
    (client) => client.deleteNode(node.id),
    (after) => !find(after, node),
  );
  announceSuccess(t.nodes.deleted(node.givenName));
}

export async function switchRoute(
  server: Server,
  node: TailnetNode,
  { prefixes }: NodeRoute,
  approved: boolean,
): Promise<void> {
  const shows = (after: Tailnet): boolean =>
    routesOf(find(after, node) ?? node).some(
      (route) => route.prefixes[0] === prefixes[0] && route.approved,
    ) === approved;
  const after = await writeAndReread(
    server,
    (client) => client.setRouteApproval(node.id, prefixes, approved),
    shows,
  );
  if (after && !shows(after)) throw new Error(t.nodes.routeKept);
  const hasNoneLeft = after && find(after, node)?.approvedRoutes.length === 0;
  if (hasNoneLeft && abilitiesOf(server.release).restartUndoesRevoking)
    announceSuccess(t.nodes.withdrawalNotKept);
  else buzz('success');
}
