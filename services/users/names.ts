import { t } from '@/localization';
import type { Abilities } from '@/services/headscale/releases';
import { foldText } from '@/services/typedText';
import type { TailnetUser } from '@/types/tailnet';

const MAX_NAME_LENGTH = 63;

/** Stands in a preview for any name that the policy does not mention, so that typing one works nothing out anew. */
export const UNMENTIONED_NAME = 'name-that-no-policy-mentions';

/** `others` are the users that it must not collide with. */
export function userNameProblem(
  name: string,
  others: TailnetUser[],
  { userNames }: Abilities,
): string | null {
  if (name.length > MAX_NAME_LENGTH) return t.users.nameTooLong;
  if (!/^[a-z0-9][a-z0-9._-]*$/.test(name)) return t.users.nameRule;
  if (userNames.refusesUnderscore && name.includes('_')) return t.users.nameUnderscore;
  if (userNames.refusesShortOrLeadingDigit && /^(\d|.$)/.test(name)) return t.users.nameShortOrDigit;
  // The server checks local users only, yet a name shared with anyone matches nobody in the policy.
  return others.some((user) => [user.name, user.email, user.providerId].includes(name))
    ? t.users.nameTaken(name)
    : null;
}

/** A valid spelling of what was typed, such as "ana-silva" for "Ana Silva". */
export function suggestUserName(typed: string, others: TailnetUser[], abilities: Abilities): string | null {
  const name = foldText(typed)
    .replace(/@.*/s, '')
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9.]+/g, '-')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/^[.-]+|[.-]+$/g, '');
  return name !== typed && userNameProblem(name, others, abilities) === null ? name : null;
}

export function emailProblem(email: string, others: TailnetUser[]): string | null {
  if (email === '') return null;
  if (!/^[^\s@]+@[^\s@]+$/.test(email) || email.length > 254) return t.users.emailRule;
  return others.some((user) => user.email === email || user.name === email) ? t.users.emailTaken : null;
}

export const isOidc = (user: TailnetUser): boolean => user.provider === 'oidc';
