import { digestOf } from '@/services/digest';
import type { Abilities } from '@/services/headscale/releases';
import { findingsOf } from '@/services/policy/checks/findings';
import { hostsIn } from '@/services/routes/hostNames';
import type { PolicyCheck } from '@/types/overview';
import type { Tailnet } from '@/types/tailnet';

type Network = Pick<Tailnet, 'nodes' | 'users'>;

/** Stands for all that a policy can name. Devices going on and off line leave it as it is. */
export function basisOf({ nodes, users }: Network): string {
  const nodeFacts = nodes.map(
    (node) =>
      `${node.userId} ${node.ipAddresses[0]} ${node.tags} ${node.availableRoutes} ${node.approvedRoutes}`,
  );
  const userFacts = users.map(({ id, name, email, providerId }) => `${id} ${name} ${email} ${providerId}`);
  return digestOf([...nodeFacts, ...userFacts].join('\n'));
}

export function checkPolicy(
  text: string,
  abilities: Abilities,
  network: Network,
): Omit<PolicyCheck, 'basis'> {
  const all = findingsOf(text, abilities, network);
  const messages = all.map(({ message }) => message);
  const refusals = all.filter(({ severity }) => severity === 'refusal').length;
  const [first] = messages;
  return {
    textDigest: digestOf(text),
    findings:
      first === undefined
        ? null
        : { refusals, advice: all.length - refusals, first, digest: digestOf(messages.join()) },
    hosts: hostsIn(text),
  };
}
