import { parsePolicy } from '@/services/policy/text/document';
import { membershipsOf, type Situation } from '@/services/users/impact';
import type { TailnetNode, TailnetUser } from '@/types/tailnet';

/** What it takes for moved nodes to get their new owner's access and lose the old one's. */
export function moveEffect({ abilities, policy }: Situation): 'nothing' | 'reload' | 'newUser' | 'restart' {
  // With no policy, every owner has the same access.
  if (policy.text === '' && policy.unreadable === null) return 'nothing';
  if (abilities.policyUploadAppliesMove && policy.mode === 'database') return 'reload';
  return abilities.newUserAppliesMove ? 'newUser' : 'restart';
}

/** The tags that the node asked for itself, and that the policy does not let this owner hand out. */
export function tagsLostByMove(
  node: TailnetNode,
  owner: TailnetUser,
  { policy, abilities }: Situation,
): string[] {
  if (node.advertisedTags.length === 0) return [];
  const { document } = parsePolicy(policy.text);
  const owned = document ? membershipsOf(owner, document, abilities.policy).tags.map(({ tag }) => tag) : [];
  return node.advertisedTags.filter((tag) => !owned.includes(tag));
}
