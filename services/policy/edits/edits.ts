import { lineEndAt } from '@/services/policy/text/cleanText';
import { openPolicy } from '@/services/policy/text/document';
import { appendItems, removalEdits, type Layout } from '@/services/policy/text/listEdits';
import { separateNeighbours, swapNeighbours } from '@/services/policy/text/listMoves';
import { RULE_FIELDS, ruleTitle } from '@/services/policy/text/rules';
import { indentUnitOf } from '@/services/policy/text/slots';
import { applyEdits, insertAt } from '@/services/policy/text/splices';
import { endOf, itemsOf } from '@/services/policy/text/tree';
import type { RuleContent, RulePlace, RuleSection } from '@/types/policy';
import {
  asEntries,
  fieldIn,
  nameIn,
  need,
  quote,
  sectionNamed,
  setList,
  setText,
  withField,
  type WantedList,
} from './fields';
import { entryOfRule, locateRule, setRuleComment } from './ruleComments';

type NamedListSection = 'groups' | 'tagOwners';

/** What is left out stays as it is. */
type RuleChanges = {
  [Name in keyof RuleContent]?: RuleContent[Name] extends string ? string : WantedList;
};

/** Sets a group's members or a tag's owners, and defines it if it is new. */
export function setNamedList(
  text: string,
  section: NamedListSection,
  name: string,
  wanted: WantedList,
): string {
  const field = nameIn(sectionNamed(section), name);
  return setList(withField(text, field, '[]'), field, wanted);
}

export const defineHost = (text: string, name: string, address: string): string =>
  setText(text, nameIn(sectionNamed('hosts'), name), address);

function writtenFields(rule: RuleChanges, section: RuleSection): string[] {
  return RULE_FIELDS[section].flatMap((name) => {
    const wanted = rule[name] ?? '';
    if (wanted.length === 0) return [];
    if (typeof wanted === 'string') return `"${name}": ${quote(wanted)}`;
    const items = asEntries(wanted).map(({ value }) => quote(value));
    return `"${name}": [${items.join(', ')}]`;
  });
}

export function addRule(text: string, content: RuleChanges, section: RuleSection = 'acls'): string {
  const rule = { action: 'accept', ...content };
  const ready = withField(text, sectionNamed(section), '[]');
  const list = need(ready, sectionNamed(section), 'array');
  const last = itemsOf(list).at(-1);
  const spansLines = last !== undefined && ready.slice(last.offset, endOf(last)).includes('\n');
  const fields = writtenFields(rule, section);
  const render = ({ indent, lineEnd }: Layout): string[] => {
    if (!spansLines) return [`{${fields.join(', ')}}`];
    const lineStart = lineEnd + indent + indentUnitOf(ready);
    return [`{${lineStart}${fields.join(`,${lineStart}`)}${lineEnd}${indent}}`];
  };
  const place = { section, index: itemsOf(list).length };
  const added = appendItems(ready, list, render, true);
  return rule.comment ? setRuleComment(added, place, rule.comment) : added;
}

export function updateRule(text: string, place: RulePlace, changes: RuleChanges): string {
  const updated = RULE_FIELDS[place.section].reduce((next, name) => {
    const [field, value] = [fieldIn(locateRule(place), name), changes[name]];
    if (value === undefined) return next;
    return typeof value === 'string' ? setText(next, field, value) : setList(next, field, value);
  }, text);
  return changes.comment === undefined ? updated : setRuleComment(updated, place, changes.comment);
}

/** The section stays when its last rule goes: without it, 0.27 and later allow all traffic. */
export function deleteRule(text: string, place: RulePlace): string {
  const doomed = new Set([need(text, locateRule(place), 'object')]);
  return applyEdits(text, removalEdits(text, need(text, sectionNamed(place.section), 'array'), doomed));
}

/** Makes the comment above a rule a heading, which outlasts the rule. */
export function detachComment(text: string, place: RulePlace): string {
  const { above, lineStart } = entryOfRule(text, place);
  if (above.length === 0 || lineStart === null) return text;
  return applyEdits(text, [insertAt(lineStart, lineEndAt(text, lineStart))]);
}

export function swapRuleWithNext(text: string, { section, index }: RulePlace): string {
  const titlesAt = (policy: string, indices: number[]): string =>
    indices.map((at) => ruleTitle(openPolicy(policy), { section, index: at })).join('\n');
  const separated = separateNeighbours(text, need(text, sectionNamed(section), 'array'), index);
  const list = need(separated, sectionNamed(section), 'array');
  const swapped = swapNeighbours(separated, list, index, false);
  const keepsTitles = titlesAt(text, [index, index + 1]) === titlesAt(swapped, [index + 1, index]);
  return keepsTitles ? swapped : swapNeighbours(separated, list, index, true);
}

/** Allows what a server with no policy allows, so that saving it cuts nobody off. */
export const starterPolicy = (): string => addRule('{\n}\n', { src: ['*'], dst: ['*:*'] });
