import * as fc from 'fast-check';
import { followRule } from '@/services/policy/review/pairing';
import { openPolicy } from '@/services/policy/text/document';
import { rulesIn } from '@/services/policy/text/rules';
import { dialectOf } from '@/tests/support/headscale';
import { policyPlan, printPolicy, takeOut } from '@/tests/support/printedPolicies';
import { renameDefinition } from './definitions';
import { addRule, deleteRule, setNamedList, swapRuleWithNext, updateRule } from './edits';

const rule = (index) => ({ section: 'acls', index });
const entriesOf = ({ items }) => items.map(({ value }, origin) => ({ value, origin }));

// Each case makes one change twice: to the text through the editor, and to the plan by hand.
const CASES = {
  'changing a port'(text, { rules }, pick) {
    const index = pick(rules);
    const { dst } = rules.items[index].value;
    const target = dst.items[pick(dst)];
    target.value = target.value.replace(/[^:]*$/, '443');
    return updateRule(text, rule(index), { dst: entriesOf(dst) });
  },
  'removing a member, who may be listed twice'(text, { members }, pick) {
    const index = pick(members);
    const kept = entriesOf(members).toSpliced(index, 1);
    takeOut(members, index);
    return setNamedList(text, 'groups', 'group:dev', kept);
  },
  'adding two members'(text, { members }) {
    members.items.push({ value: 'di@' }, { value: 'ed@' });
    const values = members.items.map(({ value }) => value);
    return setNamedList(text, 'groups', 'group:dev', values);
  },
  'adding a rule with a comment'(text, { rules }) {
    const [src, dst] = [{ items: [{ value: '*' }] }, { items: [{ value: 'nas:7' }] }];
    rules.items.push({ value: { src, dst }, note: 'above', words: 'Echo' });
    return addRule(text, { src: ['*'], dst: ['nas:7'], comment: 'Echo' });
  },
  'deleting a rule'(text, { rules }, pick) {
    const index = pick(rules);
    takeOut(rules, index);
    return deleteRule(text, rule(index));
  },
  'moving a rule'(text, { rules }, pick) {
    const index = pick(rules) % (rules.items.length - 1);
    const [first, second] = rules.items.slice(index);
    rules.items.splice(
      index,
      2,
      { ...second, standing: first.standing },
      { ...first, standing: second.standing },
    );
    return swapRuleWithNext(text, rule(index));
  },
  'writing a comment'(text, { rules }, pick) {
    const index = pick(rules);
    Object.assign(rules.items[index], { note: rules.items[index].note ?? 'above', words: 'New words' });
    return updateRule(text, rule(index), { comment: 'New words' });
  },
  'clearing a comment'(text, { rules }, pick) {
    const index = pick(rules);
    rules.items[index].note = null;
    return updateRule(text, rule(index), { comment: '' });
  },
};

const holds = (check) => fc.assert(fc.property(policyPlan, fc.nat(), check), { seed: 13, numRuns: 100 });

test.each(Object.keys(CASES))('%s changes its own bytes, and each comment stays with its entry', (name) =>
  holds((original, choice) => {
    const plan = structuredClone(original);
    const edited = CASES[name](printPolicy(plan), plan, ({ items }) => choice % items.length);
    expect(edited).toBe(printPolicy(plan));
  }),
);

test('each rule is titled by its own comment, and by no other', () =>
  holds((plan) => {
    const titles = rulesIn(openPolicy(printPolicy(plan)), 'acls').map(({ comment }) => comment);
    expect(titles).toEqual(plan.rules.items.map(({ words = '' }) => words));
  }));

test.each([
  ['groups', 'group:dev', 'group:$&eng'],
  ['tagOwners', 'tag:web', 'tag:site'],
  ['hosts', 'nas', 'store'],
])('a name in %s is renamed everywhere, and no longer name with it', (section, name, to) =>
  holds((plan) => {
    const text = printPolicy(plan);
    const expected = text.replace(new RegExp(`(?<=")${name}(?=[":])`, 'g'), () => to);
    expect(renameDefinition(text, { section, name }, to, dialectOf(28))).toBe(expected);
  }),
);

test('a saved rule is found in a draft that has moved or edited it, and never mistaken for another', () => {
  const policy = (...targets) =>
    openPolicy(JSON.stringify({ acls: targets.map((target) => ({ src: ['ana@'], dst: [target] })) }));
  const [saved, draft] = [policy('a:1', 'b:1', 'c:1'), policy('c:1', 'b:2')];
  expect([0, 1, 2].map((index) => followRule(rule(index), saved, draft))).toEqual([null, rule(1), rule(0)]);
});
