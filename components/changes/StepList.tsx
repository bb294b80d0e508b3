import type { ReactElement } from 'react';
import { List } from '@/components/ui/List';
import { Pinned, ScrollBody } from '@/components/ui/Screen';
import { StepLine, type StepLook } from '@/components/ui/StepLine';
import { t } from '@/localization';
import type { StepReport } from '@/services/changes/steps';

const LOOKS: Record<StepReport['state'], StepLook> = {
  waiting: 'waiting',
  running: 'running',
  done: 'done',
  refused: 'failed',
  notSent: 'failed',
  undone: 'failed',
  unknown: 'warning',
  changed: 'warning',
  skipped: 'skipped',
};

/** So few are quicker to draw than a recycling list is to set up. */
const FEW_STEPS = 12;

function lineFor({ id, label, state, note }: StepReport): ReactElement {
  const stateText = t.steps.states[state];
  return <StepLine key={id} label={label} look={LOOKS[state]} state={stateText} note={note ?? stateText} />;
}

export function StepList({ header, reports }: { header: ReactElement; reports: StepReport[] }): ReactElement {
  if (reports.length <= FEW_STEPS)
    return (
      <ScrollBody>
        {header}
        {reports.map(lineFor)}
      </ScrollBody>
    );
  return (
    <List
      items={reports}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<Pinned>{header}</Pinned>}
      renderItem={lineFor}
    />
  );
}
