import { t } from '@/localization';
import { identitiesOf, identityIn, spellIdentity } from '@/services/policy/names/aliases';
import { itemsOf } from '@/services/policy/text/tree';
import type { Inspection, Remark } from './inspection';
import { guesserFor, type Guesser } from './likelyName';
import type { NameUse } from './uses';

export interface UserChecks {
  /** The user who was probably meant, as this release spells them. */
  guess: Guesser;
  judge: (use: NameUse) => Remark | null;
}

export function userChecks({ dialect, network, uses }: Inspection): UserChecks {
  const users = network?.users ?? [];
  const holders = new Map<string, number>();
  for (const identity of users.flatMap((user) => identitiesOf(user, dialect))) {
    holders.set(identity, (holders.get(identity) ?? 0) + 1);
  }
  // A provider id wins over the names and emails that equal it.
  for (const { providerId } of users) if (holders.has(providerId)) holders.set(providerId, 1);
  const guess = guesserFor([...holders.keys()].map((identity) => spellIdentity(identity, dialect)));

  const mustResolve = ({ place, entry }: NameUse): boolean =>
    place === 'tests' || (place === 'nodeAttrs.target' && itemsOf(entry?.fields.get('attr')).length > 0);
  const mustResolveWhole = new Set(uses.filter(mustResolve).map(({ alias }) => alias));

  function judge(use: NameUse): Remark | null {
    const { alias, section, under } = use;
    const count = holders.get(identityIn(use, dialect) ?? '') ?? 0;
    if (!network || count === 1) return null;
    // The `@` alone fits whoever has no email, or no name.
    const isNeeded = alias !== '@' && (section === 'groups' ? mustResolveWhole.has(under) : mustResolve(use));
    if (count > 1) {
      const isRefused = dialect.refusesSharedNames && section !== 'grants' && section !== 'nodeAttrs';
      return { message: t.policyProblem.sharedName(alias, count), isRefused: isRefused || isNeeded };
    }
    const message = t.policyProblem[isNeeded ? 'neededUser' : 'unknownUser'](alias);
    return { message, isRefused: isNeeded, likely: guess(alias) };
  }

  return { guess, judge };
}
