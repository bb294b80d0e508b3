import type { Moment } from './tailnet';

/** The first two are this device's. Of the first version that it sees, it cannot tell. */
export const VERSION_ORIGINS = ['saved', 'userChange', 'elsewhere', 'unknown'] as const;

export type VersionOrigin = (typeof VERSION_ORIGINS)[number];

export interface PolicyVersion {
  id: number;
  /** By the server's clock. A file has none. */
  updatedAt: Moment;
  /** When this device first saw it, by its own clock. */
  seenAt: number;
  origin: VersionOrigin;
  /** What it changed, in a line. */
  headline: string;
  /** The edits that turn the next newer version's text into this one's. */
  patch: { offset: number; length: number; content: string }[];
}

export interface PolicyHistory {
  /** The newest version's text. */
  text: string;
  /** Newest first. */
  versions: PolicyVersion[];
}
