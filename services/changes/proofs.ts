import type { Proof, Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';

function usersWith(users: TailnetUser[], userId: string, proven: TailnetUser | null): TailnetUser[] {
  if (!proven) return users.filter(({ id }) => id !== userId);
  if (!users.some(({ id }) => id === userId)) return [...users, proven];
  return users.map((user) => (user.id === userId ? proven : user));
}

function nodesWith(nodes: TailnetNode[], nodeId: string, fields: Partial<TailnetNode> | null): TailnetNode[] {
  if (!fields) return nodes.filter(({ id }) => id !== nodeId);
  return nodes.map((node) => (node.id === nodeId ? { ...node, ...fields } : node));
}

function withProof(tailnet: Tailnet, proof: Proof): Tailnet {
  if ('userId' in proof) return { ...tailnet, users: usersWith(tailnet.users, proof.userId, proof.user) };
  if ('fields' in proof) return { ...tailnet, nodes: nodesWith(tailnet.nodes, proof.nodeId, proof.fields) };
  // A tailnet is judged as of the moment that it was read, so the expiry has to lie before that.
  const fields = { ...proof.expired, expiry: tailnet.serverTime - 1 };
  return withProof(tailnet, { nodeId: proof.nodeId, fields });
}

/** The tailnet with what the replies to some writes have shown. It stands until the next read. */
export const withProofs = (tailnet: Tailnet, proofs: Proof[]): Tailnet =>
  proofs.length === 0 ? tailnet : { ...proofs.reduce(withProof, tailnet), isProvisional: true };
