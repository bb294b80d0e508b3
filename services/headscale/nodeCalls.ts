import { t } from '@/localization';
import { isExitPrefix } from '@/services/nodes/routes';
import type { Release } from '@/types/server';
import type { Proof, TailnetNode } from '@/types/tailnet';
import type { HeadscaleClient } from './HeadscaleClient';
import { beforeWriting } from './notSent';
import { abilitiesOf } from './releases';
import {
  addRouteRow,
  anyObjectReply,
  nodeReply,
  routesReply,
  toDeviceKeys,
  toMoment,
  type NodeRoutes,
  type WireNode,
} from './replies';
import { api, type Transport } from './transport';
import type { ConfirmUser } from './userCalls';

type NodeCalls = Pick<
  HeadscaleClient,
  'renameNode' | 'expireNode' | 'setNodeExpiry' | 'moveNode' | 'deleteNode' | 'setRouteApproval'
>;

/** Only what the write is about is taken from its reply, which lacks much that the list has. */
const proofOf = (node: WireNode, fields: Partial<TailnetNode>): Proof => ({
  nodeId: node.id,
  fields: { ...toDeviceKeys(node), ...fields },
});

export function nodeCalls(
  call: Transport,
  release: () => Promise<Release>,
  confirmUser: ConfirmUser,
  onServerTime: (time: number) => void,
): NodeCalls {
  async function replaceApprovedSet(nodeId: string, prefixes: string[], approved: boolean): Promise<Proof> {
    const { node } = await beforeWriting(
      call({ path: api`/node/${nodeId}`, preparesWrite: true }, nodeReply),
    );
    const others = (node.approvedRoutes ?? []).filter((prefix) => !prefixes.includes(prefix));
    const body = { routes: approved ? [...others, ...prefixes] : others };
    const { node: after } = await call(
      { method: 'POST', path: api`/node/${nodeId}/approve_routes`, body },
      nodeReply,
    );
    const availableRoutes = after.availableRoutes ?? [];
    const approvedRoutes = after.approvedRoutes ?? [];
    // Unlike the list, this reply leaves exit routes out of those that the node serves.
    const exits = approvedRoutes.filter((prefix) => isExitPrefix(prefix) && availableRoutes.includes(prefix));
    const servedRoutes = [...new Set([...(after.subnetRoutes ?? []), ...exits])];
    return proofOf(after, { availableRoutes, approvedRoutes, servedRoutes });
  }

  /** The reply to switching a row is empty, so the node's rows are read again. The write stands if that fails. */
  async function readRouteRows(nodeId: string): Promise<Proof | undefined> {
    const reply = await call({ path: api`/node/${nodeId}/routes` }, routesReply).catch(() => undefined);
    if (!reply) return undefined;
    const fields: NodeRoutes = { availableRoutes: [], approvedRoutes: [], servedRoutes: [] };
    for (const row of reply.routes) addRouteRow(fields, row);
    return { nodeId, fields };
  }

  async function switchRouteRow(
    nodeId: string,
    prefixes: string[],
    approved: boolean,
  ): Promise<Proof | undefined> {
    const { routes } = await beforeWriting(
      call({ path: api`/node/${nodeId}/routes`, preparesWrite: true }, routesReply),
    );
    const rows = routes.filter((route) => prefixes.includes(route.prefix));
    if (rows.length === 0) throw new Error(t.failure.routeGone);
    // The server switches both rows of an exit node with either.
    const row = rows.find(({ enabled }) => enabled !== approved);
    if (row)
      await call(
        { method: 'POST', path: api`/routes/${row.id}/${approved ? 'enable' : 'disable'}` },
        anyObjectReply,
      );
    return readRouteRows(nodeId);
  }

  return {
    async renameNode(nodeId, name) {
      const { node } = await call({ method: 'POST', path: api`/node/${nodeId}/rename/${name}` }, nodeReply);
      return proofOf(node, { givenName: node.givenName ?? '' });
    },

    async expireNode(nodeId) {
      const { node } = await call({ method: 'POST', path: api`/node/${nodeId}/expire` }, nodeReply);
      onServerTime(toMoment(node.expiry) ?? 0);
      return { nodeId: node.id, expired: toDeviceKeys(node) };
    },

    async setNodeExpiry(nodeId, expiry) {
      if (!abilitiesOf(await release()).keepsChosenExpiry) throw new Error(t.failure.cannotSetExpiry);
      const [name, value] =
        expiry === null ? ['disableExpiry', true] : ['expiry', new Date(expiry).toISOString()];
      // 0.29 reads the query and 0.30 the body. Each expires the node at once if it finds nothing there.
      const path = `${api`/node/${nodeId}/expire`}?${name}=${encodeURIComponent(value)}`;
      const { node } = await call({ method: 'POST', path, body: { [name]: value } }, nodeReply);
      return proofOf(node, { expiry: toMoment(node.expiry) });
    },

    async moveNode(nodeId, owner) {
      const current = await release();
      if (!abilitiesOf(current).moveNodes) throw new Error(t.failure.cannotMove);
      await confirmUser(owner);
      const query = current.newest <= 23 ? `?user=${encodeURIComponent(owner.name)}` : '';
      const user = current.newest <= 25 ? owner.name : owner.id;
      // Looked up by name, an empty one matches every user.
      if (!user) throw new Error(t.failure.unaddressable(user));
      const { node } = await call(
        { method: 'POST', path: api`/node/${nodeId}/user` + query, body: { user } },
        nodeReply,
      );
      return proofOf(node, { userId: node.user?.id ?? null });
    },

    async deleteNode(nodeId) {
      await call({ method: 'DELETE', path: api`/node/${nodeId}` }, anyObjectReply);
      return { nodeId, fields: null };
    },

    async setRouteApproval(nodeId, prefixes, approved) {
      const write = abilitiesOf(await release()).routesInNodes ? replaceApprovedSet : switchRouteRow;
      return write(nodeId, prefixes, approved);
    },
  };
}
