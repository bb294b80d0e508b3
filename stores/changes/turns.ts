import pLimit, { type LimitFunction } from 'p-limit';
import { t } from '@/localization';
import { serverById } from '@/stores/servers/servers';
import { sessionOf, type Session } from '@/stores/servers/sessions';
import type { Server } from '@/types/server';

/** Enough for a few switches flipped in a row, and well short of a request's timeout. */
const LONGEST_WAIT_MS = 8000;

const lanes = new Map<string, LimitFunction>();

export function whyWritesAreOff(status: Server['status'], { isIdentified }: Session): string | null {
  if (status !== 'ok') return t.server.writesOff[status];
  return isIdentified ? null : t.server.writesOff.unknown;
}

function writable(serverId: string): Server {
  const server = serverById(serverId);
  if (!server) throw new Error(t.general.notFound);
  const reason = whyWritesAreOff(server.status, sessionOf(serverId));
  if (reason) throw new Error(reason);
  return server;
}

export const isWriting = (serverId: string): boolean => (lanes.get(serverId)?.activeCount ?? 0) > 0;

/**
 * Runs one change at a time on a server, since each reads what the last one wrote. It is no queue:
 * a change whose turn is late, or comes while writes are off, fails without being sent.
 */
export function inTurn<T>(serverId: string, work: (server: Server) => Promise<T>): Promise<T> {
  const lane = lanes.get(serverId) ?? pLimit(1);
  lanes.set(serverId, lane);
  return new Promise((resolve, reject) => {
    let isTooLate = false;
    const timer = setTimeout(() => {
      isTooLate = true;
      reject(new Error(t.change.busy));
    }, LONGEST_WAIT_MS);
    lane(async () => {
      clearTimeout(timer);
      if (!isTooLate) resolve(await work(writable(serverId)));
    }).catch(reject);
  });
}
