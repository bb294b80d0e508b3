import { t } from '@/localization';
import { perObject } from '@/services/collections';
import type { TailnetNode } from '@/types/tailnet';
import type { Inspection, Remark } from './inspection';
import type { Entry } from './reading';
import { namesAddresses, type NameUse } from './uses';

// Some releases come upon a fault only while they work a rule out for real nodes.

/** Whether any address is among the rule's sources. */
export const hasSources = (entry: Entry, { namesIn, nodesCalled, policy }: Inspection): boolean =>
  namesIn(entry, 'src').some((use) => namesAddresses(use, policy) || !!nodesCalled(use.alias)?.length);

const lowestIdOf = perObject((nodes: TailnetNode[]) =>
  String(nodes.reduce((lowest, { id }) => Math.min(lowest, Number(id)), Infinity)),
);

/** Up to 0.25 an upload is tried on the first node's SSH rules, and on no other's. */
export function reachesFirstNode(entry: Entry, { namesIn, nodesCalled, network }: Inspection): boolean {
  const firstId = network && lowestIdOf(network.nodes);
  return namesIn(entry, 'dst').some(({ alias }) => nodesCalled(alias)?.some(({ id }) => id === firstId));
}

/** Up to 0.25 a fault in an SSH rule that gets past the upload fails every update to the rule's destinations. */
export const asSshFault = (remark: Remark, { dialect }: Inspection): Remark =>
  dialect.strictNames || remark.isRefused
    ? remark
    : { ...remark, message: t.policyProblem.strandsNodes(remark.message) };

/** Makes a function that says whether the release judges a name when the policy is uploaded. */
export function judgedUses(inspection: Inspection): (use: NameUse) => boolean {
  const { dialect, network, policy, uses, namesIn } = inspection;
  if (dialect.strictNames) return ({ place }) => place !== 'tests';

  const judged = new Set(uses.filter(({ section }) => section === 'acls'));
  for (const entry of network?.nodes.length ? policy.ssh : []) {
    const sources = namesIn(entry, 'src');
    const readsSources = !sources.some(({ kind }) => kind === 'any') && reachesFirstNode(entry, inspection);
    for (const use of [...namesIn(entry, 'dst'), ...(readsSources ? sources : [])]) judged.add(use);
  }
  // A tag that is looked up leads to its owners, and a group to its members.
  for (const [kind, section] of [
    ['tag', 'tagOwners'],
    ['group', 'groups'],
  ]) {
    const reached = new Set([...judged].flatMap((use) => (use.kind === kind ? use.alias : [])));
    for (const use of uses) {
      if (use.section === section && use.kind === 'group' && reached.has(use.under)) judged.add(use);
    }
  }
  return (use) => judged.has(use);
}
