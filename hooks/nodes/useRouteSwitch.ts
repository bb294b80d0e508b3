import { useState } from 'react';
import { useChange, type ChangeRun } from '@/hooks/changes/useChange';
import { altersAccess } from '@/services/access/changes/effects';
import { switchCautions, switchOf } from '@/services/routes/cautions';
import { hostNamesIn } from '@/services/routes/hostNames';
import type { RouteEntry, Router } from '@/services/routes/table';
import type { Situation } from '@/services/users/impact';
import type { SwitchRoute } from '@/types/change';

export interface RouteContext {
  table: RouteEntry[];
  /** Null until the policy is known. */
  situation: Situation | null;
  isFresh: boolean;
}

export interface RouteSwitch {
  run: ChangeRun;
  /** What the admin is being asked about. */
  question: { change: SwitchRoute; cautions: string[] } | null;
  flip: () => void;
  confirm: () => void;
  cancel: () => void;
}

/** Approves or withdraws a route, at once unless it matters. `isPreviewed` says that who gains access is on screen. */
export function useRouteSwitch(
  router: Router,
  { table, situation, isFresh }: RouteContext,
  isPreviewed = false,
): RouteSwitch {
  const run = useChange();
  const [question, setQuestion] = useState<RouteSwitch['question']>(null);
  return {
    run,
    question,
    flip() {
      const change = switchOf(router);
      const cautions = switchCautions(router, table, hostNamesIn(situation?.policy.text ?? ''), isFresh);
      const needsPreview = (): boolean =>
        situation ? !isPreviewed && altersAccess(change, situation) : change.approved;
      if (cautions.length === 0 && !needsPreview()) return run.start(change);
      run.reset();
      setQuestion({ change, cautions });
    },
    confirm() {
      if (question) run.start(question.change, { onDone: () => setQuestion(null) });
    },
    cancel() {
      run.reset();
      setQuestion(null);
    },
  };
}
