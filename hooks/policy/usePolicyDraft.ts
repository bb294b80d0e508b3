import { useServerId } from '@/hooks/servers/useServer';
import { dropLeftovers } from '@/services/policy/edits/leftovers';
import { editDraft, useDraft } from '@/stores/policy/drafts';
import { drafts } from '@/stores/servers/serverRecords';
import { useKnownPolicy } from './usePolicy';

export interface PolicyDraftState {
  hasDraft: boolean;
  isUnreadable: boolean;
  isEditable: boolean;
  edit: (change: (text: string) => string, isTyping?: boolean) => void;
  /** An edit that deletes something. A section that was made only to hold it goes too. */
  remove: (change: (text: string) => string) => void;
  discard: () => Promise<void>;
}

export function usePolicyDraft(): PolicyDraftState {
  const id = useServerId();
  const { policy } = useKnownPolicy();
  const state = drafts.useState(id);
  return {
    hasDraft: state === 'found',
    isUnreadable: state === 'unreadable',
    isEditable:
      policy?.mode !== 'file' && (state === 'found' || (policy !== undefined && state === 'missing')),
    edit: (change, isTyping) => editDraft(id, change, isTyping),
    remove: (change) => {
      const savedText = drafts.get(id)?.baseText ?? policy?.text ?? '';
      editDraft(id, (text) => dropLeftovers(text, change(text), savedText));
    },
    discard: () => drafts.discard(id),
  };
}

/** The text that the server is known to have accepted. */
export function usePolicyBase(): string {
  const { policy } = useKnownPolicy();
  return useDraft(useServerId())?.baseText ?? policy?.text ?? '';
}

/** The single source of truth for both editors: the draft, or else the server's text. */
export function usePolicyText(): string {
  const { policy } = useKnownPolicy();
  const draft = useDraft(useServerId());
  return (policy?.mode === 'file' ? undefined : draft?.draftText) ?? policy?.text ?? '';
}
