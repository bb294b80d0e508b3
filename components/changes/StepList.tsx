import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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
export const FEW_STEPS = 12;

function lineFor({ id, label, state, note }: StepReport): ReactElement {
  const stateText = t.steps.states[state];
  return <StepLine key={id} label={label} look={LOOKS[state]} state={stateText} note={note ?? stateText} />;
}

interface StepListProps {
  header: ReactNode;
  reports: StepReport[];
  footer: ReactNode;
}

export function StepList({ header, reports, footer }: StepListProps): ReactElement {
  if (reports.length <= FEW_STEPS)
    return (
      <ScrollBody>
        {header}
        <View>{reports.map(lineFor)}</View>
        {footer}
      </ScrollBody>
    );
  return (
    <List
      items={reports}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<Pinned>{header}</Pinned>}
      ListFooterComponent={<Pinned>{footer}</Pinned>}
      renderItem={lineFor}
    />
  );
}
