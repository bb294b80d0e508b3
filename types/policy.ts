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
  /** Each in `target:ports` form. */
  dst: string[];
  proto: string;
}

export interface PolicyModel {
  groups: Map<string, string[]>;
  tagOwners: Map<string, string[]>;
  hosts: Map<string, string>;
  acls: Rule[];
  /** Top-level keys that only the text view can edit. */
  otherSections: string[];
}

export const NAMED_SECTIONS = ['groups', 'tagOwners', 'hosts'] as const;

/** A group, a tag or a host. */
export interface Definition {
  section: (typeof NAMED_SECTIONS)[number];
  name: string;
}

export interface PolicyProblem {
  message: string;
  /** Where in the text the problem starts. */
  offset: number;
  /** Set when defining this name mends the problem. */
  missing?: Definition;
}
