import { router } from 'expo-router';
import { openNode, openUser } from '@/components/links';
import type { Meaning } from '@/services/policy/names/meanings';
import type { CardSection } from '@/services/policy/outline/sections';
import { changePolicyView, showPolicy, type PolicyView } from '@/stores/policy/policyViews';
import type { Definition, NamedSection, RuleContent, RulePlace, RuleSection } from '@/types/policy';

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

/** `typed` is what the admin has typed so far. */
export const openNewDefinition = (serverId: string, section: NamedSection, typed = ''): void =>
  router.push({ pathname: '/server/[serverId]/definition', params: { serverId, section, typed } });

/** Without a route, a new one. */
export const openAutoApproval = (serverId: string, route?: string): void =>
  router.push({ pathname: '/server/[serverId]/approval', params: { serverId, route } });

export function openNewCard(serverId: string, section: CardSection): void {
  switch (section) {
    case 'autoApprovers':
      return openAutoApproval(serverId);
    case 'groups':
    case 'tagOwners':
    case 'hosts':
      return openNewDefinition(serverId, section);
    default:
      return openNewRule(serverId, {}, section);
  }
}

/** What opens the group, tag, host, user or node that a name stands for, if there is one. */
export function openerOf(serverId: string, meaning: Meaning): (() => void) | undefined {
  const { definition, userId, nodeId } = meaning;
  if (definition) return () => openDefinition(serverId, definition);
  if (userId !== undefined) return () => openUser(serverId, userId);
  return nodeId === undefined ? undefined : () => openNode(serverId, nodeId);
}

/** Goes back to the Policy tab from a screen above the tabs. */
export function openPolicy(serverId: string, view?: PolicyView): void {
  showPolicy(serverId, view);
  router.dismissTo(`/server/${serverId}/policy`);
}

/** `offset` counts in the text that the tab shows: the draft, or else the server's. */
export const openPolicyText = (serverId: string, offset?: number): void =>
  openPolicy(serverId, { editor: 'text', spot: offset === undefined ? undefined : { offset } });
