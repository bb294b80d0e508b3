import { UNSET_TIME } from '@/services/fake/state';
import { primaryRouters, routesServedBy } from '@/services/fake/wire';

/** What `realDevices` offers, answered by the fake. */
export function fakeDevices({ fake }) {
  const { state } = fake;
  const ids = new Map();
  const nodeOf = (name) => state.nodes.find(({ id }) => id === ids.get(name));
  const isLive = (node) =>
    node !== undefined &&
    (node.expiry === UNSET_TIME || Date.parse(node.expiry) > Date.now() + state.clockAheadMs);

  return {
    async join(name, { user, byKey = false, ...node }) {
      const owner = state.users.find((candidate) => candidate.name === user).id;
      fake.join({ name, owner, ...node, ...((byKey || node.tags) && { preAuthKey: { owner } }) });
      ids.set(name, state.nodes.at(-1).id);
    },

    async leave(name) {
      Object.assign(nodeOf(name), { online: false, lastSeen: new Date().toISOString() });
    },

    observe: async (read) =>
      read({
        reaches: (from, to, port) =>
          [from, to].map(nodeOf).every(isLive) && fake.reaches(nodeOf(from).name, nodeOf(to).name, port),
        routesVia: (router) =>
          isLive(nodeOf(router)) ? routesServedBy(nodeOf(router), primaryRouters(state)).sort() : [],
      }),

    stop() {},
  };
}
