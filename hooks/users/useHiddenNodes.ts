import { useQuery } from '@tanstack/react-query';
import { messageOf } from '@/services/headscale/errors';
import { clientOf } from '@/stores/servers/clients';
import type { Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';
import { useServer } from '@/hooks/servers/useServer';
import { useWriteBlock } from '@/hooks/changes/useWriteBlock';

/** The tagged nodes that stop this user from being deleted. `nodes` is null until that is known. */
export function useHiddenNodes(
  user: TailnetUser,
  tailnet: Tailnet,
): { nodes: TailnetNode[] | null; error: string | null; retry: () => void } {
  const server = useServer();
  const { data, error, refetch } = useQuery({
    queryKey: [server.id, 'hidden-nodes', user.id],
    queryFn: () => clientOf(server).findHiddenNodes(user, tailnet),
    enabled: useWriteBlock() === null,
    gcTime: 0,
  });
  return {
    nodes: data ? tailnet.nodes.filter(({ id }) => data.includes(id)) : null,
    error: error && messageOf(error),
    retry: () => void refetch(),
  };
}
