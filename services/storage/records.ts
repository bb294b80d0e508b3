import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit, { type LimitFunction } from 'p-limit';
import * as v from '@badrap/valita';

/** Android cannot read back an entry over about 2 MB, and a character takes up to three bytes. */
const PART_LENGTH = 500_000;

export interface StoredRecord<T> {
  key: string;
  schema: v.Type<T>;
  /** The first turns format 1 into format 2, and so on. The schema checks what comes out of the last. */
  migrations?: Migration[];
}

export type Migration = (stored: never) => unknown;

const formatOf = ({ migrations = [] }: StoredRecord<unknown>): number => migrations.length + 1;

export type Reading<T> = { state: 'found'; data: T } | { state: 'missing' | 'unreadable'; data?: never };

/** A small record is its own head. A large one is in parts, which a new head switches to in one write. */
const head = v.object({
  format: v.number().assert((format) => Number.isInteger(format) && format >= 1),
  data: v.unknown().optional(),
  parts: v.array(v.string()).optional(),
});

export const isCacheKey = (key: string): boolean => key.includes('/cache/');

// A large cache takes a while to write, and a draft must not wait behind it.
const cacheLane = pLimit(1);
const workLane = pLimit(1);
const laneOf = (key: string): LimitFunction => (isCacheKey(key) ? cacheLane : workLane);

async function removeWhere(isDoomed: (key: string) => boolean): Promise<void> {
  const doomed = (await AsyncStorage.getAllKeys()).filter(isDoomed);
  if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
}

export const removeRecordsWhere = (isDoomed: (key: string) => boolean): Promise<void> =>
  workLane(() => cacheLane(removeWhere, isDoomed));

const belongsTo =
  (key: string) =>
  (other: string): boolean =>
    other === key || other.startsWith(`${key}#`);

export const removeRecord = ({ key }: { key: string }): Promise<void> =>
  laneOf(key)(async () => {
    // The head goes first, so that a kill leaves stray parts and not a broken record.
    await AsyncStorage.removeItem(key);
    await removeWhere(belongsTo(key));
  });

export const readRecord = <T>(record: StoredRecord<T>): Promise<Reading<T>> =>
  laneOf(record.key)(async () => {
    const { key, schema, migrations = [] } = record;
    try {
      const stored = await AsyncStorage.getItem(key);
      if (stored === null) return { state: 'missing' };
      const { format, data, parts } = head.parse(JSON.parse(stored));
      const texts = await Promise.all((parts ?? []).map((part) => AsyncStorage.getItem(part)));
      if (texts.includes(null) || format > formatOf(record)) return { state: 'unreadable' };
      const current = migrations
        .slice(format - 1)
        .reduce((older, migrate) => migrate(older as never), parts ? JSON.parse(texts.join('')) : data);
      return { state: 'found', data: schema.parse(current, { mode: 'strip' }) };
    } catch {
      return { state: 'unreadable' };
    }
  });

function split(text: string): string[] {
  const parts = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half of a surrogate pair does not survive being stored as UTF-8.
    if (/[\uD800-\uDBFF]/.test(text.charAt(end - 1))) end += 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

let writeCount = 0;

async function write(key: string, format: number, json: string): Promise<void> {
  const prefix = `${key}#${Date.now()}.${(writeCount += 1)}.`;
  const parts =
    json.length > PART_LENGTH ? split(json).map((text, index) => ({ name: prefix + index, text })) : [];
  const names = parts.map(({ name }) => name);
  try {
    for (const { name, text } of parts) await AsyncStorage.setItem(name, text);
    const content = parts.length > 0 ? `"parts":${JSON.stringify(names)}` : `"data":${json}`;
    await AsyncStorage.setItem(key, `{"format":${format},${content}}`);
  } catch (error) {
    await removeWhere((other) => other.startsWith(prefix));
    throw error;
  }
  await removeWhere((other) => other.startsWith(`${key}#`) && !names.includes(other));
}

type KeyFilter = (key: string) => boolean;

const isHistoryKey: KeyFilter = (key) => key.includes('/policy-history');

/** What makes way when storage is full, in order. A cache displaces only its own predecessor. */
function expendableFor(key: string): KeyFilter[] {
  if (isCacheKey(key)) return [belongsTo(key)];
  return isHistoryKey(key) ? [isCacheKey] : [isCacheKey, isHistoryKey];
}

export const writeRecord = <T>(record: StoredRecord<T>, data: T): Promise<void> =>
  laneOf(record.key)(() => {
    const json = JSON.stringify(data);
    const attempt = ([next, ...rest]: KeyFilter[]): Promise<void> =>
      write(record.key, formatOf(record), json).catch(async (error: unknown) => {
        if (!next) throw error;
        await removeWhere(next);
        await attempt(rest);
      });
    return attempt(expendableFor(record.key));
  });
