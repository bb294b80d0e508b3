import { t } from '@/localization';
import { starterPolicy } from '@/services/policy/edits/edits';
import { readyForUpload } from '@/services/policy/text/cleanText';
import { shownPolicy } from '@/stores/servers/queries';
import { drafts } from '@/stores/servers/serverRecords';
import type { SavePolicy } from '@/types/change';

/** No upload takes a server back to having no policy. One that allows all traffic does the same. */
export const restorable = (text: string): string => text || starterPolicy();

export function saveOfDraft(serverId: string): SavePolicy | null {
  const draft = drafts.get(serverId);
  if (!draft) return null;
  const base = { text: draft.baseText, updatedAt: draft.baseUpdatedAt };
  return { kind: 'policy', base, text: draft.draftText, isDraft: true, doneMessage: t.saving.saved };
}

/** The save that takes another one back. If the server has moved on from that one, it meets a conflict. */
export function undoOf(serverId: string, saved: SavePolicy): SavePolicy {
  const updatedAt = shownPolicy(serverId)?.updatedAt ?? null;
  return {
    kind: 'policy',
    base: { text: readyForUpload(saved.text), updatedAt },
    text: restorable(saved.base.text),
    isDraft: false,
    doneMessage: t.saving.undone,
  };
}
