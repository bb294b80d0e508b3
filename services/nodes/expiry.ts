import moment from 'moment';
import { t } from '@/localization';
import type { Parsed } from '@/services/connection/address';
import { parseKeyExpiry } from '@/services/connection/keyExpiry';

const FARTHEST_YEARS = 100;

/** Reads a date, which lasts to its last second, or a lifetime such as "90d". Always a time to come. */
export function parseNodeExpiry(typed: string, now: number): Parsed<number> {
  const { value, error } = parseKeyExpiry(typed, now, now);
  if (value === undefined || value === null) return { error: error ?? t.keyExpiry.unreadable };
  const read = moment(value);
  const isDate = read.isSame(read.clone().startOf('day'));
  const expiry = (isDate ? read.endOf('day') : read).startOf('second');
  if (!expiry.isAfter(now)) return { error: t.nodes.setExpiry.notToCome };
  if (expiry.diff(now, 'years') >= FARTHEST_YEARS) return { error: t.nodes.setExpiry.tooFar(FARTHEST_YEARS) };
  return { value: expiry.valueOf() };
}
