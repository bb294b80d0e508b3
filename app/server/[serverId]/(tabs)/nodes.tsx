import type { ReactElement } from 'react';
import { NodeList } from '@/components/nodes/NodeList';
import { WithTailnet } from '@/components/servers/ServerScreen';

export default function NodesRoute(): ReactElement {
  return <WithTailnet>{(view) => <NodeList view={view} />}</WithTailnet>;
}
