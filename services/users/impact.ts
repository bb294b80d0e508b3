import { t } from '@/localization';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import type { Abilities } from '@/services/headscale/releases';
import { rulesLostWith } from '@/services/policy/edits/userEdits';
import { identitiesOf, isAddress } from '@/services/policy/names/aliases';
import { describeProblem, parsePolicy, type PolicyDocument } from '@/services/policy/text/document';
import { groupsOf } from '@/services/policy/edits/groups';
import { mentionsIn, type Mention } from '@/services/policy/names/mentions';
import {
  fatalReferences,
  hostMentionsOf,
  referencesTo,
  withoutTwin,
} from '@/services/policy/names/references';
import type { RemoveUser, RenameUser } from '@/types/change';
import type { StoredPolicy } from '@/types/policy';
import type { NewUser, Tailnet, TailnetUser } from '@/types/tailnet';
import { describePlaces, type PolicyPlace } from './places';

/** What a change is planned against. */
export interface Situation {
  tailnet: Tailnet;
  policy: StoredPolicy;
  abilities: Abilities;
}

/** Stands in for a policy that could not be read. Nothing edits it. */
export const unreadPolicy = (reason: string): StoredPolicy => ({
  mode: 'file',
  text: '',
  updatedAt: null,
  unreadable: reason,
});

/** What renaming or deleting a user does to the policy. */
export interface Impact {
  places: PolicyPlace[];
  /** What breaks, for more than this user, if these places are left as they are. */
  hazard: string | null;
  /** Places that name the user by email or provider id, and go on matching after a rename. */
  untouchedCount: number;
  /** Another user answers to the same name or email, so these places match nobody today. */
  isShared: boolean;
  /** Why the change must not go ahead. */
  blocker: string | null;
  /** Why the places cannot be listed. */
  unknown: string | null;
}

export function isShared(
  user: TailnetUser,
  identities: string[],
  { tailnet, abilities }: Situation,
): boolean {
  const dialect = abilities.policy;
  return tailnet.users.some(
    (other) => other.id !== user.id && identitiesOf(other, dialect).some((id) => identities.includes(id)),
  );
}

export function isMentioned(names: string[], { policy, abilities }: Situation): boolean {
  const { document } = parsePolicy(policy.text);
  return document !== undefined && referencesTo(document, names, abilities.policy).length > 0;
}

function hazardOf(document: PolicyDocument, references: Mention[], dialect: PolicyDialect): string | null {
  if (fatalReferences(document, references, dialect).length > 0) return t.users.fatalReferences;
  const breaksGroups =
    dialect.dropsBrokenGroups && mentionsIn(document).some(({ alias }) => alias === 'autogroup:self');
  const groups = references.flatMap(({ section, under }) =>
    breaksGroups && section === 'groups' ? [under] : [],
  );
  return groups.length > 0 ? t.users.breaksGroups([...new Set(groups)]) : null;
}

/** A rename leaves what names the user by email or provider id matching as before. */
export function impactOf(change: 'rename' | 'remove', user: TailnetUser, situation: Situation): Impact {
  const { policy, abilities, tailnet } = situation;
  const dialect = abilities.policy;
  const none: Impact = {
    places: [],
    hazard: null,
    untouchedCount: 0,
    isShared: false,
    blocker: null,
    unknown: policy.unreadable,
  };
  if (policy.text === '') return none;
  const { document, problem } = parsePolicy(policy.text);
  if (problem) return { ...none, unknown: describeProblem(policy.text, problem) };

  const identities = change === 'rename' ? [user.name] : identitiesOf(user, dialect);
  const references = referencesTo(document, identities, dialect);
  const hidesHost =
    hostMentionsOf(document, user.name, dialect).length > 0 &&
    tailnet.nodes.some(({ userId }) => userId === user.id);
  const lostRules = change === 'remove' ? rulesLostWith(document, identities, dialect) : [];
  return {
    places: describePlaces(
      document,
      references,
      new Set(lostRules.map(({ section, index }) => `${section} ${index}`)),
    ),
    hazard: hazardOf(document, references, dialect),
    untouchedCount: referencesTo(document, identitiesOf(user, dialect), dialect).length - references.length,
    isShared: references.length > 0 && isShared(user, identities, situation),
    blocker: hidesHost ? t.users.alsoHost(user.name) : null,
    unknown: null,
  };
}

/** Refuses to rename or delete a user where the policy, as the change leaves it, would then harm others. */
export function requireSafeToLose(
  { kind, user, updatePolicy }: RenameUser | RemoveUser,
  situation: Situation,
): void {
  const { policy, abilities } = situation;
  if (policy.unreadable !== null && abilities.policy.needsKnownUsers)
    throw new Error(t.change.needsPolicy(policy.unreadable));
  const { hazard, blocker } = impactOf(kind, user, situation);
  const objection = blocker ?? (updatePolicy ? null : hazard);
  if (objection) throw new Error(objection);
}

/** Up to 0.25 a bare word is tried as a user first, who would take the place of a host or an address in every rule. */
export function hostClash(name: string, { policy, abilities }: Situation): string | null {
  if (abilities.policy.strictNames) return null;
  if (isAddress(name)) return t.users.nameIsAddress;
  return parsePolicy(policy.text).document?.model.hosts.has(name) ? t.users.nameIsHost(name) : null;
}

/** The places that would hand their access to someone who takes this name or email. */
export function inheritedPlaces(
  taken: NewUser,
  current: TailnetUser | null,
  { policy, abilities }: Situation,
): PolicyPlace[] {
  const dialect = abilities.policy;
  const { document } = parsePolicy(policy.text);
  if (!document) return [];
  const own = current ? referencesTo(document, identitiesOf(current, dialect), dialect) : [];
  const direct = withoutTwin(referencesTo(document, identitiesOf(taken, dialect), dialect), own);
  const groups = new Set(direct.filter(({ section }) => section === 'groups').map(({ under }) => under));
  const throughGroups = mentionsIn(document).filter(({ alias }) => groups.has(alias));
  return describePlaces(document, [...direct, ...throughGroups]);
}

export interface Memberships {
  groups: string[];
  /** Tags that the user may hand out, with the group that allows it if it is not the user's own entry. */
  tags: { tag: string; through: string | null }[];
  elsewhere: PolicyPlace[];
}

export function membershipsOf(
  user: TailnetUser,
  document: PolicyDocument,
  dialect: PolicyDialect,
): Memberships {
  const identities = identitiesOf(user, dialect);
  const groups = groupsOf(document, identities, dialect);
  const references = referencesTo(document, identities, dialect);
  const own = new Set(references);
  const tags = new Map<string, string | null>();
  for (const mention of mentionsIn(document).filter(({ section }) => section === 'tagOwners')) {
    if (own.has(mention)) tags.set(mention.under, null);
    else if (groups.includes(mention.alias) && !tags.has(mention.under))
      tags.set(mention.under, mention.alias);
  }
  return {
    groups,
    tags: [...tags].map(([tag, through]) => ({ tag, through })),
    elsewhere: describePlaces(
      document,
      references.filter(({ section }) => section !== 'groups' && section !== 'tagOwners'),
    ),
  };
}
