import { t } from '@/localization';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { itemsOf, membersOf, textOf } from '@/services/policy/text/tree';
import { refusal, type Inspection } from './inspection';
import { keyNodeOf, type Entry } from './reading';
import { checkSelfSources, isText } from './rules';
import { takesPorts, takesProtocol } from './traffic';

// The sections that came with 0.29. On earlier releases they are not read, and so have no entries.

/** Of Tailscale's own capabilities, only these can be granted. */
const RESERVED_CAPABILITY = /^tailscale\.com\/(?!cap\/(drive|relay|webui|kubernetes|tsidp)$)/;

function takesTraffic(item: string, dialect: PolicyDialect): boolean {
  const colon = item.indexOf(':');
  const protocol = item.slice(0, Math.max(colon, 0));
  return takesProtocol(protocol, dialect) && takesPorts(item.slice(colon + 1), dialect);
}

function checkGrant(entry: Entry, inspection: Inspection): void {
  const { dialect, namesIn, report } = inspection;
  const traffic = itemsOf(entry.fields.get('ip'));
  const capabilities = membersOf(entry.fields.get('app'));
  if (traffic.length + capabilities.length === 0) report(entry.node, refusal(t.policyProblem.grantsNothing));
  for (const item of traffic) {
    if (isText(item) && !takesTraffic(textOf(item), dialect))
      report(item, refusal(t.policyProblem.badGrantTraffic(textOf(item))));
  }
  for (const member of capabilities) {
    if (member.key.includes('://') || RESERVED_CAPABILITY.test(member.key))
      report(keyNodeOf(member), refusal(t.policyProblem.badCapability(member.key)));
  }
  for (const { alias, kind, node } of namesIn(entry, 'dst')) {
    if (kind === 'address' && alias.endsWith('/0'))
      report(node, refusal(t.policyProblem.grantToEverything(alias)));
    if (alias === 'autogroup:internet' && capabilities.length > 0)
      report(node, refusal(t.policyProblem.appOnInternet));
  }
  checkSelfSources(entry, inspection);
}

function checkNodeAttribute({ fields }: Entry, { report }: Inspection): void {
  for (const item of itemsOf(fields.get('attr'))) {
    if (textOf(item) === 'funnel') report(item, refusal(t.policyProblem.unsupported('funnel')));
  }
  const [pool] = itemsOf(fields.get('ippool'));
  if (pool) report(pool, refusal(t.policyProblem.unsupported('ipPool')));
}

export function checkGrantsAndAttributes(inspection: Inspection): void {
  for (const entry of inspection.policy.grants) checkGrant(entry, inspection);
  for (const entry of inspection.policy.nodeAttrs) checkNodeAttribute(entry, inspection);
}
