import type { Node } from 'jsonc-parser';
import { t } from '@/localization';
import { groupBy } from '@/services/collections';
import { openPolicy } from '@/services/policy/text/document';
import { appendItems, removalEdits } from '@/services/policy/text/listEdits';
import { applyEdits, replaceNode } from '@/services/policy/text/splices';
import { fieldOf, fieldsNamed, itemsOf, membersOf, textOf } from '@/services/policy/text/tree';
import type { ListEntry } from '@/types/policy';

// Each edit takes the policy's text and gives it back with only the bytes changed that must.

/** Finds a node afresh, as every edit moves the offsets. */
export type Locate = (root: Node) => Node | undefined;

/** A key of an object. It, and the objects around it, may not be written yet. */
export interface Field {
  key: string;
  owner: Field | Locate;
  locate: Locate;
}

/** A plain value stands for the first equal item that nothing else has claimed, or else for a new one. */
export type WantedList = (string | ListEntry)[];

export const entriesOf = (values: string[]): ListEntry[] =>
  values.map((value, origin) => ({ value, origin }));

export const asEntries = (wanted: WantedList): ListEntry[] =>
  wanted.map((entry) => (typeof entry === 'string' ? { value: entry } : entry));

export const quote = (value: string): string => JSON.stringify(value);

const locatorOf = (owner: Field['owner']): Locate => (typeof owner === 'function' ? owner : owner.locate);

/** A field of the policy language, which is read in any letter case. */
export const fieldIn = (owner: Field['owner'], key: string): Field => ({
  key,
  owner,
  locate: (root) => fieldOf(locatorOf(owner)(root), key),
});

export const sectionNamed = (key: string): Field => fieldIn((root) => root, key);

/** A name of the admin's own, which is read exactly. Releases that accept a repeated section merge its names. */
export const nameIn = (owner: Field, key: string): Field => ({
  key,
  owner,
  locate: (root) =>
    fieldsNamed(locatorOf(owner.owner)(root), owner.key)
      .flatMap(({ value }) => membersOf(value))
      .findLast((member) => member.key === key)?.value,
});

export const find = (text: string, place: Field | Locate): Node | undefined =>
  locatorOf(place)(openPolicy(text).root);

export function need(text: string, place: Field | Locate, type: Node['type']): Node {
  const node = find(text, place);
  if (node?.type !== type) throw new Error(t.policyProblem.unexpectedShape);
  return node;
}

/** Writes the field with this value, unless it is there and not `null`. */
export function withField(text: string, field: Field, written: string): string {
  const node = find(text, field);
  if (node) return node.type === 'null' ? applyEdits(text, [replaceNode(node, written)]) : text;
  const { key, owner } = field;
  const ready = typeof owner === 'function' ? text : withField(text, owner, '{}');
  return appendItems(ready, need(ready, owner, 'object'), () => [`${quote(key)}: ${written}`], true);
}

export function removeField(text: string, field: Field): string {
  const property = find(text, field)?.parent;
  return property?.parent ? applyEdits(text, removalEdits(text, property.parent, new Set([property]))) : text;
}

export function renameField(text: string, field: Field, key: string): string {
  const written = find(text, field)?.parent?.children?.[0];
  return written && key !== field.key ? applyEdits(text, [replaceNode(written, quote(key))]) : text;
}

/** An empty value takes the field away. */
export function setText(text: string, field: Field, value: string): string {
  const node = find(text, field);
  if (textOf(node) === value) return text;
  if (value === '') return removeField(text, field);
  return node ? applyEdits(text, [replaceNode(node, quote(value))]) : withField(text, field, quote(value));
}

/** Gives each wanted entry the place of the item that it stands for, if there is one. */
function claim(items: Node[], wanted: WantedList): ListEntry[] {
  const entries = asEntries(wanted);
  const origins = new Set(entries.map(({ origin }) => origin));
  const unclaimed = [...items.keys()].filter((index) => !origins.has(index)).reverse();
  let byText: Map<string, number[]> | undefined;
  function firstEqualTo(value: string): number | undefined {
    // Until the first difference, that is the next in line.
    if (!byText && textOf(items[unclaimed.at(-1) ?? -1]) === value) return unclaimed.pop();
    byText ??= groupBy(unclaimed, (index) => textOf(items[index]));
    return byText.get(value)?.pop();
  }
  return entries.map(({ value, origin }) => ({ value, origin: origin ?? firstEqualTo(value) }));
}

/** Changes items where they stand, appends the new ones and removes the rest. */
export function setList(text: string, field: Field, wanted: WantedList): string {
  if (wanted.length === 0 && itemsOf(find(text, field)).length === 0) return text;
  const ready = withField(text, field, '[]');
  const items = itemsOf(need(ready, field, 'array'));
  const values = items.map((): string | undefined => undefined);
  const added: string[] = [];
  for (const { value, origin = Infinity } of claim(items, wanted)) {
    if (origin < items.length) values[origin] = value;
    else added.push(quote(value));
  }

  // Appended first, while the last item is still there to show the layout.
  const grown =
    added.length > 0 ? appendItems(ready, need(ready, field, 'array'), () => added, false) : ready;
  if (items.every((item, index) => values[index] === textOf(item))) return grown;

  const list = need(grown, field, 'array');
  const doomed = new Set<Node>();
  const rewrites = items.flatMap((item, index) => {
    const [current = item, value] = [itemsOf(list)[index], values[index]];
    if (value === undefined) doomed.add(current);
    return value === undefined || value === textOf(item) ? [] : replaceNode(current, quote(value));
  });
  return applyEdits(grown, [...rewrites, ...removalEdits(grown, list, doomed)]);
}
