import type { Node } from 'jsonc-parser';
import { t } from '@/localization';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { NAMED_SECTIONS, type Definition, type PolicyModel, type PolicyProblem } from '@/types/policy';
import { isAddress, kindOf } from '@/services/policy/names/aliases';
import { parsePolicy, type ParsedPolicy, type PolicyDocument } from '@/services/policy/text/document';
import { mentionsIn, type Section } from '@/services/policy/names/mentions';
import { arePortsValid } from '@/services/policy/names/ports';
import { fieldId, fieldOf, itemsOf, membersOf, textOf } from '@/services/policy/text/tree';

/** Names under these are the admin's own and case-sensitive; other keys are field names. */
const NAME_MAPS = new Set(['groups', 'tagowners', 'hosts', 'routes', 'app']);

function duplicateKeys(node: Node, holdsNames = false): PolicyProblem[] {
  if (node.type === 'array')
    return itemsOf(node).flatMap((item) => (item.children ? duplicateKeys(item) : []));
  const seen = new Set<string>();
  return membersOf(node).flatMap(({ key, property, value }) => {
    const id = holdsNames ? key : fieldId(key);
    const own = seen.has(id) ? [{ message: t.policyProblem.duplicateKey(key), offset: property.offset }] : [];
    seen.add(id);
    return [...own, ...duplicateKeys(value, !holdsNames && NAME_MAPS.has(id))];
  });
}

/** Values of the wrong type in the sections that the visual editor shows. */
function shapeProblems({ root }: PolicyDocument): PolicyProblem[] {
  const problems: PolicyProblem[] = [];
  const expect = (node: Node | undefined, type: 'object' | 'array' | 'string', what: string): void => {
    if (!node || node.type === type || (node.type === 'null' && node.parent?.type === 'property')) return;
    problems.push({ message: t.policyProblem.wrongType[type](what), offset: node.offset });
  };
  const expectList = (node: Node | undefined, what: string): void => {
    expect(node, 'array', what);
    for (const item of itemsOf(node)) expect(item, 'string', t.policyProblem.itemOf(what));
  };

  for (const name of NAMED_SECTIONS) {
    const section = fieldOf(root, name);
    expect(section, 'object', name);
    for (const { key, value } of membersOf(section)) {
      if (name === 'hosts') expect(value, 'string', key);
      else expectList(value, key);
    }
  }
  const rules = fieldOf(root, 'acls');
  expect(rules, 'array', 'acls');
  for (const rule of itemsOf(rules)) {
    expect(rule, 'object', t.policyProblem.itemOf('acls'));
    for (const { key, value } of membersOf(rule)) if (/^(src|dst)$/i.test(key)) expectList(value, key);
  }
  return problems;
}

/** What is wrong with one name in one place, if anything. */
function aliasProblem(
  alias: string,
  section: Section,
  model: PolicyModel,
  dialect: PolicyDialect,
): Omit<PolicyProblem, 'offset'> | null {
  const undefinedIn = (where: Definition['section']): Omit<PolicyProblem, 'offset'> | null =>
    model[where].has(alias)
      ? null
      : { message: t.policyProblem.undefined[where](alias), missing: { section: where, name: alias } };

  const kind = kindOf(alias);
  if (section === 'groups' && kind !== 'user' && (kind !== 'word' || dialect.strictNames)) {
    return { message: kind === 'word' ? t.policyProblem.needsAt(alias) : t.policyProblem.usersOnly(alias) };
  }
  if (kind === 'group') return undefinedIn('groups');
  if (!dialect.strictNames) return null;
  if (kind === 'tag') return undefinedIn('tagOwners');
  if (kind !== 'word') return null;
  return section === 'tagOwners' || section === 'autoApprovers'
    ? { message: t.policyProblem.needsAt(alias) }
    : undefinedIn('hosts');
}

export const aliasProblems = (
  aliases: string[],
  section: Section,
  model: PolicyModel,
  dialect: PolicyDialect,
): Omit<PolicyProblem, 'offset'>[] =>
  aliases.flatMap((alias) => aliasProblem(alias, section, model, dialect) ?? []);

/** Releases up to 0.25 call this an empty policy, and refuse it. */
export const definesNothing = ({ groups, hosts, acls }: PolicyModel): boolean =>
  groups.size + hosts.size + acls.length === 0;

function ruleProblems({ root, model }: PolicyDocument, dialect: PolicyDialect): PolicyProblem[] {
  return itemsOf(fieldOf(root, 'acls')).flatMap((node, index) => {
    const action = model.acls[index]?.action;
    const isFine = node.type !== 'object' || action === 'accept' || (!action && dialect.actionIsOptional);
    return isFine ? [] : [{ message: t.policyProblem.badAction, offset: node.offset }];
  });
}

/** Sections that releases before 0.29 never act on. */
const NEWEST_SECTIONS = new Set(['grants', 'nodeAttrs', 'tests', 'sshTests']);

/** What this release would refuse, as far as that can be told from the text. */
export function validatePolicy(text: string, dialect: PolicyDialect): PolicyProblem[] {
  const { document, problem } = parsePolicy(text);
  if (problem) return [problem];
  const { root, model } = document;
  const problems = [
    ...(dialect.refusesDuplicateKeys ? duplicateKeys(root) : []),
    ...shapeProblems(document),
    ...ruleProblems(document, dialect),
  ];
  for (const { alias, ports, section, under, node } of mentionsIn(document)) {
    if (NEWEST_SECTIONS.has(section) && !dialect.hasGrants) continue;
    const hasBadPorts =
      section === 'acls' && under === 'dst' && !arePortsValid(ports.slice(1), dialect.acceptsPortZero);
    const found = hasBadPorts
      ? { message: t.policyProblem.badPorts(alias + ports) }
      : aliasProblem(alias, section, model, dialect);
    if (found) problems.push({ ...found, offset: node.offset });
  }
  for (const { key, value } of membersOf(fieldOf(root, 'hosts'))) {
    if (!isAddress(textOf(value)))
      problems.push({ message: t.policyProblem.badHost(key), offset: value.offset });
  }
  if (dialect.refusesEmptyPolicy && definesNothing(model)) {
    problems.push({ message: t.policyProblem.definesNothing, offset: root.offset });
  }
  return problems.sort((a, b) => a.offset - b.offset);
}

/** The server accepted `baseText`, so an oddity that is already in it must not stand in the way of a save. */
export function problemsIntroduced(baseText: string, text: string, dialect: PolicyDialect): PolicyProblem[] {
  // Older releases take port 0, which allows nothing: it may stay, but not be added.
  const strict = { ...dialect, acceptsPortZero: false };
  const problems = validatePolicy(text, strict);
  if (problems.length === 0 || parsePolicy(text).problem) return problems;
  const tolerated = validatePolicy(baseText, strict).map(({ message }) => message);
  return problems.filter(({ message }) => {
    const at = tolerated.indexOf(message);
    if (at >= 0) tolerated.splice(at, 1);
    return at < 0;
  });
}

/** Like `parsePolicy`, but also refuses a policy that cards would misrepresent. */
export function parseForCards(text: string): ParsedPolicy {
  const parsed = parsePolicy(text);
  const problem =
    parsed.document && (duplicateKeys(parsed.document.root)[0] ?? shapeProblems(parsed.document)[0]);
  return problem ? { problem } : parsed;
}
