import type { PolicyEdit } from '@/services/changes/steps';
import { messageOf } from '@/services/headscale/errors';
import { readyForUpload } from '@/services/policy/text/cleanText';
import { useFollowed } from '@/stores/device/following';
import { showToast } from '@/stores/device/toast';
import { shownPolicy } from '@/stores/servers/queries';
import { drafts } from '@/stores/servers/serverRecords';
import type { PolicyBase, PolicyDraft, StoredPolicy } from '@/types/policy';

/** Typing is stored and checked after a pause, which is longer where that takes longer. Every other edit is at once. */
const typingPauseMs = (text = ''): number => 400 + text.length / 1000;

const storeTimers = new Map<string, ReturnType<typeof setTimeout>>();
const awaitingPause = new Set<() => void>();

function storeDraft(serverId: string): void {
  clearTimeout(storeTimers.get(serverId));
  storeTimers.delete(serverId);
  for (const redraw of awaitingPause) redraw();
  awaitingPause.clear();
  drafts.store(serverId).catch((error: unknown) => showToast(messageOf(error), { tone: 'danger' }));
}

/** For when the app leaves the foreground, where it can be ended without notice. */
export const storeTyping = (): void => [...storeTimers.keys()].forEach(storeDraft);

const draftsAtRest = {
  getState: () => drafts,
  subscribe: (redraw: () => void) =>
    drafts.subscribe(() => (storeTimers.size > 0 ? awaitingPause.add(redraw) : redraw())),
};

/** Never behind when it is read, though a keystroke causes no redraw. */
export const useDraft = (serverId: string): PolicyDraft | undefined =>
  useFollowed(draftsAtRest, ({ get }) => get(serverId));

function keepDraft(serverId: string, draft: PolicyDraft | null, isTyping = false): void {
  clearTimeout(storeTimers.get(serverId));
  storeTimers.set(serverId, setTimeout(storeDraft, typingPauseMs(draft?.draftText), serverId));
  drafts.set(serverId, draft);
  if (!isTyping) storeDraft(serverId);
}

export function editDraft(serverId: string, change: (text: string) => string, isTyping?: boolean): void {
  const stored = shownPolicy(serverId);
  const { baseText, baseUpdatedAt, draftText } = drafts.get(serverId) ?? {
    baseText: stored?.text ?? '',
    baseUpdatedAt: stored?.updatedAt ?? null,
    draftText: stored?.text ?? '',
  };
  const next = change(draftText);
  const isNoChange = next === (stored?.text ?? baseText) || next === baseText;
  keepDraft(
    serverId,
    isNoChange ? null : { baseText, baseUpdatedAt, draftText: next, editedAt: Date.now() },
    isTyping,
  );
}

/** A draft that the server already holds is no longer one. Gives whether there was such a draft. */
export function dropDraftIfSaved(serverId: string, { text, updatedAt }: StoredPolicy): boolean {
  const draft = drafts.get(serverId);
  const isNewer = draft && updatedAt !== null && updatedAt > (draft.baseUpdatedAt ?? 0);
  if (!isNewer || readyForUpload(draft.draftText) !== text) return false;
  keepDraft(serverId, null);
  return true;
}

/** Puts the draft on a later version, with a text that takes in what that version changed. */
export function moveDraft(serverId: string, { text, updatedAt }: PolicyBase, draftText: string): void {
  const isSaved = readyForUpload(draftText) === text;
  const editedAt = drafts.get(serverId)?.editedAt ?? Date.now();
  keepDraft(serverId, isSaved ? null : { baseText: text, baseUpdatedAt: updatedAt, draftText, editedAt });
}

/** Gives a draft's text what an upload changed, or null if that cannot be done. */
export type Carry = (draftText: string) => string | null;

/** Makes the same edit to a draft, which so reaches the rules that only the draft has. */
export const repeating =
  (edit: PolicyEdit): Carry =>
  (draftText) => {
    try {
      return edit(draftText);
    } catch {
      return null;
    }
  };

/**
 * Moves the draft onto a version that the app saved itself, which is no conflict. `replaced` is the
 * text whose place it takes: a draft on any other version stays where it is.
 */
export function rebaseDraft(serverId: string, replaced: string, saved: PolicyBase, carry?: Carry): void {
  const draft = drafts.get(serverId);
  if (!draft || ![replaced, saved.text].includes(draft.baseText)) return;
  const draftText = carry && draft.baseText !== saved.text ? carry(draft.draftText) : draft.draftText;
  if (draftText !== null) moveDraft(serverId, saved, draftText);
}
