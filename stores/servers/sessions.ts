import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { Diagnosis } from '@/services/connection/diagnosis';
import { useFollowed } from '@/stores/device/following';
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

const sessions = createStore<Record<string, Session>>(() => ({}));

export const useSession = (serverId: string): Session =>
  useFollowed(sessions, (all) => all[serverId] ?? FRESH);

export const sessionOf = (serverId: string): Session => sessions.getState()[serverId] ?? FRESH;

export const noteSession = (serverId: string, patch: Partial<Session>): void =>
  sessions.setState({
    [serverId]: replaceEqualDeep(sessionOf(serverId), { ...sessionOf(serverId), ...patch }),
  });
