import { isValid, isValidCIDR, IPv4 } from 'ipaddr.js';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { recentResults } from '@/services/memo';
import type { TailnetUser } from '@/types/tailnet';
import type { Mention, Section } from './mentions';

export type AliasKind = 'any' | 'group' | 'tag' | 'autogroup' | 'user' | 'address' | 'word';

/** The library also reads "10" and "0x7f.1" as addresses; Headscale does not. */
export function isAddress(value: string): boolean {
  if (!value.includes(':'))
    return IPv4.isValidFourPartDecimal(value) || IPv4.isValidCIDRFourPartDecimal(value);
  const bare = value.replace(/^\[(.*)\]/, '$1');
  return isValid(bare) || isValidCIDR(bare);
}

/** A `word` is a host, or up to 0.25 a user or a host. */
export function kindOf(alias: string): AliasKind {
  if (alias === '*') return 'any';
  if (alias.includes('@')) return 'user';
  const prefix = /^(group|tag|autogroup):/.exec(alias)?.[1];
  if (prefix) return prefix as AliasKind;
  return /^[\d[]|:/.test(alias) && isAddress(alias) ? 'address' : 'word';
}

type Place = Pick<Mention, 'alias' | 'section'> & Partial<Pick<Mention, 'under'>>;

const TRIMMED_SECTIONS = new Set<Section>(['ssh', 'grants', 'nodeAttrs', 'sshTests']);
/** From the first to the last character that Go does not count as a space. */
const UNPADDED = /(?:[^\s\u0085]|\uFEFF)(?:[^]*(?:[^\s\u0085]|\uFEFF))?/;

/** The alias without the spaces that this release ignores in this place. */
export function aliasAsRead({ alias, section, under }: Place, dialect: PolicyDialect): string {
  const isTrimmed = TRIMMED_SECTIONS.has(section) || (section === 'acls' && under === 'src');
  return dialect.trimsAliases && isTrimmed ? (UNPADDED.exec(alias)?.[0] ?? '') : alias;
}

/** The `@example.com` that a release which normalises group members drops, as it does by default. */
export function ignoredDomain({ alias, section }: Place, dialect: PolicyDialect): string {
  const at = alias.indexOf('@');
  return dialect.normalisesMembers && section === 'groups' && at > 0 ? alias.slice(at) : '';
}

const inHostNameForm = (member: string): string =>
  member
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replaceAll("'", '')
    .replaceAll('@', '.')
    .replace(/[^a-z0-9.-]+/g, '-');

/** The name, email or provider id that the server looks a user up by here, if it looks one up. */
export function identityIn(place: Place, dialect: PolicyDialect): string | null {
  const alias = aliasAsRead(place, dialect);
  if (dialect.strictNames) return alias.includes('@') ? alias.replace(/@$/, '') || null : null;
  if (dialect.normalisesMembers && place.section === 'groups' && !alias.startsWith('group:'))
    return inHostNameForm(alias.slice(0, alias.length - ignoredDomain(place, dialect).length));
  const kind = kindOf(alias);
  return kind === 'user' || kind === 'word' ? alias : null;
}

export function spellIdentity(identity: string, dialect: PolicyDialect): string {
  const isSpelled = !dialect.strictNames || (identity.includes('@') && !identity.endsWith('@'));
  return isSpelled ? identity : `${identity}@`;
}

export function identitiesOf(
  user: Partial<Pick<TailnetUser, 'name' | 'email' | 'providerId'>>,
  dialect: PolicyDialect,
): string[] {
  const identities = dialect.matchesEmail ? [user.name, user.email, user.providerId] : [user.name];
  return [...new Set(identities)].filter((identity): identity is string => Boolean(identity));
}

function countAfresh(users: TailnetUser[], dialect: PolicyDialect): Map<string, number> {
  const holders = new Map<string, number>();
  for (const identity of users.flatMap((user) => identitiesOf(user, dialect))) {
    holders.set(identity, (holders.get(identity) ?? 0) + 1);
  }
  return holders;
}

const knownHolders = recentResults<Map<string, number>>(1);

/** How many users answer to each name, email and provider id. */
export const countHolders = (users: TailnetUser[], dialect: PolicyDialect): ReadonlyMap<string, number> =>
  knownHolders([users, dialect], () => countAfresh(users, dialect));

/** Makes a function that spells a user so that only they match, or gives null when nothing does. */
export function userSpeller(
  users: TailnetUser[],
  dialect: PolicyDialect,
): (user: TailnetUser) => string | null {
  const holders = countHolders(users, dialect);
  return (user) => {
    const own = identitiesOf(user, dialect).find((identity) => holders.get(identity) === 1);
    return own === undefined ? null : spellIdentity(own, dialect);
  };
}
