import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { identityIn } from '@/services/policy/names/aliases';
import { openPolicy, type PolicyDocument } from '@/services/policy/text/document';
import { setNamedList } from './edits';

function isOneOf(member: string, identities: string[], dialect: PolicyDialect): boolean {
  return identities.includes(identityIn({ alias: member, section: 'groups' }, dialect) ?? '');
}

export function groupsOf({ model }: PolicyDocument, identities: string[], dialect: PolicyDialect): string[] {
  return [...model.groups]
    .filter(([, members]) => members.some((member) => isOneOf(member, identities, dialect)))
    .map(([name]) => name);
}

/** Adds `spelling` to the groups that do not list the user under any of their identities. */
export function joinGroups(
  text: string,
  groups: string[],
  spelling: string,
  identities: string[],
  dialect: PolicyDialect,
): string {
  return groups.reduce((next, group) => {
    const members = openPolicy(next).model.groups.get(group) ?? [];
    const isMember = members.some((member) => isOneOf(member, identities, dialect));
    return isMember ? next : setNamedList(next, 'groups', group, [...members, spelling]);
  }, text);
}

export function leaveGroup(
  text: string,
  group: string,
  identities: string[],
  dialect: PolicyDialect,
): string {
  const members = openPolicy(text).model.groups.get(group) ?? [];
  return setNamedList(
    text,
    'groups',
    group,
    members.filter((member) => !isOneOf(member, identities, dialect)),
  );
}
