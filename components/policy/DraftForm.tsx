import { useState, type ReactElement, type ReactNode } from 'react';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { Button } from '@/components/ui/Button';
import { LeaveDialog } from '@/components/ui/Dialog';
import { Loading } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Footer, ScrollBody, ScrollTarget } from '@/components/ui/Screen';
import { useAction } from '@/hooks/ui/useAction';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useKnownPolicy } from '@/hooks/policy/usePolicy';
import { usePolicyDraft, usePolicyText } from '@/hooks/policy/usePolicyDraft';
import { t } from '@/localization';
import { openPolicy } from '@/services/policy/text/document';
import { parseForCards } from '@/services/policy/checks/validate';
import type { PolicyModel } from '@/types/policy';
import type { Tailnet } from '@/types/tailnet';
import { NeedsTextView } from './NeedsTextView';

export interface DraftContext {
  model: PolicyModel;
  tailnet: Tailnet;
}

/** A screen that edits one part of the draft. */
export function DraftScreen({
  title,
  children,
}: {
  title: string;
  children: (context: DraftContext) => ReactNode;
}): ReactElement {
  const { isEditable } = usePolicyDraft();
  const text = usePolicyText();
  const { policy } = useKnownPolicy();
  const { document, problem } = parseForCards(text);
  return (
    <ServerScreen title={title}>
      {({ tailnet }) => {
        if (document && isEditable) return children({ model: document.model, tailnet });
        return policy ? <NeedsTextView text={text} problem={problem} /> : <Loading />;
      }}
    </ServerScreen>
  );
}

interface DraftFormProps {
  /** The part being edited, to notice if a refetch changes it meanwhile. */
  partOf: (model: PolicyModel) => unknown;
  model: PolicyModel;
  isDirty: boolean;
  /** Why it cannot be applied yet. */
  objection: string | null;
  apply: (text: string) => string;
  children: ReactNode;
}

export function DraftForm({
  partOf,
  model,
  isDirty,
  objection,
  apply,
  children,
}: DraftFormProps): ReactElement {
  const { edit } = usePolicyDraft();
  const guard = useLeaveGuard(isDirty);
  const { run, error } = useAction();
  const [opened] = useState(() => JSON.stringify(partOf(model)));
  const [isApplied, setApplied] = useState(false);
  const [hasTried, setTried] = useState(false);
  const problem = (hasTried && objection) || error;

  const done = async (): Promise<void> => {
    edit((text) => {
      if (JSON.stringify(partOf(openPolicy(text).model)) !== opened)
        throw new Error(t.policy.changedMeanwhile);
      return apply(text);
    });
    setApplied(true);
    guard.close();
  };

  return (
    <>
      <ScrollBody isForm>
        {children}
        {problem !== null && (
          <ScrollTarget>
            <Notice tone="danger" title={problem} />
          </ScrollTarget>
        )}
      </ScrollBody>
      <Footer>
        <Button
          grows
          kind="main"
          label={t.action.done}
          disabled={isApplied}
          onPress={() => (objection === null ? void run(done) : setTried(true))}
        />
      </Footer>
      <LeaveDialog guard={guard} />
    </>
  );
}
