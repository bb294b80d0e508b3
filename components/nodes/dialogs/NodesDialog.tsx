import type { ReactElement } from 'react';
import type { CutOff } from '@/services/nodes/handOver';
import type { TailnetNode } from '@/types/tailnet';
import { DeleteDialog, ExpireDialog } from './CutOffDialogs';
import { MoveDialog } from './MoveDialog';
import type { ManyNodesProps } from './props';

export interface NodesQuestion {
  act: CutOff | 'move';
  nodes: TailnetNode[];
}

const DIALOGS = { expire: ExpireDialog, delete: DeleteDialog, move: MoveDialog };

/** The same question for one node as for many. */
export function NodesDialog({ act, ...props }: NodesQuestion & ManyNodesProps): ReactElement {
  const Chosen = DIALOGS[act];
  return <Chosen {...props} />;
}
