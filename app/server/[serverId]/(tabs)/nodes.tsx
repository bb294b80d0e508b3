import type { ReactElement } from 'react';
import { NodesTab } from '@/components/nodes/NodesTab';
import { WithTailnet } from '@/components/servers/ServerScreen';

export default function NodesRoute(): ReactElement {
  return <WithTailnet>{(view) => <NodesTab view={view} />}</WithTailnet>;
}
