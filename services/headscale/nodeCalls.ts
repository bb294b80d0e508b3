import { t } from '@/localization';
import type { Release } from '@/types/server';
import type { HeadscaleClient } from './HeadscaleClient';
import { beforeWriting } from './notSent';
import { abilitiesOf } from './releases';
import { anyObjectReply, nodeReply, routesReply, toMoment } from './replies';
import { api, type Transport } from './transport';
import type { ConfirmUser } from './userCalls';

type NodeCalls = Pick<
  HeadscaleClient,
  'renameNode' | 'expireNode' | 'setNodeExpiry' | 'moveNode' | 'deleteNode' | 'setRouteApproval'
>;

export function nodeCalls(
  call: Transport,
  release: () => Promise<Release>,
  confirmUser: ConfirmUser,
  onServerTime: (time: number) => void,
): NodeCalls {
  async function replaceApprovedSet(nodeId: string, prefixes: string[], approved: boolean): Promise<void> {
    const { node } = await beforeWriting(
      call({ path: api`/node/${nodeId}`, preparesWrite: true }, nodeReply),
    );
    const others = (node.approvedRoutes ?? []).filter((prefix) => !prefixes.includes(prefix));
    const body = { routes: approved ? [...others, ...prefixes] : others };
    await call({ method: 'POST', path: api`/node/${nodeId}/approve_routes`, body }, nodeReply);
  }

  async function switchRouteRow(nodeId: string, prefixes: string[], approved: boolean): Promise<void> {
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
  }

  return {
    async renameNode(nodeId, name) {
      await call({ method: 'POST', path: api`/node/${nodeId}/rename/${name}` }, nodeReply);
    },

    async expireNode(nodeId) {
      const { node } = await call({ method: 'POST', path: api`/node/${nodeId}/expire` }, nodeReply);
      onServerTime(toMoment(node.expiry) ?? 0);
    },

    async setNodeExpiry(nodeId, expiry) {
      if (!abilitiesOf(await release()).keepsChosenExpiry) throw new Error(t.failure.cannotSetExpiry);
      const [name, value] =
        expiry === null ? ['disableExpiry', true] : ['expiry', new Date(expiry).toISOString()];
      // 0.29 reads the query and 0.30 the body. Each expires the node at once if it finds nothing there.
      const path = `${api`/node/${nodeId}/expire`}?${name}=${encodeURIComponent(value)}`;
      await call({ method: 'POST', path, body: { [name]: value } }, nodeReply);
    },

    async moveNode(nodeId, owner) {
      const current = await release();
      if (!abilitiesOf(current).moveNodes) throw new Error(t.failure.cannotMove);
      await confirmUser(owner);
      const query = current.newest <= 23 ? `?user=${encodeURIComponent(owner.name)}` : '';
      const user = current.newest <= 25 ? owner.name : owner.id;
      // Looked up by name, an empty one matches every user.
      if (!user) throw new Error(t.failure.unaddressable(user));
      await call({ method: 'POST', path: api`/node/${nodeId}/user` + query, body: { user } }, nodeReply);
    },

    async deleteNode(nodeId) {
      await call({ method: 'DELETE', path: api`/node/${nodeId}` }, anyObjectReply);
    },

    async setRouteApproval(nodeId, prefixes, approved) {
      const write = abilitiesOf(await release()).routesInNodes ? replaceApprovedSet : switchRouteRow;
      await write(nodeId, prefixes, approved);
    },
  };
}
