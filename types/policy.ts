import type { Moment } from './tailnet';

/** The policy as the server holds it. */
export interface StoredPolicy {
  mode: 'database' | 'file';
  /** Empty when the server has no policy. */
  text: string;
  updatedAt: Moment;
  /** The server's words when it has a policy file that it cannot read. */
  unreadable: string | null;
}

export type PolicyBase = Pick<StoredPolicy, 'text' | 'updatedAt'>;

export interface PolicyDraft {
  baseText: string;
  baseUpdatedAt: Moment;
  draftText: string;
  editedAt: number;
}

export interface Rule {
  action: string;
  src: string[];
  /** In `acls`, each in `target:ports` form. */
  dst: string[];
  proto: string;
}

export const RULE_SECTIONS = ['acls', 'grants', 'ssh'] as const;

export type RuleSection = (typeof RULE_SECTIONS)[number];

export interface RulePlace {
  section: RuleSection;
  index: number;
}

/** A rule, a grant or an SSH rule. The fields that its section lacks are empty. */
export interface RuleContent extends Rule {
  comment: string;
  /** SSH login names. */
  users: string[];
  checkPeriod: string;
  /** A grant's ports and protocols. */
  ip: string[];
  via: string[];
}

/** An item of a list that is being edited. */
export interface ListEntry {
  value: string;
  /** Its place in the list as written, unless it is new. */
  origin?: number;
  /** A destination's ports, which its form holds apart from `value`, and the two as they were written. */
  ports?: string;
  written?: string;
}

export interface PolicyModel {
  groups: Map<string, string[]>;
  tagOwners: Map<string, string[]>;
  hosts: Map<string, string>;
  acls: Rule[];
}

export const NAMED_SECTIONS = ['groups', 'tagOwners', 'hosts'] as const;

export type NamedSection = (typeof NAMED_SECTIONS)[number];

/** A group, a tag or a host. */
export interface Definition {
  section: NamedSection;
  name: string;
}

export interface PolicyProblem {
  message: string;
  /** Where in the text the problem starts. */
  offset: number;
  /** Set when defining this name mends the problem. */
  missing?: Definition;
}
