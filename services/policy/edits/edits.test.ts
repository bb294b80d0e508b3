import * as fc from 'fast-check';
import { parse, parseTree } from 'jsonc-parser';
import { openPolicy } from '@/services/policy/text/document';
import { rulesIn, ruleTitle } from '@/services/policy/text/rules';
import { generatedPolicy, notesIn } from '@/tests/support/generatedPolicies';
import { dialectOf } from '@/tests/support/headscale';
import { changeApprovedRoute, deleteAutoApproval, setApprovers } from './approvers';
import { deleteDefinition, renameDefinition } from './definitions';
import {
  addRule,
  defineHost,
  deleteRule,
  detachComment,
  setNamedList,
  swapRuleWithNext,
  updateRule,
} from './edits';
import { dropLeftovers } from './leftovers';

const NEW = { src: ['group:dev'], dst: ['tag:web:5432'] };
const at = (index, section = 'acls') => ({ section, index });
const holds = (check) =>
  fc.assert(fc.property(generatedPolicy(28), fc.nat(), check), {
    seed: 7,
    numRuns: 200,
  });

/** The policy's meaning, read independently of the editor's own model. */
function meaning(text) {
  const errors = [];
  const { acls, ACLs, ...rest } = parse(text, errors, { allowTrailingComma: true });
  expect(errors).toEqual([]);
  return { rules: acls ?? ACLs, rest };
}
const keepsLineEnds = (before, after) => expect(/(?<!\r)\n/.test(after)).toBe(!before.includes('\r\n'));

