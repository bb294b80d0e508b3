import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { buzz } from '@/stores/device/feedback';
import { useAction } from '@/hooks/ui/useAction';
import type { PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { usePolicySave } from '@/hooks/policy/usePolicySave';
import { useAbilities, useServer } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { describeProblem } from '@/services/policy/text/document';
import { summariseChange } from '@/services/policy/review/summary';
import { problemsIntroduced } from '@/services/policy/checks/validate';
import { drafts } from '@/stores/servers/serverRecords';
import type { PolicyDraft, PolicyProblem } from '@/types/policy';
import { ChangeSummary } from './ChangeSummary';
import { ConflictDialog } from './ConflictDialog';
import { openDefinition } from './links';
import { LateTyping } from './text/LateTyping';

/** Throws the draft away, after asking. */
export function DiscardDraft({
  editor,
  asLink,
}: {
  editor: PolicyDraftState;
  asLink?: boolean;
}): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const action = useAction();
  const ask = { label: t.action.discard, onPress: () => setAsking(true) };
  return (
    <>
      {asLink ? <Button kind="link" {...ask} /> : <IconButton icon="trash-outline" tone="danger" {...ask} />}
      {isAsking && (
        <Dialog
          title={t.policy.discardTitle}
          body={t.policy.discardBody}
          action={action}
          onClose={() => setAsking(false)}
          confirm={{
            label: t.action.discard,
            kind: 'danger',
            onPress: () => void action.run(editor.discard),
          }}
        />
      )}
    </>
  );
}

/** Validates, shows what changes, and uploads with the conflict check. */
export function SaveDraft({ editor }: { editor: PolicyDraftState }): ReactElement {
  const { id } = useServer();
  const dialect = useAbilities().policy;
  const [review, setReview] = useState<{ draft: PolicyDraft; problem: PolicyProblem | undefined } | null>(
    null,
  );

  const discarding = useAction();
  const saving = usePolicySave(() => setReview(null));

  const open = (): void => {
    const draft = drafts.get(id);
    if (!draft) return;
    const [problem] = problemsIntroduced(draft.baseText, draft.draftText, dialect);
    if (problem) buzz('failure');
    setReview({ draft, problem });
  };
  const close = (): void => {
    saving.reset();
    setReview(null);
  };
  const upload = ({ baseText, baseUpdatedAt, draftText }: PolicyDraft): void =>
    saving.save({
      base: { text: baseText, updatedAt: baseUpdatedAt },
      text: draftText,
      isDraft: true,
      doneMessage: t.saving.saved,
    });
  const reload = (): void => {
    close();
    void discarding.run(editor.discard);
  };

  const missing = review?.problem?.missing;
  const fix = (): void => {
    close();
    if (missing) openDefinition(id, missing);
  };
  return (
    <>
      <Button
        grows
        kind="main"
        label={t.action.save}
        disabled={!editor.hasDraft || saving.blockedBy !== null}
        onPress={open}
      />
      {review?.problem && (
        <Dialog
          title={t.saving.fixFirst}
          onClose={close}
          confirm={{ label: missing ? t.policy.define(missing.name) : t.general.keepEditing, onPress: fix }}
        >
          <Text selectable>{describeProblem(review.draft.draftText, review.problem)}</Text>
        </Dialog>
      )}
      {review && !review.problem && !saving.conflict && (
        <Dialog
          title={t.saving.summaryTitle}
          action={saving}
          onClose={close}
          confirm={{ label: t.saving.upload, onPress: () => upload(review.draft) }}
        >
          <ChangeSummary summary={summariseChange(review.draft.baseText, review.draft.draftText, dialect)} />
        </Dialog>
      )}
      {review && <LateTyping reviewed={review.draft.draftText} onArrive={open} />}
      <ConflictDialog saving={saving} onClose={close} onReload={reload} />
    </>
  );
}
