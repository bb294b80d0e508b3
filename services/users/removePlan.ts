import { t } from '@/localization';
import {
  changeUsers,
  dropNodes,
  foreseenTogether,
  moveNodes,
  type ForeseenStep,
} from '@/services/changes/foresight';
import { policyStep } from '@/services/changes/sharedSteps';
import type { PlanContext, PolicyEdit } from '@/services/changes/steps';
import { currentUser, userChange } from '@/services/changes/targets';
import { nameOf } from '@/services/directory';
import type { Abilities } from '@/services/headscale/releases';
import { deleteSteps, moveSteps } from '@/services/nodes/plans';
import { removeUser } from '@/services/policy/edits/userEdits';
import { identitiesOf } from '@/services/policy/names/aliases';
import type { RemoveUser } from '@/types/change';
import type { Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';
import { requireSafeToLose } from './impact';

/** The nodes that joined with this user's pre-auth keys, where those stop the user from being deleted whoever owns them. */
export const nodesHoldingKeys = (
  user: TailnetUser,
  { nodes }: Tailnet,
  { usedKeysBlockDelete }: Abilities,
): TailnetNode[] =>
  usedKeysBlockDelete ? nodes.filter(({ preAuthKey }) => preAuthKey?.ownerId === user.id) : [];

function requireDeletable(change: RemoveUser, context: PlanContext): void {
  const { user, nodes, moveTo } = change;
  const { tailnet, abilities } = context;
  const changed = userChange(user, tailnet);
  if (changed) throw new Error(changed);
  const planned = new Set(nodes.map(({ id }) => id));
  if (tailnet.nodes.some(({ id, userId }) => userId === user.id && !planned.has(id)))
    throw new Error(t.users.ownsNodes);
  const staying = nodesHoldingKeys(user, tailnet, abilities).filter(({ id }) => moveTo || !planned.has(id));
  if (staying.length > 0) throw new Error(t.users.keysInUse(staying.map(({ givenName }) => givenName)));
  requireSafeToLose(change, context);
}

/** What cannot be undone comes last, so that a policy that the server refuses costs no node. */
export function planRemove(change: RemoveUser, context: PlanContext): ForeseenStep[] {
  const { user, nodes, moveTo, deleteUser, updatePolicy } = change;
  const moves = moveTo
    ? foreseenTogether(moveSteps({ ...change, moveTo }, context), {
        leaves: moveNodes(nodes, moveTo),
        isMeantToGive: true,
      })
    : [];
  const deletions = moveTo ? [] : foreseenTogether(deleteSteps(nodes, context), { leaves: dropNodes(nodes) });
  if (!deleteUser) return [...moves, ...deletions];

  const isGone = currentUser(user, context.tailnet) === undefined;
  if (!isGone) requireDeletable(change, context);
  const dialect = context.abilities.policy;
  const edit: PolicyEdit = (text) => removeUser(text, identitiesOf(user, dialect), dialect);
  // With the user gone, the name in the policy can only be someone else's.
  const leavePolicy = {
    id: 'policy',
    label: t.steps.leavePolicy(nameOf(user)),
    edit,
    knownDone: isGone || undefined,
  };
  return [
    ...moves,
    ...(updatePolicy ? [policyStep(leavePolicy, context)] : []),
    ...deletions,
    {
      id: 'delete',
      label: t.steps.deleteUser(nameOf(user)),
      isDone: isGone,
      needs: 'all',
      run: ({ client }) => client.deleteUser(user),
      leaves: changeUsers((users) => users.filter(({ id }) => id !== user.id)),
    },
  ];
}
