import { diff3Merge } from 'node-diff3';
import { linesOf, MOST_COMPARED } from '@/services/policy/review/runs';
import { STRING_OR_COMMENT } from '@/services/policy/text/cleanText';
import { factsOf, holdsBoth } from './facts';

export interface Versions {
  base: string;
  mine: string;
  theirs: string;
}

type Resolve = (overlap: Versions) => string | null;

const TOKEN = new RegExp(`${STRING_OR_COMMENT}|\\s+|\\w+|[^]`, 'g');
const tokensOf = (text: string): string[] => text.match(TOKEN) ?? [];

/** Merges piece by piece, and leaves the stretches that both sides touched to `resolve`. */
function mergeBy(split: (text: string) => string[], versions: Versions, resolve: Resolve): string | null {
  const base = split(versions.base);
  if (base.length > MOST_COMPARED) return null;
  const parts = diff3Merge(split(versions.mine), base, split(versions.theirs)).map(({ ok, conflict }) =>
    conflict
      ? resolve({ base: conflict.o.join(''), mine: conflict.a.join(''), theirs: conflict.b.join('') })
      : ok?.join(''),
  );
  return parts.includes(null) ? null : parts.join('');
}

/** What both sides added in one place is all kept, as order has no effect in a policy. */
const keepBoth =
  (separator: string): Resolve =>
  ({ base, mine, theirs }) =>
    base === '' ? theirs + separator + mine : null;

/**
 * One text with the edits of both sides, or null if they overlap. Two edits to one rule overlap even
 * on different lines, because together they could allow what neither side meant to.
 */
export function mergePolicies(versions: Versions): string | null {
  const [base, mine, theirs] = [versions.base, versions.mine, versions.theirs].map(factsOf);
  if (!base || !mine || !theirs) return null;
  // Two new last items of a list need a comma between them, which neither side wrote.
  for (const separator of ['', ',']) {
    const merged = mergeBy(linesOf, versions, (lines) => mergeBy(tokensOf, lines, keepBoth(separator)));
    if (merged === null) return null;
    const facts = factsOf(merged);
    if (facts && holdsBoth(facts, base, mine, theirs)) return merged;
  }
  return null;
}
