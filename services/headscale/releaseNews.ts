import { t } from '@/localization';
import type { Release } from '@/types/server';
import { abilitiesOf, type Abilities } from './releases';

type Limit = keyof typeof t.releaseLimits;

/** What an admin can run into, gravest first. */
const HAS_LIMIT: Record<Limit, (abilities: Abilities) => boolean> = {
  forgetsRevoking: (can) => can.restartUndoesRevoking,
  erasesKeys: (can) => can.userDeleteErasesAllPreAuthKeys,
  cannotMove: (can) => !can.moveNodes,
  moveLags: (can) => can.moveNodes && !can.policyUploadAppliesMove,
  keysBlockDelete: (can) => can.usedKeysBlockDelete,
  noProfiles: (can) => !can.userProfiles,
  noChosenExpiry: (can) => !can.keepsChosenExpiry,
};

const limitsOf = (abilities: Abilities): Limit[] =>
  (Object.keys(HAS_LIMIT) as Limit[]).filter((limit) => HAS_LIMIT[limit](abilities));

export const limitsInWords = (release: Release): string[] =>
  limitsOf(abilitiesOf(release)).map((limit) => t.releaseLimits[limit].holds);

/** What is different for the admin now that the server runs another release. */
export function releaseNews(before: Release, after: Release): string[] {
  const [was, is] = [abilitiesOf(before), abilitiesOf(after)];
  const [had, has] = [limitsOf(was), limitsOf(is)];
  const readings = (['strictNames', 'allowsAllWithoutRules', 'hasGrants'] as const)
    .filter((trait) => was.policy[trait] !== is.policy[trait])
    .map((trait) => t.policyReadings[trait][is.policy[trait] ? 'on' : 'off']);
  // Moves that are gone altogether have not become quicker.
  const ended = had.filter((limit) => !has.includes(limit) && (limit !== 'moveLags' || is.moveNodes));
  return [
    ...readings,
    ...has.filter((limit) => !had.includes(limit)).map((limit) => t.releaseLimits[limit].holds),
    ...ended.map((limit) => t.releaseLimits[limit].ended),
  ];
}
