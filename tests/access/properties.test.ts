import { effectsOf } from '@/services/access/changes/effects';
import { accessModelOf, withPolicyText } from '@/services/access/model/model';
import { answerTo } from '@/services/access/questions/answer';
import { endOf } from '@/services/access/questions/parties';
import { reachOf } from '@/services/access/questions/reach';
import { needlessRules } from '@/services/access/ruleUse';
import { flowCovers } from '@/services/access/sets/flows';
import { covers, union } from '@/services/access/sets/pointSets';
import { trafficOf } from '@/services/access/sets/traffic';
import { describeEffect, describeEffectLine } from '@/services/access/words/lines';
import { targetOf } from '@/services/changes/targets';
import { MINORS } from '../support/headscale';
import { toQuestion } from './recordings';
import { chooser, generateTailnet, ON_THE_INTERNET, OUTSIDE, policyWriter } from './scenarios';
import { saveOf, situationOf } from './worlds';

const ROUNDS = Number(process.env.ACCESS_ROUNDS ?? 14);
const PROBES = [
  ['tcp', 22],
  ['tcp', 5432],
  ['udp', 53],
  ['gre', 0],
  ['ssh', 'root'],
  ['ssh', 'guest'],
];

function world(seed) {
  const choose = chooser(seed);
  const minor = MINORS[seed % MINORS.length];
  const writer = policyWriter(minor, choose);
  const several = (section, most) => Array.from({ length: choose.below(most) }, writer[section]);
  const write = () => ({
    ...writer.definitions(),
    acls: several('acls', 8),
    ssh: several('ssh', 3),
    ...(minor >= 29 && { grants: several('grants', 4) }),
  });
  const [layout, policy] = [generateTailnet(choose), write()];
  const situation = situationOf(minor, layout, policy);
  const addresses = situation.tailnet.nodes.flatMap(({ ipAddresses }) => ipAddresses);
  const deviceless = { kind: 'user', id: '6' };
  const questions = Array.from({ length: 200 }, () => {
    const source = choose.one([...addresses, '192.168.5.20']);
    const others = [...addresses, ...OUTSIDE, ...ON_THE_INTERNET].filter(
      (each) => each !== source && each.includes(':') === source.includes(':'),
    );
    const question = toQuestion([source, choose.one(others), ...choose.one(PROBES)]);
    return { ...question, ...[{ from: deviceless }, { to: deviceless }][choose.below(12)] };
  });
  return { choose, minor, layout, policy, write, situation, questions };
}

const WORLDS = Array.from({ length: ROUNDS }, (_, seed) => world(seed));

const isAllowed = (question, model) => answerTo(question, model).verdict === 'allowed';

function flowOf({ from, to, service }, model) {
  const [source, target] = [endOf(from, model), endOf(to, model)];
  return {
    from: source.points,
    to: target.points,
    traffic: trafficOf(service),
    families: source.families & target.families,
  };
}

const isWithinOneUser = ({ from, to }, { users, owners }) =>
  users.some((user) => covers(owners.ownPoints(user), union([from, to])));

/** Each with the situation that it leads to, built apart from the app's own foresight. */
function changesIn({ choose, minor, layout, policy, write, situation }) {
  const other = write();
  const edits = [
    other,
    { ...policy, groups: other.groups },
    { ...policy, acls: [...policy.acls.slice(1), ...other.acls.slice(0, 1)] },
  ];
  const withDevice = (name, patch) =>
    situationOf(
      minor,
      {
        ...layout,
        devices: layout.devices.map((each) => (each.name === name ? { ...each, ...patch(each) } : each)),
      },
      policy,
    );
  const node = (name) => targetOf(situation.tailnet.nodes.find(({ givenName }) => givenName === name));
  const [moved, owner] = [
    choose.one(['ada-phone', 'ben-laptop', minor < 28 ? 'runner' : 'exit']),
    choose.one(situation.tailnet.users.slice(0, 5)),
  ];
  return [
    ...edits.map((edit) => [saveOf(situation, edit), situationOf(minor, layout, edit)]),
    [{ kind: 'move', nodes: [node(moved)], moveTo: owner }, withDevice(moved, () => ({ user: owner.name }))],
    [
      { kind: 'route', node: node('gate'), prefixes: ['10.2.0.0/24'], approved: true },
      withDevice('gate', ({ approved }) => ({ approved: [...approved, '10.2.0.0/24'] })),
    ],
  ];
}

