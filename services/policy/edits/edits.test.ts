import * as fc from 'fast-check';
import { parse } from 'jsonc-parser';
import { generatedPolicy, notesIn } from '@/tests/support/generatedPolicies';
import { openPolicy } from '@/services/policy/text/document';
import { addRule, defineHost, deleteRule, setNamedList, swapRuleWithNext, updateRule } from './edits';
import { slotOf } from '@/services/policy/text/slots';
import { fieldOf } from '@/services/policy/text/tree';

const NEW = { src: ['group:dev'], dst: ['tag:web:5432'] };
const holds = (check) =>
  fc.assert(fc.property(generatedPolicy(28), fc.nat(), check), { seed: 7, numRuns: 300 });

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
      expect(deleteRule(added, rules.length)).toBe(text);
    }));

  test('deleting a rule takes nothing but the rule and its own comments', () =>
    holds((text, pick) => {
      const { rules, rest } = meaning(text);
      const index = pick % rules.length;
      const { headingStart, start, lineEnd, end } = slotOf(
        text,
        fieldOf(openPolicy(text).root, 'acls'),
        index,
      );
      const own = notesIn(text.slice(headingStart ?? start, lineEnd?.start ?? end));
      const after = deleteRule(text, index);
      expect(meaning(after)).toEqual({ rules: rules.toSpliced(index, 1), rest });
      expect(notesIn(after)).toEqual(
        expect.arrayContaining(notesIn(text).filter((note) => !own.includes(note))),
      );
    }));

  test('reordering swaps two rules and keeps every comment', () =>
    holds((text, pick) => {
      const { rules, rest } = meaning(text);
      fc.pre(rules.length > 1);
      const index = pick % (rules.length - 1);
      const after = swapRuleWithNext(text, index);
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
      expect(updateRule(text, index, { src, dst })).toBe(text);
      const after = updateRule(text, index, { src: ['cy@'], dst: [...dst, 'nas:7'] });
      const ends =
        'Src' in rules[index]
          ? { Src: ['cy@'], Dst: [...dst, 'nas:7'] }
          : { src: ['cy@'], dst: [...dst, 'nas:7'] };
      expect(meaning(after)).toEqual({ rules: rules.with(index, { ...rules[index], ...ends }), rest });
      expect(notesIn(after)).toEqual(notesIn(text));
    }));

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
  expect(swapRuleWithNext(COMMENTED, 0)).toBe(
    `{"acls": [\n\t// Section\n\n\t// Two\n\t${rule(2)}, // second\n\t// One\n\t${rule(1)} // first\n]}`,
  );
  expect(deleteRule(COMMENTED, 0)).toBe(`{"acls": [\n\t// Section\n\n\t// Two\n\t${rule(2)} // second\n]}`);
  expect(deleteRule(COMMENTED, 1)).toBe(`{"acls": [\n\t// Section\n\n\t// One\n\t${rule(1)} // first\n]}`);
  expect(addRule(COMMENTED, { src: ['*'], dst: ['*:3'] })).toContain(
    `${rule(2)}, // second\n\t${rule(3)}\n]}`,
  );
  expect(swapRuleWithNext(`{"acls": [/* a */ ${rule(1)}, /* b */ ${rule(2)}]}`, 0)).toMatch(
    /\/\* b \*\/ \{[^}]*:2"[^]*\/\* a \*\/ \{[^}]*:1"/,
  );
});

test('deleting the last rule keeps the key, which would otherwise open the network', () => {
  expect(deleteRule(`{"acls": [${rule(1)}]}`, 0)).toBe('{"acls": []}');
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
