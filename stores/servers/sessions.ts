import { create } from 'zustand';
import type { Diagnosis } from '@/services/connection/diagnosis';
import type { Release } from '@/types/server';

/** What is known of a server since the app started. None of it is stored. */
export interface Session {
  /** The release has been checked since the server was opened, came back, or the app did. */
  isIdentified: boolean;
  failure: Diagnosis | null;
  failuresInARow: number;
  /** The release that it ran before, until the admin dismisses the news. */
  changedFrom: Release | null;
}

const FRESH: Session = { isIdentified: false, failure: null, failuresInARow: 0, changedFrom: null };

const useSessions = create<Record<string, Session>>(() => ({}));

export const useSession = (serverId: string): Session =>
  useSessions((sessions) => sessions[serverId] ?? FRESH);

export const sessionOf = (serverId: string): Session => useSessions.getState()[serverId] ?? FRESH;

export const noteSession = (serverId: string, patch: Partial<Session>): void =>
  useSessions.setState({ [serverId]: { ...sessionOf(serverId), ...patch } });
