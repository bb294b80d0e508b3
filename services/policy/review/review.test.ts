import * as fc from 'fast-check';
import { dialectOf } from '@/tests/support/headscale';
import { lineDiff } from './lineDiff';
import { summariseChange } from './summary';
import { blocksOf, headlineOf } from './wording';

const rule = (src, dst, extra = {}) => ({ action: 'accept', src: [src], dst: [dst], ...extra });
const policy = (acls, rest = {}) => JSON.stringify({ acls, ...rest });
const told = (before, after, minor = 29) =>
  blocksOf(summariseChange(before, after, dialectOf(minor))).map(({ title, lines }) =>
    [title, ...lines.flatMap(({ text, notes }) => [text, ...notes])].join(' | '),
  );

test('of two rules with one source, the one that was deleted is named', () => {
  const before = policy([rule('group:dev', 'web:80'), rule('group:dev', 'db:5432')]);
  expect(told(before, policy([rule('group:dev', 'db:5433')]))).toEqual([
    '1 rule removed | group:dev → web:80',
    '1 rule changed | group:dev → db:5433 | was group:dev → db:5432',
  ]);
});

test('a rule that is edited and moved shows both', () => {
  const [a, b, c] = ['a@', 'b@', 'c@'].map((name) => rule(name, `${name}:1`));
  expect(told(policy([a, b, c]), policy([{ ...c, proto: 'udp' }, a, b]))).toEqual([
    '1 rule changed | c@ → c@:1 (udp) | was c@ → c@:1',
    'Rules reordered | c@ → c@:1 (udp) | moved from place 3 to 1',
  ]);
});

test('members, tags, hosts, approvers, SSH rules, grants and other sections are named', () => {
  const sections = (who, n) => ({
    groups: { 'group:dev': ['ana@', who], [`group:g${n}`]: [] },
    tagOwners: { 'tag:db': [who] },
    hosts: { nas: `10.0.0.${n}` },
    autoApprovers: { exitNode: [who] },
    ssh: [rule('group:dev', 'tag:db', { users: [`user${n}`] })],
    grants: [{ src: ['*'], dst: ['tag:db'], ip: ['22'], app: { 'a.test/cap': [{ n }] } }],
    nodeAttrs: [{ target: [who] }],
  });
  const [before, after] = [policy([], sections('bo@', 1)), policy([], sections('cy@', 2))];
  expect(told(before, after)).toEqual([
    '1 grant changed | * → tag:db (22) | The changed lines show how.',
    '1 SSH rule changed | group:dev → tag:db (as user2) | was group:dev → tag:db (as user1)',
    '1 group added | group:g2',
    '1 group removed | group:g1',
    '1 group changed | group:dev | Added: cy@ | Removed: bo@',
    '1 tag changed | tag:db | Added: cy@ | Removed: bo@',
    '1 host changed | nas | 10.0.0.2 | was 10.0.0.1',
    '1 auto-approved route changed | Exit nodes | Added: cy@ | Removed: bo@',
  ]);
  expect(summariseChange(before, after, dialectOf(29)).otherSections).toEqual(['nodeAttrs']);
  expect(summariseChange(before, after, dialectOf(26)).otherSections).toEqual(['grants', 'nodeAttrs']);
});

test.each([
  ['{"acls": []}', '{ "acls": [] } // note', 'Only comments or layout changed'],
  ['{"acls": []}', '{}', 'All traffic allowed'],
  ['{}', policy([rule('*', '*:1')], { hosts: { nas: '10.0.0.1' } }), '1 rule added, nas added'],
])('from %s to %s is, in a line: %s', (before, after, headline) => {
  expect(headlineOf(summariseChange(before, after, dialectOf(28)))).toBe(headline);
});

test('a note called "_acls" hides no rule where the release reads it as a note', () => {
  expect(told('{}', policy([rule('*', '*:1')], { _acls: 'note' }), 26)).toEqual(['1 rule added | * → *:1']);
});

