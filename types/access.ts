import type { TailnetNode } from './tailnet';

/** One end of a question. `id` is a node's or user's id, a name in the policy, or an address or subnet. */
export interface Party {
  kind: 'node' | 'user' | 'group' | 'tag' | 'host' | 'address' | 'internet';
  id: string;
}

/** What is asked for. A `login` is one to Tailscale SSH, and `protocol` is an IANA number. */
export type Service =
  { kind: 'port'; protocol: number; port: number } | { kind: 'ping' } | { kind: 'login'; login: string };

export interface Question {
  from: Party;
  to: Party;
  service: Service;
}

/** `nobody`: one end has no device, or both ends are the same one. */
export type Verdict = 'allowed' | 'partial' | 'blocked' | 'unknown' | 'nobody';

/** Something besides the rules that stops traffic. */
export interface Obstacle {
  kind:
    | 'expired'
    | 'offline'
    | 'notApproved'
    | 'noRoute'
    | 'noExitNode'
    | 'noViaRouter'
    | 'routersDown'
    | 'otherRouter'
    | 'routerHidden'
    | 'viaRouterHidden'
    | 'exitNodeHidden'
    | 'sshPortClosed';
  /** The nodes to look at. */
  nodes: Pick<TailnetNode, 'id' | 'givenName'>[];
  /** It stops all that was asked, and not only some devices. */
  isTotal: boolean;
}

export interface Clock {
  now: number;
  /** The tailnet was read too long ago to say who is online. */
  isStale: boolean;
}

/** What changes too often for a model to hold. */
export interface Present extends Clock {
  live: (node: Pick<TailnetNode, 'id'>) => TailnetNode;
}
