import type { ReactElement } from 'react';
import { NodeBadge } from '@/components/nodes/NodeBadge';
import { Button } from '@/components/ui/Button';
import { Capped } from '@/components/ui/Capped';
import { Checkbox } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import type { NodeChoice } from '@/hooks/users/useNodeChoice';
import { t } from '@/localization';
import { statusOf } from '@/services/nodes/status';
import type { TailnetNode } from '@/types/tailnet';

interface NodeChecklistProps extends NodeChoice {
  title?: string;
  nodes: TailnetNode[];
  now: number;
}

export function NodeChecklist({ title, nodes, now, isChosen, onChoose }: NodeChecklistProps): ReactElement {
  const hasAll = nodes.every(isChosen);
  return (
    <Capped
      title={title}
      items={nodes}
      renderItem={(node) => (
        <Checkbox
          key={node.id}
          label={node.givenName}
          isChecked={isChosen(node)}
          onChange={(isChecked) => onChoose([node], isChecked)}
          trailing={
            node.tags[0] ? (
              <Pill tone="tag" label={node.tags[0]} />
            ) : (
              <NodeBadge status={statusOf(node, now)} />
            )
          }
        />
      )}
    >
      {nodes.length > 1 && (
        <Button
          kind="link"
          label={hasAll ? t.nodes.selection.none : t.users.selectAll}
          onPress={() => onChoose(nodes, !hasAll)}
        />
      )}
    </Capped>
  );
}
