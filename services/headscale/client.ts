import type { Release } from '@/types/server';
import type { HeadscaleClient } from './HeadscaleClient';
import type { Endpoint } from './http';
import { fitsShapes, inferRelease, rangeFromShapes, reportedRelease } from './identify';
import { nodeCalls } from './nodeCalls';
import { policyCalls } from './policyCalls';
import { abilitiesOf } from './releases';
import { nodesReply, routesReply, toNodes, toUser, usersReply, type WireRoute } from './replies';
import { api, createTransport } from './transport';
import { userCalls } from './userCalls';

/** The header is cut to the second. Its end is taken, so that a node expired within it reads as expired. */
const serverTimeFrom = (date: string | undefined): number => (Date.parse(date ?? '') || Date.now()) + 1000;

/** `lastKnown` saves a round trip on the first refresh; replies that contradict it overrule it. */
export function createHeadscaleClient(endpoint: Endpoint, lastKnown?: Release): HeadscaleClient {
  const call = createTransport(endpoint);
  let known = lastKnown;
  // The `Date` header can be a proxy's, whose clock may be behind the one that set an expiry.
  let lastExpiredAt = 0;

  const readTailnet: HeadscaleClient['readTailnet'] = async ({ identify = false, signal } = {}) => {
    const listRoutes = async (): Promise<WireRoute[]> =>
      (await call({ path: api`/routes`, signal }, routesReply)).routes;
    const expected = known;
    let serverTime = 0;
    const [{ nodes }, { users: wireUsers }, reported, earlyRoutes] = await Promise.all([
      call(
        {
          path: api`/node`,
          signal,
          onDate: (date) => (serverTime = Math.max(serverTimeFrom(date), lastExpiredAt + 1)),
        },
        nodesReply,
      ),
      call({ path: api`/user`, signal }, usersReply),
      identify || !expected ? reportedRelease(call, signal) : undefined,
      // Its failure matters only if the server turns out to still have this resource.
      expected && !abilitiesOf(expected).routesInNodes
        ? listRoutes().catch((error: Error) => error)
        : undefined,
    ]);

    const shapes = rangeFromShapes(nodes[0], wireUsers[0]);
    let release = expected;
    if (!release || identify || !fitsShapes(release, shapes)) {
      const claimed = reported === undefined ? await reportedRelease(call, signal) : reported;
      release = claimed && fitsShapes(claimed, shapes) ? claimed : await inferRelease(call, shapes, signal);
    }

    const routes = abilitiesOf(release).routesInNodes ? [] : (earlyRoutes ?? (await listRoutes()));
    if (routes instanceof Error) throw routes;
    known = release;
    const users = wireUsers.map(toUser);
    return {
      release,
      tailnet: { nodes: toNodes(nodes, routes, users), users, fetchedAt: Date.now(), serverTime },
    };
  };

  const release = async (): Promise<Release> => known ?? (await readTailnet()).release;
  const users = userCalls(call, release);
  return {
    readTailnet,
    ...users.calls,
    ...nodeCalls(call, release, users.confirm, (time) => (lastExpiredAt = time)),
    ...policyCalls(call, release),
  };
}
