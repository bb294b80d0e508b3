import { create } from 'zustand';

/** What other screens ask of a server's Users tab. */
interface UserView {
  /** Counts the times that another screen has opened the list, each of which clears its search and filter. */
  visit: number;
  /** The name of the user just added, until the admin has acted on the next step or dismissed it. */
  justAdded: string | null;
}

const UNTOUCHED: UserView = { visit: 0, justAdded: null };

const useUserViews = create<Record<string, UserView>>(() => ({}));

const viewOf = (serverId: string): UserView => useUserViews.getState()[serverId] ?? UNTOUCHED;

export const useUserView = (serverId: string): UserView =>
  useUserViews((views) => views[serverId] ?? UNTOUCHED);

export const showAllUsers = (serverId: string, justAdded: string | null = null): void =>
  useUserViews.setState({ [serverId]: { visit: viewOf(serverId).visit + 1, justAdded } });

export const forgetJustAdded = (serverId: string): void =>
  useUserViews.setState({ [serverId]: { ...viewOf(serverId), justAdded: null } });
