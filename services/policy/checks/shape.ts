import type { Node } from 'jsonc-parser';
import { t } from '@/localization';
import { perObject } from '@/services/collections';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import type { ObjectShape, Shape } from '@/services/headscale/policyGrammar';
import { itemsOf, type Member } from '@/services/policy/text/tree';
import { refusal, type Report } from './inspection';
import { guesserFor } from './likelyName';
import { keyAsRead, keyNodeOf, membersAsRead } from './reading';

export type ShapeRules = Pick<
  PolicyDialect,
  'shape' | 'isUncharted' | 'ignoresFieldSeparators' | 'refusesDuplicateKeys' | 'refusesUnknownFields'
>;

const NODE_TYPES = {
  text: ['string'],
  textOrNumber: ['string', 'number'],
  boolean: ['boolean'],
  list: ['array'],
  object: ['object'],
} satisfies Record<string, Node['type'][]>;

/** Tailscale's former names for a rule's ends. */
const OLD_STYLE = new Map(Object.entries({ users: 'src', ports: 'dst' }));
const SPELLED_OUT = new Map(
  Object.entries({ rule: 'acls', source: 'src', dest: 'dst', destination: 'dst', protocol: 'proto' }),
);

const indexOf = perObject(({ fields }: ObjectShape) => {
  const names = Object.keys(fields);
  return { names: new Map(names.map((name) => [name.toLowerCase(), name])), guess: guesserFor(names) };
});

/** Values of the wrong type, keys that come twice, and fields that the release does not have. */
export function checkShape(root: Node, rules: ShapeRules, report: Report): void {
  function checkRepeats(members: Member[], idOf: (key: string) => string): Set<string> {
    const seen = new Set<string>();
    for (const member of members) {
      const id = idOf(member.key);
      if (seen.has(id)) {
        const message = t.policyProblem.duplicateKey(member.key);
        report(keyNodeOf(member), { message, isRefused: rules.refusesDuplicateKeys });
      }
      seen.add(id);
    }
    return seen;
  }

  function checkUnknownField(member: Member, shape: ObjectShape, present: Set<string>): void {
    const { key, value } = member;
    const isRefused = rules.refusesUnknownFields;
    const successor = OLD_STYLE.get(key.toLowerCase());
    const guess =
      successor ?? SPELLED_OUT.get(key.toLowerCase().replace(/s$/, '')) ?? indexOf(shape).guess(key);
    const likely = guess && guess in shape.fields && !present.has(guess) ? guess : undefined;
    const isNote = /^[#$/]/.test(key) || (!likely && (value.type === 'string' || key.startsWith('_')));
    if (isNote && !isRefused) return;
    const ignored = likely === 'acls' ? 'ignoredRules' : 'ignoredField';
    const unread = isRefused ? 'unknownField' : ignored;
    const words = successor && likely ? 'oldStyle' : unread;
    report(keyNodeOf(member), { message: t.policyProblem[words](key), isRefused, likely });
  }

  function checkFields(members: Member[], shape: ObjectShape): void {
    const { names } = indexOf(shape);
    const nameOf = (key: string): string | undefined => names.get(key) ?? names.get(keyAsRead(key, rules));
    const present = checkRepeats(members, (key) => nameOf(key) ?? key);
    for (const member of members) {
      const name = nameOf(member.key);
      if (name === undefined && !(shape.takesNotes && member.key.startsWith('#')))
        checkUnknownField(member, shape, present);
      check(member.value, shape.fields[name ?? ''] ?? 'anything', member.key);
    }
  }

  function checkNames(members: Member[], shape: Shape): void {
    checkRepeats(members, (key) => key);
    for (const { key, value } of members) check(value, shape, key);
  }

  function check(node: Node, shape: Shape, key: string): void {
    if (shape === 'anything') {
      for (const item of itemsOf(node)) check(item, shape, key);
      return checkNames(membersAsRead(node, rules), shape);
    }
    const kind = typeof shape === 'string' ? shape : 'list' in shape ? 'list' : 'object';
    if (node.type !== 'null' && !NODE_TYPES[kind].some((type) => type === node.type)) {
      const what = node.parent?.type === 'array' ? t.policyProblem.itemOf(key) : key;
      return report(node, refusal(t.policyProblem.wrongType[kind](what)));
    }
    if (typeof shape === 'string') return;
    if ('list' in shape) for (const item of itemsOf(node)) check(item, shape.list, key);
    else if ('names' in shape) checkNames(membersAsRead(node, rules), shape.names);
    else checkFields(membersAsRead(node, rules), shape);
  }

  check(root, rules.shape, '');
}
