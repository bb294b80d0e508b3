import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/localization';
import type { PolicySummary } from '@/services/policy/review/summary';

/** Warns of a save that opens the whole network, closes it, or leaves it closed. */
export function TrafficNotice({ summary }: { summary: PolicySummary }): ReactElement | null {
  const { trafficBefore, trafficAfter } = summary;
  if (trafficAfter === trafficBefore && trafficAfter !== 'none') return null;
  return (
    <Notice tone="warning" title={t.saving.traffic[trafficAfter]} body={t.saving.trafficWas[trafficBefore]} />
  );
}
