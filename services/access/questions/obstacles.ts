import { permitsTouching, type AccessModel } from '@/services/access/model/model';
import type { Permit } from '@/services/access/model/permits';
import { BOTH_FAMILIES } from '@/services/access/sets/addresses';
import { flowsOverlap, reversed, sourcesLeft, type Flow } from '@/services/access/sets/flows';
import {
  intersect,
  isEmpty,
  NO_POINTS,
  sizeOf,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { trafficOf } from '@/services/access/sets/traffic';
import { statusOf } from '@/services/nodes/status';
import type { Clock, Obstacle, Present } from '@/types/access';
import type { TailnetNode } from '@/types/tailnet';
import { withoutLoop, type Answer, type Inquiry } from './answer';
import { routeObstacles } from './routeObstacles';
import { SSH_PORT } from './services';

function nodeObstacles(
  { asked }: Answer,
  { points }: AccessModel,
  { now, isStale, live }: Present,
): Obstacle[] {
  const inState = (kind: 'expired' | 'offline', end: PointSet): Obstacle => {
    const nodes = points.nodesIn(end).filter((node) => statusOf(live(node), now) === kind);
    return { kind, nodes, isTotal: nodes.length === sizeOf(end) };
  };
  const [sources, targets] = [inState('expired', asked.from), inState('expired', asked.to)];
  const nodes = [...new Set([...sources.nodes, ...targets.nodes])];
  const expired: Obstacle = { kind: 'expired', nodes, isTotal: sources.isTotal || targets.isTotal };
  const offline = inState('offline', asked.to);
  return [...(nodes.length > 0 ? [expired] : []), ...(offline.isTotal && !isStale ? [offline] : [])];
}

/** A login gets no further than the packet filter. Gives those at one end whom it stops anywhere, and whether it stops all. */
export function sshPortFor(
  asked: Flow,
  logins: Permit[],
  end: 'from' | 'to',
  model: AccessModel,
): { stopped: PointSet; isShut: boolean } {
  const traffic = trafficOf(SSH_PORT);
  const facing = (flow: Flow): Flow => (end === 'from' ? flow : reversed(flow));
  const overPort = model.permits.filter((permit) => flowsOverlap(permit, { ...asked, traffic }));
  const results = permitsTouching(asked, logins, model).map(({ from, to }) => {
    const flow = withoutLoop(
      { ...asked, from: intersect(asked.from, from), to: intersect(asked.to, to), traffic },
      model,
    );
    // It is enough for a login that either address family gets through.
    const open = permitsTouching(flow, overPort, model).map((permit) =>
      facing({ ...permit, families: BOTH_FAMILIES }),
    );
    return {
      open,
      stopped: isEmpty(flow.to) ? NO_POINTS : sourcesLeft(facing(flow), open, model.points.speakers),
    };
  });
  return {
    stopped: union(results.map(({ stopped }) => stopped)),
    isShut: results.every(({ open }) => open.length === 0),
  };
}

function loginObstacles({ asked, permits }: Answer, model: AccessModel): Obstacle[] {
  const logins = permits.filter(({ rule }) => rule.place?.section === 'ssh');
  if (logins.length === 0) return [];
  const { stopped, isShut } = sshPortFor(asked, logins, 'from', model);
  return isEmpty(stopped) ? [] : [{ kind: 'sshPortClosed', nodes: [], isTotal: isShut }];
}

export function obstaclesTo({ answer, model, tailnet }: Inquiry, clock: Clock): Obstacle[] {
  if (answer.verdict === 'nobody') return [];
  const present: Present = {
    ...clock,
    live: ({ id }) => tailnet.nodes[model.points.ofNode(id)] as TailnetNode,
  };
  return [
    ...nodeObstacles(answer, model, present),
    ...routeObstacles(answer, model, present),
    ...loginObstacles(answer, model),
  ];
}
