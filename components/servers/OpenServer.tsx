import { useIsFocused } from 'expo-router';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { IsStaleContext } from '@/hooks/servers/useIsStale';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServer, useTailnet } from '@/hooks/servers/useServer';
import { useServerSync } from '@/hooks/servers/useServerSync';
import { t } from '@/localization';
import { useSession } from '@/stores/servers/sessions';
import type { Server } from '@/types/server';
import { ReplaceKeyDialog } from './ReplaceKeyDialog';
import { ServerScope } from './ServerScope';

export const AskForKeyContext = createContext<() => void>(() => undefined);

/** Asks in place for a key that is rejected. */
function KeyPrompt({ children }: { children: ReactNode }): ReactElement {
  const server = useServer();
  const { failure, failuresInARow } = useSession(server.id);
  const { refresh } = useRefresh();
  const isInFront = useIsFocused();
  const isProxy = failure?.cause === 'proxyRefused';
  // One refusal that is not Headscale's own says little about the key, and is tried again first.
  const isRejected = server.status === 'unauthorized' && !(isProxy && failuresInARow === 1);
  const [prompt, setPrompt] = useState({ isRejected, isOpen: isRejected });
  // It opens once for each rejection.
  if (prompt.isRejected !== isRejected) setPrompt({ isRejected, isOpen: isRejected });
  const close = (): void => setPrompt((current) => ({ ...current, isOpen: false }));

  return (
    <>
      <AskForKeyContext value={() => setPrompt({ isRejected, isOpen: true })}>{children}</AskForKeyContext>
      {prompt.isOpen && isInFront && (
        <ReplaceKeyDialog
          server={server}
          reason={failure ? t.cause[failure.cause].what : undefined}
          onRetry={isProxy ? () => (close(), refresh()) : undefined}
          onClose={close}
        />
      )}
    </>
  );
}

function Staleness({ children }: { children: ReactNode }): ReactElement {
  return <IsStaleContext value={useTailnet()?.isStale ?? false}>{children}</IsStaleContext>;
}

/** Holds every screen of one server, and keeps its data fresh. */
export function OpenServer({ server, children }: { server: Server; children: ReactNode }): ReactElement {
  useServerSync(server);
  return (
    <ServerScope server={server}>
      <KeyPrompt>
        <Staleness>{children}</Staleness>
      </KeyPrompt>
    </ServerScope>
  );
}
