import { t } from '@/localization';
import { mayHaveLanded } from '@/services/headscale/errors';
import type { HeadscaleClient } from '@/services/headscale/HeadscaleClient';
import { clientOf } from '@/stores/servers/clients';
import { rereadTailnet } from '@/stores/servers/queries';
import { serverById } from '@/stores/servers/servers';
import { sessionOf, useSession, type Session } from '@/stores/servers/sessions';
import type { Server } from '@/types/server';
import type { Tailnet } from '@/types/tailnet';
import { useAction, type Action } from '@/hooks/ui/useAction';
import { useServer } from '@/hooks/servers/useServer';

function whyWritesAreOff({ status }: Server, { isIdentified }: Session): string | null {
  if (status !== 'ok') return t.server.writesOff[status];
  return isIdentified ? null : t.server.writesOff.unknown;
}

/** Why nothing can be written to the open server, or null when it can. */
export function useWriteBlock(): string | null {
  const server = useServer();
  return whyWritesAreOff(server, useSession(server.id));
}

export interface Write extends Omit<Action, 'run'> {
  run: (work: (server: Server) => Promise<unknown>) => Promise<boolean>;
  blockedBy: string | null;
}

/** An action that writes to the open server. It is refused, and never queued, while writes are off. */
export function useWrite(): Write {
  const { id } = useServer();
  const action = useAction();
  const run: Write['run'] = (work) =>
    action.run(async () => {
      const server = serverById(id);
      const reason = server ? whyWritesAreOff(server, sessionOf(id)) : t.general.notFound;
      if (!server || reason) throw new Error(reason ?? undefined);
      await work(server);
    });
  return { ...action, run, blockedBy: useWriteBlock() };
}

/**
 * Sends one write, once, and refetches. If its answer is lost, what the server then holds decides
 * whether it worked. Gives the refetched tailnet, or null if there is none.
 */
export async function writeAndReread(
  server: Server,
  send: (client: HeadscaleClient) => Promise<void>,
  shows: (tailnet: Tailnet) => boolean,
): Promise<Tailnet | null> {
  const failure = await send(clientOf(server)).then(
    () => null,
    (error: Error) => error,
  );
  const tailnet = await rereadTailnet(server.id);
  if (!failure) return tailnet;
  if (!mayHaveLanded(failure)) throw failure;
  if (tailnet && shows(tailnet)) return tailnet;
  throw new Error(tailnet ? t.failure.notApplied : t.failure.unconfirmed);
}
