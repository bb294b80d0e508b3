import { objectionTo } from './policyChecks';
import { loadedOwners, loadedUsers, Refusal, type FakeNode, type FakeState } from './state';

// Headscale's policy engine works from its own copies of the policy, the users and the nodes.
// 0.23 keeps no copies, but tells the devices only at some events, which comes to the same.

export type EngineEvent =
  'userCreated' | 'userRenamed' | 'userDeleted' | 'nodeDeleted' | 'nodeJoined' | 'policyUploaded';

/** The releases in which each event has the engine read the users again, and the nodes' owners. A move is no such event. */
const RELOADS: Record<EngineEvent, Record<'users' | 'owners', (minor: number) => boolean>> = {
  userCreated: { users: (minor) => minor >= 24, owners: (minor) => minor >= 27 },
  userRenamed: { users: (minor) => minor >= 27, owners: (minor) => minor >= 27 },
  userDeleted: { users: (minor) => minor !== 23 && minor !== 27, owners: (minor) => minor >= 28 },
  nodeDeleted: { users: (minor) => minor === 23, owners: (minor) => minor === 23 || minor >= 27 },
  nodeJoined: { users: (minor) => minor === 23 || minor >= 27, owners: () => true },
  policyUploaded: { users: (minor) => minor === 23, owners: (minor) => minor === 23 || minor >= 27 },
};

/** Why the policy in memory does not compile. Until it does, no device can join. */
export function engineFault(state: FakeState): string | null {
  const { policy } = state.inForce;
  const objection = policy === '' ? null : objectionTo(state, policy, []);
  return objection?.stage === 'compile' ? objection.reason : null;
}

/** Comes after the write, which therefore stands even when this refuses. */
export function tellEngine(state: FakeState, event: EngineEvent): void {
  const { minor, inForce } = state;
  const { users, owners } = RELOADS[event];
  if (users(minor)) inForce.users = loadedUsers(state.users);
  if (owners(minor)) inForce.owners = loadedOwners(state.nodes);
  const fault = minor >= 24 && (users(minor) || owners(minor)) && engineFault(state);
  if (fault) throw new Refusal(`updating resources: ${fault}`);
}

/** Keeps what 0.27 and 0.28 fail to save, to bring it back at a restart. */
export function restoreAtRestart({ onDisk }: FakeState, node: FakeNode, saved: Partial<FakeNode>): void {
  onDisk[node.id] = { ...saved, ...onDisk[node.id] };
}
