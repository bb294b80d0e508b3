import { t } from '@/localization';
import type { ServerStatus } from '@/types/server';

export type FailureKind = 'unauthorized' | 'refused' | 'unreachable' | 'redirect' | 'incompatible';

/** What was seen of a failed request. It never holds the request, and so never the key. */
export interface Evidence {
  status?: number;
  /** The server's or the system's own words, with secrets blanked. */
  text?: string;
  /** The reply was one of Headscale's own, and not a proxy's. */
  fromHeadscale?: boolean;
  contentType?: string;
  challenge?: string;
  location?: string;
  timedOut?: boolean;
  tooLarge?: boolean;
  /** The reply broke off before its end. */
  cut?: boolean;
  keyMissing?: boolean;
  /** The keystore gave an error, which says nothing of whether it holds the key. */
  keystoreFailed?: boolean;
}

function headlineOf(kind: FailureKind, { text, keystoreFailed }: Evidence): string | undefined {
  if (keystoreFailed) return t.check.keystoreFailed;
  return kind === 'refused' ? text : t.failure[kind];
}

export class HeadscaleError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly evidence: Evidence = {},
  ) {
    super(headlineOf(kind, evidence));
    this.name = 'HeadscaleError';
  }
}

const STATUS_AFTER: Record<FailureKind, ServerStatus> = {
  unauthorized: 'unauthorized',
  // Every compatible server lists its nodes and users.
  refused: 'incompatible',
  unreachable: 'unreachable',
  redirect: 'incompatible',
  incompatible: 'incompatible',
};

/** The status of a server whose refresh failed this way. */
export const statusAfter = (error: HeadscaleError): ServerStatus => STATUS_AFTER[error.kind];

/** The server gave no usable answer, so the request says nothing of what it holds. */
export const lostContact = (error: unknown): error is HeadscaleError =>
  error instanceof HeadscaleError && error.kind !== 'refused';

/** A write that failed this way may still have been carried out. */
export const mayHaveLanded = (error: unknown): boolean =>
  lostContact(error) &&
  !error.evidence.keystoreFailed &&
  (error.kind === 'unreachable' || error.kind === 'incompatible');

/** Headscale's own explanation, or "" when something else answered. */
export const reasonOf = (error: unknown): string =>
  error instanceof HeadscaleError && error.evidence.fromHeadscale ? (error.evidence.text ?? '') : '';

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));
