import { t } from '@/localization';
import { digestOf } from '@/services/digest';
import type { Abilities } from '@/services/headscale/releases';
import { findingsOf } from '@/services/policy/checks/findings';
import { ruleName } from '@/services/policy/text/rules';
import { hostsIn } from '@/services/routes/hostNames';
import type { Finding } from '@/types/findings';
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

const withPlace = ({ rule, definition, message }: Finding): string => {
  const place = rule ? ruleName(rule) : definition?.name;
  return place === undefined || message.includes(place) ? message : t.attention.at(place, message);
};

export function checkPolicy(
  text: string,
  abilities: Abilities,
  network: Network,
): Omit<PolicyCheck, 'basis'> {
  const all = findingsOf(text, abilities, network);
  const messages = all.map(({ message }) => message);
  const refusals = all.filter(({ severity }) => severity === 'refusal').length;
  const first = all[0] && withPlace(all[0]);
  return {
    textDigest: digestOf(text),
    findings:
      first === undefined
        ? null
        : { refusals, advice: all.length - refusals, first, digest: digestOf(messages.join()) },
    hosts: hostsIn(text),
  };
}
