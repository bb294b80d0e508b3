import { t } from '@/localization';
import { messageOf } from '@/services/headscale/errors';
import {
  deleteSteps,
  expireSteps,
  moveSteps,
  renameNodeStep,
  routeStep,
  setExpiryStep,
} from '@/services/nodes/plans';
import { readyForUpload } from '@/services/policy/text/cleanText';
import { planAdd } from '@/services/users/addPlan';
import { planRemove } from '@/services/users/removePlan';
import { planRename, planUndoRename } from '@/services/users/renamePlan';
import type { Change, SavePolicy } from '@/types/change';
import { reloadStep } from './sharedSteps';
import type { PlanContext, Step } from './steps';

// A plan is worked out from what the server holds now, so the same plan starts a change, judges it,
// says what became of one that was cut short, and finishes it. Its steps are ordered so that, stopped
// after any one, the server can start on its policy and nobody has gained access.

function saveStep(change: SavePolicy, { policy }: PlanContext): Step {
  if (policy.unreadable !== null) throw new Error(t.change.needsPolicy(policy.unreadable));
  return {
    id: 'save',
    label: t.steps.savePolicy,
    isDone: policy.text !== '' && policy.text === readyForUpload(change.text),
    needs: 'none',
    whenUndone: t.change.policyReplaced,
    run: (writer) => writer.savePolicy(change),
  };
}

/** Throws when the server is such that the change cannot go on. */
export function planChange(change: Change, context: PlanContext): Step[] {
  switch (change.kind) {
    case 'add':
      return planAdd(change, context);
    case 'rename':
      return planRename(change, context);
    case 'undoRename':
      return planUndoRename(change, context);
    case 'remove':
      return planRemove(change, context);
    case 'expire':
      return expireSteps(change.nodes, context);
    case 'move':
      return moveSteps(change, context);
    case 'delete':
      return deleteSteps(change.nodes, context);
    case 'renameNode':
      return [renameNodeStep(change, context)];
    case 'setExpiry':
      return [setExpiryStep(change, context)];
    case 'route':
      return [routeStep(change, context)];
    case 'policy':
      return [saveStep(change, context)];
    case 'restorePolicy':
      return [reloadStep(t.steps.restorePolicy, context.acknowledged.includes('reload'), 'none')];
  }
}

export type Plan = { steps: Step[]; obstacle: null } | { steps: null; obstacle: string };

export function tryPlan(change: Change, context: PlanContext): Plan {
  try {
    return { steps: planChange(change, context), obstacle: null };
  } catch (error) {
    return { steps: null, obstacle: messageOf(error) };
  }
}
