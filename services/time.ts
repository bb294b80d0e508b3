import moment from 'moment';
import { t } from '@/localization';
import type { Moment } from '@/types/tailnet';

/** For things that have happened: a server whose clock is ahead must not put them in the future. */
export const timeAgo = (time: number, now: number): string => moment(Math.min(time, now)).from(now);

export const timeUntil = (time: number, now: number): string => moment(Math.max(time, now + 1)).from(now);

/** A little over the slowest auto-refresh. */
const STALE_AFTER_MS = 6 * 60_000;

/** What was read that long ago is told in the past tense. */
export const isStale = (readAt: number, now: number): boolean => now - readAt > STALE_AFTER_MS;

export const formatDate = (time: Moment): string =>
  time === null ? t.time.unknown : moment(time).format(t.time.dateFormat);

export const formatDateTime = (time: Moment, unset: string = t.time.unknown): string =>
  time === null ? unset : moment(time).format(t.time.dateTimeFormat);

/** Just the clock time for today. */
export const formatRecent = (time: number, now: number): string =>
  moment(time).format(moment(time).isSame(now, 'day') ? t.time.clockFormat : t.time.dateTimeFormat);
