import { MAX_HISTORY_MEBIBYTES, MAX_VERSIONS } from '@/constants/history';
import { changedRuns, linesOf } from '@/services/policy/review/runs';
import { applyEdits } from '@/services/policy/text/splices';
import type { PolicyHistory, PolicyVersion } from '@/types/history';

// Only the newest text is kept whole, so twenty versions of a large policy take little more room than one.

const MOST_BYTES = MAX_HISTORY_MEBIBYTES * 1024 * 1024;

export type NewVersion = Omit<PolicyVersion, 'id' | 'patch'>;

function patchBetween(from: string, to: string): PolicyVersion['patch'] {
  const lines = linesOf(from);
  let [line, offset] = [0, 0];
  return changedRuns(lines, linesOf(to)).map(({ oldStart, removed, added }) => {
    for (; line < oldStart; line += 1) offset += lines[line]?.length ?? 0;
    return { offset, length: removed.join('').length, content: added.join('') };
  });
}

const bytesOf = (value: unknown): number => new TextEncoder().encode(JSON.stringify(value)).length;

/** The oldest versions give way. */
function withinLimits({ text, versions }: PolicyHistory): PolicyHistory {
  let bytes = bytesOf({ text, versions: [] });
  const kept = versions
    .slice(0, MAX_VERSIONS)
    .filter((version) => (bytes += bytesOf([version])) <= MOST_BYTES);
  return { text, versions: kept };
}

export function withVersion(
  history: PolicyHistory | undefined,
  text: string,
  version: NewVersion,
): PolicyHistory {
  const [newest, ...older] = history?.versions ?? [];
  const earlier = history && newest ? [{ ...newest, patch: patchBetween(text, history.text) }, ...older] : [];
  return withinLimits({ text, versions: [{ ...version, id: (newest?.id ?? 0) + 1, patch: [] }, ...earlier] });
}

export function withoutNewest({ text, versions }: PolicyHistory): PolicyHistory | undefined {
  const [, next, ...older] = versions;
  return next && { text: applyEdits(text, next.patch), versions: [{ ...next, patch: [] }, ...older] };
}

/** The text of the version at this place in the list. */
export const textAt = ({ text, versions }: PolicyHistory, index: number): string =>
  versions.slice(1, index + 1).reduce((newer, { patch }) => applyEdits(newer, patch), text);
