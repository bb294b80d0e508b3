import { diff3Merge } from 'node-diff3';
import { changedRuns, commonEnds } from '@/services/policy/review/runs';
import { parsePolicy } from '@/services/policy/text/document';
import { partsOf, textFrom, type Part } from './parts';
import { isSoundMerge } from './soundness';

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

function mergeParts(base: Part[], mine: Part[], theirs: Part[]): Part[] | null {
  const known = new Map<string, Part>();
  const keyOf = (part: Part): string => {
    const key = `${part.role}${part.path} ${part.beforeComma},${part.afterComma}`;
    known.set(key, part);
    return key;
  };
  const [baseKeys, myKeys, theirKeys] = [base.map(keyOf), mine.map(keyOf), theirs.map(keyOf)];

  // Only what lies between the first and the last difference is compared.
  const [myEnds, theirEnds] = [commonEnds(baseKeys, myKeys), commonEnds(baseKeys, theirKeys)];
  const [head, tail] = [Math.min(myEnds.head, theirEnds.head), Math.min(myEnds.tail, theirEnds.tail)];
  const middleOf = (keys: string[]): string[] => keys.slice(head, keys.length - tail);
  const stretches = diff3Merge(middleOf(myKeys), middleOf(baseKeys), middleOf(theirKeys)).map(
    ({ ok, conflict }) => (conflict ? mergeNeighbours(conflict.o, [conflict.b, conflict.a]) : ok),
  );
  if (stretches.includes(null)) return null;
  const middle = stretches.flatMap((keys) => keys ?? []).flatMap((key) => known.get(key) ?? []);
  return [...base.slice(0, head), ...middle, ...base.slice(base.length - tail)];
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
  const parts = mergeParts(partsOf(base).parts, myParts.parts, theirParts.parts);
  if (!parts) return null;

  const text = textFrom({ parts, trailingCommas: [...myParts.trailingCommas, ...theirParts.trailingCommas] });
  const merged = parsePolicy(text).document;
  return merged && isSoundMerge({ merged, base, mine, theirs }) ? text : null;
}
