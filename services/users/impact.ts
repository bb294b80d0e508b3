import { t } from '@/localization';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { identitiesOf } from '@/services/policy/names/aliases';
import { describeProblem, parsePolicy, type PolicyDocument } from '@/services/policy/text/document';
import { groupsOf } from '@/services/policy/edits/groups';
import { mentionsIn, type Mention } from '@/services/policy/names/mentions';
import {
  fatalReferences,
  hostMentionsOf,
  referencesTo,
  withoutTwin,
} from '@/services/policy/names/references';
import { fieldOf, textsOf } from '@/services/policy/text/tree';
import type { StoredPolicy } from '@/types/policy';
import type { NewUser, Tailnet, TailnetUser } from '@/types/tailnet';

/** What a change to a user is planned against. */
export interface Situation {
  tailnet: Tailnet;
  policy: StoredPolicy;
  dialect: PolicyDialect;
}

/** A place in the policy, in words. */
export interface PolicyPlace {
  key: number;
  section: Mention['section'];
  under: string;
  title: string;
  /** What is written there. */
  written: string;
  line: number;
}

/** What renaming or deleting a user does to the policy. */
export interface Impact {
  places: PolicyPlace[];
  /** Left as they are, these stop the server from starting. */
  isFatal: boolean;
  /** Another user answers to the same name or email, so these places match nobody today. */
  isShared: boolean;
  /** Why the change must not go ahead. */
  blocker: string | null;
  /** Why the places cannot be listed. */
  unknown: string | null;
}

function describePlaces({ text }: PolicyDocument, mentions: Mention[]): PolicyPlace[] {
  let [line, counted] = [1, 0];
  return [...mentions]
    .sort((a, b) => a.node.offset - b.node.offset)
    .map(({ section, under, entry, node }) => {
      line += text.slice(counted, node.offset).split('\n').length - 1;
      counted = node.offset;
      const [src, dst] = ['src', 'dst'].map((name) => textsOf(fieldOf(entry?.node, name)).join(', '));
      const title = t.users.place[section](under, (entry?.index ?? 0) + 1);
      return {
        key: node.offset,
        section,
        under,
        title,
        line,
        written: src && dst ? `${src} → ${dst}` : node.value,
      };
    });
}

export function isShared(user: TailnetUser, identities: string[], { tailnet, dialect }: Situation): boolean {
  return tailnet.users.some(
    (other) => other.id !== user.id && identitiesOf(other, dialect).some((id) => identities.includes(id)),
  );
}

/** A rename leaves what names the user by email or provider id matching as before. */
export function impactOf(change: 'rename' | 'remove', user: TailnetUser, situation: Situation): Impact {
  const { policy, dialect, tailnet } = situation;
  const none: Impact = {
    places: [],
    isFatal: false,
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
  return {
    places: describePlaces(document, references),
    isFatal: fatalReferences(document, references, dialect).length > 0,
    isShared: references.length > 0 && isShared(user, identities, situation),
    blocker: hidesHost ? t.users.alsoHost(user.name) : null,
    unknown: null,
  };
}

/** The places that would hand their access to someone who takes this name or email. */
export function inheritedPlaces(
  taken: NewUser,
  current: TailnetUser | null,
  { policy, dialect }: Situation,
): PolicyPlace[] {
  const { document } = parsePolicy(policy.text);
  if (!document) return [];
  const own = current ? referencesTo(document, identitiesOf(current, dialect), dialect) : [];
  const direct = withoutTwin(referencesTo(document, identitiesOf(taken, dialect), dialect), own);
  const groups = new Set(direct.filter(({ section }) => section === 'groups').map(({ under }) => under));
  const throughGroups = mentionsIn(document).filter(({ alias }) => groups.has(alias));
  return describePlaces(document, [
    ...direct,
    ...throughGroups,
    ...hostMentionsOf(document, taken.name, dialect),
  ]);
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
