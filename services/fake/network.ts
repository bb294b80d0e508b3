import { policyAllows } from './access';
import { engineFault } from './engine';
import { policyInForce } from './matching';
import { objectionTo } from './policyChecks';
import { loadedOwners, loadedUsers, type FakeNode, type FakeState } from './state';

// What no API call does or shows, and so only tests ask for.

export function restart(state: FakeState): void {
  const { users, nodes, onDisk, policy } = state;
  const names = new Map(users.map(({ id, name }) => [id, name]));
  for (const node of nodes) Object.assign(node, onDisk[node.id], { ownerName: names.get(node.owner) ?? '' });
  state.onDisk = {};
  state.deletedRouters = [];
  state.inForce = { policy: policy?.text ?? '', users: loadedUsers(users), owners: loadedOwners(nodes) };
  const objection = policy?.text && objectionTo(state, policy.text, []);
  if (objection) throw new Error(`Headscale did not start: ${objection.reason}`);
}

/** Whether the filter that devices hold now lets one open a TCP port on another. */
export function reaches(state: FakeState, from: FakeNode, to: FakeNode, port: number): boolean {
  // Rules that do not compile leave the last filter in place.
  const inForce = engineFault(state) ? { ...state.inForce, policy: state.policy?.text ?? '' } : state.inForce;
  const compiled = { ...state, inForce };
  const policy = policyInForce(compiled);
  return !policy || policyAllows(compiled, policy, from, to, port);
}