describe('the summary matches the edits that were made', () => {
  const edit = fc.tuple(
    fc.constantFrom('add', 'remove', 'port', 'source', 'target', 'move'),
    fc.nat(),
    fc.nat(),
  );
  const textOf = (rules, isTitled) => {
    const lineOf = ({ id, src, targets, port }) => {
      const dst = targets.map((target) => `${target}:${port}`);
      return `${isTitled ? `// For job ${id}\n` : ''}${JSON.stringify({ action: 'accept', src, dst })},\n`;
    };
    return `{"acls": [\n${rules.map(lineOf).join('')}]}`;
  };

  /** Plays edits on rules that carry an id. Sources and ports repeat; with titles, destinations do too. */
  function play(count, edits, isTitled) {
    let lastId = 0;
    const fresh = () => {
      const id = ++lastId;
      return { id, src: [`group:g${id % 2}`], targets: [`host${isTitled ? id % 2 : id}`], port: 22 };
    };
    const before = Array.from({ length: count }, fresh);
    const after = [...before];
    edits.forEach(([kind, from, to], step) => {
      if (kind === 'add' || after.length === 0)
        return after.splice(to % (after.length + 1), 0, { ...fresh(), src: [`new${step}@`] });
      const at = from % after.length;
      const [old] = after.splice(at, 1);
      if (kind === 'move') after.splice(to % (after.length + 1), 0, old);
      if (kind === 'port') after.splice(at, 0, { ...old, port: 1000 + step });
      if (kind === 'source') after.splice(at, 0, { ...old, src: [...old.src, `user${step}@`] });
      if (kind === 'target') after.splice(at, 0, { ...old, targets: [...old.targets, `extra${step}`] });
    });
    return { before, after };
  }

  test.each([false, true])('with titles: %s', (isTitled) =>
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 12 }), fc.array(edit, { maxLength: 6 }), (count, edits) => {
        const { before, after } = play(count, edits, isTitled);
        const { acls } = summariseChange(
          textOf(before, isTitled),
          textOf(after, isTitled),
          dialectOf(28),
        ).rules;
        const idsOf = (rules) => rules.map(({ id }) => id);
        const kept = after.filter(({ id }) => id <= count);
        const pairedIds = (pairs) =>
          pairs.map((pair) => [before[pair.before.index].id, after[pair.after.index].id]);

        expect(acls.added.map(({ index }) => after[index].id)).toEqual(
          idsOf(after).filter((id) => id > count),
        );
        expect(acls.removed.map(({ index }) => before[index].id)).toEqual(
          idsOf(before).filter((id) => !idsOf(after).includes(id)),
        );
        expect(pairedIds(acls.changed)).toEqual(
          kept.filter((each) => !before.includes(each)).map(({ id }) => [id, id]),
        );

        // Of two neighbours that swap places, either can be said to have moved.
        const moved = pairedIds(acls.moved).map(([id]) => id);
        const unmoved = idsOf(kept).filter((id) => !moved.includes(id));
        expect(unmoved).toEqual([...unmoved].sort((a, b) => a - b));
        expect(moved.length).toBeLessThanOrEqual(edits.filter(([kind]) => kind === 'move').length);
      }),
      { seed: 13, numRuns: 400 },
    ),
  );
});

test.each([
  ['', 'all all all'],
  ['{"groups": {"group:a": []}}', 'none all all'],
  ['{"acls": []}', 'none none none'],
  ['{"grants": []}', 'none all none'],
  [policy([rule('*', '*:*')]), 'all all all'],
  [policy([rule('*', '*:*', { proto: 'tcp' })]), 'listed listed listed'],
  [policy([], { grants: [{ src: ['a@'], dst: ['*'], ip: ['*'] }] }), 'none none listed'],
])('%j lets through, on 0.26, 0.27 and 0.29: %s', (text, traffic) => {
  expect(
    [26, 27, 29].map((minor) => summariseChange('', text, dialectOf(minor)).trafficAfter).join(' '),
  ).toBe(traffic);
});

describe('the line diff', () => {
  const shown = (before, after) =>
    lineDiff(before, after).map(
      ({ kind, number, followsGap, parts }) =>
        `${followsGap ? '… ' : ''}${kind} ${number} ${parts.join('|')}`,
    );

  test('shows each change with two lines around it, and the word that differs', () => {
    expect(shown('a\nb\nc\nport 22,\nd\ne\nf\ng\nh\n', 'a\nb\nc\nport 23,\nd\ne\nf\ng\nh\nnew\n')).toEqual([
      ...[
        'same 2 b||',
        'same 3 c||',
        'removed 4 port |22|,',
        'added 4 port |23|,',
        'same 5 d||',
        'same 6 e||',
      ],
      ...['… same 8 g||', 'same 9 h||', 'added 10 |new|'],
    ]);
  });

  test('finds the change in a policy that is one long line', () => {
    const [removed, added] = shown(`${'x,'.repeat(9000)}22`, `${'x,'.repeat(9000)}23`);
    expect([removed.slice(-6), added.slice(-6), added.length < 200]).toEqual(['x,|22|', 'x,|23|', true]);
  });
});
