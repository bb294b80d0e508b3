import { applyEdits, type Edit, type Node } from 'jsonc-parser';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { spellIdentity } from '@/services/policy/names/aliases';
import { STRING_OR_COMMENT } from '@/services/policy/text/cleanText';
import { openPolicy, type PolicyDocument } from '@/services/policy/text/document';
import { insertAt, removalEdits, replaceNode, replaceRange } from '@/services/policy/text/listEdits';
import { mentionsIn, type Mention } from '@/services/policy/names/mentions';
import { fatalReferences, referencesTo, withoutTwin } from '@/services/policy/names/references';
import { slotOf } from '@/services/policy/text/slots';
import { endOf, fieldOf, fieldsNamed, itemsOf } from '@/services/policy/text/tree';
import { definesNothing } from '@/services/policy/checks/validate';

export interface Rename {
  from: string;
  to: string;
  /** Another user also answers to `from`, and would get its access the moment this one stops. */
  shared: boolean;
}

const PAUSED = '/* paused for a rename: ';

/** What has to go for these references to go: each one, or its whole rule if that would be left one-sided. */
function nodesToWithdraw(references: Mention[]): Set<Node> {
  const named = new Set(references.map(({ node }) => node));
  const emptiedEntries = new Set<Node | undefined>();
  for (const { node, entry, under } of references) {
    const isEmptied = itemsOf(node.parent).every((item) => named.has(item));
    // A test still stands on its other list.
    const otherHalf = under === 'accept' ? 'deny' : under === 'deny' ? 'accept' : null;
    const hasOtherHalf =
      otherHalf && itemsOf(fieldOf(entry?.node, otherHalf)).some((item) => !named.has(item));
    if (entry && isEmptied && !hasOtherHalf) emptiedEntries.add(entry.node);
  }
  return new Set(
    references.map(({ node, entry }) => (entry && emptiedEntries.has(entry.node) ? entry.node : node)),
  );
}

function removeNodes(text: string, nodes: Set<Node>): Edit[] {
  const lists = new Set([...nodes].flatMap(({ parent }) => (parent?.type === 'array' ? [parent] : [])));
  return [...lists].flatMap((list) => removalEdits(text, list, nodes, true));
}

/** Takes a user out of every section. Rules only lose names, so nobody gains access; no comment is lost. */
export function removeUser(text: string, identities: string[], dialect: PolicyDialect): string {
  const references = referencesTo(openPolicy(text), identities, dialect);
  const tidy = applyEdits(text, removeNodes(text, nodesToWithdraw(references)));
  if (!dialect.refusesEmptyPolicy || !definesNothing(openPolicy(tidy).model)) return tidy;
  // These releases refuse a policy without rules, so the emptied rules stay, allowing nothing.
  return applyEdits(text, removeNodes(text, new Set(references.map(({ node }) => node))));
}

function respell({ alias, ports, section }: Mention, name: string, dialect: PolicyDialect): string {
  // 0.23 ignores what follows the @ of a group member, so that part stays as written.
  const domain = dialect.normalisesMembers && section === 'groups' ? (/@.*/s.exec(alias)?.[0] ?? '') : '';
  return JSON.stringify(spellIdentity(name, dialect) + domain + ports);
}

/** The references that must not name a missing user, even between two writes. */
function fragileReferences(
  document: PolicyDocument,
  references: Mention[],
  dialect: PolicyDialect,
): Mention[] {
  const breaksGroups =
    dialect.dropsBrokenGroups && mentionsIn(document).some(({ alias }) => alias === 'autogroup:self');
  return breaksGroups
    ? references.filter(({ section }) => section === 'groups')
    : fatalReferences(document, references, dialect);
}

/** Comments an item out, with its comma, in a way that `resume` undoes to the byte. */
function pause(text: string, node: Node): Edit {
  const list = node.parent as Node;
  const { start, end, comma } = slotOf(text, list, list.children?.indexOf(node) ?? 0);
  const stop = comma === null ? end : comma + 1;
  return replaceRange(start, stop, `${PAUSED}${text.slice(start, stop).replace(/\*(\\*\/)/g, '*\\$1')} */`);
}

function resume(text: string): string {
  return text.replace(new RegExp(STRING_OR_COMMENT, 'g'), (token) =>
    token.startsWith(PAUSED)
      ? token.slice(PAUSED.length, -' */'.length).replace(/\*\\(\\*\/)/g, '*$1')
      : token,
  );
}

/**
 * The policy to hold while a user is renamed. It is valid under either name, and names both where
 * it can, so the user keeps their access. What cannot name a missing user is commented out for now.
 */
export function bridgeRename(text: string, { from, to, shared }: Rename, dialect: PolicyDialect): string {
  const document = openPolicy(text);
  const all = referencesTo(document, [from], dialect);
  if (all.length === 0) return text;

  // Tests run on every save, against users and access that are about to change.
  const tests = dialect.needsKnownUsers
    ? ['tests', 'sshTests'].flatMap((name) => fieldsNamed(document.root, name))
    : [];
  const references =
    tests.length > 0 ? all.filter(({ section }) => section !== 'tests' && section !== 'sshTests') : all;
  const fragile = shared ? references : fragileReferences(document, references, dialect);
  const paused = new Set([...nodesToWithdraw(fragile), ...tests.map(({ property }) => property)]);
  const pairedSshRules = new Set(
    references
      .filter(({ section, under }) => dialect.pairsSshUsers && section === 'ssh' && under === 'dst')
      .map(({ entry }) => entry?.node),
  );
  const bridged = withoutTwin(references, referencesTo(document, [to], dialect)).filter(
    ({ node, entry }) =>
      node.parent?.type === 'array' &&
      !paused.has(node) &&
      !(entry && (paused.has(entry.node) || pairedSshRules.has(entry.node))),
  );
  return applyEdits(text, [
    ...[...paused].map((node) => pause(text, node)),
    ...bridged.map((reference) => insertAt(endOf(reference.node), `, ${respell(reference, to, dialect)}`)),
  ]);
}

function dropName(
  text: string,
  from: string,
  to: string,
  dialect: PolicyDialect,
  replaceRest: boolean,
): string {
  const document = openPolicy(text);
  const references = referencesTo(document, [from], dialect);
  const alone = new Set(withoutTwin(references, referencesTo(document, [to], dialect)));
  const doubled = new Set(references.filter((reference) => !alone.has(reference)).map(({ node }) => node));
  const replaced = replaceRest
    ? [...alone].map((reference) => replaceNode(reference.node, respell(reference, to, dialect)))
    : [];
  return applyEdits(text, [...removeNodes(text, doubled), ...replaced]);
}

/** The policy with only the new name, from the original or from the bridge. */
export const finishRename = (text: string, { from, to }: Rename, dialect: PolicyDialect): string =>
  dropName(resume(text), from, to, dialect, true);

/** Drops `name` where it stands beside `keep`, and nowhere else. It takes a bridge down from either end. */
export const dropTwins = (text: string, name: string, keep: string, dialect: PolicyDialect): string =>
  dropName(resume(text), name, keep, dialect, false);
