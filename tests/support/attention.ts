import { concernsIn } from '@/services/overview/concerns';
import { concernWords } from '@/services/overview/wording';
import { hostNamesIn } from '@/services/routes/hostNames';
import { routeTableOf } from '@/services/routes/table';

/** What the Overview would list for a tailnet. */
export function attentionFor(tailnet, { policy = '', ...evidence } = {}) {
  const now = tailnet.serverTime;
  const context = { now, hostNameOf: hostNamesIn(policy), keyAddedAt: 0 };
  return concernsIn({
    tailnet,
    now,
    revocations: [],
    doubt: null,
    policyFailure: null,
    findings: null,
    unfinished: [],
    isJournalUnreadable: false,
    keyExpiry: null,
    ...evidence,
  }).map((concern) => ({ id: concern.id, ...concernWords(concern, context) }));
}

/** What the Routes screen would show: by subnet, its state and each router's. */
export const routesFor = (tailnet) =>
  Object.fromEntries(
    routeTableOf(tailnet, tailnet.serverTime).map(({ key, state, routers }) => [
      key,
      [state, ...routers.map((router) => `${router.node.givenName} ${router.state}`)].join(', '),
    ]),
  );
