import pLimit from 'p-limit';
import { t } from '@/localization';
import type { Release } from '@/types/server';
import type { Proof, TailnetUser } from '@/types/tailnet';
import { reasonOf } from './errors';
import type { HeadscaleClient } from './HeadscaleClient';
import { beforeWriting } from './notSent';
import { abilitiesOf } from './releases';
import {
  anyObjectReply,
  nodeReply,
  nodesReply,
  toMoment,
  toUser,
  userReply,
  usersReply,
  type WireUser,
} from './replies';
import { api, type Transport } from './transport';

type UserCalls = Pick<
  HeadscaleClient,
  'readUsers' | 'createUser' | 'renameUser' | 'deleteUser' | 'deleteUserNamed' | 'findHiddenNodes'
>;

/** Rereads the user, who must still be who the admin saw, and gives what addresses them in a path. */
export type ConfirmUser = (user: TailnetUser) => Promise<string>;

const PARALLEL_LOOKUPS = 4;

// 0.23 takes a name where later releases take an id, and the wrong one can hit another user.
// So the style comes from the reply just read.
const addressOf = ({ id, name, displayName }: WireUser): string =>
  displayName === undefined ? (name ?? '') : id;

const proofOf = ({ user }: { user: WireUser }): Proof => ({ userId: user.id, user: toUser(user) });

export function userCalls(
  call: Transport,
  release: () => Promise<Release>,
): { calls: UserCalls; confirm: ConfirmUser } {
  const listUsers = async (): Promise<WireUser[]> =>
    (await beforeWriting(call({ path: api`/user`, preparesWrite: true }, usersReply))).users;

  const confirm: ConfirmUser = async ({ id, name, createdAt }) => {
    const current = (await listUsers()).find((user) => user.id === id);
    const isSame =
      current &&
      (current.name ?? '') === name &&
      (createdAt === null || toMoment(current.createdAt) === createdAt);
    if (!isSame) throw new Error(t.failure.userChanged);
    return addressOf(current);
  };

  const calls: UserCalls = {
    readUsers: async () => (await listUsers()).map(toUser),

    async createUser({ name, displayName, email }) {
      const body = { name, ...(displayName && { displayName }), ...(email && { email }) };
      return proofOf(await call({ method: 'POST', path: api`/user`, body }, userReply));
    },

    async renameUser(user, name) {
      const path = api`/user/${await confirm(user)}/rename/${name}`;
      return proofOf(await call({ method: 'POST', path }, userReply));
    },

    async deleteUser(user) {
      await call({ method: 'DELETE', path: api`/user/${await confirm(user)}` }, anyObjectReply);
      return { userId: user.id, user: null };
    },

    async deleteUserNamed(name) {
      const user = (await listUsers()).find((each) => each.name === name && !each.provider);
      if (!user) return undefined;
      await call({ method: 'DELETE', path: api`/user/${addressOf(user)}` }, anyObjectReply);
      return { userId: user.id, user: null };
    },

    async findHiddenNodes(user, { nodes, users }) {
      const tagged = nodes.filter((node) => node.userId === null).map((node) => node.id);
      if (tagged.length === 0 || !abilitiesOf(await release()).taggedNodesBlockDelete) return [];

      // The filter takes a name, and an OIDC user's listed name may not be the stored one.
      const namesOneUser =
        !user.provider && user.name && users.filter(({ name }) => name === user.name).length === 1;
      if (namesOneUser) {
        const owned = await call({ path: `${api`/node`}?user=${encodeURIComponent(user.name)}` }, nodesReply);
        const ownedIds = new Set(owned.nodes.map((node) => node.id));
        return tagged.filter((id) => ownedIds.has(id));
      }
      const creators = await pLimit(PARALLEL_LOOKUPS).map(tagged, (id) =>
        call({ path: api`/node/${id}` }, nodeReply).then(
          ({ node }) => node.user?.id,
          (error: unknown) => (reasonOf(error) === 'node not found' ? undefined : Promise.reject(error)),
        ),
      );
      return tagged.filter((_, index) => creators[index] === user.id);
    },
  };
  return { calls, confirm };
}