test('the difference that is shown equals the difference of the single answers', () => {
  const wrong = [];
  let changed = 0;
  for (const [seed, each] of WORLDS.entries()) {
    for (const [change, outcome] of changesIn(each)) {
      const { effects } = effectsOf(change, each.situation);
      const [before, after] = [accessModelOf(each.situation), accessModelOf(outcome)];
      for (const question of each.questions) {
        if (answerTo(question, before).verdict === 'nobody') continue;
        const [was, is] = [isAllowed(question, before), isAllowed(question, after)];
        const flow = effects[0] && flowOf(question, effects[0].model);
        const shows = (line, model) =>
          (line.isOwn
            ? flowCovers({ ...line, to: flow.to }, flow) && isWithinOneUser(flow, model)
            : flowCovers(line, flow)) && !(line.isPartial && was && is);
        const shown = new Set(
          effects
            .filter(({ lines, model }) => lines.some((line) => shows(line, model)))
            .map(({ kind }) => kind),
        );
        const expected = was === is ? '' : is ? 'gain' : 'loss';
        if (expected) changed += 1;
        if ([...shown].join() !== expected)
          wrong.push({ seed, change: change.kind, question, expected, shown });
      }
      for (const effect of effects) {
        const { tailnet } = each.situation;
        const names = [
          describeEffect(effect, tailnet).who,
          ...effect.lines.map((line) => describeEffectLine(line, effect, tailnet).title),
        ];
        if (names.includes('')) wrong.push({ seed, names });
      }
    }
  }
  expect(wrong.slice(0, 3)).toEqual([]);
  expect(changed).toBeGreaterThan(10 * ROUNDS);
});

test('rules that are split up, reordered, or needless and deleted change nobody’s access', () => {
  for (const { choose, policy, situation } of WORLDS) {
    const apart = policy.acls.flatMap((rule) =>
      rule.src.flatMap((src) => rule.dst.map((dst) => ({ ...rule, src: [src], dst: [dst] }))),
    );
    expect(
      effectsOf(saveOf(situation, { ...policy, acls: choose.shuffled(apart) }), situation).effects,
    ).toHaveLength(0);

    const doubled = [...apart, ...policy.acls];
    const needless = needlessRules(
      accessModelOf(withPolicyText(situation, JSON.stringify({ ...policy, acls: doubled }))),
    );
    const kept = doubled.filter(
      (_, index) => !needless.some(({ rule }) => rule.section === 'acls' && rule.index === index),
    );
    expect(effectsOf(saveOf(situation, { ...policy, acls: kept }), situation).effects).toHaveLength(0);
  }
});

test('every rule that an answer names gives that answer alone, and no other rule does', () => {
  let explained = 0;
  for (const { policy, situation, questions } of WORLDS) {
    const model = accessModelOf(situation);
    const answers = questions.map((question) => answerTo(question, model));
    for (const { place } of model.policy.rules) {
      // The other rules keep their destinations, since the mere use of autogroup:self changes what a group means on 0.27.
      const mute = (section) =>
        policy[section]?.map((rule, index) =>
          section === place.section && index === place.index ? rule : { ...rule, src: [] },
        );
      const text = JSON.stringify({
        ...policy,
        acls: mute('acls'),
        ssh: mute('ssh'),
        grants: mute('grants'),
      });
      const alone = accessModelOf(withPolicyText(situation, text));
      const isNamed = answers.map(({ permits }) => permits.some(({ rule }) => rule.place === place));
      explained += isNamed.filter(Boolean).length;
      expect(questions.map((question) => isAllowed(question, alone)).join()).toBe(isNamed.join());
    }
  }
  expect(explained).toBeGreaterThan(5 * ROUNDS);
});

test('an answer about many devices, and the lists, agree with the answers about each', () => {
  const seen = new Set();
  for (const { situation } of WORLDS) {
    const model = accessModelOf(situation);
    const nodes = (...names) => situation.tailnet.nodes.filter(({ givenName }) => names.includes(givenName));
    const [ada, web] = [
      { kind: 'user', id: '1' },
      { kind: 'tag', id: 'tag:web' },
    ];
    const adas = situation.tailnet.nodes.filter(({ userId, tags }) => userId === '1' && tags.length === 0);
    for (const probe of PROBES) {
      const singles = adas.flatMap(({ id }) =>
        nodes('web', 'db').map(({ ipAddresses }) => toQuestion([id, ipAddresses[0], ...probe])),
      );
      const verdicts = new Set(singles.map((question) => answerTo(question, model).verdict));
      const expected = verdicts.has('unknown') ? 'unknown' : verdicts.size > 1 ? 'partial' : [...verdicts][0];
      seen.add(expected);
      expect(answerTo({ ...singles[0], from: ada, to: web }, model).verdict).toBe(expected);
      for (const ends of [{ from: ada }, { to: web }]) {
        const isListed = (question) =>
          reachOf(ends, model).lines.some((line) => flowCovers(line, flowOf(question, model)));
        expect(singles.map(isListed)).toEqual(singles.map((question) => isAllowed(question, model)));
      }
    }
  }
  expect([...seen]).toEqual(expect.arrayContaining(['allowed', 'partial', 'blocked']));
});