describe('on any policy', () => {
  test('adding a rule and deleting it restores the bytes', () =>
    holds((text) => {
      const { rules, rest } = meaning(text);
      const added = addRule(text, NEW);
      expect(meaning(added)).toEqual({ rules: [...rules, { action: 'accept', ...NEW }], rest });
      keepsLineEnds(text, added);
      // Only a line break can keep a comment between the last comma and the bracket with its rule.
      fc.pre(!/, \/\*[^\n/]*\*\/ \]/.test(text));
      expect(deleteRule(added, at(rules.length))).toBe(text);
    }));

  test('deleting a rule touches nothing beyond its neighbours', () =>
    holds((text, pick) => {
      const { rules, rest } = meaning(text);
      const index = pick % rules.length;
      const after = deleteRule(text, at(index));
      expect(meaning(after)).toEqual({ rules: rules.toSpliced(index, 1), rest });
      const list = parseTree(text).children.find(({ children }) => /acls/i.test(children[0].value))
        .children[1];
      const { [index - 1]: previous, [index + 1]: next } = list.children;
      expect(
        after.startsWith(text.slice(0, previous ? previous.offset + previous.length : list.offset)),
      ).toBe(true);
      expect(after.endsWith(text.slice(next?.offset ?? list.offset + list.length - 1))).toBe(true);
    }));

  test('reordering swaps two rules and keeps every comment', () =>
    holds((text, pick) => {
      const { rules, rest } = meaning(text);
      fc.pre(rules.length > 1);
      const index = pick % (rules.length - 1);
      const after = swapRuleWithNext(text, at(index));
      expect(meaning(after)).toEqual({
        rules: rules.toSpliced(index, 2, rules[index + 1], rules[index]),
        rest,
      });
      expect(notesIn(after)).toEqual(notesIn(text));
      keepsLineEnds(text, after);
    }));

  test('editing a rule keeps its other fields and every comment', () =>
    holds((text, pick) => {
      const { rules, rest } = meaning(text);
      const index = pick % rules.length;
      const { src, dst } = openPolicy(text).model.acls[index];
      expect(updateRule(text, at(index), { src, dst })).toBe(text);
      const after = updateRule(text, at(index), {
        src: src.map((_, origin) => ({ value: 'cy@', origin })),
        dst: [...dst, 'nas:7'],
      });
      const sources = src.map(() => 'cy@');
      const ends =
        'Src' in rules[index]
          ? { Src: sources, Dst: [...dst, 'nas:7'] }
          : { src: sources, dst: [...dst, 'nas:7'] };
      expect(meaning(after)).toEqual({ rules: rules.with(index, { ...rules[index], ...ends }), rest });
      expect(notesIn(after)).toEqual(notesIn(text));
    }));

  test('any comment becomes the rule’s title, and changes no meaning', () => {
    const awkward = fc.constantFrom(
      '*/',
      '/*',
      '*',
      '//',
      '\n',
      '\r',
      ' ',
      '---',
      '"a": [',
      '},',
      'SERVERS',
      'é',
      'word',
    );
    const comments = fc.array(awkward, { minLength: 1, maxLength: 5 }).map((parts) => parts.join(''));
    const letters = (words) => words.replace(/[\s*]/g, '');
    fc.assert(
      fc.property(generatedPolicy(28), fc.nat(), comments, (text, pick, comment) => {
        const place = at(pick % meaning(text).rules.length);
        const after = updateRule(text, place, { comment });
        expect(meaning(after)).toEqual(meaning(text));
        if (letters(comment)) expect(letters(ruleTitle(openPolicy(after), place))).toBe(letters(comment));
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  test('any text is stored as text', () =>
    fc.assert(
      fc.property(generatedPolicy(28), fc.string({ unit: 'binary' }), (text, name) => {
        const after = setNamedList(text, 'groups', `group:x${name}`, [name]);
        expect(openPolicy(after).model.groups.get(`group:x${name}`)).toEqual([name]);
        expect([meaning(after).rules, notesIn(after)]).toEqual([meaning(text).rules, notesIn(text)]);
      }),
      { seed: 7, numRuns: 100 },
    ));
});

const rule = (port) => `{"action": "accept", "src": ["*"], "dst": ["*:${port}"]}`;
const COMMENTED = `{"acls": [\n\t// Section\n\n\t// One\n\t${rule(1)}, // first\n\t// Two\n\t${rule(2)} // second\n]}`;

test('comments travel with their rule', () => {
  expect(swapRuleWithNext(COMMENTED, at(0))).toBe(
    `{"acls": [\n\t// Section\n\n\t// Two\n\t${rule(2)}, // second\n\t// One\n\t${rule(1)} // first\n]}`,
  );
  expect(deleteRule(COMMENTED, at(0))).toBe(
    `{"acls": [\n\t// Section\n\n\t// Two\n\t${rule(2)} // second\n]}`,
  );
  expect(deleteRule(COMMENTED, at(1))).toBe(
    `{"acls": [\n\t// Section\n\n\t// One\n\t${rule(1)} // first\n]}`,
  );
  expect(addRule(COMMENTED, { src: ['*'], dst: ['*:3'] })).toContain(
    `${rule(2)}, // second\n\t${rule(3)}\n]}`,
  );
  expect(swapRuleWithNext(`{"acls": [/* a */ ${rule(1)}, /* b */ ${rule(2)}]}`, at(0))).toMatch(
    /\/\* b \*\/ \{[^}]*:2"[^]*\/\* a \*\/ \{[^}]*:1"/,
  );
});

test('deleting the last rule keeps the key, which would otherwise open the network', () => {
  expect(deleteRule(`{"acls": [${rule(1)}]}`, at(0))).toBe('{"acls": []}');
});

test.each(['{}', '{"acls": null}', '{\n  // nothing yet\n}', '{"Groups": {"group:a": null}, "hosts": null}'])(
  'sections are made as needed in %j',
  (text) => {
    const { model } = openPolicy(
      defineHost(setNamedList(addRule(text, NEW), 'groups', 'group:a', ['ana@']), 'nas', '10.0.0.1'),
    );
    expect([model.acls.length, [...model.groups], [...model.hosts]]).toEqual([
      1,
      [['group:a', ['ana@']]],
      [['nas', '10.0.0.1']],
    ]);
  },
);

const rulesOf = (...lines) => `{"acls": [\n${lines.join('\n')}\n]}`;

test('a comment that opens a paragraph of rules is a heading, which no edit takes', () => {
  const [one, two, three] = [1, 2, 3].map((port) => `${rule(port)},`);
  const text = rulesOf('// One', one, '', '// The rest', two, three);
  expect(rulesIn(openPolicy(text), 'acls')[1]).toMatchObject({ comment: '', heading: 'The rest' });
  expect(deleteRule(text, at(1))).toBe(rulesOf('// One', one, '', '// The rest', three));
  expect(swapRuleWithNext(text, at(0))).toBe(rulesOf(two, '', '// The rest', '', '// One', one, '', three));
});

test('rules that stand apart stay so when one is added or deleted', () => {
  const spaced = (...ports) => rulesOf(ports.map((port) => `// Port ${port}\n${rule(port)},`).join('\n\n'));
  expect(addRule(spaced(1, 2), { src: ['*'], dst: ['*:3'], comment: 'Port 3' })).toBe(spaced(1, 2, 3));
  expect(deleteRule(spaced(1, 2, 3), at(1))).toBe(spaced(1, 3));
});

test('a comment that the admin keeps does not become the next rule’s title', () => {
  const text = rulesOf('// Servers', `${rule(1)},`, rule(2));
  expect(deleteRule(detachComment(text, at(0)), at(0))).toBe(rulesOf('// Servers', '', rule(2)));
});

test('a member leaves a comment that is about a whole line, and what a rename has paused', () => {
  const group = (members) => `{"groups": {"group:a": [\n${members}\n]}}`;
  const without = (members, ...kept) => setNamedList(group(members), 'groups', 'group:a', kept);
  expect(without('"a@", "b@", // both', 'a@')).toBe(group('"a@", // both'));
  const paused = '/* paused for a rename of x to y: "x@", */';
  expect(without(`${paused} "a@",\n"b@"`, 'b@')).toContain(paused);
});

test('a new line ends as its neighbour does', () => {
  const mixed = `{\r\n"acls": [\n${rule(1)}\n]}`;
  expect(addRule(mixed, { src: ['*'], dst: ['*:2'] })).toBe(`{\r\n"acls": [\n${rule(1)},\n${rule(2)}\n]}`);
});

test('a protocol is set, changed and cleared, and a number stays a number until then', () => {
  const text = (proto) => `{"acls": [{"src": ["*"], "dst": ["*:*"]${proto ? `, "proto": ${proto}` : ''}}]}`;
  expect(updateRule(text(), at(0), { proto: 'udp' })).toBe(text('"udp"'));
  expect(updateRule(text(17), at(0), { proto: '17' })).toBe(text(17));
  expect(updateRule(text(17), at(0), { proto: 'tcp' })).toBe(text('"tcp"'));
  expect(updateRule(text(17), at(0), { proto: '' })).toBe(text());
});

test('SSH rules, grants and auto-approvers are written with their own fields', () => {
  const ends = { src: ['a@'], dst: ['tag:b'] };
  const everything = { ...ends, action: 'check', users: ['root'], checkPeriod: '12h', ip: ['443'] };
  const withRules = addRule(addRule('{}', everything, 'ssh'), everything, 'grants');
  const text = setApprovers(setApprovers(withRules, '10.0.0.0/8', ['a@']), 'exitNode', ['tag:b']);
  expect(JSON.parse(changeApprovedRoute(text, '10.0.0.0/8', '10.1.0.0/16'))).toEqual({
    ssh: [{ ...ends, action: 'check', users: ['root'], checkPeriod: '12h' }],
    grants: [{ ...ends, ip: ['443'] }],
    autoApprovers: { routes: { '10.1.0.0/16': ['a@'] }, exitNode: ['tag:b'] },
  });
});

const SAVED = [
  '{}',
  '{\n}\n',
  '{"acls": null}',
  '{"acls": []}',
  '{\r\n\t"hosts": {"a": "10.0.0.1"} // one\r\n}',
];

test.each(SAVED)('adding to %j and deleting it again leaves no empty section behind', (saved) => {
  const group = { section: 'groups', name: 'group:a' };
  const roundTrips = [
    [addRule(saved, NEW), (text) => deleteRule(text, at(0))],
    [addRule(saved, NEW, 'grants'), (text) => deleteRule(text, at(0, 'grants'))],
    [setNamedList(saved, 'groups', 'group:a', []), (text) => deleteDefinition(text, group, dialectOf(28))],
    [setApprovers(saved, '10.0.0.0/8', ['a@']), (text) => deleteAutoApproval(text, '10.0.0.0/8')],
  ];
  for (const [added, remove] of roundTrips) expect(dropLeftovers(added, remove(added), saved)).toBe(saved);
});

test.each(['', `{"acls": [${rule(1)}]}`, '{"grants": []}', '{"acls": null, "grants": []}'])(
  'deleting the only rule of %j never opens the network',
  (saved) => {
    const draft = `{"acls": [${rule(1)}]}`;
    expect(dropLeftovers(draft, deleteRule(draft, at(0)), saved)).toBe('{"acls": []}');
  },
);

test('a deleted tag leaves every list, and takes along the rules that would be left one-sided or wider', () => {
  const text = JSON.stringify({
    tagOwners: { 'tag:a': [], 'tag:ab': ['tag:a', 'ana@'] },
    acls: [
      { src: ['*'], dst: ['tag:a:22'] },
      { src: ['tag:a', 'ana@'], dst: ['tag:ab:22'] },
    ],
    grants: [{ src: ['*'], dst: ['10.0.0.0/8'], ip: ['*'], via: [' tag:a'] }],
  });
  expect(JSON.parse(deleteDefinition(text, { section: 'tagOwners', name: 'tag:a' }, dialectOf(29)))).toEqual({
    tagOwners: { 'tag:ab': ['ana@'] },
    acls: [{ src: ['ana@'], dst: ['tag:ab:22'] }],
    grants: [],
  });
});

test('renaming a host on 0.23 leaves a member, an owner and a login of that name alone', () => {
  const policy = (host) => `{"groups": {"group:a": ["nas"]}, "tagOwners": {"tag:a": ["nas"]}, // nas
    "hosts": {"${host}": "10.0.0.1"}, "ssh": [{"src": ["${host}"], "users": ["nas"]}]}`;
  expect(renameDefinition(policy('nas'), { section: 'hosts', name: 'nas' }, 'store', dialectOf(23))).toBe(
    policy('store'),
  );
});
