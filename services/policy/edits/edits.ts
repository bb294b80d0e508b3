import type { Node } from 'jsonc-parser';
import { t } from '@/localization';
import type { Rule } from '@/types/policy';
import { lineEndOf } from '@/services/policy/text/cleanText';
import { openPolicy } from '@/services/policy/text/document';
import {
  appendItem,
  removalEdits,
  separateNeighbours,
  swapNeighbours,
} from '@/services/policy/text/listEdits';
import { indentUnitOf } from '@/services/policy/text/slots';
import { applyEdits, replaceNode } from '@/services/policy/text/splices';
import { fieldOf, fieldsNamed, itemsOf, membersOf, textOf, textsOf } from '@/services/policy/text/tree';

// Each edit takes the policy's text and gives it back with only the bytes changed that must.

export type RuleEnds = Pick<Rule, 'src' | 'dst'>;
export type NamedListSection = 'groups' | 'tagOwners';

/** Finds a node afresh, as every edit moves the offsets. */
type Locate = (root: Node) => Node | undefined;

const quote = (value: string): string => JSON.stringify(value);
const renderList = (values: string[]): string => `[${values.map(quote).join(', ')}]`;
const locateIn = (text: string, locate: Locate): Node | undefined => locate(openPolicy(text).root);

function need(text: string, locate: Locate, type: Node['type']): Node {
  const node = locateIn(text, locate);
  if (node?.type !== type) throw new Error(t.policyProblem.unexpectedShape);
  return node;
}

/** Makes sure that a field is there and not `null`. */
function withField(text: string, parent: Locate, field: Locate, name: string, empty: string): string {
  const node = locateIn(text, field);
  if (node) return node.type === 'null' ? applyEdits(text, [replaceNode(node, empty)]) : text;
  return appendItem(text, need(text, parent, 'object'), () => `${quote(name)}: ${empty}`, true);
}

const section =
  (name: string): Locate =>
  (root) =>
    fieldOf(root, name);

const withSection = (text: string, name: string, empty: string): string =>
  withField(text, (root) => root, section(name), name, empty);

/** Removes what is not wanted and appends what is new, so that kept items stay as they are written. */
function setList(text: string, locate: Locate, wanted: string[]): string {
  const present = new Set(textsOf(need(text, locate, 'array')));
  const added = [...new Set(wanted)].filter((value) => !present.has(value));
  const grown = added.reduce(
    (next, value) => appendItem(next, need(next, locate, 'array'), () => quote(value), false),
    text,
  );
  const list = need(grown, locate, 'array');
  const doomed = new Set(itemsOf(list).filter((item) => !wanted.includes(textOf(item))));
  return applyEdits(grown, removalEdits(grown, list, doomed, true));
}

const entryOf =
  (name: string, key: string): Locate =>
  (root) =>
    fieldsNamed(root, name)
      .flatMap(({ value }) => membersOf(value))
      .findLast((member) => member.key === key)?.value;

/** Sets a group's members or a tag's owners, and defines it if it is new. */
export function setNamedList(text: string, name: NamedListSection, key: string, values: string[]): string {
  const entry = entryOf(name, key);
  return setList(withField(withSection(text, name, '{}'), section(name), entry, key, '[]'), entry, values);
}

export function defineHost(text: string, name: string, address: string): string {
  const entry = entryOf('hosts', name);
  const defined = withField(withSection(text, 'hosts', '{}'), section('hosts'), entry, name, '""');
  return applyEdits(defined, [replaceNode(need(defined, entry, 'string'), quote(address))]);
}

export function addRule(text: string, { src, dst }: RuleEnds): string {
  const ready = withSection(text, 'acls', '[]');
  const list = need(ready, section('acls'), 'array');
  const last = itemsOf(list).at(-1);
  const spansLines = last !== undefined && ready.slice(last.offset, last.offset + last.length).includes('\n');
  const fields = ['"action": "accept"', `"src": ${renderList(src)}`, `"dst": ${renderList(dst)}`];
  const eol = lineEndOf(ready);
  const render = (indent: string): string =>
    spansLines
      ? `{${fields.map((field) => eol + indent + indentUnitOf(ready) + field).join(',')}${eol}${indent}}`
      : `{${fields.join(', ')}}`;
  return appendItem(ready, list, render, true);
}

const ruleAt =
  (index: number): Locate =>
  (root) =>
    itemsOf(fieldOf(root, 'acls'))[index];

export function updateRule(text: string, index: number, ends: RuleEnds): string {
  return (['src', 'dst'] as const).reduce((next, name) => {
    const field: Locate = (root) => fieldOf(ruleAt(index)(root), name);
    return setList(withField(next, ruleAt(index), field, name, '[]'), field, ends[name]);
  }, text);
}

/** The `acls` key stays when its last rule goes: without it, 0.27 and later allow all traffic. */
export function deleteRule(text: string, index: number): string {
  const doomed = new Set([need(text, ruleAt(index), 'object')]);
  return applyEdits(text, removalEdits(text, need(text, section('acls'), 'array'), doomed, false));
}

export function swapRuleWithNext(text: string, index: number): string {
  const separated = separateNeighbours(text, need(text, section('acls'), 'array'), index);
  return swapNeighbours(separated, need(separated, section('acls'), 'array'), index);
}

/** Allows what a server with no policy allows, so that saving it cuts nobody off. */
export const starterPolicy = (): string => addRule('{\n}\n', { src: ['*'], dst: ['*:*'] });
