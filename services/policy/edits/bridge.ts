import type { Edit, Node } from 'jsonc-parser';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { aliasAsRead, ignoredDomain, spellIdentity } from '@/services/policy/names/aliases';
import type { Mention } from '@/services/policy/names/mentions';
import { referencesTo, withoutTwin } from '@/services/policy/names/references';
import { openPolicy } from '@/services/policy/text/document';
import { applyEdits, cut, replaceNode } from '@/services/policy/text/splices';
import { endOf, fieldsNamed, itemsOf } from '@/services/policy/text/tree';
import { detours, type Detours } from './bridgeDetours';
import {
  addBefore,
  dropMarked,
  hasMarksOf,
  markOf,
  pause,
  pauseOf,
  resume,
  UNNAMED_PAUSE,
  type Names,
  type Resumed,
} from './bridgeMarks';
import { listsHolding, nodesToWithdraw, removeNodes } from './withdrawals';

export interface Rename extends Names {
  /** Another user also answers to `from`, and would get its access the moment this one stops. */
  shared: boolean;
  /** Version 1.0.0 began it, and did not mark the names that it added. */
  unmarked?: boolean;
}

/** The reference with another name, and the spaces, domain and ports that it is written with. */
function respell(reference: Mention, name: string, dialect: PolicyDialect): string {
  const spelled = spellIdentity(name, dialect) + ignoredDomain(reference, dialect);
  return reference.alias.replace(aliasAsRead(reference, dialect), () => spelled) + reference.ports;
}

/** Brings back what this rename paused and takes out its stand-ins. Its twins stay. */
function lift(text: string, names: Names): Resumed {
  return resume(dropMarked(text, markOf('standIn', names)), pauseOf(names));
}

/** Like `lift`. A pause that names no rename is taken for this one's if the policy names its user. */
function liftAnyVersion(text: string, names: Names, dialect: PolicyDialect): Resumed {
  if (text.includes(UNNAMED_PAUSE) && !hasMarksOf(text, names)) {
    const resumed = resume(text, UNNAMED_PAUSE);
    if (referencesTo(openPolicy(resumed.text), [names.from], dialect).length > 0) return resumed;
  }
  return lift(text, names);
}

/**
 * The policy to hold while a user is renamed. It is valid under either name, and names both where
 * it can, so the user keeps their access. What cannot name a missing user is commented out for now.
 */
export function bridgeRename(current: string, rename: Rename, dialect: PolicyDialect): string {
  const text = dropMarked(lift(current, rename).text, markOf('twin', rename));
  const document = openPolicy(text);
  const references = referencesTo(document, [rename.from], dialect);
  if (references.length === 0) return text;

  // Tests run on every save, against users and access that are about to change.
  const testSections = dialect.needsKnownUsers ? ['tests', 'sshTests'] : [];
  const isLive = ({ section }: Mention): boolean => !testSections.includes(section);
  const { paused, standIns }: Detours = rename.shared
    ? { paused: references.filter(isLive), standIns: new Map() }
    : detours(document, references, rename, dialect);
  const isStoodInFor = (mention: Mention): boolean => Boolean(standIns.get(mention)?.length);
  const withdrawn = nodesToWithdraw(paused.filter((mention) => !isStoodInFor(mention)));
  const pausedNodes = new Set([
    ...withdrawn,
    ...paused.filter(isStoodInFor).map(({ node }) => node),
    ...testSections.flatMap((name) => fieldsNamed(document.root, name)).map(({ property }) => property),
  ]);
  const pairedSshRules = new Set(
    references
      .filter(({ section, under }) => dialect.pairsSshUsers && section === 'ssh' && under === 'dst')
      .map(({ entry }) => entry?.node),
  );
  const takesNeighbours = (mention: Mention): boolean =>
    isLive(mention) &&
    mention.node.parent?.type === 'array' &&
    !withdrawn.has(mention.node) &&
    !(mention.entry && (withdrawn.has(mention.entry.node) || pairedSshRules.has(mention.entry.node)));

  return applyEdits(text, [
    ...pause(text, pausedNodes, rename),
    ...[...standIns]
      .filter(([mention]) => takesNeighbours(mention))
      .map(([{ node }, values]) => addBefore(node, values, 'standIn', rename)),
    ...withoutTwin(references, referencesTo(document, [rename.to], dialect))
      .filter(takesNeighbours)
      .map((each) => addBefore(each.node, [respell(each, rename.to, dialect)], 'twin', rename)),
  ]);
}

