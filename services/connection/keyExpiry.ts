import moment from 'moment';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import type { Server } from '@/types/server';
import type { Parsed } from './address';

/** What `headscale apikeys create` gives a key unless told otherwise, on every release. */
const DEFAULT_LIFE_DAYS = 90;
const WARN_FROM_DAYS = 14;

export interface KeyExpiry {
  at: number;
  /** Counted from the day that the key was added, because the admin has noted no date. */
  isAssumed: boolean;
  daysLeft: number;
  /** A key has `outlived` a date that it still worked after, so that date was wrong. */
  phase: 'far' | 'near' | 'past' | 'outlived';
}

export function keyExpiryOf(
  { keyAddedAt, keyExpiresAt, lastSyncAt }: Pick<Server, 'keyAddedAt' | 'keyExpiresAt' | 'lastSyncAt'>,
  now: number,
): KeyExpiry {
  const at = keyExpiresAt ?? moment(keyAddedAt).add(DEFAULT_LIFE_DAYS, 'days').valueOf();
  const daysFrom = (time: number): number =>
    moment(at).startOf('day').diff(moment(time).startOf('day'), 'days');
  const daysLeft = daysFrom(now);
  const facts = { at, isAssumed: keyExpiresAt === null, daysLeft };
  if (daysLeft >= 0) return { ...facts, phase: daysLeft <= WARN_FROM_DAYS ? 'near' : 'far' };
  return { ...facts, phase: lastSyncAt !== null && daysFrom(lastSyncAt) < 0 ? 'outlived' : 'past' };
}

export const needsWarning = ({ phase }: KeyExpiry): boolean => phase === 'near' || phase === 'past';

/** As `--expiration` counts them. */
const HOURS_IN: Record<string, number> = { h: 1, d: 24, w: 7 * 24, y: 365 * 24 };

// Nothing such as 04/06/2027, which is two different days.
const DATE_FORMATS = ['YYYY-MM-DD', 'YYYY-M-D', 'D MMM YYYY', 'D MMMM YYYY', 'MMM D YYYY', 'MMMM D YYYY'];

function momentIn(text: string, keyAddedAt: number): moment.Moment {
  const [, count, unit = ''] = /^(\d{1,5}) ?(h|d|w|y)(?:ours?|ays?|eeks?|ears?)?$/i.exec(text) ?? [];
  const hours = HOURS_IN[unit.toLowerCase()];
  if (hours) return moment(keyAddedAt).add(Number(count) * hours, 'hours');
  // `headscale apikeys list` prints a time after the date.
  const date = text.replace(/[ T]\d\d:\d\d.*$/, '').replace(/^(\d{4})[./](\d+)[./]/, '$1-$2-');
  return moment(date, DATE_FORMATS, true);
}

/** Reads a date, or a lifetime such as "365d". An empty text is null, for "not known". */
export function parseKeyExpiry(typed: string, keyAddedAt: number, now: number): Parsed<number | null> {
  const text = cleanTyped(typed.normalize('NFKC'))
    .replace(/[\s,]+/g, ' ')
    .replace(/[–—]/g, '-');
  if (text === '') return { value: null };
  const expiry = momentIn(text, keyAddedAt);
  if (!expiry.isValid()) return { error: t.keyExpiry.unreadable };
  return expiry.isBefore(now, 'day') ? { error: t.keyExpiry.inThePast } : { value: expiry.valueOf() };
}

export const typedKeyExpiry = (at: number | null): string =>
  at === null ? '' : moment(at).format(DATE_FORMATS[0]);
