import { useMemo } from 'react';
import { useAbilities, useTailnet } from '@/hooks/servers/useServer';
import type { NameScope } from '@/services/policy/names/meanings';
import type { PolicyDocument } from '@/services/policy/text/document';

/** It keeps its identity through a refresh that changes no node and no user. */
export function useNameScope({ model }: PolicyDocument): NameScope {
  const dialect = useAbilities().policy;
  const { nodes, users } = useTailnet()?.tailnet ?? {};
  return useMemo(
    () => ({ model, dialect, nodes: nodes ?? [], users: users ?? [] }),
    [model, dialect, nodes, users],
  );
}
