import { t } from '@/localization';
import { reloadStep, throwawayUserSteps } from '@/services/changes/sharedSteps';
import type { PlanContext, Step } from '@/services/changes/steps';
import { isSameDevice, nodeAt, nodeChange, userChange } from '@/services/changes/targets';
import { nameOf } from '@/services/directory';
import type { MoveNodes, NodeTarget, RenameNode, Revocation, SetExpiry, SwitchRoute } from '@/types/change';
import type { TailnetNode } from '@/types/tailnet';
import { handOverSteps } from './handOver';
import { moveEffect } from './moves';
import { isApproved, routeName } from './routes';
import { statusOf } from './status';

type NodeStep = Pick<Step, 'label' | 'run'> & {
  verb: string;
  shows: (node: TailnetNode) => boolean;
  newOwnerId?: string;
};

function nodeStep(
  target: NodeTarget,
  { verb, shows, newOwnerId, ...step }: NodeStep,
  { tailnet }: PlanContext,
): Step {
  const node = nodeAt(target, tailnet);
  return {
    ...step,
    id: `${verb}-${target.id}`,
    isDone: node !== undefined && isSameDevice(target, node) && shows(node),
    changed: nodeChange(target, tailnet, newOwnerId),
    needs: 'none',
  };
}

function revocationOf(
  target: NodeTarget,
  prefixes: string[] | null,
  { tailnet, abilities }: PlanContext,
): Revocation | undefined {
  const node = nodeAt(target, tailnet);
  return node && abilities.restartUndoesRevoking
    ? { node: target, nodeKey: node.nodeKey, prefixes }
    : undefined;
}

export const expireSteps = (nodes: NodeTarget[], context: PlanContext, newOwnerId?: string): Step[] => [
  ...handOverSteps('expire', nodes, context, newOwnerId),
  ...nodes.map((target) => ({
    ...nodeStep(
      target,
      {
        verb: 'expire',
        label: t.steps.expireNode(target.name),
        shows: (node) => statusOf(node, context.tailnet.serverTime) === 'expired',
        newOwnerId,
        run: ({ client }) => client.expireNode(target.id),
      },
      context,
    ),
    revokes: revocationOf(target, null, context),
  })),
];

export const deleteSteps = (nodes: NodeTarget[], context: PlanContext): Step[] => [
  ...handOverSteps('delete', nodes, context),
  ...nodes.map((target): Step => ({
    id: `delete-${target.id}`,
    label: t.steps.deleteNode(target.name),
    isDone: nodeAt(target, context.tailnet) === undefined,
    changed: nodeChange(target, context.tailnet),
    needs: 'none',
    run: ({ client }) => client.deleteNode(target.id),
  })),
];

/** No release passes a move on to the policy by itself. */
function applyMoveSteps(areMoved: boolean, context: PlanContext): Step[] {
  switch (moveEffect(context)) {
    case 'reload':
      return [reloadStep(t.steps.reloadPolicy, areMoved && context.acknowledged.includes('reload'), 'any')];
    case 'newUser': {
      const { create, remove } = throwawayUserSteps(t.steps.throwawayForMove, areMoved, context);
      return [create, remove];
    }
    default:
      return [];
  }
}

export function moveSteps(
  { nodes, moveTo, expireMoved }: Omit<MoveNodes, 'kind'>,
  context: PlanContext,
): Step[] {
  const ownerChange = userChange(moveTo, context.tailnet);
  const moves = nodes.map((target) => {
    const step = nodeStep(
      target,
      {
        verb: 'move',
        label: t.steps.moveNode(target.name, nameOf(moveTo)),
        shows: (node) => node.userId === moveTo.id,
        run: ({ client }) => client.moveNode(target.id, moveTo),
      },
      context,
    );
    return { ...step, changed: step.changed ?? ownerChange };
  });
  const areMoved = moves.every(({ isDone, changed }) => isDone || changed);
  const expiries = expireMoved ? expireSteps(nodes, context, moveTo.id) : [];
  return [
    ...moves,
    ...applyMoveSteps(areMoved, context),
    ...expiries.map((step): Step => ({ ...step, needs: 'any' })),
  ];
}

export const renameNodeStep = ({ node: target, newName }: RenameNode, context: PlanContext): Step =>
  nodeStep(
    target,
    {
      verb: 'rename',
      label: t.steps.rename(target.name, newName),
      shows: (node) => node.givenName === newName,
      run: ({ client }) => client.renameNode(target.id, newName),
    },
    context,
  );

export const setExpiryStep = ({ node: target, expiry }: SetExpiry, context: PlanContext): Step =>
  nodeStep(
    target,
    {
      verb: 'set-expiry',
      label: t.steps.setExpiry(target.name),
      shows: (node) => node.expiry === expiry,
      run: ({ client }) => client.setNodeExpiry(target.id, expiry),
    },
    context,
  );

export function routeStep({ node: target, prefixes, approved }: SwitchRoute, context: PlanContext): Step {
  const isLast = nodeAt(target, context.tailnet)?.approvedRoutes.every((prefix) => prefixes.includes(prefix));
  return {
    ...nodeStep(
      target,
      {
        verb: 'route',
        label: t.steps[approved ? 'approveRoute' : 'withdrawRoute'](routeName(prefixes)),
        shows: (node) => isApproved(node, prefixes) === approved,
        run: ({ client }) => client.setRouteApproval(target.id, prefixes, approved),
      },
      context,
    ),
    whenUndone: approved ? undefined : t.nodes.routeKept,
    // Only an empty list of routes goes unsaved.
    revokes: isLast && !approved ? revocationOf(target, prefixes, context) : undefined,
  };
}
