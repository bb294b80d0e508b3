import { t } from '@/localization';
import { accessLeakIn } from '@/services/access/changes/planCheck';
import { editsNames, standsInTheWay } from '@/services/changes/kinds';
import { currentUser } from '@/services/changes/targets';
import { wordsFor } from '@/services/changes/wording';
import { nameOf } from '@/services/directory';
import { hasBridge } from '@/services/policy/edits/userEdits';
import type { Situation } from '@/services/users/impact';
import type { Change, JournalEntry } from '@/types/change';

/** Why a change has to wait for one that is unfinished, or null. */
export function heldBackBy(unfinished: JournalEntry[], change: Change): string | null {
  const rival = unfinished.find((entry) => standsInTheWay(entry.change, change));
  return rival ? t.change.settleFirst(wordsFor(rival.change).title) : null;
}

/** `previewed` is the policy text that the admin was shown. */
export function whyNotStart(
  change: Change,
  unfinished: JournalEntry[],
  situation: Situation,
  previewed?: string,
): string | null {
  const { policy, tailnet } = situation;
  if (previewed !== undefined && previewed !== policy.text)
    return policy.unreadable === null ? t.users.previewStale : t.change.needsPolicy(policy.unreadable);
  // Seen from a form, a user who is already there is someone else's, and must not be given the groups.
  if (change.kind === 'add' && tailnet.users.some(({ name }) => name === change.user.name))
    return t.users.nameTaken(change.user.name);
  // Its plan would find nothing left to do, and report as done a policy that still names them.
  if (change.kind === 'remove' && !currentUser(change.user, tailnet))
    return t.changed.userGone(nameOf(change.user));
  const meetsOtherRename = editsNames(change) && hasBridge(policy.text);
  return (
    heldBackBy(unfinished, change) ??
    (meetsOtherRename ? t.change.otherRename : accessLeakIn(change, situation))
  );
}

export function whyNotResume(
  change: Change,
  { mayLandUntil }: JournalEntry,
  situation: Situation,
): string | null {
  const seconds = Math.ceil((mayLandUntil - Date.now()) / 1000);
  return change.kind === 'undoRename' && seconds > 0
    ? t.change.undoTooSoon(seconds)
    : accessLeakIn(change, situation);
}
