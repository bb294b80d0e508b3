import {
  aliasPlaces,
  policyShape,
  protocolNames,
  type AliasPlace,
  type ObjectShape,
  type PlaceGrammar,
} from './policyGrammar';

/** How a release reads its policy. */
export interface PolicyDialect {
  /** Later than the releases that this table describes, and so may take what they refuse. */
  isUncharted: boolean;
  shape: ObjectShape;
  sections: string[];
  places: Record<AliasPlace, PlaceGrammar>;
  protocols: string[];

  /**
   * Users are written with an `@`, and every tag and host has to be defined. Earlier releases judge
   * a name only when a rule makes them look it up.
   */
  strictNames: boolean;
  matchesEmail: boolean;
  /** Group members are cut at the `@` and turned into host-name form before they are matched. */
  normalisesMembers: boolean;
  /** Spaces around a name are ignored in sources, SSH rules, grants and node attributes. */
  trimsAliases: boolean;
  refusesDuplicateKeys: boolean;
  refusesEmptyPolicy: boolean;
  allowsAllWithoutRules: boolean;
  actionIsOptional: boolean;
  acceptsPortZero: boolean;
  hasGrants: boolean;
  /** An SSH rule that reaches a user must have that user as its only source. */
  pairsSshUsers: boolean;
  /** With `autogroup:self` in use, one unknown member takes the whole group out of the rules. */
  dropsBrokenGroups: boolean;
  /** An unknown user in `nodeAttrs` or a test is refused, and the former stops the server from starting. */
  needsKnownUsers: boolean;

  /** `tag_owners` is read as `tagOwners`, and `_acls` as `acls`. */
  ignoresFieldSeparators: boolean;
  refusesUnknownFields: boolean;
  /** `null` does not stand for "none" as a group's members, a protocol or an action. */
  refusesSomeNulls: boolean;
  /** A name that fits two users is refused, where earlier releases match neither. */
  refusesSharedNames: boolean;
  tagNames: 'unchecked' | 'prefixed' | 'startWithLetter';
  refusesOwnerCycles: boolean;
  /** Only users can be the sources of a rule that reaches `autogroup:self`. */
  limitsSelfSources: boolean;
  acceptsMissingPorts: boolean;
  /** Ranges must run upwards. The same releases overlook a stray `+` or `-`. */
  ordersPortRanges: boolean;
  /** As in `[fd00::1]:22`. */
  acceptsBrackets: boolean;
  /** A protocol's name is read in any letter case, and its number runs from 1 to 255. */
  parsesProtocols: boolean;
  /** How TCP, UDP and SCTP are recognised as the only protocols that take ports. */
  portProtocols: 'unchecked' | 'byName' | 'byNameOrNumber';
  /** What goes unchecked in a rule whose sources match nothing. */
  skipsWhenIdle: 'protocol' | 'sshAction' | null;
  /** `required` and `capped` take units up to hours, in any order; `calendar` up to years, largest first. */
  checkPeriods: 'required' | 'calendar' | 'capped';
  loginNames: 'unchecked' | 'oneAutogroup' | 'required';
}

/** `within` says whether the release lies between two minor versions, both included. */
export function policyDialect(
  within: (first: number, last?: number) => boolean,
  hasPatch: (minor: number, patch: number) => boolean,
): PolicyDialect {
  // What any release that fits the evidence has is left for the server to judge.
  const between = (first: number, last = Infinity): boolean => !within(0, first - 1) && !within(last + 1);
  /** The value of the last step that the release has reached. */
  const stepwise = <T>(initial: T, ...steps: [since: number, value: T][]): T =>
    steps.reduce((value, [since, next]) => (within(since) ? next : value), initial);
  const shape = policyShape(between);
  return {
    isUncharted: hasPatch(29, 3),
    shape,
    sections: Object.keys(shape.fields),
    places: aliasPlaces(between),
    protocols: protocolNames(between),

    strictNames: within(26),
    matchesEmail: within(24),
    normalisesMembers: within(0, 23),
    trimsAliases: within(29),
    refusesDuplicateKeys: within(27),
    refusesEmptyPolicy: within(0, 25),
    allowsAllWithoutRules: within(27),
    actionIsOptional: within(29),
    acceptsPortZero: within(0, 26),
    hasGrants: within(29),
    pairsSshUsers: within(28),
    dropsBrokenGroups: within(27, 27),
    needsKnownUsers: within(29),

    ignoresFieldSeparators: within(27),
    refusesUnknownFields: within(27),
    refusesSomeNulls: within(27),
    refusesSharedNames: within(29),
    tagNames: stepwise('unchecked', [27, 'prefixed'], [29, 'startWithLetter']),
    refusesOwnerCycles: within(28, 28),
    limitsSelfSources: within(29),
    acceptsMissingPorts: between(26, 26),
    ordersPortRanges: within(26),
    acceptsBrackets: between(29),
    parsesProtocols: within(27),
    portProtocols: stepwise('byNameOrNumber', [26, 'unchecked'], [27, 'byName'], [29, 'byNameOrNumber']),
    skipsWhenIdle: stepwise(null, [26, 'protocol'], [27, 'sshAction'], [29, null]),
    checkPeriods: stepwise('required', [26, 'calendar'], [29, 'capped']),
    loginNames: stepwise('unchecked', [26, 'oneAutogroup'], [29, 'required']),
  };
}
