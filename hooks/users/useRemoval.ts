import { useState } from 'react';
import { useSituation, type SituationState } from '@/hooks/changes/useSituation';
import { useHeldBack } from '@/hooks/changes/useUnfinished';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { targetOf } from '@/services/changes/targets';
import { nodesHoldingKeys } from '@/services/users/removePlan';
import type { RemoveUser } from '@/types/change';
import type { TailnetNode, TailnetUser } from '@/types/tailnet';
import { useHiddenNodes } from './useHiddenNodes';
import { useNodeChoice, type NodeChoice } from './useNodeChoice';
import { usePolicyImpact, type PolicyImpact } from './usePolicyImpact';

export const NODE_FATES = ['move', 'delete'] as const;

interface Options {
  fate: (typeof NODE_FATES)[number];
  moveTo: TailnetUser | null;
  expireMoved: boolean;
}

export interface Removal extends Options, SituationState {
  change: RemoveUser;
  isReady: boolean;
  heldBack: string | null;
  owned: TailnetNode[];
  /** Tagged nodes that the user made, and that block their deletion. */
  hidden: ReturnType<typeof useHiddenNodes>;
  /** Nodes that joined with the user's keys, and block their deletion wherever they are moved. */
  keyed: TailnetNode[];
  /** Those of `keyed` that others own, while nodes are being deleted. */
  keyedElsewhere: TailnetNode[];
  chosen: TailnetNode[];
  canMove: boolean;
  moves: boolean;
  choice: NodeChoice;
  policy: PolicyImpact;
  set: (options: Partial<Options>) => void;
}

/** The removal that the admin's choices add up to. It deletes the user only if that can succeed. */
export function useRemoval(user: TailnetUser, view: TailnetView, isSent: boolean): Removal {
  const { tailnet, directory } = view;
  const abilities = useAbilities();
  const known = useSituation(view, isSent);
  const policy = usePolicyImpact('remove', user, known);
  const hidden = useHiddenNodes(user, tailnet);
  // Tagged nodes are often servers that others rely on, so they are never chosen unless the admin does it.
  const choice = useNodeChoice(({ tags, userId }) => tags.length === 0 && userId === user.id);
  const [options, setOptions] = useState<Options>({ fate: 'move', moveTo: null, expireMoved: false });

  const owned = directory.nodesOf(user);
  const keyed = nodesHoldingKeys(user, tailnet, abilities);
  const canMove = abilities.moveNodes && tailnet.users.length > 1 && owned.length > 0;
  const moves = canMove && options.fate === 'move';
  const keyedElsewhere = moves ? [] : keyed.filter(({ userId }) => userId !== user.id);
  const blocking = [...owned, ...(hidden.nodes ?? []), ...keyedElsewhere];
  const chosen = blocking.filter(choice.isChosen);
  const deleteUser = chosen.length === blocking.length && !(moves && keyed.length > 0);
  const change: RemoveUser = {
    kind: 'remove',
    user,
    nodes: chosen.map(targetOf),
    moveTo: moves ? options.moveTo : null,
    expireMoved: moves && !deleteUser && options.expireMoved,
    deleteUser,
    updatePolicy: deleteUser && policy.updatePolicy,
  };
  const heldBack = useHeldBack(change);
  const isSafe = deleteUser ? policy.mayProceed : chosen.length > 0 && policy.impact?.blocker === null;
  return {
    ...options,
    ...known,
    change,
    isReady: isSafe && heldBack === null && hidden.nodes !== null && (!moves || options.moveTo !== null),
    heldBack,
    owned,
    hidden,
    keyed,
    keyedElsewhere,
    chosen,
    canMove,
    moves,
    choice,
    policy,
    set: (patch) => setOptions({ ...options, ...patch }),
  };
}
