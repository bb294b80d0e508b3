import { createContext, use } from 'react';

/** A context of its own, so that a list's rows can ask without each keeping a clock. */
export const IsStaleContext = createContext(false);

/** The open server's data is too old to say who is online now. */
export const useIsStale = (): boolean => use(IsStaleContext);
