import { useIsFocused } from 'expo-router';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { OpenServerContext } from '@/hooks/servers/useServer';
import { useServerSync } from '@/hooks/servers/useServerSync';
import { t } from '@/localization';
import { useSession } from '@/stores/servers/sessions';
import type { Server } from '@/types/server';
import { ReplaceKeyDialog } from './ReplaceKeyDialog';

export const AskForKeyContext = createContext<() => void>(() => undefined);

/** Holds every screen of one server: keeps its data fresh, and asks in place for a key that is rejected. */
export function OpenServer({ server, children }: { server: Server; children: ReactNode }): ReactElement {
  useServerSync(server);
  const { failure } = useSession(server.id);
  const isInFront = useIsFocused();
  const isRejected = server.status === 'unauthorized';
  const [prompt, setPrompt] = useState({ isRejected, isOpen: isRejected });
  // It opens once for each rejection.
  if (prompt.isRejected !== isRejected) setPrompt({ isRejected, isOpen: isRejected });

  return (
    <OpenServerContext value={server}>
      <AskForKeyContext value={() => setPrompt({ isRejected, isOpen: true })}>{children}</AskForKeyContext>
      {prompt.isOpen && isInFront && (
        <ReplaceKeyDialog
          server={server}
          reason={failure ? t.cause[failure.cause].what : undefined}
          onClose={() => setPrompt((current) => ({ ...current, isOpen: false }))}
        />
      )}
    </OpenServerContext>
  );
}
