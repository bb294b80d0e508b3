import type { Release } from '@/types/server';
import { accessDialect, type AccessDialect } from './accessDialect';
import { policyDialect, type PolicyDialect } from './policyDialect';

export const OLDEST_TESTED = 23;
const NEWEST_TESTED = 28;
/** The newest release whose replies can be told from its predecessor's. */
export const NEWEST_KNOWN = 30;

/** What a release can do. Screens ask these questions, and never for a version number. */
export interface Abilities {
  tested: boolean;
  moveNodes: boolean;
  userProfiles: boolean;
  routesInNodes: boolean;
  /** The policy goes on matching a renamed user's old name until a user is created or deleted. */
  renameLags: boolean;
  /** A renamed user keeps their old name's access until the next upload of the policy. */
  renameAwaitsUpload: boolean;
  /** A moved node keeps its old owner's access until one of these, or else until a restart. */
  policyUploadAppliesMove: boolean;
  newUserAppliesMove: boolean;
  /** A user cannot be deleted while a node that joined with one of their pre-auth keys exists. */
  usedKeysBlockDelete: boolean;
  /** Some refused policies are known to stay in force, so an upload that gets no answer leaves doubt. */
  refusedPolicyStays: boolean;
  /** An expiry, and the withdrawal of a node's last route, are kept in memory only. */
  restartUndoesRevoking: boolean;
  /** An expiry can be a date, or never. Earlier releases expire the node at once, or forget the date. */
  keepsChosenExpiry: boolean;
  /** A router that is deleted while it is connected holds on to its subnets until a restart. */
  deletedRouterKeepsSubnets: boolean;
  taggedNodesBlockDelete: boolean;
  userDeleteErasesAllPreAuthKeys: boolean;
  userNames: { refusesUnderscore: boolean; refusesShortOrLeadingDigit: boolean };
  nodeNames: { refusesOneCharacter: boolean; refusesEdgeHyphen: boolean };
  policy: PolicyDialect;
  access: AccessDialect;
}

/** The 2 of 0.29.2. A server that does not report its version may have every fix. */
const patchOf = ({ version, source }: Release): number =>
  source === 'reported' ? parseInt(version.split('.')[2] ?? '0') : Infinity;

function tableFor(release: Release): Abilities {
  const { oldest, newest } = release;
  // A limit counts only when every release that fits the evidence has it; else the server decides.
  const within = (first: number, last = Infinity): boolean => oldest >= first && newest <= last;
  const hasPatch = (minor: number, patch: number): boolean =>
    oldest > minor || (oldest === minor && patchOf(release) >= patch);
  return {
    tested: within(OLDEST_TESTED, NEWEST_TESTED),
    moveNodes: within(0, 27),
    userProfiles: within(24),
    routesInNodes: within(26),
    renameLags: within(24, 26),
    renameAwaitsUpload: within(0, 23),
    policyUploadAppliesMove: within(0, 23) || within(27, 27),
    newUserAppliesMove: within(27, 27),
    usedKeysBlockDelete: within(24, 27),
    refusedPolicyStays: within(24, 26) || within(29),
    restartUndoesRevoking: within(27, 28),
    keepsChosenExpiry: within(29),
    deletedRouterKeepsSubnets: within(27, 28),
    taggedNodesBlockDelete: within(28, 28),
    userDeleteErasesAllPreAuthKeys: within(28, 28),
    userNames: { refusesUnderscore: within(0, 24), refusesShortOrLeadingDigit: within(25, 26) },
    nodeNames: { refusesOneCharacter: within(25, 28), refusesEdgeHyphen: within(27) },
    policy: policyDialect(within, hasPatch),
    access: accessDialect(within, hasPatch),
  };
}

const tables = new Map<string, Abilities>();

/** The same object for the same release, so that what is worked out from it can be kept. */
export function abilitiesOf(release: Release): Abilities {
  const key = `${release.oldest}-${release.newest} ${patchOf(release)}`;
  const abilities = tables.get(key) ?? tableFor(release);
  tables.set(key, abilities);
  return abilities;
}

export function inferredRelease(oldest: number, newest: number, source: Release['source']): Release {
  const version = oldest === newest ? `0.${oldest}` : `0.${oldest}-0.${newest}`;
  return { oldest, newest, source, version: oldest === NEWEST_KNOWN ? `${version}+` : version };
}

/** Two sightings of one server differ by more than how precisely it was identified. */
export function isDifferentRelease(before: Release, after: Release): boolean {
  if (before.source === 'reported' && after.source === 'reported') return before.version !== after.version;
  return after.oldest > before.newest || after.newest < before.oldest;
}
