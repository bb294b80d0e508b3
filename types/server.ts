import type { Moment } from './tailnet';

export type ServerStatus = 'unknown' | 'ok' | 'unauthorized' | 'unreachable' | 'incompatible';

type PolicyMode = 'database' | 'file' | 'unknown';

/** A Headscale release, as exactly as the server lets it be known. */
export interface Release {
  /** The oldest and newest minor version that fit the evidence: 24 and 25 for "0.24-0.25". */
  oldest: number;
  newest: number;
  version: string;
  source: 'reported' | 'shape' | 'probe';
}

export interface Server {
  id: string;
  label: string;
  baseUrl: string;
  /** Names the keystore entry that holds the key and the extra headers' values. */
  keyRef: string;
  keyAddedAt: number;
  /** As the admin noted it. The app makes no call that could read it. */
  keyExpiresAt: Moment;
  headerNames: string[];
  release: Release;
  policyMode: PolicyMode;
  status: ServerStatus;
  lastSyncAt: Moment;
  /** When the cached policy was read, which is not at every sync. */
  policyReadAt: Moment;
  onlineCount: number | null;
  responseMs: number | null;
  createdAt: number;
  isDemo: boolean;
}

export interface ExtraHeader {
  name: string;
  value: string;
}

export interface Credentials {
  apiKey: string;
  headers: ExtraHeader[];
}
