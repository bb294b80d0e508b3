import { diff3Merge } from 'node-diff3';
import { changedRuns } from '@/services/policy/review/runs';
import { parsePolicy } from '@/services/policy/text/document';
import { holdsBoth } from './facts';
import { partsOf, textFrom, type Part, type Parts } from './parts';

const keysOf = ({ parts }: Parts): string[] => parts.map((part) => JSON.stringify(part));

/**
 * The library gives up on edits that are next to each other. They overlap only if both sides changed
 * one part: what both added in one place is all kept, as order has no effect in a policy.
 */
function mergeNeighbours(base: string[], sides: string[][]): string[] | null {
  const gone = new Set<number>();
  const additions = new Map<number, Set<string>>();
  for (const { oldStart, removed, added } of sides.flatMap((side) => changedRuns(base, side))) {
    for (let at = oldStart; at < oldStart + removed.length; at += 1) {
      if (gone.has(at)) return null;
      gone.add(at);
    }
    additions.set(oldStart, new Set([...(additions.get(oldStart) ?? []), ...added]));
  }
  const addedAt = (at: number): string[] => [...(additions.get(at) ?? [])];
  const merged = base.flatMap((key, at) => (gone.has(at) ? addedAt(at) : [...addedAt(at), key]));
  return [...merged, ...addedAt(base.length)];
}

/**
 * One text with the edits of both sides, or null if they overlap. Two edits to one rule overlap even
 * on different lines, because together they could allow what neither side meant to.
 */
export function mergePolicies(texts: { base: string; mine: string; theirs: string }): string | null {
  const [base, mine, theirs] = [texts.base, texts.mine, texts.theirs].map(
    (text) => parsePolicy(text).document,
  );
  if (!base || !mine || !theirs) return null;

  const [myParts, theirParts] = [partsOf(mine), partsOf(theirs)];
  const stretches = diff3Merge(keysOf(myParts), keysOf(partsOf(base)), keysOf(theirParts)).map(
    ({ ok, conflict }) => (conflict ? mergeNeighbours(conflict.o, [conflict.b, conflict.a]) : ok),
  );
  if (stretches.includes(null)) return null;

  const text = textFrom({
    parts: stretches.flatMap((keys) => keys ?? []).map((key) => JSON.parse(key) as Part),
    trailingCommas: [...myParts.trailingCommas, ...theirParts.trailingCommas],
  });
  const merged = parsePolicy(text).document;
  return merged && holdsBoth({ merged, base, mine, theirs }) ? text : null;
}
