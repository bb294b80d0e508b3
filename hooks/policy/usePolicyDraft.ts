import { messageOf } from '@/services/headscale/errors';
import type { PolicyBase } from '@/services/policy/save';
import { policyQuery, queryClient } from '@/stores/servers/queries';
import { drafts } from '@/stores/servers/serverRecords';
import { showToast } from '@/stores/device/toast';
import type { PolicyDraft } from '@/types/policy';
import { useKnownPolicy } from './usePolicy';
import { useServer } from '@/hooks/servers/useServer';

/** Typing is stored this long after the last keystroke; every other edit at once. */
const TYPING_PAUSE_MS = 400;

const storeTimers = new Map<string, ReturnType<typeof setTimeout>>();

function keepDraft(serverId: string, draft: PolicyDraft | null, isTyping = false): void {
  drafts.set(serverId, draft);
  const store = (): void =>
    void drafts.store(serverId).catch((error: unknown) => showToast(messageOf(error)));
  clearTimeout(storeTimers.get(serverId));
  if (isTyping) storeTimers.set(serverId, setTimeout(store, TYPING_PAUSE_MS));
  else store();
}

function editDraft(serverId: string, change: (text: string) => string, isTyping?: boolean): void {
  const stored = queryClient.getQueryData(policyQuery(serverId).queryKey);
  const { baseText, baseUpdatedAt, draftText } = drafts.get(serverId) ?? {
    baseText: stored?.text ?? '',
    baseUpdatedAt: stored?.updatedAt ?? null,
    draftText: stored?.text ?? '',
  };
  const next = change(draftText);
  keepDraft(
    serverId,
    next === baseText ? null : { baseText, baseUpdatedAt, draftText: next, editedAt: Date.now() },
    isTyping,
  );
}

/** Moves the draft onto the version that was put back in force after a refusal, which is no conflict. */
export function rebaseDraft(serverId: string, { text, updatedAt }: PolicyBase): void {
  const draft = drafts.get(serverId);
  if (draft && [text, ''].includes(draft.baseText))
    keepDraft(serverId, { ...draft, baseText: text, baseUpdatedAt: updatedAt });
}

/** After an upload. Edits made while it was under way stay, as a draft on the new version. */
export function settleDraft(serverId: string, uploadedText: string): void {
  const draft = drafts.get(serverId);
  const stored = queryClient.getQueryData(policyQuery(serverId).queryKey);
  const hasLaterEdits = draft && stored && draft.draftText !== uploadedText;
  keepDraft(
    serverId,
    hasLaterEdits ? { ...draft, baseText: stored.text, baseUpdatedAt: stored.updatedAt } : null,
  );
}

export interface PolicyDraftState {
  hasDraft: boolean;
  isUnreadable: boolean;
  isEditable: boolean;
  edit: (change: (text: string) => string, isTyping?: boolean) => void;
  discard: () => Promise<void>;
}

export function usePolicyDraft(): PolicyDraftState {
  const { id } = useServer();
  const { policy } = useKnownPolicy();
  const state = drafts.useState(id);
  return {
    hasDraft: state === 'found',
    isUnreadable: state === 'unreadable',
    isEditable:
      policy?.mode !== 'file' && (state === 'found' || (policy !== undefined && state === 'missing')),
    edit: (change, isTyping) => editDraft(id, change, isTyping),
    discard: () => drafts.discard(id),
  };
}

/** The text that the server is known to have accepted. */
export function usePolicyBase(): string {
  const { policy } = useKnownPolicy();
  return drafts.useReading(useServer().id)?.data?.baseText ?? policy?.text ?? '';
}

/** The single source of truth for both editors: the draft, or else the server's text. */
export function usePolicyText(): string {
  const { policy } = useKnownPolicy();
  const draft = drafts.useReading(useServer().id)?.data;
  return (policy?.mode === 'file' ? undefined : draft?.draftText) ?? policy?.text ?? '';
}
