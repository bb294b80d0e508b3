import { t } from '@/localization';
import { isAddress } from '@/services/policy/names/aliases';
import { textOf, textsOf, type Member } from '@/services/policy/text/tree';
import { advice, refusal, type Inspection } from './inspection';
import { keyNodeOf } from './reading';

/** Without brackets, or a leading zero in its length. */
const isPlainAddress = (value: string): boolean => isAddress(value) && !/^\[|\/0\d/.test(value);

function checkGroups({ policy, dialect, report }: Inspection): void {
  for (const [name, member] of policy.groups) {
    if (!name.startsWith('group:')) {
      const message = t.policyProblem.needsPrefix(name, 'group');
      report(keyNodeOf(member), { message, isRefused: dialect.strictNames });
    }
    if (member.value.type === 'null' && dialect.refusesSomeNulls)
      report(member.value, refusal(t.policyProblem.wrongType.list(name)));
  }
}

/** The tags whose owners, followed from tag to tag, lead into a circle. */
function tagsOwnedInACircle(tagOwners: Map<string, Member>): Member[] {
  const unsettledOwners = new Map<string, Set<string>>();
  const owned = new Map([...tagOwners.keys()].map((tag): [string, string[]] => [tag, []]));
  for (const [tag, { value }] of tagOwners) {
    const owners = new Set(textsOf(value).filter((owner) => !owner.includes('@') && owned.has(owner)));
    for (const owner of owners) owned.get(owner)?.push(tag);
    unsettledOwners.set(tag, owners);
  }
  const isSettled = (tag: string): boolean => unsettledOwners.get(tag)?.size === 0;
  const settled = [...tagOwners.keys()].filter(isSettled);
  for (const owner of settled) {
    for (const tag of owned.get(owner) ?? []) {
      unsettledOwners.get(tag)?.delete(owner);
      if (isSettled(tag)) settled.push(tag);
    }
  }
  return [...tagOwners.values()].filter(({ key }) => !isSettled(key));
}

function checkTags({ policy, dialect, report }: Inspection): void {
  for (const [name, member] of policy.tagOwners) {
    if (!name.startsWith('tag:')) {
      const message = t.policyProblem.needsPrefix(name, 'tag');
      report(keyNodeOf(member), { message, isRefused: dialect.tagNames !== 'unchecked' });
    } else if (dialect.tagNames === 'startWithLetter' && !/^tag:[A-Za-z]/.test(name)) {
      report(keyNodeOf(member), refusal(t.policyProblem.tagNeedsLetter(name)));
    }
  }
  for (const member of dialect.refusesOwnerCycles ? tagsOwnedInACircle(policy.tagOwners) : []) {
    report(keyNodeOf(member), refusal(t.policyProblem.ownerCircle(member.key)));
  }
}

function checkHosts({ policy, dialect, report }: Inspection): void {
  for (const [name, member] of policy.hosts) {
    const { value } = member;
    if (dialect.strictNames && /[@:]/.test(name))
      report(keyNodeOf(member), refusal(t.policyProblem.badHostName(name)));
    if (value.type !== 'string' && value.type !== 'null') continue;
    const address = textOf(value);
    if (!isPlainAddress(address)) report(value, refusal(t.policyProblem.badHost(name)));
    else if (!dialect.strictNames && address.includes(':') && !address.includes('/'))
      report(value, { ...advice(t.policyProblem.bareIpv6Host(name)), likely: `${address}/128` });
  }
}

function checkRoutes({ policy, dialect, report }: Inspection): void {
  for (const [route, member] of policy.routes) {
    if (isPlainAddress(route) && route.includes('/')) continue;
    const isRefused = dialect.strictNames && route !== '';
    report(keyNodeOf(member), { message: t.policyProblem.badRoute(route), isRefused });
  }
}

/** The names and addresses of groups, tags, hosts and auto-approved routes. */
export function checkDefinitions(inspection: Inspection): void {
  for (const check of [checkGroups, checkTags, checkHosts, checkRoutes]) check(inspection);
}
