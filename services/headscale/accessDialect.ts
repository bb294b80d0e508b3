/** How a release turns its policy into what devices are told. */
export interface AccessDialect {
  /** Every release that the server may be does it in the same, known way. */
  isKnown: boolean;
  groupsCoverTaggedNodes: boolean;
  /** A device has a tag that it asks for only while its owner owns it. The API shows no other request. */
  askedTagsFollowPolicy: boolean;
  /** A device that asks for a defined tag no longer counts as its user's. */
  askedTagsLeaveUser: boolean;
  /** A host without a prefix length gets 32 bits, even if it is IPv6. */
  hostsDefaultTo32Bits: boolean;
  /** A host, or the address that a range is written with, brings in that node's other address. */
  addressesCoverBothFamilies: boolean;
  /** So does every address within a range. */
  rangesCoverBothFamilies: boolean;
  /** A policy without `acls` stops allowing everything once an SSH rule uses `autogroup:self`. */
  selfClosesOpenPolicy: boolean;
  sendsIcmpByDefault: boolean;
  icmpCoversIpv6: boolean;
  /** An exit node is not told of a range that is only partly on the internet. */
  exitNodesSkipMixedRanges: boolean;
  /** An SSH source goes by the owner's login name, which their tagged nodes carry too. */
  sshSourcesGoByLogin: boolean;
  /** Of a run of neighbouring addresses among an SSH rule's sources, only some are sent. */
  sshSkipsNeighbours: boolean;
  /** The login `*` is any login, and `autogroup:nonroot` is only a name. Later it is the reverse. */
  sshStarIsAnyLogin: boolean;
  /** A rule shows a router to its sources only if it covers the first address of one of its routes. */
  routersShowByFirstAddress: boolean;
  /** A rule whose source is a subnet shows that subnet's routers to its destinations. */
  routersSpeakForSubnets: boolean;
  exitNodesShowByAnyRule: boolean;
  /** A rule for the internet shows exit nodes to its sources only if it has no other destination. */
  exitNodesNeedOwnRule: boolean;
  /** A grant with `via` does not, by itself, show its router to its sources. */
  viaHidesRouter: boolean;
  /** Nor does it steer a group that has an unknown member. */
  viaSkipsBrokenGroups: boolean;
}

/** `within` says whether the release lies between two minor versions, both included, and `hasPatch` that it has a fix. */
export function accessDialect(
  within: (first: number, last?: number) => boolean,
  hasPatch: (minor: number, patch: number) => boolean,
): AccessDialect {
  return {
    isKnown: within(24, 25) || within(29) || [23, 26, 27, 28].some((minor) => within(minor, minor)),
    groupsCoverTaggedNodes: within(0, 25),
    askedTagsFollowPolicy: within(0, 27),
    askedTagsLeaveUser: within(0, 25),
    hostsDefaultTo32Bits: within(0, 25),
    addressesCoverBothFamilies: within(0, 28),
    rangesCoverBothFamilies: within(0, 26),
    selfClosesOpenPolicy: within(27, 28),
    sendsIcmpByDefault: !within(27, 28),
    icmpCoversIpv6: within(0, 28),
    exitNodesSkipMixedRanges: within(29) && !hasPatch(29, 5),
    sshSourcesGoByLogin: within(24, 25),
    sshSkipsNeighbours: within(0, 23),
    sshStarIsAnyLogin: within(0, 26),
    routersShowByFirstAddress: within(0, 25),
    routersSpeakForSubnets: within(29),
    exitNodesShowByAnyRule: within(26, 26),
    exitNodesNeedOwnRule: within(27, 28),
    viaHidesRouter: !hasPatch(29, 4),
    viaSkipsBrokenGroups: !hasPatch(29, 5),
  };
}
