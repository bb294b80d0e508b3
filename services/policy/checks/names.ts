import { t } from '@/localization';
import type { AliasKind } from '@/services/policy/names/aliases';
import { NAMED_SECTIONS, type Definition } from '@/types/policy';
import type { Inspection, Remark } from './inspection';
import { guesserFor } from './likelyName';
import { asSshFault, judgedUses } from './lookups';
import { userChecks } from './users';
import type { NameUse } from './uses';

/** Names that are not defined, that match nobody, or that their place does not take. */
export function checkNames(inspection: Inspection, isSettled: (use: NameUse) => boolean): void {
  const { dialect, network, policy, uses, report } = inspection;
  const isJudged = judgedUses(inspection);
  const users = userChecks(inspection);
  const guessers = new Map(
    NAMED_SECTIONS.map((section) => [section, guesserFor([...policy[section].keys()])]),
  );
  // Up to 0.25 a tag that an admin has put on a node needs no owners.
  const forcedTags = new Set((dialect.strictNames ? [] : (network?.nodes ?? [])).flatMap(({ tags }) => tags));

  const undefinedIn = (section: Definition['section'], use: NameUse): Remark | null =>
    policy[section].has(use.alias)
      ? null
      : {
          message: t.policyProblem.undefined[section](use.alias),
          isRefused: isJudged(use) && (dialect.strictNames || section === 'groups' || network !== null),
          missing: { section, name: use.alias },
          likely: guessers.get(section)?.(use.alias),
        };

  function judgeAutogroup(use: NameUse): Remark | null {
    const { alias, place } = use;
    const { autogroups } = dialect.places[place];
    if (autogroups.includes(alias)) return null;
    const isKnown = Object.values(dialect.places).some((other) => other.autogroups.includes(alias));
    // Up to 0.25 whatever starts so is the internet, in any place.
    const isTaken = !dialect.strictNames && alias.startsWith('autogroup:internet');
    return {
      message: isKnown
        ? t.policyProblem.misplacedAutogroup(alias, t.policyProblem.places[place])
        : t.policyProblem.unknownAutogroup(alias),
      isRefused: isJudged(use) && !isTaken,
      likely: guesserFor(autogroups)(alias),
    };
  }

  /** A bare word that is no host has most often lost its `@` or its prefix. */
  function meantBy({ alias, place }: NameUse): string | undefined {
    const user = users.guess(alias);
    const candidates: [AliasKind, string | false | undefined][] = [
      ['user', user === `${alias}@` && user],
      ['group', policy.groups.get(`group:${alias}`)?.key],
      ['tag', policy.tagOwners.get(`tag:${alias}`)?.key],
      ['word', guessers.get('hosts')?.(alias)],
      ['user', user],
    ];
    return (
      candidates.find(([kind, name]) => name && dialect.places[place].kinds.includes(kind))?.[1] || undefined
    );
  }

  function judgeWord(use: NameUse): Remark | null {
    const { alias, place } = use;
    const { kinds } = dialect.places[place];
    const asUser = dialect.strictNames ? undefined : users.judge(use);
    if (asUser === null) return null;
    const likely = meantBy(use);
    if (asUser) return { ...asUser, likely };

    const isRefused = isJudged(use);
    if (alias.includes(':') || !kinds.includes('user'))
      return { message: t.policyProblem.notAName(alias), isRefused, likely };
    if (!kinds.includes('word')) return { message: t.policyProblem.needsAt(alias), isRefused, likely };
    return {
      message: t.policyProblem.undefined.hosts(alias),
      // No release checks that an SSH rule's host is defined.
      isRefused: isRefused && place !== 'ssh.dst',
      missing: { section: 'hosts', name: alias },
      likely,
    };
  }

  function judge(use: NameUse): Remark | null {
    const { alias, kind, place } = use;
    const { kinds } = dialect.places[place];
    if (kind === 'autogroup') return judgeAutogroup(use);
    // Where only users are listed, releases up to 0.25 read a host's name as a user's.
    const isHost = policy.hosts.has(alias) && (dialect.strictNames || kinds.includes('word'));
    if (kind === 'word' && !isHost) return judgeWord(use);
    if (!kinds.includes(kind)) {
      const taken = kinds.map((each) => t.policyProblem.kinds[each]);
      const message = t.policyProblem.misplaced(alias, t.policyProblem.places[place], taken);
      return { message, isRefused: isJudged(use) };
    }
    if (kind === 'group') return undefinedIn('groups', use);
    if (kind === 'tag') return forcedTags.has(alias) ? null : undefinedIn('tagOwners', use);
    return kind === 'user' ? users.judge(use) : null;
  }

  for (const use of uses) {
    const remark = isSettled(use) ? null : judge(use);
    if (!remark) continue;
    const worded = {
      ...remark,
      suffix: use.ports,
      message: use.alias === '' ? t.policyProblem.emptyName : remark.message,
    };
    const failsLater = use.place === 'ssh.src' && ['group', 'tag', 'autogroup'].includes(use.kind);
    report(use.node, failsLater ? asSshFault(worded, inspection) : worded);
  }
}