/** Each reference to `name`, with the item before it in its list. */
function withPrevious(text: string, name: string, dialect: PolicyDialect): [Mention, Node | undefined][] {
  const references = referencesTo(openPolicy(text), [name], dialect);
  const previous = new Map(
    listsHolding(new Set(references.map(({ node }) => node))).flatMap((list) =>
      itemsOf(list).map((item, index, items) => [item, items[index - 1]] as const),
    ),
  );
  return references.map((reference) => [reference, previous.get(reference.node)]);
}

/** The exact inverse of `bridgeRename`. What others have changed since stays. */
export function undoBridge(current: string, rename: Rename, dialect: PolicyDialect): string {
  const text = dropMarked(liftAnyVersion(current, rename, dialect).text, markOf('twin', rename));
  if (!rename.unmarked) return text;
  // Version 1.0.0 put each twin straight after the old name, so one that stands elsewhere is not its.
  const appended = referencesTo(openPolicy(text), [rename.from], dialect).flatMap((reference) => {
    const twin = `, ${JSON.stringify(respell(reference, rename.to, dialect))}`;
    const end = endOf(reference.node);
    return text.startsWith(twin, end) ? cut(end, end + twin.length) : [];
  });
  return applyEdits(text, appended);
}

/** `replaceRest` also renames the places that the bridge did not touch. */
function dropName(current: string, names: Names, dialect: PolicyDialect, replaceRest: boolean): string {
  const mark = ` ${markOf('twin', names)}`;
  const lifted = liftAnyVersion(current, names, dialect);
  const wasPaused = (node: Node | undefined): boolean =>
    node !== undefined && (lifted.starts.has(node.offset) || wasPaused(node.parent));
  const rewrite = (reference: Mention): Edit =>
    replaceNode(reference.node, JSON.stringify(respell(reference, names.to, dialect)));

  const bridged = withPrevious(lifted.text, names.from, dialect).flatMap(([reference, previous]) => {
    const { node } = reference;
    if (previous && lifted.text.slice(endOf(previous), node.offset) === `${mark}, `)
      return cut(endOf(previous), endOf(node));
    return !replaceRest && wasPaused(node) ? rewrite(reference) : [];
  });
  const text = applyEdits(lifted.text, bridged).replaceAll(mark, '').replaceAll(mark.trim(), '');

  const document = openPolicy(text);
  const references = referencesTo(document, [names.from], dialect);
  const alone = new Set(withoutTwin(references, referencesTo(document, [names.to], dialect)));
  const doubled = new Set(references.filter((reference) => !alone.has(reference)).map(({ node }) => node));
  return applyEdits(text, [...removeNodes(text, doubled), ...(replaceRest ? [...alone].map(rewrite) : [])]);
}

/** The policy with only the new name, from the original or from the bridge. */
export const finishRename = (text: string, rename: Rename, dialect: PolicyDialect): string =>
  dropName(text, rename, dialect, true);

/** Finishes a rename whose old name someone new has taken: it goes only where `keep` stands beside it or it was paused. */
export function dropTwins(text: string, name: string, keep: string, dialect: PolicyDialect): string {
  const reverse = { from: keep, to: name, shared: false };
  if (hasMarksOf(text, reverse)) return undoBridge(text, reverse, dialect);
  return dropName(text, { from: name, to: keep }, dialect, false);
}
