import { t } from '@/localization';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { recentResults } from '@/services/memo';
import { countHolders, identityIn, spellIdentity } from '@/services/policy/names/aliases';
import { itemsOf } from '@/services/policy/text/tree';
import type { TailnetUser } from '@/types/tailnet';
import type { Inspection, Remark } from './inspection';
import { guesserFor, type Guesser } from './likelyName';
import type { NameUse } from './uses';

export interface UserChecks {
  /** The user who was probably meant, as this release spells them. */
  guess: Guesser;
  judge: (use: NameUse) => Remark | null;
}

interface UserIndex {
  holders: Map<string, number>;
  guess: Guesser;
}

function indexUsers(users: TailnetUser[], dialect: PolicyDialect): UserIndex {
  const holders = new Map(countHolders(users, dialect));
  // A provider id wins over the names and emails that equal it.
  for (const { providerId } of users) if (holders.has(providerId)) holders.set(providerId, 1);
  const guess = guesserFor([...holders.keys()].map((identity) => spellIdentity(identity, dialect)));
  return { holders, guess };
}

// The text changes with every edit, and the users seldom.
const knownIndex = recentResults<UserIndex>(2);

export function userChecks({ dialect, network, uses }: Inspection): UserChecks {
  const { holders, guess } = knownIndex([network?.users, dialect], () =>
    indexUsers(network?.users ?? [], dialect),
  );

  const mustResolve = ({ place, entry }: NameUse): boolean =>
    place === 'tests' || (place === 'nodeAttrs.target' && itemsOf(entry?.fields.get('attr')).length > 0);
  const mustResolveWhole = new Set(uses.filter(mustResolve).map(({ alias }) => alias));

  function judge(use: NameUse): Remark | null {
    const { alias, section, under } = use;
    const count = holders.get(identityIn(use, dialect) ?? '') ?? 0;
    if (!network || count === 1) return null;
    // The `@` alone fits whoever has no email, or no name.
    const isNeeded =
      !dialect.isUncharted &&
      alias !== '@' &&
      (section === 'groups' ? mustResolveWhole.has(under) : mustResolve(use));
    if (count > 1) {
      const isRefused = dialect.refusesSharedNames && section !== 'grants' && section !== 'nodeAttrs';
      return { message: t.policyProblem.sharedName(alias, count), isRefused: isRefused || isNeeded };
    }
    const message = t.policyProblem[isNeeded ? 'neededUser' : 'unknownUser'](alias);
    return { message, isRefused: isNeeded, likely: guess(alias) };
  }

  return { guess, judge };
}
