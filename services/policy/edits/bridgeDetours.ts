import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { aliasAsRead, identityIn, spellIdentity } from '@/services/policy/names/aliases';
import { mentionsIn, type Mention } from '@/services/policy/names/mentions';
import type { PolicyDocument } from '@/services/policy/text/document';
import { fieldOf } from '@/services/policy/text/tree';
import type { Names } from './bridgeMarks';

/** The groups that would stop working for all their members while one member is unknown. */
function brittleGroups(mentions: Mention[], dialect: PolicyDialect): Set<string> {
  const breaksRules = dialect.dropsBrokenGroups && mentions.some(({ alias }) => alias === 'autogroup:self');
  const isBrittle = ({ section, under, entry }: Mention): boolean =>
    section === 'acls'
      ? breaksRules
      : section === 'grants' &&
        dialect.hasGrants &&
        Boolean(fieldOf(entry?.node, 'via') ?? (under === 'dst' && fieldOf(entry?.node, 'app')));
  return new Set(mentions.filter(isBrittle).map((mention) => aliasAsRead(mention, dialect)));
}

export interface Detours {
  paused: Mention[];
  standIns: Map<Mention, string[]>;
}

/** What cannot name a missing user even between two writes, and who stands in so that access stays. */
export function detours(
  document: PolicyDocument,
  references: Mention[],
  { from, to }: Names,
  dialect: PolicyDialect,
): Detours {
  const mentions = mentionsIn(document);
  const mustKnowUsers = ({ section }: Mention): boolean => dialect.needsKnownUsers && section === 'nodeAttrs';
  const brittle = brittleGroups(mentions, dialect);
  const memberships = references.filter(({ section }) => section === 'groups');
  const groups = new Set(memberships.map(({ under }) => under));
  const paused = [
    ...references.filter(mustKnowUsers),
    ...memberships.filter(({ under }) => brittle.has(under)),
  ];
  const standIns: Detours['standIns'] = new Map();

  for (const mention of mentions) {
    const group = aliasAsRead(mention, dialect);
    if (!groups.has(group)) continue;
    if (brittle.has(group) && !mustKnowUsers(mention)) {
      standIns.set(
        mention,
        [from, to].map((name) => spellIdentity(name, dialect) + mention.ports),
      );
    } else if (!brittle.has(group) && mustKnowUsers(mention)) {
      const isOther = (alias: string): boolean => identityIn({ alias, section: 'groups' }, dialect) !== from;
      paused.push(mention);
      standIns.set(mention, (document.model.groups.get(group) ?? []).filter(isOther));
    }
  }
  return { paused, standIns };
}
