import type { Situation } from '@/services/users/impact';
import type { NodeTarget } from '@/types/change';
import type { TailnetNode, TailnetUser } from '@/types/tailnet';
import type { Step } from './steps';

type Outcome = (before: Situation) => Situation;

/** A step that can say beforehand what it will do to the users, the nodes or the policy. */
export interface ForeseenStep extends Step {
  leaves?: Outcome;
  /** To give access is what the step is for, as a move gives a node its new owner's. */
  isMeantToGive?: boolean;
}

/** Stands for a user whom the server has yet to create. No real id is like it. */
export const NEW_USER_ID = 'new';

export const changeUsers =
  (change: (users: TailnetUser[]) => TailnetUser[]): Outcome =>
  (before) => ({ ...before, tailnet: { ...before.tailnet, users: change(before.tailnet.users) } });

export const changeNodes =
  (targets: NodeTarget[], change: (node: TailnetNode) => TailnetNode[]): Outcome =>
  (before) => {
    const ids = new Set(targets.map(({ id }) => id));
    const nodes = before.tailnet.nodes.flatMap((node) => (ids.has(node.id) ? change(node) : node));
    return { ...before, tailnet: { ...before.tailnet, nodes } };
  };

export const dropNodes = (targets: NodeTarget[]): Outcome => changeNodes(targets, () => []);

export const moveNodes = (targets: NodeTarget[], owner: TailnetUser): Outcome =>
  changeNodes(targets, (node) => [{ ...node, userId: owner.id }]);

/** Foresees a run of like steps, one for each node, as if the first that is left did the work of all. */
export function foreseenTogether(
  steps: Step[],
  foresight: Pick<ForeseenStep, 'leaves' | 'isMeantToGive'>,
): ForeseenStep[] {
  const next = steps.find(({ isDone }) => !isDone);
  return steps.map((step) => (step === next ? { ...step, ...foresight } : step));
}
