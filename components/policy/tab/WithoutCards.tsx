import type { ReactElement } from 'react';
import { openHistory } from '@/components/policy/history/links';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/Hero';
import { useVersions } from '@/hooks/policy/useHistory';
import type { PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { starterPolicy } from '@/services/policy/edits/edits';
import { describeProblem } from '@/services/policy/text/document';
import type { PolicyProblem, StoredPolicy } from '@/types/policy';

function HistoryButton(): ReactElement | null {
  const id = useServerId();
  if (useVersions().length === 0) return null;
  return <Button icon="time-outline" label={t.history.title} onPress={() => openHistory(id)} />;
}

export function NoPolicy({
  policy,
  editor,
}: {
  policy: StoredPolicy;
  editor: PolicyDraftState;
}): ReactElement {
  if (policy.unreadable !== null)
    return (
      <EmptyState icon="alert-circle" tone="danger" title={t.policy.unreadable} hint={policy.unreadable}>
        <HistoryButton />
      </EmptyState>
    );
  return (
    <EmptyState icon="shield-outline" title={t.policy.none} hint={t.policy.noneHints[policy.mode]}>
      {editor.isEditable && (
        <Button kind="main" icon="add" label={t.policy.start} onPress={() => editor.edit(starterPolicy)} />
      )}
      <HistoryButton />
    </EmptyState>
  );
}

interface NeedsTextViewProps {
  text: string;
  problem: PolicyProblem;
  onShow: () => void;
}

export function NeedsTextView({ text, problem, onShow }: NeedsTextViewProps): ReactElement {
  return (
    <EmptyState
      icon="code-slash"
      tone="warning"
      title={t.policy.needsText}
      hint={describeProblem(text, problem)}
    >
      <Button label={t.problems.showInText} onPress={onShow} />
      <HistoryButton />
    </EmptyState>
  );
}

export function PolicyNotLoaded({ error }: { error: string | null }): ReactElement {
  const { refresh, isRefreshing } = useRefresh(true);
  if (error === null) return <Loading />;
  return (
    <EmptyState icon="cloud-offline-outline" tone="warning" title={t.policy.loadFailed} hint={error}>
      <Button label={t.action.retry} busy={isRefreshing} onPress={refresh} />
    </EmptyState>
  );
}
