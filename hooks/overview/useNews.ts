import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useOnReturn } from '@/hooks/device/useOnReturn';
import { useVersions } from '@/hooks/policy/useHistory';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { newsSince, sightingsIn, type News } from '@/services/overview/news';
import { isStale } from '@/services/time';
import { beginVisit, noteLook, ownWrites } from '@/stores/overview/notes';
import type { Look } from '@/types/overview';
import { useIsFresh } from './useIsFresh';

interface NewsReport extends News {
  since: number;
  /** What someone else changed in the policy. */
  policyChange: string | null;
}

/** What is different from the admin's last visit. It stays for the whole of this one. Null at the first. */
export function useNews(view: TailnetView): NewsReport | null {
  const { nodes, users, fetchedAt } = view.tailnet;
  const id = useServerId();
  const isFresh = useIsFresh(view);
  const versions = useVersions();
  const writes = ownWrites.useReading(id)?.data;
  // Undefined until it has been read.
  const [before, setBefore] = useState<Look | null>();

  useEffect(() => void beginVisit(id).then(setBefore), [id]);
  // A moment in another app is not the end of a visit.
  useOnReturn(() => isStale(fetchedAt, Date.now()) && void beginVisit(id).then(setBefore));

  const seen = useMemo(() => sightingsIn({ nodes, users }), [nodes, users]);
  const news = useMemo(() => before && newsSince(before, seen, writes ?? []), [before, seen, writes]);
  const isLooking = isFresh && before !== undefined;
  const policySeenAt = versions[0]?.seenAt ?? before?.policySeenAt ?? null;
  useFocusEffect(
    useCallback(() => {
      if (isLooking) void noteLook(id, { at: Date.now(), ...seen, policySeenAt });
    }, [id, isLooking, seen, policySeenAt]),
  );

  // A copy from before the last look would tell the news backwards.
  if (!before || !news || (!isFresh && fetchedAt < before.at)) return null;
  const theirs = versions.find(
    ({ origin, seenAt }) => origin === 'elsewhere' && seenAt > (before.policySeenAt ?? before.at),
  );
  return {
    ...news,
    since: before.at,
    policyChange: theirs?.headline ?? null,
  };
}
