import type { Node } from 'jsonc-parser';
import { t } from '@/localization';
import { perObject } from '@/services/collections';
import { cached } from '@/services/memo';
import type { RuleContent, RulePlace, RuleSection } from '@/types/policy';
import { commentsOn, entryOf, headingOf, kindOfComments, wordsOf, type Entry } from './comments';
import { toRule, type PolicyDocument } from './document';
import { isComment, piecesBetween, type Piece } from './slots';
import { endOf, fieldOf, itemsOf, membersOf, textOf, textsOf } from './tree';

export interface WrittenRule extends RuleContent {
  node: Node;
  /** A comment above it that is about more than this rule. */
  heading: string;
}

export const EMPTY_RULE: RuleContent = {
  comment: '',
  action: '',
  proto: '',
  src: [],
  dst: [],
  users: [],
  checkPeriod: '',
  ip: [],
  via: [],
};

/** The fields that the editor knows in each section, in the order in which it writes them. */
export const RULE_FIELDS: Record<RuleSection, Exclude<keyof RuleContent, 'comment'>[]> = {
  acls: ['action', 'proto', 'src', 'dst'],
  grants: ['src', 'dst', 'ip', 'via'],
  ssh: ['action', 'src', 'dst', 'users', 'checkPeriod'],
};

function openingComments(text: string, node: Node): Piece[] {
  const firstField = node.children?.[0]?.offset ?? endOf(node) - 1;
  const comments = piecesBetween(text, node.offset + 1, firstField).filter(isComment);
  // One that touches the brace is a title whatever it says.
  if (text.startsWith('{/*', node.offset)) return comments.slice(0, 1);
  return comments.slice(comments.findLastIndex((comment) => kindOfComments(text, [comment]) === 'code') + 1);
}

/** The comments that title a rule: those above it, else those before its first field, else those on its line. */
export function titleComments(text: string, node: Node, { above, leading, trailing }: Entry): Piece[] {
  if (above.length > 0) return commentsOn(above);
  return [openingComments(text, node), leading].find((comments) => comments.length > 0) ?? trailing;
}

function readRule({ text, root }: PolicyDocument, { section, index }: RulePlace): WrittenRule | undefined {
  const list = fieldOf(root, section);
  const node = itemsOf(list)[index];
  if (!list || !node) return undefined;
  const entry = entryOf(text, list, index);
  const field = (name: (typeof RULE_FIELDS)[RuleSection][number]): Node | undefined =>
    RULE_FIELDS[section].includes(name) ? fieldOf(node, name) : undefined;
  return {
    ...toRule(node),
    users: textsOf(field('users')),
    checkPeriod: textOf(field('checkPeriod')),
    ip: textsOf(field('ip')),
    via: textsOf(field('via')),
    comment: wordsOf(text, titleComments(text, node, entry)),
    heading: entry.apart.length > 0 ? headingOf(text, entry) : '',
    node,
  };
}

const readersOf = perObject((document: PolicyDocument) =>
  cached((section: RuleSection) => cached((index: number) => readRule(document, { section, index }))),
);

/** Reads one rule, so that a list pays only for the cards that it draws. */
export const ruleAt = (document: PolicyDocument, { section, index }: RulePlace): WrittenRule | undefined =>
  readersOf(document)(section)(index);

export const rulesIn = (document: PolicyDocument, section: RuleSection): WrittenRule[] =>
  itemsOf(fieldOf(document.root, section)).flatMap((_, index) => ruleAt(document, { section, index }) ?? []);

export const ruleName = ({ section, index }: RulePlace): string => t.policy.ruleName[section](index + 1);

/** The same within a sentence. */
export const ruleNoun = ({ section, index }: RulePlace): string => t.policy.ruleNoun(section, index + 1);

/** A rule's comment on one line, or "". */
export const ruleTitle = (document: PolicyDocument, place: RulePlace): string =>
  ruleAt(document, place)?.comment.replace(/\s+/g, ' ') ?? '';

/** A rule without its place in the text. */
export function contentOf({ node: _node, heading: _heading, ...content }: WrittenRule): RuleContent {
  return content;
}

export const ruleCount = ({ root }: PolicyDocument, section: RuleSection): number =>
  itemsOf(fieldOf(root, section)).length;

/** Even an empty one denies what it does not allow. With none, 0.27 and later allow all traffic. */
export const hasRuleList = ({ root }: PolicyDocument): boolean =>
  ['acls', 'grants'].some((section) => fieldOf(root, section)?.type === 'array');

/** The keys of a rule that the editor keeps, but does not show. */
export function otherFieldsOf({ node }: WrittenRule, section: RuleSection): string[] {
  const known = new Set(RULE_FIELDS[section].map((name) => fieldOf(node, name)));
  return membersOf(node).flatMap(({ key, value }) => (known.has(value) ? [] : key));
}
