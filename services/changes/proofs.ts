import type { Proof, Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';

function usersWith(users: TailnetUser[], userId: string, proven: TailnetUser | null): TailnetUser[] {
  if (!proven) return users.filter(({ id }) => id !== userId);
  if (!users.some(({ id }) => id === userId)) return [...users, proven];
  return users.map((user) => (user.id === userId ? proven : user));
}

/** The tailnet with what the replies to some writes have shown. It stands until the next read. */
export function withProofs(tailnet: Tailnet, proofs: Proof[]): Tailnet {
  if (proofs.length === 0) return tailnet;
  let { users, nodes } = tailnet;
  const proven = new Map<string, Partial<TailnetNode> | null>();
  for (const proof of proofs) {
    if ('userId' in proof) users = usersWith(users, proof.userId, proof.user);
    else {
      // A tailnet is judged as of the moment that it was read, so an expiry has to lie before that.
      const fields = 'fields' in proof ? proof.fields : { ...proof.expired, expiry: tailnet.serverTime - 1 };
      proven.set(proof.nodeId, fields && { ...proven.get(proof.nodeId), ...fields });
    }
  }
  if (proven.size > 0) {
    nodes = nodes
      .filter(({ id }) => proven.get(id) !== null)
      .map((node) => (proven.has(node.id) ? { ...node, ...proven.get(node.id) } : node));
  }
  return { ...tailnet, users, nodes, isProvisional: true };
}
