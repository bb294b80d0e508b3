import { t } from '@/localization';
import { itemsOf } from '@/services/policy/text/tree';
import { NAMED_SECTIONS } from '@/types/policy';
import { advice, type Inspection } from './inspection';
import { keyNodeOf } from './reading';

// Parts of a policy that are in order, and do nothing.

export function checkIdleNames({ policy, uses, network, report }: Inspection): void {
  const used = new Set(uses.map(({ alias }) => alias));
  for (const { tags } of network?.nodes ?? []) for (const tag of tags) used.add(tag);
  for (const section of NAMED_SECTIONS) {
    for (const [name, member] of policy[section]) {
      const isEmpty = section === 'groups' && itemsOf(member.value).length === 0;
      if (isEmpty) report(keyNodeOf(member), advice(t.policyProblem.emptyGroup(name)));
      else if (!used.has(name)) report(keyNodeOf(member), advice(t.policyProblem.unused[section](name)));
    }
  }
}
