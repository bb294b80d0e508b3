/** A node or a user. `mark` tells it from another that has had the same id. */
export type Sighting = [id: string, mark: string, name: string];

/** What the Overview last showed of a server. */
export interface Look {
  /** By this device's clock. */
  at: number;
  nodes: Sighting[];
  users: Sighting[];
  /** When this device first saw the version of the policy that was then the latest. */
  policySeenAt: number | null;
}

/** Nodes and users that this device set out to add or delete. */
export interface OwnWrite {
  at: number;
  nodeIds: string[];
  userIds: string[];
  userNames: string[];
}

export type Host = [name: string, address: string];

export interface FindingsSummary {
  refusals: number;
  advice: number;
  /** The gravest one's message. */
  first: string;
  /** Of every message. */
  digest: string;
}

/** What the Overview needs of the saved policy, so that it can open without reading it. */
export interface PolicyCheck {
  /** Stands for everything that the outcome depends on. */
  basis: string;
  textDigest: string;
  findings: FindingsSummary | null;
  hosts: Host[];
}
