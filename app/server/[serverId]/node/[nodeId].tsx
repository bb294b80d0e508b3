import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NodeDetails } from '@/components/nodes/NodeDetails';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { useTailnet } from '@/hooks/servers/useServer';
import { t } from '@/localization';

export default function NodeRoute(): ReactElement {
  const { nodeId } = useLocalSearchParams<{ nodeId: string }>();
  const node = useTailnet()?.tailnet.nodes.find(({ id }) => id === nodeId);
  return (
    <ServerScreen title={node?.givenName ?? t.nodes.title}>
      {(view) => <NodeDetails node={node} view={view} />}
    </ServerScreen>
  );
}
