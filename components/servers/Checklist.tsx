import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { StepLine, type StepLook } from '@/components/ui/StepLine';
import { t } from '@/localization';
import { CHECK_STEPS, type ConnectionCheck, type StepState } from '@/services/connection/check';

const LOOKS: Record<StepState, StepLook> = {
  waiting: 'waiting',
  running: 'running',
  passed: 'done',
  warning: 'warning',
  failed: 'failed',
};

export function Checklist({ steps }: Pick<ConnectionCheck, 'steps'>): ReactElement {
  return (
    <Section title={t.check.title}>
      {CHECK_STEPS.map((step) => {
        const { state, note } = steps[step];
        return (
          <StepLine
            key={step}
            label={t.check.steps[step]}
            look={LOOKS[state]}
            state={t.check.states[state]}
            note={note}
          />
        );
      })}
    </Section>
  );
}
