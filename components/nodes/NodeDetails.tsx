import type { ReactElement } from 'react';
import { NodeAccess } from '@/components/access/NodeAccess';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/Hero';
import { ScrollBody } from '@/components/ui/Screen';
import { useChange } from '@/hooks/changes/useChange';
import { useRefresh } from '@/hooks/servers/useRefresh';
import type { TailnetView } from '@/hooks/servers/useServer';
import { useAfterFirstPaint } from '@/hooks/ui/useAfterPaint';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { t } from '@/localization';
import { hasRoutes } from '@/services/routes/table';
import type { TailnetNode } from '@/types/tailnet';
import { NodeActions } from './NodeActions';
import { NodeFacts } from './NodeFacts';
import { NodeRoutes } from './NodeRoutes';
import { NodeSummary } from './NodeSummary';

export function NodeDetails({
  node,
  view,
}: {
  node: TailnetNode | undefined;
  view: TailnetView;
}): ReactElement {
  const { close } = useLeaveGuard(false);
  const pull = useRefresh(true);
  // Held here, since a deleted node is gone before its change ends.
  const run = useChange();
  const isDrawn = useAfterFirstPaint();
  if (!node) {
    return (
      <EmptyState icon="trash-outline" tone="quiet" title={t.nodes.gone} hint={t.nodes.goneHint}>
        <Button label={t.action.close} onPress={close} />
      </EmptyState>
    );
  }
  return (
    <ScrollBody pull={pull}>
      <NodeSummary node={node} view={view} />
      {hasRoutes(node) && <NodeRoutes node={node} view={view} />}
      <NodeActions node={node} view={view} run={run} onDeleted={close} />
      {isDrawn && <NodeFacts node={node} view={view} />}
      <NodeAccess node={node} view={view} />
    </ScrollBody>
  );
}
