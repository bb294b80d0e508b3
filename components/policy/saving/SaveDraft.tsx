import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { usePolicySave } from '@/hooks/policy/usePolicySave';
import { useServerId } from '@/hooks/servers/useServer';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';
import { hidePassingToast } from '@/stores/device/toast';
import { moveDraft } from '@/stores/policy/drafts';
import { saveOfDraft, undoOf } from '@/stores/policy/saves';
import type { SavePolicy } from '@/types/change';
import { ConflictDialog } from './ConflictDialog';
import { LateTyping } from './LateTyping';
import { ReviewDialog } from './ReviewDialog';

/** Checks the draft, shows what it changes, and uploads it. An undo goes the same way. */
export function SaveDraft({ editor }: { editor: PolicyDraftState }): ReactElement {
  const id = useServerId();
  const [review, setReview] = useState<SavePolicy | null>(null);
  const discarding = useAction();
  const saving = usePolicySave(() => setReview(null));
  // Undo is reviewed here, so its offer must not outlast this screen.
  useEffect(() => hidePassingToast, []);

  const show = (change: SavePolicy | null): void => {
    saving.reset();
    setReview(change);
  };
  const open = (): void => show(saveOfDraft(id));
  const close = (): void => show(null);
  const upload = (change: SavePolicy): void =>
    saving.save(change, change.isDraft ? () => setReview(undoOf(id, change)) : undefined);
  const reload = (): void => {
    if (review?.isDraft) void discarding.run(editor.discard);
    close();
  };
  const merge = (change: SavePolicy): void => {
    if (!change.isDraft) return show(change);
    moveDraft(id, change.base, change.text);
    open();
  };

  const isWaiting = review?.isDraft && editor.hasDraft && !saving.isBusy;
  return (
    <>
      <Button
        grows
        kind="main"
        label={t.action.save}
        disabled={!editor.hasDraft || saving.blockedBy !== null}
        onPress={open}
      />
      {review && !saving.conflict && (
        <ReviewDialog change={review} saving={saving} onUpload={() => upload(review)} onClose={close} />
      )}
      {isWaiting && <LateTyping reviewed={review.text} onArrive={open} />}
      <ConflictDialog
        saving={saving}
        onClose={close}
        onReload={reload}
        onOverwrite={upload}
        onMerge={merge}
      />
    </>
  );
}
