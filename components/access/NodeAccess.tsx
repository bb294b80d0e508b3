import type { ReactElement } from 'react';
import { useSituation } from '@/hooks/changes/useSituation';
import type { TailnetView } from '@/hooks/servers/useServer';
import type { TailnetNode } from '@/types/tailnet';
import { PartyAccess } from './PartyAccess';

export function NodeAccess({ node, view }: { node: TailnetNode; view: TailnetView }): ReactElement | null {
  const { situation } = useSituation(view);
  return (
    situation && (
      <>
        <PartyAccess kind="node" id={node.id} end="from" situation={situation} />
        <PartyAccess kind="node" id={node.id} end="to" situation={situation} />
      </>
    )
  );
}
