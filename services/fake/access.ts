import { membersOf, nodesCalled, userCalled } from './matching';
import { splitDestination, type FakePolicy } from './policyText';
import type { FakeNode, FakeState } from './state';

function includesPort(ports: string, port: number): boolean {
  return ports.split(',').some((item) => {
    const [first = NaN, last = first] = item.split('-').map(Number);
    return item === '*' || (first <= port && port <= last);
  });
}

/** Whether a policy lets one node open a TCP port on another. */
export function policyAllows(
  state: FakeState,
  policy: FakePolicy,
  from: FakeNode,
  to: FakeNode,
  port: number,
): boolean {
  const { acls, grants } = policy;
  if (!acls && !grants) return state.minor >= 27;

  const rules = [
    ...(acls ?? [])
      .filter(({ proto }) => /^(tcp|6|)$/i.test(proto))
      .map(({ src, dst }) => ({ src, dst: dst.map(splitDestination) })),
    ...(grants ?? []).map(({ src, dst, ip }) => {
      const ports = (Array.isArray(ip) ? ip : []).join().replaceAll('tcp:', '');
      return { src, dst: dst.map((alias) => ({ alias, ports })) };
    }),
  ];
  const usesSelf = rules.some(({ dst }) => dst.some(({ alias }) => alias === 'autogroup:self'));
  const isDropped = (alias: string): boolean =>
    state.minor === 27 &&
    usesSelf &&
    alias.startsWith('group:') &&
    membersOf(state, policy, alias).some((member) => !userCalled(state, member));
  const fits = (alias: string, node: FakeNode): boolean =>
    alias === 'autogroup:self'
      ? state.inForce.owners[from.id] === state.inForce.owners[to.id] &&
        from.tags.length + to.tags.length === 0
      : !isDropped(alias) && nodesCalled(state, policy, alias).includes(node);

  return rules.some(
    ({ src, dst }) =>
      src.some((alias) => fits(alias, from)) &&
      dst.some(({ alias, ports }) => includesPort(ports, port) && fits(alias, to)),
  );
}
