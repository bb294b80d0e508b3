import { t } from '@/localization';
import { changeUsers, type ForeseenStep } from '@/services/changes/foresight';
import { policyStep, reloadStep, throwawayUserSteps } from '@/services/changes/sharedSteps';
import type { PlanContext, PolicyEdit, Step } from '@/services/changes/steps';
import { currentUser, userChange } from '@/services/changes/targets';
import { nameOf } from '@/services/directory';
import { bridgeRename, dropTwins, finishRename, undoBridge } from '@/services/policy/edits/userEdits';
import type { Rename } from '@/services/policy/edits/bridge';
import type { RenameUser, UndoRename } from '@/types/change';
import type { Tailnet } from '@/types/tailnet';
import { hostClash, isMentioned, isShared, requireSafeToLose } from './impact';

export const isRenamed = ({ user, newName }: RenameUser, tailnet: Tailnet): boolean =>
  currentUser(user, tailnet)?.name === newName;

/** Someone new has the old name, so the places that name only them are theirs. */
export const isNameRetaken = ({ user, sharedWith }: RenameUser, { users }: Tailnet): boolean =>
  users.some(({ id, name }) => name === user.name && id !== user.id && !sharedWith.includes(id));

const renameOf = ({ user, newName, isUnmarked }: RenameUser, context: PlanContext): Rename => ({
  from: user.name,
  to: newName,
  shared: isShared(user, [user.name], context),
  unmarked: isUnmarked,
});

function requirePossible(change: RenameUser, context: PlanContext): void {
  const { user, newName } = change;
  const obstacle =
    userChange(user, context.tailnet) ??
    (isShared(user, [newName], context) ? t.users.nameTaken(newName) : hostClash(newName, context));
  if (obstacle) throw new Error(obstacle);
  requireSafeToLose(change, context);
}

function policySteps(
  change: RenameUser,
  isDone: boolean,
  context: PlanContext,
): { bridge: ForeseenStep; finish: ForeseenStep } {
  const { user, newName } = change;
  const dialect = context.abilities.policy;
  const rename = renameOf(change, context);
  const isRetaken = isDone && isNameRetaken(change, context.tailnet);
  const bridge: PolicyEdit = (text) => bridgeRename(text, rename, dialect);
  const finish: PolicyEdit = (text) =>
    isRetaken ? dropTwins(text, user.name, newName, dialect) : finishRename(text, rename, dialect);
  return {
    bridge: policyStep(
      { id: 'bridge', label: t.steps.bridge(newName), edit: bridge, knownDone: isDone || undefined },
      context,
    ),
    finish: {
      ...policyStep(
        { id: 'finish', label: t.steps.leavePolicy(user.name), edit: finish, knownDone: isDone && undefined },
        context,
      ),
      // Without marks, there is no telling the old name's places from those given to its next holder.
      changed: isRetaken && change.isUnmarked ? t.changed.nameRetaken(user.name) : undefined,
    },
  };
}

/** With no edit to upload, devices may not hear of the access that a name loses, nor meet the peers that it gains. */
function awaitsUpload({ user, newName }: RenameUser, context: PlanContext): boolean {
  const { policy, abilities } = context;
  if (policy.mode === 'file' || abilities.renameLags) return false;
  return isMentioned(abilities.renameAwaitsUpload ? [user.name, newName] : [newName], context);
}

export function planRename(change: RenameUser, context: PlanContext): ForeseenStep[] {
  const { user, newName, updatePolicy } = change;
  const { tailnet, abilities, acknowledged } = context;
  const isDone = isRenamed(change, tailnet);
  if (!isDone) requirePossible(change, context);
  const rename: ForeseenStep = {
    id: 'rename',
    label: t.steps.rename(nameOf(user), newName),
    isDone,
    needs: 'all',
    run: ({ client }) => client.renameUser(user, newName),
    leaves: changeUsers((users) =>
      users.map((each) => (each.id === user.id ? { ...each, name: newName } : each)),
    ),
  };
  const policy = updatePolicy ? policySteps(change, isDone, context) : null;
  // Creating it clears any name that an earlier rename left behind; deleting it brings in the new name.
  const throwaway = abilities.renameLags
    ? throwawayUserSteps(t.steps.throwawayForRename(user.id), isDone, context)
    : null;
  const reload =
    !policy && awaitsUpload(change, context)
      ? reloadStep(t.steps.reloadPolicy, isDone && acknowledged.includes('reload'), 'all')
      : undefined;
  return [throwaway?.create, policy?.bridge, rename, throwaway?.remove, policy?.finish ?? reload].filter(
    (step) => step !== undefined,
  );
}

export function planUndoRename({ rename }: UndoRename, context: PlanContext): Step[] {
  const { tailnet, abilities } = context;
  if (isRenamed(rename, tailnet)) throw new Error(t.change.renamedAfterAll(rename.newName));
  const edit: PolicyEdit = (text) => undoBridge(text, renameOf(rename, context), abilities.policy);
  const name = t.steps.throwawayForRename(rename.user.id);
  const { create, remove } = throwawayUserSteps(name, false, context);
  return [
    ...(rename.updatePolicy
      ? [policyStep({ id: 'undo', label: t.steps.leavePolicy(rename.newName), edit }, context)]
      : []),
    ...(abilities.renameLags ? [{ ...remove, isDone: !create.isDone }] : []),
  ];
}
