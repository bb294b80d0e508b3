import { useServerField, type TailnetView } from '@/hooks/servers/useServer';

/** The server has just said so. Anything else is a copy, and is told in the past tense. */
export const useIsFresh = ({ isStale }: TailnetView): boolean =>
  useServerField('status') === 'ok' && !isStale;
