import type { ReactElement } from 'react';
import { openNode } from '@/components/links';
import { Capped } from '@/components/ui/Capped';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import type { Obstacle } from '@/types/access';
import { AccessLine } from './AccessLine';

/** What blocks outside the policy: one line for each node at fault, which opens it. */
export function Obstacles({ obstacles }: { obstacles: Obstacle[] }): ReactElement | null {
  const serverId = useServerId();
  const lines = obstacles.flatMap(({ kind, nodes }) =>
    (nodes.length > 0 ? nodes : [undefined]).map((node) => ({ kind, node })),
  );
  if (lines.length === 0) return null;
  return (
    <Capped
      title={t.access.obstacles}
      items={lines}
      renderItem={({ kind, node }) => {
        const { title, hint } = t.access.obstacle[kind];
        return (
          <AccessLine
            key={`${kind} ${node?.id}`}
            icon="warning"
            tone="warning"
            title={title}
            detail={hint(node?.givenName ?? '')}
            notes={[]}
            onPress={node && (() => openNode(serverId, node.id))}
          />
        );
      }}
    />
  );
}
