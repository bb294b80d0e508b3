import type { ReactElement, ReactNode } from 'react';
import { openPolicyText } from '@/components/policy/links';
import { NeedsTextView, NoPolicy, PolicyNotLoaded } from '@/components/policy/tab/WithoutCards';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { EmptyState } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Pinned } from '@/components/ui/Screen';
import { FormSettingContext, type FormSource } from '@/hooks/policy/useFormSource';
import { useNameScope } from '@/hooks/policy/useNameScope';
import { useKnownPolicy } from '@/hooks/policy/usePolicy';
import { usePolicyDraft } from '@/hooks/policy/usePolicyDraft';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import type { PolicyDocument } from '@/services/policy/text/document';

interface DraftScreenProps {
  title: string;
  source: FormSource;
  children: ReactNode;
}

function WithSetting({
  source: { isEditable, note, hold },
  document,
  children,
}: Omit<DraftScreenProps, 'title'> & { document: PolicyDocument }): ReactElement {
  const serverId = useServerId();
  const scope = useNameScope(document);
  return (
    <FormSettingContext value={{ serverId, document, scope, isEditable, isCurrent: !note, hold }}>
      {note && (
        <Pinned>
          <Notice tone="warning" {...note} />
        </Pinned>
      )}
      {children}
    </FormSettingContext>
  );
}

function NothingToShow({ source: { text, problem } }: { source: FormSource }): ReactElement {
  const id = useServerId();
  const { policy, error } = useKnownPolicy();
  const editor = usePolicyDraft();
  if (!policy || !problem) return <PolicyNotLoaded error={error} />;
  if (text === '' && !editor.hasDraft) return <NoPolicy policy={policy} editor={editor} />;
  return <NeedsTextView text={text} problem={problem} onShow={() => openPolicyText(id, problem.offset)} />;
}

/** A screen that shows one part of the policy, and edits it in the draft if it can be edited. */
export function DraftScreen({ title, source, children }: DraftScreenProps): ReactElement {
  const content = source.document ? (
    <WithSetting source={source} document={source.document}>
      {children}
    </WithSetting>
  ) : (
    <NothingToShow source={source} />
  );
  return <ServerScreen title={title}>{() => content}</ServerScreen>;
}

export function Gone(): ReactElement {
  return <EmptyState icon="trash-outline" tone="quiet" title={t.policyForm.gone} />;
}
