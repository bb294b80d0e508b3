import { useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, ButtonRow } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Choices, Pill, Wrap } from '@/components/ui/Pill';
import { Footer, Pinned } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePolicy } from '@/hooks/policy/usePolicy';
import { usePolicyDraft, type PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServer } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { starterPolicy } from '@/services/policy/edits/edits';
import { formatDateTime } from '@/services/time';
import type { StoredPolicy } from '@/types/policy';
import { DiscardDraft, SaveDraft } from './DraftActions';
import { openNewRule } from './links';
import { PolicyDoubtNotice } from './PolicyDoubtNotice';
import { TextEditor } from './TextEditor';
import { VisualEditor } from './VisualEditor';

const VIEWS = ['visual', 'text'] as const;

function PolicyStatus({
  policy,
  error,
  editor,
}: {
  policy: StoredPolicy | undefined;
  error: string | null;
  editor: PolicyDraftState;
}): ReactElement {
  const isFile = policy?.mode === 'file';
  const isDraftStuck = editor.isUnreadable || (isFile && editor.hasDraft);
  return (
    <>
      <Wrap>
        <Pill tone={isFile ? 'warning' : 'accent'} label={t.policy.mode[policy?.mode ?? 'unknown']} />
        {editor.hasDraft && <Pill look="status" tone="warning" label={t.policy.draft} />}
        {!!policy?.text && (
          <Text variant="caption" tone="faint">
            {policy.updatedAt === null
              ? t.policy.noUpdateTime
              : t.policy.updated(formatDateTime(policy.updatedAt))}
          </Text>
        )}
      </Wrap>
      <PolicyDoubtNotice />
      {error !== null && <Notice tone="warning" title={t.policy.loadFailed} body={error} />}
      {isFile && (
        <Notice tone="warning" icon="lock-closed" title={t.policy.readOnly} body={t.policy.readOnlyHint} />
      )}
      {isDraftStuck && (
        <Notice
          tone="danger"
          title={editor.isUnreadable ? t.policy.draftUnreadable : t.policy.draftStranded}
          body={editor.isUnreadable ? t.policy.draftUnreadableHint : null}
        >
          <ButtonRow>
            <DiscardDraft editor={editor} asLink />
          </ButtonRow>
        </Notice>
      )}
    </>
  );
}

function NoPolicy({ policy, editor }: { policy: StoredPolicy; editor: PolicyDraftState }): ReactElement {
  if (policy.unreadable !== null)
    return (
      <EmptyState icon="alert-circle" tone="danger" title={t.policy.unreadable} hint={policy.unreadable} />
    );
  return (
    <EmptyState
      icon="shield-outline"
      title={t.policy.none}
      hint={policy.mode === 'file' ? t.policy.noneFileHint : t.policy.noneHint}
    >
      {editor.isEditable && (
        <Button kind="main" icon="add" label={t.policy.start} onPress={() => editor.edit(starterPolicy)} />
      )}
    </EmptyState>
  );
}

export function PolicyTab(): ReactElement {
  const { id } = useServer();
  const { policy, error } = usePolicy();
  const editor = usePolicyDraft();
  const { refresh, isRefreshing } = useRefresh(true);
  // On a small phone the keyboard leaves room for the text, or for what is above it.
  const hasKeyboard = useKeyboardState((keyboard) => keyboard.isVisible);
  const [view, setView] = useState<(typeof VIEWS)[number]>('visual');

  if (!policy && !editor.hasDraft) {
    if (error === null) return <Loading />;
    return (
      <EmptyState icon="cloud-offline-outline" tone="warning" title={t.policy.loadFailed} hint={error}>
        <Button label={t.action.retry} busy={isRefreshing} onPress={refresh} />
      </EmptyState>
    );
  }

  const isEmpty = policy?.text === '' && !(editor.hasDraft && editor.isEditable);
  const Editor = view === 'visual' ? VisualEditor : TextEditor;
  return (
    <>
      <Pinned hidden={hasKeyboard && view === 'text'}>
        <PolicyStatus policy={policy} error={error} editor={editor} />
        {!isEmpty && (
          <Choices
            label={t.policy.viewLabel}
            options={VIEWS}
            labels={t.policy.views}
            chosen={view}
            onChoose={setView}
          />
        )}
      </Pinned>
      {isEmpty ? <NoPolicy policy={policy} editor={editor} /> : <Editor editor={editor} />}
      {editor.isEditable && !isEmpty && (
        <Footer overTabs>
          {editor.hasDraft && <DiscardDraft editor={editor} />}
          {view === 'visual' && (
            <Button grows icon="add" label={t.policy.addRule} onPress={() => openNewRule(id)} />
          )}
          <SaveDraft editor={editor} />
        </Footer>
      )}
    </>
  );
}
