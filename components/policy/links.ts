import { router } from 'expo-router';
import { changePolicyView, showPolicy, type PolicyView } from '@/stores/policy/policyViews';
import type { Definition, RuleContent, RulePlace, RuleSection } from '@/types/policy';

/** `numbering` says which text the index counts in. A saved rule is looked for in the draft, if there is one. */
export const openRule = (
  serverId: string,
  { section, index }: RulePlace,
  numbering: 'saved' | 'draft' = 'saved',
): void =>
  router.push({ pathname: '/server/[serverId]/rule', params: { serverId, section, index, numbering } });

export function openNewRule(
  serverId: string,
  content: Partial<RuleContent> = {},
  section: RuleSection = 'acls',
): void {
  changePolicyView(serverId, { newRule: content });
  router.push({ pathname: '/server/[serverId]/rule', params: { serverId, section } });
}

/** A name that the policy does not define opens as a new one. */
export const openDefinition = (serverId: string, { section, name }: Definition): void =>
  router.push({ pathname: '/server/[serverId]/definition', params: { serverId, section, name } });

/** Goes back to the Policy tab from a screen above the tabs. */
export function openPolicy(serverId: string, view?: PolicyView): void {
  showPolicy(serverId, view);
  router.dismissTo(`/server/${serverId}/policy`);
}

/** `offset` counts in the text that the tab shows: the draft, or else the server's. */
export const openPolicyText = (serverId: string, offset?: number): void =>
  openPolicy(serverId, { editor: 'text', spot: offset === undefined ? undefined : { offset } });
