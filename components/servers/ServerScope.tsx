import { useState, type ReactElement, type ReactNode } from 'react';
import { OpenedServerContext } from '@/hooks/servers/useServer';
import type { Server } from '@/types/server';

/** Makes a server the open one for what is inside. Another server needs another `key`. */
export function ServerScope({ server, children }: { server: Server; children: ReactNode }): ReactElement {
  const [opened] = useState(server);
  return <OpenedServerContext value={opened}>{children}</OpenedServerContext>;
}
