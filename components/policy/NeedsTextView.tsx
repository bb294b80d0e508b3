import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/Hero';
import { t } from '@/localization';
import { describeProblem } from '@/services/policy/text/document';
import type { PolicyProblem } from '@/types/policy';

export function NeedsTextView({ text, problem }: { text: string; problem?: PolicyProblem }): ReactElement {
  return (
    <EmptyState
      icon="code-slash"
      tone="warning"
      title={t.policy.needsText}
      hint={problem && describeProblem(text, problem)}
    />
  );
}
