import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NodeDetails } from '@/components/nodes/NodeDetails';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { t } from '@/localization';

export default function NodeRoute(): ReactElement {
  const { nodeId } = useLocalSearchParams<{ nodeId: string }>();
  return (
    <ServerScreen title={t.nodes.title}>{(view) => <NodeDetails nodeId={nodeId} view={view} />}</ServerScreen>
  );
}
