import type { Release } from '@/types/server';

/** How the `headscale` program approves a device that waits with a sign-in link. */
export interface ApprovalStyle {
  /** What ends the link. */
  id: RegExp;
  /** The words before that id. Every release takes the user's name after `--user`. */
  command: string;
}

const NODES_REGISTER = 'headscale nodes register --key';

const STYLES: (ApprovalStyle & { first: number; last: number })[] = [
  { first: 0, last: 24, id: /^mkey:[\da-f]{64}$/, command: NODES_REGISTER },
  { first: 25, last: 28, id: /^[\w-]{24}$/, command: NODES_REGISTER },
  {
    first: 29,
    last: Infinity,
    id: /^hskey-authreq-[\w-]{24}$/,
    command: 'headscale auth register --auth-id',
  },
];

/** Several when the release is known only as a range. The link then tells which. */
export const approvalStylesOf = ({ oldest, newest }: Release): ApprovalStyle[] =>
  STYLES.filter(({ first, last }) => newest >= first && oldest <= last);
