/** How a release reads its policy. */
export interface PolicyDialect {
  /** Users are written with an `@`, and every tag and host has to be defined. */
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
}

/** `within` says whether the release lies between two minor versions, both included. */
export function policyDialect(within: (first: number, last?: number) => boolean): PolicyDialect {
  return {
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
  };
}
