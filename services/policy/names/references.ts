import { t } from '@/localization';
import { groupBy, perObject } from '@/services/collections';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { approvalName } from '@/services/policy/text/approvers';
import type { PolicyDocument } from '@/services/policy/text/document';
import type { Definition } from '@/types/policy';
import { aliasAsRead, identityIn } from './aliases';
import { mentionsIn, type Mention } from './mentions';

/** Up to 0.25 a bare word in a rule can be a user or a host. One that `hosts` defines is left alone. */
function isHostMention({ alias, section }: Mention, { model }: PolicyDocument): boolean {
  return section !== 'groups' && section !== 'tagOwners' && model.hosts.has(alias);
}

const mentionsByIdentity = perObject((dialect: PolicyDialect) =>
  perObject((document: PolicyDocument) =>
    groupBy(mentionsIn(document), (mention) => identityIn(mention, dialect)),
  ),
);

/** Every place where the policy names one of these names, emails or provider ids as a user. */
export function referencesTo(
  document: PolicyDocument,
  identities: string[],
  dialect: PolicyDialect,
): Mention[] {
  return [...new Set(identities)]
    .flatMap((identity) => mentionsByIdentity(dialect)(document).get(identity) ?? [])
    .filter((mention) => !isHostMention(mention, document))
    .sort((a, b) => a.node.offset - b.node.offset);
}

const mentionsByAlias = perObject((document: PolicyDocument) =>
  groupBy(mentionsIn(document), ({ alias }) => alias.trim()),
);

/** Every place where the policy uses a group, a tag or a host. */
export function usesOf(
  document: PolicyDocument,
  { section, name }: Definition,
  dialect: PolicyDialect,
): Mention[] {
  return (mentionsByAlias(document).get(name.trim()) ?? []).filter(
    (mention) =>
      aliasAsRead(mention, dialect) === name && (section !== 'hosts' || isHostMention(mention, document)),
  );
}

/** One mention for each rule, test or list that holds any of these. */
export const onePerHolder = (mentions: Mention[]): Mention[] => [
  ...new Map(mentions.map((mention) => [mention.entry?.node ?? mention.node.parent, mention])).values(),
];

/** What to call the rule, test or list that holds a mention. */
export function holderName({ section, under, entry }: Mention): string {
  switch (section) {
    case 'groups':
    case 'tagOwners':
    case 'autoApprovers':
      return t.policyForm.listName[section](approvalName(under));
    default:
      return t.policy.ruleName[section]((entry?.index ?? 0) + 1);
  }
}

/** Rules that read this name as a host, or up to 0.25 as a user of that name who has nodes. */
export function hostMentionsOf(document: PolicyDocument, name: string, dialect: PolicyDialect): Mention[] {
  if (dialect.strictNames) return [];
  return mentionsIn(document).filter((mention) => mention.alias === name && isHostMention(mention, document));
}

/** The references that stop a 0.29 server from starting once they match nobody. */
export function fatalReferences(
  document: PolicyDocument,
  references: Mention[],
  dialect: PolicyDialect,
): Mention[] {
  if (!dialect.needsKnownUsers) return [];
  const targets = new Set(
    mentionsIn(document).flatMap((mention) =>
      mention.section === 'nodeAttrs' ? [aliasAsRead(mention, dialect)] : [],
    ),
  );
  return references.filter(
    ({ section, under }) => section === 'nodeAttrs' || (section === 'groups' && targets.has(under)),
  );
}

/** The references in `references` that have no `others` beside them in their list, with the same ports. */
export function withoutTwin(references: Mention[], others: Mention[]): Mention[] {
  const placeOf = ({ node, ports }: Mention): string => `${node.parent?.offset}${ports}`;
  const taken = new Set(others.map(placeOf));
  return references.filter((reference) => !taken.has(placeOf(reference)));
}
