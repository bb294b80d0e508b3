import { t } from '@/localization';
import { exceedsSizeLimit } from '@/services/policy/text/document';
import type { ForeseenStep } from './foresight';
import type { PlanContext, PolicyEdit, Step } from './steps';

interface PolicyStep {
  id: string;
  label: string;
  edit: PolicyEdit;
  /** Settles the step where the user's state does. Otherwise it is done if its edit changes nothing. */
  knownDone?: boolean;
}

/** Throws if the edit cannot be made, so that this is known before the change's first write. */
export function policyStep(
  { id, label, edit, knownDone }: PolicyStep,
  { policy }: PlanContext,
): ForeseenStep {
  if (policy.unreadable !== null) throw new Error(t.change.needsPolicy(policy.unreadable));
  const edited = knownDone || policy.text === '' ? policy.text : edit(policy.text);
  if (edited !== policy.text && policy.mode === 'file') throw new Error(t.policy.readOnly);
  if (exceedsSizeLimit(edited)) throw new Error(t.change.policyWouldOverflow);
  const isDone = knownDone ?? edited === policy.text;
  return {
    id,
    label,
    isDone,
    needs: 'all',
    guardsTheRest: true,
    run: (writer) => writer.editPolicy(edit),
    leaves(before) {
      const text = before.policy.text === policy.text ? edited : edit(before.policy.text);
      return { ...before, policy: { ...before.policy, text } };
    },
  };
}

export const reloadStep = (label: string, isDone: boolean, needs: Step['needs']): Step => ({
  id: 'reload',
  label,
  isDone,
  needs,
  leavesNoTrace: true,
  run: (writer) => writer.reloadPolicy(),
});

/**
 * Some releases reread their users and nodes only when a user is created or deleted, so one is made
 * for the purpose. `isLanded` says that the write to be picked up is done: until then, so is neither step.
 */
export function throwawayUserSteps(
  name: string,
  isLanded: boolean,
  { tailnet, acknowledged }: PlanContext,
): { create: Step; remove: Step } {
  const exists = tailnet.users.some((user) => user.name === name);
  const isCreated = exists || (isLanded && acknowledged.includes('throwaway'));
  return {
    create: {
      id: 'throwaway',
      label: t.steps.createThrowaway(name),
      isDone: isCreated,
      needs: 'all',
      leavesNoTrace: true,
      run: ({ client }) => client.createUser({ name }),
    },
    remove: {
      id: 'throwaway-delete',
      label: t.steps.deleteThrowaway(name),
      isDone: isCreated && !exists,
      needs: 'all',
      run: ({ client }) => client.deleteUserNamed(name),
    },
  };
}
