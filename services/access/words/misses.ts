import { t } from '@/localization';
import { permitsTouching } from '@/services/access/model/model';
import { groupBreakers, type Permit } from '@/services/access/model/permits';
import { SELF, type AccessRule } from '@/services/access/model/rules';
import { cached } from '@/services/memo';
import { permitsNaming, type Inquiry } from '@/services/access/questions/answer';
import { BOTH_FAMILIES, IPV4 } from '@/services/access/sets/addresses';
import { overlaps, sizeOf } from '@/services/access/sets/pointSets';
import { spansOverlap } from '@/services/access/sets/spans';
import { ANY_LOGIN, PING } from '@/services/access/sets/traffic';
import type { Section } from '@/services/policy/names/mentions';
import { namerFor } from './names';
import { partyName } from './parties';
import type { RuleNote } from './reasons';
import { describeTraffic } from './traffic';

const MOST_MISSES = 5;
const words = t.access.miss;

/** Makes a function that says why a name that looks as if it covered the source does not. */
function surprises({ question: { from }, model }: Inquiry): (alias: string) => string | undefined {
  const { nodes, policy, owners } = model;
  const node = from.kind === 'node' ? nodes.find(({ id }) => id === from.id) : undefined;
  const userId = from.kind === 'user' ? from.id : node?.userId;
  const breakerOf = groupBreakers(model);
  return cached((alias) => {
    const members = policy.groups.get(alias);
    const section: Section = members ? 'groups' : 'acls';
    const spelling = (members ?? [alias]).find((name) =>
      owners.answeringTo(name, section).some(({ id }) => id === userId),
    );
    const breaker = breakerOf(alias);
    if (breaker !== undefined && (spelling !== undefined || alias === from.id))
      return words.brokenGroup(alias, breaker);
    if (spelling === undefined) return undefined;
    if (!owners.userNamed(spelling, section)) return words.sharedName(spelling);
    return node && node.tags.length > 0 ? words.tagged(alias, node.givenName) : undefined;
  });
}

/** The rules that would allow it if one thing were different, likeliest first. */
export function nearMisses(inquiry: Inquiry): RuleNote[] {
  const { question, answer, model, tailnet } = inquiry;
  const asked = { ...answer.asked, from: answer.refused };
  const name = namerFor(model, tailnet);
  const who = answer.verdict === 'partial' ? name.sources(asked.from, []) : partyName(question.from, tailnet);
  const surpriseIn = surprises(inquiry);

  const misses: RuleNote[] = [];
  const seen = new Set<AccessRule>(permitsNaming(answer.asked, model).map(({ rule }) => rule));
  const add = (permits: Permit[], explain: (permit: Permit) => string | undefined): void => {
    for (const permit of permits) {
      const note = misses.length < MOST_MISSES && !seen.has(permit.rule) && explain(permit);
      if (!note) continue;
      seen.add(permit.rule);
      misses.push({ rule: permit.rule, note });
    }
  };

  const forOthers = model.permits
    .filter(({ named, traffic }) => spansOverlap(traffic, asked.traffic) && overlaps(named, asked.to))
    .filter(({ from, target }) => target === SELF || !overlaps(from, asked.from))
    .sort((a, b) => sizeOf(a.named) - sizeOf(b.named));
  // Every rule for packets allows a ping, so that finds them all.
  const sameKind = question.service.kind === 'login' ? ANY_LOGIN : PING;
  const isSkipped = (sources: string[]): boolean =>
    sameKind === ANY_LOGIN &&
    model.abilities.access.sshSkipsNeighbours &&
    sources.some((alias) => overlaps(model.sideOf(alias).points, asked.from));

  add(forOthers, ({ rule }) => rule.sources.map(surpriseIn).find(Boolean));
  add(permitsNaming({ ...asked, families: BOTH_FAMILIES }, model), ({ families }) =>
    words.family(families === IPV4 ? t.nodes.ipv4 : t.nodes.ipv6),
  );
  // Room is kept for rules of the next kind.
  const otherPorts = permitsNaming({ ...asked, traffic: sameKind }, model).slice(0, MOST_MISSES - 2);
  add(otherPorts, ({ traffic }) => words.port(describeTraffic(traffic)));
  add(forOthers, ({ target, rule: { sources } }) => {
    if (target === SELF) return words.own;
    if (isSkipped(sources)) return words.neighbours;
    const [only, second] = sources;
    const isOneGroup = only !== undefined && second === undefined && model.policy.groups.has(only);
    return isOneGroup && answer.verdict === 'blocked'
      ? words.notInGroup(only, who)
      : words.source(sources, who);
  });
  if (misses.length > 0) return misses;
  add(permitsTouching({ ...asked, to: model.sideOf('*').points }, model.permits, model), ({ to, target }) =>
    target === SELF ? words.own : words.target(name.targets(to, [target])),
  );
  return misses;
}
