import { withPolicyText } from '@/services/access/model/model';
import { changeNodes, dropNodes, moveNodes, type ForeseenStep } from '@/services/changes/foresight';
import { tryPlan } from '@/services/changes/plans';
import type { Situation } from '@/services/users/impact';
import type { Change } from '@/types/change';

export interface Stage {
  step: ForeseenStep;
  /** What the server holds once the step is done. */
  situation: Situation;
}

/** Follows a plan's steps that bear on access, without sending any. */
export function stagesOf(steps: ForeseenStep[], start: Situation): Stage[] {
  const stages: Stage[] = [];
  for (const step of steps) {
    if (step.leaves && !step.isDone)
      stages.push({ step, situation: step.leaves(stages.at(-1)?.situation ?? start) });
  }
  return stages;
}

/** What the server holds once a change is done. Null if the change cannot be made. */
export function outcomeOf(change: Change, situation: Situation): Situation | null {
  switch (change.kind) {
    case 'policy':
      return withPolicyText(situation, change.text);
    case 'move':
      return moveNodes(change.nodes, change.moveTo)(situation);
    case 'expire':
    case 'delete':
      return dropNodes(change.nodes)(situation);
    case 'route':
      return changeNodes([change.node], (node) => {
        const others = node.approvedRoutes.filter((route) => !change.prefixes.includes(route));
        return [{ ...node, approvedRoutes: change.approved ? [...others, ...change.prefixes] : others }];
      })(situation);
    default: {
      const { steps } = tryPlan(change, { ...situation, acknowledged: [] });
      return steps && (stagesOf(steps, situation).at(-1)?.situation ?? situation);
    }
  }
}
