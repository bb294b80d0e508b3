import { create } from 'zustand';
import type { UserFilter, UserSort } from '@/services/users/listing';

/** What a server's Users tab shows. */
interface UserView {
  query: string;
  filter: UserFilter;
  sort: UserSort;
  /** Counts the times that another screen has opened the list, each of which empties the search field. */
  visit: number;
  /** The name of the user just added, until the admin has acted on the next step or dismissed it. */
  justAdded: string | null;
}

const EVERYONE = { query: '', filter: 'all' } as const;
const UNTOUCHED: UserView = { ...EVERYONE, sort: 'name', visit: 0, justAdded: null };

const useUserViews = create<Record<string, UserView>>(() => ({}));

const viewOf = (serverId: string): UserView => useUserViews.getState()[serverId] ?? UNTOUCHED;

export const useUserView = (serverId: string): UserView =>
  useUserViews((views) => views[serverId] ?? UNTOUCHED);

export const changeUserView = (serverId: string, patch: Partial<UserView>): void =>
  useUserViews.setState({ [serverId]: { ...viewOf(serverId), ...patch } });

export const showAllUsers = (serverId: string, justAdded: string | null = null): void =>
  changeUserView(serverId, { ...EVERYONE, visit: viewOf(serverId).visit + 1, justAdded });
