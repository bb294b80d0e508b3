import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { accessModelOf } from '@/services/access/model/model';
import { answerTo } from '@/services/access/questions/answer';
import { obstaclesTo } from '@/services/access/questions/obstacles';
import { abilitiesOf } from '@/services/headscale/releases';
import { toNodes, toUser } from '@/services/headscale/replies';
import { protocolNumber } from './protocols';

export const readRecordings = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .map((name) => ({ name, ...JSON.parse(readFileSync(path.join(folder, name), 'utf8')) }));

/** What the app would know of the recorded server, which cannot tell 0.24 from 0.25. */
export function serverOf({ release, nodes, users, routes }) {
  const minor = Number(release.split('.')[1]);
  const [oldest, newest] = minor === 24 || minor === 25 ? [24, 25] : [minor, minor];
  const people = users.map(toUser);
  return {
    tailnet: { users: people, nodes: toNodes(nodes, routes ?? [], people) },
    abilities: abilitiesOf({ oldest, newest, version: release, source: 'reported' }),
  };
}

export function toQuestion([source, address, protocol, port]) {
  const services = { ping: { kind: 'ping' }, ssh: { kind: 'login', login: port } };
  return {
    from: { kind: /^\d+$/.test(source) ? 'node' : 'address', id: String(source) },
    to: { kind: 'address', id: address },
    service: services[protocol] ?? { kind: 'port', protocol: protocolNumber(protocol, address), port },
  };
}

function withServed(tailnet, served) {
  if (!served) return tailnet;
  const routesOf = ({ id, approvedRoutes }) =>
    approvedRoutes.filter((route) => route.endsWith('/0') || served.includes(`${id} ${route}`));
  return { ...tailnet, nodes: tailnet.nodes.map((node) => ({ ...node, servedRoutes: routesOf(node) })) };
}

/** Yields what the model says of each recorded answer: `agrees`, `declines` with its reason, or `differs`. */
export function* replay(recording, server = serverOf(recording)) {
  const questions = recording.questions.map(toQuestion);
  // The devices were all connected, whatever the API's flag said at the time.
  const clock = { now: 0, isStale: true };
  for (const { policy, allowed, delivered, served } of recording.cases) {
    const tailnet = withServed(server.tailnet, served);
    const model = accessModelOf({ ...server, tailnet, policy: { text: policy, unreadable: null } });
    for (const [at, question] of questions.entries()) {
      const answer = answerTo(question, model);
      const isAllowed = answer.verdict === 'allowed';
      const obstacles =
        delivered && isAllowed ? obstaclesTo({ answer, model, tailnet }, clock).map(({ kind }) => kind) : [];
      const isRight =
        answer.verdict === (allowed[at] === '1' ? 'allowed' : 'blocked') &&
        (!delivered || (isAllowed && obstacles.length === 0) === (delivered[at] === '1'));
      const outcome = answer.verdict === 'unknown' ? 'declines' : isRight ? 'agrees' : 'differs';
      yield { outcome, answer, obstacles, policy, question: recording.questions[at] };
    }
  }
}
