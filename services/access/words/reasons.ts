import { t } from '@/localization';
import { batchesOf } from '@/services/access/batches';
import type { Permit } from '@/services/access/model/permits';
import type { AccessRule } from '@/services/access/model/rules';
import { allowedEnd, permitsNaming, type Inquiry } from '@/services/access/questions/answer';
import { sourcesLeft } from '@/services/access/sets/flows';
import { covers, isEmpty, minus, union } from '@/services/access/sets/pointSets';
import { directoryOf } from '@/services/directory';
import type { Party } from '@/types/access';
import { namerFor } from './names';
import { partyCalled, partyName } from './parties';
import { describeTraffic } from './traffic';

export interface RuleNote {
  rule: AccessRule;
  note: string;
}

/** One link from the source to the destination: a name, or the rule. */
export type ChainLink = { lead?: string; name: string; party?: Party } | { rule: AccessRule };

/** The rules allow all of it, whether or not a route leads there. */
export const policyAllows = ({ answer: { asked }, model }: Inquiry): boolean =>
  isEmpty(sourcesLeft(asked, permitsNaming(asked, model), model.points.speakers));

function partsAllowed({ answer: { asked, permits }, model, tailnet }: Inquiry): string[] {
  const name = namerFor(model, tailnet);
  const [from, to] = [allowedEnd('from', asked, permits), allowedEnd('to', asked, permits)];
  const { someSources, someTargets, somePairs } = t.access.summary;
  const sentences = [
    ...(covers(from, asked.from)
      ? []
      : [someSources(name.sources(from, []), name.sources(minus(asked.from, from), []))]),
    ...(covers(to, asked.to)
      ? []
      : [someTargets(name.targets(to, []), name.targets(minus(asked.to, to), []))]),
  ];
  return sentences.length > 0 ? sentences : [somePairs];
}

function gist(inquiry: Inquiry): string[] {
  const { question, answer, tailnet } = inquiry;
  const [from, to] = [partyName(question.from, tailnet), partyName(question.to, tailnet)];
  const traffic = describeTraffic(answer.asked.traffic);
  const words = t.access.summary;
  switch (answer.verdict) {
    case 'allowed':
      return [words.allowed(from, to, traffic)];
    case 'blocked':
      return [policyAllows(inquiry) ? words.unrouted(to) : words.blocked(from, to, traffic)];
    case 'partial':
      return partsAllowed(inquiry);
    case 'unknown':
      return answer.doubts;
    case 'nobody':
      return [words.nobody];
  }
}

export function summarise(inquiry: Inquiry): string {
  const { answer, model, tailnet } = inquiry;
  const { asked, overIpv6 } = answer;
  const deviceless = model.points.usersIn(union([asked.from, asked.to])).map(directoryOf(tailnet).labelOf);
  return [
    ...gist(inquiry),
    ...(overIpv6 ? [t.access.summary.overIpv6(t.access.verdicts[overIpv6.verdict])] : []),
    ...(deviceless.length > 0 ? [t.access.summary.noDevice(deviceless)] : []),
  ].join(' ');
}

function chainThrough(
  { rule, target, traffic }: Permit,
  { question, answer, model, tailnet }: Inquiry,
): ChainLink[] {
  const words = t.access.step;
  const isSame = (party: Party, other?: Party): boolean =>
    party.kind === other?.kind && party.id === other.id;
  const end = (party: Party, lead?: string): ChainLink => ({
    lead,
    party,
    name: t.access.leading(partyName(party, tailnet)),
  });

  const source = rule.sources.find((alias) => covers(model.sideOf(alias).points, answer.asked.from));
  const sourceParty = source === undefined ? undefined : partyCalled(source, model);
  const kind = sourceParty?.kind === 'group' || sourceParty?.kind === 'tag' ? sourceParty.kind : 'other';
  const through = {
    lead: words.source[kind],
    name: source ?? t.listed(rule.sources),
    party: sourceParty,
  };

  const targetParty = partyCalled(target, model);
  const lead = words.allows(describeTraffic(traffic));
  return [
    end(question.from),
    ...(isSame(question.from, sourceParty) ? [] : [through]),
    { rule },
    ...(isSame(question.to, targetParty)
      ? [end(question.to, lead)]
      : [{ lead, name: target, party: targetParty }, end(question.to, words.includes)]),
  ];
}

/** The way through the first rule that allows it all, if one does, and the other rules that allow any of it. */
export function reasonsFor(inquiry: Inquiry): { chain: ChainLink[]; rules: RuleNote[] } {
  const { answer, model } = inquiry;
  const { asked, verdict } = answer;
  const permits = verdict === 'blocked' ? permitsNaming(asked, model) : answer.permits;
  const whole = permits.find(
    ({ from, to, rule }) => rule.place && covers(from, asked.from) && covers(to, asked.to),
  );
  const others = batchesOf(
    permits.filter(({ rule }) => rule !== whole?.rule),
    ({ rule }) => rule,
  );
  return {
    chain: whole ? chainThrough(whole, inquiry) : [],
    rules: others.map(([{ rule, target, traffic }]) => ({
      rule,
      // Only the first few of perhaps hundreds are drawn.
      get note() {
        return rule.place
          ? t.access.step.ruleLine(rule.sources, target, describeTraffic(traffic))
          : t.access.noRulesHint;
      },
    })),
  };
}
