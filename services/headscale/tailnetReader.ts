import type { Release } from '@/types/server';
import type { TailnetNode, TailnetUser } from '@/types/tailnet';
import type { HeadscaleClient } from './HeadscaleClient';
import type { Unread } from './http';
import { fitsShapes, inferRelease, rangeFromShapes, reportedRelease } from './identify';
import { abilitiesOf } from './releases';
import {
  nodesReply,
  routesReply,
  toNodes,
  toUser,
  usersReply,
  withoutSecrets,
  type WireNode,
  type WireRoute,
  type WireUser,
} from './replies';
import { api, type Transport } from './transport';
import { keepUnchanged } from './unchanged';

/** A list as it was last decoded. */
interface Decoded<Wire, Item> {
  /** The text of the replies that it came from. */
  source: string | null;
  /** Shows the release's shape. */
  first: Wire | undefined;
  items: Item[];
}

interface TailnetReader extends Pick<HeadscaleClient, 'readTailnet'> {
  release: () => Promise<Release>;
  /** The `Date` header can be a proxy's, whose clock may be behind the one that set an expiry. */
  noteServerTime: (time: number) => void;
}

/** The header is cut to the second. Its end is taken, so that a node expired within it reads as expired. */
const serverTimeFrom = (date: string | undefined): number => (Date.parse(date ?? '') || Date.now()) + 1000;

/** `lastKnown` saves a round trip on the first refresh; replies that contradict it overrule it. */
export function tailnetReader(call: Transport, lastKnown?: Release): TailnetReader {
  let known = lastKnown;
  let latestServerTime = 0;
  let lastUsers: Decoded<WireUser, TailnetUser> | undefined;
  let lastNodes: Decoded<WireNode, TailnetNode> | undefined;

  const readTailnet: HeadscaleClient['readTailnet'] = async ({ identify = false, signal, shown } = {}) => {
    const listRoutes = (): Promise<Unread<{ routes: WireRoute[] }>> =>
      call.unread({ path: api`/routes`, signal }, routesReply);
    const expected = known;
    const [nodeList, userList, reported, earlyRoutes] = await Promise.all([
      call.unread({ path: api`/node`, signal }, nodesReply),
      call.unread({ path: api`/user`, signal }, usersReply),
      identify || !expected ? reportedRelease(call, signal) : undefined,
      // Its failure matters only if the server turns out to still have this resource.
      expected && !abilitiesOf(expected).routesInNodes
        ? listRoutes().catch((error: Error) => error)
        : undefined,
    ]);

    // Where routes are listed apart, a node's pre-auth key also names its owner by what the users' list says.
    const listedApart =
      earlyRoutes && !(earlyRoutes instanceof Error) ? earlyRoutes.body + userList.body : '';
    const nodesSource = withoutSecrets(nodeList.body + listedApart);
    const sameUsers = lastUsers?.source === userList.body ? lastUsers : undefined;
    const sameNodes = lastNodes?.source === nodesSource ? lastNodes : undefined;
    const wireUsers = sameUsers ? [] : userList.read().users;
    const wireNodes = sameNodes ? [] : nodeList.read().nodes;

    const shapes = rangeFromShapes(sameNodes?.first ?? wireNodes[0], sameUsers?.first ?? wireUsers[0]);
    let release = expected;
    if (!release || identify || !fitsShapes(release, shapes)) {
      const claimed = reported === undefined ? await reportedRelease(call, signal) : reported;
      release = claimed && fitsShapes(claimed, shapes) ? claimed : await inferRelease(call, shapes, signal);
    }

    const routeList = abilitiesOf(release).routesInNodes ? undefined : (earlyRoutes ?? (await listRoutes()));
    if (routeList instanceof Error) throw routeList;
    const users = sameUsers ?? {
      source: userList.body,
      first: wireUsers[0],
      items: keepUnchanged(shown?.()?.users, wireUsers.map(toUser)),
    };
    const nodes = sameNodes ?? {
      // Routes that came late are not in that text.
      source: routeList === earlyRoutes ? nodesSource : null,
      first: wireNodes[0],
      items: keepUnchanged(shown?.()?.nodes, toNodes(wireNodes, routeList?.read().routes ?? [], users.items)),
    };
    [known, lastUsers, lastNodes] = [release, users, nodes];
    const serverTime = Math.max(serverTimeFrom(nodeList.date), latestServerTime + 1);
    return {
      release,
      tailnet: { nodes: nodes.items, users: users.items, fetchedAt: Date.now(), serverTime },
    };
  };

  return {
    readTailnet,
    release: async () => known ?? (await readTailnet()).release,
    noteServerTime: (time) => (latestServerTime = time),
  };
}
