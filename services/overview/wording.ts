import { t } from '@/localization';
import { wordsFor } from '@/services/changes/wording';
import type { KeyExpiry } from '@/services/connection/keyExpiry';
import type { Comeback } from '@/services/nodes/revocations';
import { routeName, routesOf } from '@/services/nodes/routes';
import { statusOf } from '@/services/nodes/status';
import type { HostNames } from '@/services/routes/hostNames';
import { isInEffect, isLive, type RouteEntry, type Router } from '@/services/routes/table';
import { formatDate, timeAgo, timeUntil } from '@/services/time';
import type { FindingsSummary } from '@/types/overview';
import type { TailnetNode } from '@/types/tailnet';
import type { Concern } from './concerns';

const words = t.attention;

export interface WordingContext {
  now: number;
  hostNameOf: HostNames;
  keyAddedAt: number;
}

interface ConcernWords {
  title: string;
  detail: string;
}

/** For a node that is not online. */
function absenceOf(node: TailnetNode, now: number): string {
  if (statusOf(node, now) === 'expired') return words.expiredSince(timeAgo(node.expiry ?? now, now));
  return node.lastSeen === null ? words.neverSeen : words.lastSeen(timeAgo(node.lastSeen, now));
}

const namesOf = (routers: Router[]): string[] => routers.map(({ node }) => node.givenName);

function routersText({ key, routers, state }: RouteEntry, now: number): string {
  const live = namesOf(routers.filter(isLive));
  const away = routers.filter((router) => isInEffect(router) && !isLive(router));
  const holder = away.find(({ node }) => node.servedRoutes.includes(key));
  if (state === 'stalled') return words.notHandedOver(live, holder?.node.givenName);
  const [first, second] = away;
  if (!first || second) return words.allOffline(namesOf(away));
  return words.about(first.node.givenName, absenceOf(first.node, now));
}

function routeWords(entry: RouteEntry, { now, hostNameOf }: WordingContext): ConcernWords {
  const { key, isExit, state } = entry;
  const routers = routersText(entry, now);
  if (isExit) return { title: words.exitDown, detail: routers };
  const host = hostNameOf(key);
  return {
    title: (state === 'lastRouter' ? words.lastRouter : words.subnetDown)(host ?? key),
    detail: host ? words.at(key, routers) : routers,
  };
}

const comebackWords = ({ revocation: { prefixes }, node }: Comeback): ConcernWords =>
  prefixes
    ? { title: t.comeback.route(routeName(prefixes), node.givenName), detail: t.comeback.routeHint }
    : { title: t.comeback.expiry(node.givenName), detail: t.comeback.expiryHint };

function pendingWords(node: TailnetNode): ConcernWords {
  const pending = routesOf(node).filter(({ advertised, approved }) => advertised && !approved);
  return {
    title: words.pending(node.givenName, pending.length),
    detail: words.offers(pending.map(({ prefixes }) => routeName(prefixes))),
  };
}

const findingWords = ({ refusals, advice, first }: FindingsSummary): ConcernWords => ({
  title: words.policyHas(t.problems.count(refusals, advice)),
  detail: first,
});

function keyWords(expiry: KeyExpiry, keyAddedAt: number): ConcernWords {
  const basis = expiry.isAssumed
    ? t.keyExpiry.assumedFrom(formatDate(keyAddedAt))
    : t.keyExpiry.noted(formatDate(expiry.at));
  return { title: words.apiKey(t.keyExpiry.warning(expiry)), detail: `${basis} ${t.keyExpiry.advice}` };
}

export function concernWords(concern: Concern, context: WordingContext): ConcernWords {
  const { now, keyAddedAt } = context;
  switch (concern.kind) {
    case 'routeDown':
    case 'lastRouter':
      return routeWords(concern.entry, context);
    case 'policyDoubt':
      return { title: t.policyDoubt[concern.doubt.cause], detail: t.policyDoubt.hint };
    case 'comeback':
      return comebackWords(concern.comeback);
    case 'taggedOffline':
      return {
        title: words.offline(concern.node.givenName),
        detail: words.tagged(concern.node.tags, absenceOf(concern.node, now)),
      };
    case 'expiring':
      return {
        title: words.expiring(concern.node.givenName, timeUntil(concern.node.expiry ?? now, now)),
        detail: t.nodes.renewHint,
      };
    case 'pending':
      return pendingWords(concern.node);
    case 'policyUnreadable':
      return { title: words.policyUnreadable, detail: concern.reason };
    case 'policyFindings':
      return findingWords(concern.findings);
    case 'unfinished':
      return { title: t.change.unfinished(wordsFor(concern.change).title), detail: words.unfinishedHint };
    case 'journalUnreadable':
      return { title: t.change.unreadable, detail: words.journalHint };
    case 'apiKey':
      return keyWords(concern.expiry, keyAddedAt);
  }
}

/** What stands for a concern in a list of several of its kind. */
export function subjectOf(concern: Concern, context: WordingContext): string {
  if ('node' in concern) return concern.node.givenName;
  if ('comeback' in concern) return concern.comeback.node.givenName;
  if ('change' in concern) return wordsFor(concern.change).title;
  if (!('entry' in concern)) return concernWords(concern, context).title;
  const { key, isExit } = concern.entry;
  return isExit ? t.nodes.exitRoute : (context.hostNameOf(key) ?? key);
}
