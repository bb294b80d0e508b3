import * as fc from 'fast-check';
import { parse } from 'jsonc-parser';
import { mergePolicies } from './merge';

const rule = (id, port = 22) => ({ action: 'accept', src: [`user${id}@`], dst: [`host${id}:${port}`] });
const LAYOUTS = {
  'a rule to a line, with comments': ({ groups, acls }) => {
    const lines = acls.map((each) => `    // For ${each.src[0]}\r\n    ${JSON.stringify(each)},\r\n`);
    return `{\r\n  "groups": ${JSON.stringify(groups)},\r\n  "acls": [\r\n${lines.join('')}  ],\r\n}\r\n`;
  },
  'a value to a line': (policy) => JSON.stringify(policy, null, 2),
  'one line': (policy) => JSON.stringify(policy),
};

describe.each(Object.entries(LAYOUTS))('in a policy with %s', (_, write) => {
  const textOf = (acls, members = ['ana@']) => write({ groups: { 'group:dev': members }, acls });
  const [a, b, c] = [rule(1), rule(2), rule(3)];
  const merge = (mine, theirs) => mergePolicies({ base: textOf([a, b, c]), mine, theirs });

  test('edits to neighbouring rules merge', () => {
    expect(merge(textOf([rule(1, 80), b, c]), textOf([a, rule(2, 443), c]))).toBe(
      textOf([rule(1, 80), rule(2, 443), c]),
    );
  });

  test('rules and members that both sides added at the end are all kept', () => {
    const merged = merge(
      textOf([a, b, c, rule(4)], ['ana@', 'bo@']),
      textOf([a, b, c, rule(5)], ['ana@', 'cy@']),
    );
    expect(merged).toBe(textOf([a, b, c, rule(5), rule(4)], ['ana@', 'cy@', 'bo@']));
  });

  test('the same edit on both sides is made once', () => {
    expect(merge(textOf([a, c, rule(4)]), textOf([a, c, rule(4)]))).toBe(textOf([a, c, rule(4)]));
  });

  test.each([
    ['one port changed twice', rule(2, 80), rule(2, 443)],
    ['the two ends of one rule', { ...b, src: ['user2@', 'bo@'] }, rule(2, 443)],
    ['an edit and a deletion', rule(2, 80), []],
  ])('%s overlap', (_, mine, theirs) => {
    expect(merge(textOf([a, mine, c].flat()), textOf([a, theirs, c].flat()))).toBeNull();
  });

  test('a rule that one side deleted does not come back because the other edited and moved it', () => {
    const [d, e] = [rule(4), rule(5)];
    const [base, deleted] = [textOf([a, b, c, d, e]), textOf([a, c, d, e])];
    const moved = textOf([a, c, d, rule(2, 80), e]);
    expect(mergePolicies({ base, mine: moved, theirs: deleted })).toBeNull();
    expect(mergePolicies({ base, mine: deleted, theirs: moved })).toBeNull();
  });

  test('edits to different rules always merge, into exactly the edits of both sides', () => {
    const fate = fc.tuple(
      fc.constantFrom('mine', 'theirs'),
      fc.constantFrom('keep', 'keep', 'edit', 'drop', 'add'),
    );
    const samples = fc.sample(fc.array(fate, { minLength: 2, maxLength: 8 }), { seed: 5, numRuns: 200 });
    for (const fates of samples) {
      const rulesOf = (...sides) =>
        fates.flatMap(([side, act], id) => {
          const outcomes = {
            keep: [rule(id)],
            edit: [rule(id, 80)],
            drop: [],
            add: [rule(id), rule(id + 100)],
          };
          return outcomes[sides.includes(side) ? act : 'keep'];
        });
      const [base, mine, theirs] = [rulesOf(), rulesOf('mine'), rulesOf('theirs')].map((acls) =>
        textOf(acls),
      );
      const merged = mergePolicies({ base, mine, theirs });
      const sorted = (acls) => acls.map((each) => JSON.stringify(each)).sort();
      expect(sorted(parse(merged).acls)).toEqual(sorted(rulesOf('mine', 'theirs')));
    }
  });
});

test.each([
  [
    'a name that both sides define',
    '{"hosts": {}}',
    '{"hosts": {"a": "10.0.0.1"}}',
    '{"hosts": {"a": "10.0.0.2"}}',
  ],
  ['a section that both sides start', '{}', '{"acls": []}', '{"ACLs": [{}]}'],
  [
    'a list of rules that each side takes away, which together would allow all traffic',
    '{"acls": [], "hosts": {}, "groups": {}, "grants": []}',
    '{"acls": [], "hosts": {}, "groups": {}}',
    '{ "hosts": {}, "groups": {}, "grants": []}',
  ],
  ['a text that does not parse', '{\n\n}', '{\n\n', '// note\n{\n\n}'],
  ['a first policy on each side', '', '{"acls": []}', '{"hosts": {}}'],
])('%s is not merged', (_, base, mine, theirs) => expect(mergePolicies({ base, mine, theirs })).toBeNull());
