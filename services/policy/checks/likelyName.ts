import { commonEnds } from '@/services/policy/review/runs';

/** Longer names are found only as they are, and shorter ones are all one slip apart. */
const SLIP_LENGTHS = { least: 3, most: 64 };

/** What is left of a name without its kind, case, spaces and separators. */
const stemOf = (name: string): string =>
  name
    .trim()
    .toLowerCase()
    .replace(/^(group|tag|autogroup):/, '')
    .replace(/[\s._-]|@$/g, '');

function withALetterLess(stem: string): string[] {
  if (stem.length < SLIP_LENGTHS.least || stem.length > SLIP_LENGTHS.most) return [];
  return Array.from(stem, (_, at) => stem.slice(0, at) + stem.slice(at + 1));
}

const digitsOf = (stem: string): string => stem.replace(/\D/g, '');

/** The two differ in one spot, and not in their number: dev1 and dev2 are different people. */
function isSlip(typed: string, meant: string): boolean {
  const { head, tail } = commonEnds(typed, meant);
  return typed.length - head - tail <= 2 && digitsOf(typed) === digitsOf(meant);
}

function indexBy(names: string[], keysOf: (stem: string) => string[]): Map<string, string> {
  const index = new Map<string, string>();
  for (const name of names) {
    for (const key of keysOf(stemOf(name))) if (!index.has(key)) index.set(key, name);
  }
  return index;
}

export type Guesser = (typed: string) => string | undefined;

/**
 * Makes a function that gives the name that is one slip from a typed one: a letter added, dropped,
 * changed or swapped. It looks names up, as thousands of slips can meet thousands of names.
 */
export function guesserFor(names: string[]): Guesser {
  let whole: Map<string, string> | undefined;
  let shortened: Map<string, string> | undefined;
  return (typed) => {
    whole ??= indexBy(names, (stem) => [stem]);
    shortened ??= indexBy(names, withALetterLess);
    const stem = stemOf(typed);
    const slips = withALetterLess(stem);
    return [
      whole.get(stem),
      shortened.get(stem),
      ...slips.map((slip) => whole?.get(slip)),
      ...slips.map((slip) => shortened?.get(slip)),
    ].find((name) => name !== undefined && name !== typed && isSlip(stem, stemOf(name)));
  };
}
