import { use, useEffect } from 'react';
import { useUnfinished } from '@/hooks/changes/useUnfinished';
import { usePolicyDoubt } from '@/hooks/policy/usePolicyDoubt';
import { useKeyExpiry } from '@/hooks/servers/useKeyExpiry';
import { useServer, type TailnetView } from '@/hooks/servers/useServer';
import { concernsIn, type Concern } from '@/services/overview/concerns';
import type { WordingContext } from '@/services/overview/wording';
import { hostNamesOf } from '@/services/routes/hostNames';
import { journal } from '@/stores/changes/journal';
import { OutOfViewContext } from '@/stores/device/following';
import { revocations } from '@/stores/nodes/revocations';
import { endMutesExcept, mutes } from '@/stores/overview/notes';
import { policyChecks } from '@/stores/overview/policyChecks';
import { policyDoubts } from '@/stores/policy/commit';
import { useIsFresh } from './useIsFresh';
import { usePolicyCheck } from './usePolicyCheck';
import { usePolicyInStep } from './usePolicyInStep';

export interface Attention {
  /** Worst first. */
  active: Concern[];
  muted: Concern[];
  /** False while something is still being read or checked, and so too early to say that all is well. */
  isComplete: boolean;
  isFresh: boolean;
  context: WordingContext;
}

/** What needs the admin on a server. Its card and its Overview both ask this, and so always agree. */
export function useAttention(view: TailnetView): Attention {
  const { tailnet, now } = view;
  const server = useServer();
  const { id, isDemo, keyAddedAt } = server;
  const isFresh = useIsFresh(view);
  const keyExpiry = useKeyExpiry(server);
  const { policy, error } = usePolicyInStep();
  const text = policy?.text ?? '';
  const check = usePolicyCheck(text, tailnet);
  const doubt = usePolicyDoubt();
  const unfinished = useUnfinished();
  const journalState = journal.useState(id);
  const revoked = revocations.useReading(id);
  const muting = mutes.useReading(id);

  useEffect(() => {
    for (const records of [journal, revocations, policyDoubts, policyChecks, mutes]) void records.load(id);
  }, [id]);

  const concerns = concernsIn({
    tailnet,
    now,
    revocations: revoked?.data ?? [],
    doubt,
    // An outage has a banner of its own.
    policyFailure: policy?.unreadable ?? (isFresh ? error : null),
    findings: check.findings,
    unfinished: unfinished.map(({ change }) => change),
    isJournalUnreadable: journalState === 'unreadable',
    keyExpiry: isDemo ? null : keyExpiry,
  });
  const isPolicyAwaited = isFresh && !policy && error === null;
  const isComplete = muting !== undefined && !isPolicyAwaited && check.isCurrent;

  // Out of view, the tailnet can be older than a mute.
  const isOutOfView = use(OutOfViewContext);
  const isCertain = isComplete && isFresh && !isOutOfView && !tailnet.isProvisional;
  useEffect(() => {
    if (isCertain)
      void endMutesExcept(
        id,
        concerns.map((concern) => concern.id),
      );
  }, [id, isCertain, concerns]);

  const mutedIds = new Set(muting?.data);
  return {
    // Until the mutes are read, a muted concern would show for a moment.
    active: muting ? concerns.filter((concern) => !mutedIds.has(concern.id)) : [],
    muted: concerns.filter((concern) => mutedIds.has(concern.id)),
    isComplete,
    isFresh,
    context: { now, hostNameOf: hostNamesOf(check.hosts), keyAddedAt },
  };
}
