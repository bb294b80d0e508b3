import { t } from '@/localization';
import type { Effect, EffectLine } from '@/services/access/changes/effects';
import type { AccessModel } from '@/services/access/model/model';
import { SELF, type AccessRule } from '@/services/access/model/rules';
import { sshPortFor } from '@/services/access/questions/obstacles';
import type { Reach, ReachLine } from '@/services/access/questions/reach';
import { covers, isEmpty } from '@/services/access/sets/pointSets';
import { ruleName as nameOfPlace } from '@/services/policy/text/rules';
import type { Tailnet } from '@/types/tailnet';
import { FEW, namerFor } from './names';
import { describeFlow } from './traffic';

export const ruleName = ({ place }: AccessRule): string => (place ? nameOfPlace(place) : t.access.noRules);

export interface LineWords {
  title: string;
  detail: string;
  notes: string[];
}

const detailOf = (traffic: string, rules: AccessRule[]): string =>
  `${t.access.capital(traffic)} · ${t.listed(rules.map(ruleName))}`;

/** Who it is that gains or loses. */
export function describeEffect(
  { from, lines, model }: Effect,
  tailnet: Tailnet,
): { who: string; count: string | null } {
  const aliases = new Set(lines.flatMap(({ rules }) => rules.flatMap(({ sources }) => sources)));
  const [users, nodes] = [model.points.usersIn(from).length, model.points.nodesIn(from).length];
  // A few people are named, since a group's name does not say who is in it.
  const helpful = [...aliases].filter((alias) => users > FEW || !model.policy.groups.has(alias));
  return {
    who: t.access.leading(namerFor(model, tailnet).sources(from, helpful)),
    count: users > 0 || nodes > 1 ? t.access.headcount(users, nodes) : null,
  };
}

export function describeEffectLine(line: EffectLine, { kind, model }: Effect, tailnet: Tailnet): LineWords {
  const what = line.isOwn ? t.access.ownDevices : namerFor(model, tailnet).targets(line.to, line.targets);
  return {
    title: t.access.leading(what),
    detail: detailOf(describeFlow(line, model.points), line.rules),
    notes: line.isPartial ? [t.access.partial[kind]] : [],
  };
}

function loginNotes(line: ReachLine, end: 'from' | 'to', model: AccessModel, tailnet: Tailnet): string[] {
  if (line.rule.place?.section !== 'ssh') return [];
  const own = model.permits.filter(({ rule, target }) => rule === line.rule && line.targets.includes(target));
  const { stopped, isShut } = sshPortFor(line, own, end, model);
  if (isEmpty(stopped)) return [];
  if (isShut) return [t.access.portClosed];
  const name = namerFor(model, tailnet);
  return [
    t.access.portPartlyClosed[end](
      end === 'from' ? name.sources(stopped, line.rule.sources) : name.targets(stopped, line.targets),
    ),
  ];
}

export function describeReachLine(
  line: ReachLine,
  { from, to }: Reach,
  model: AccessModel,
  tailnet: Tailnet,
): LineWords {
  const name = namerFor(model, tailnet);
  const sources = (): string => name.sources(line.from, line.rule.sources);
  const targets = (): string =>
    line.targets.includes(SELF) ? t.access.ownDevices : name.targets(line.to, line.targets);
  const traffic = describeFlow(line, model.points);
  const notes = [
    ...(from && !covers(line.from, from) ? [t.access.onlyFrom(sources())] : []),
    ...(to && (!covers(line.to, to) || line.targets.includes(SELF)) ? [t.access.onlyTo(targets())] : []),
    ...loginNotes(line, from ? 'to' : 'from', model, tailnet),
  ];
  if (from && to) return { title: t.access.capital(traffic), detail: ruleName(line.rule), notes };
  return {
    title: t.access.leading(from ? targets() : sources()),
    detail: detailOf(traffic, [line.rule]),
    notes,
  };
}
