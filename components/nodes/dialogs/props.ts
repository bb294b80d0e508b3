import type { ChangeRun } from '@/hooks/changes/useChange';
import type { TailnetView } from '@/hooks/servers/useServer';
import type { Change } from '@/types/change';
import type { TailnetNode } from '@/types/tailnet';

interface DialogProps {
  view: TailnetView;
  run: ChangeRun;
  onConfirm: (change: Change) => void;
  onClose: () => void;
}

// A dialog holds its nodes as they were when it opened, since those are the ones that the admin means.

export type OneNodeProps = DialogProps & { node: TailnetNode };
export type ManyNodesProps = DialogProps & { nodes: TailnetNode[] };
