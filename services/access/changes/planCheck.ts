import { t } from '@/localization';
import { comparableModels, modelInputsOf, type AccessModel } from '@/services/access/model/model';
import { groupBreakers } from '@/services/access/model/permits';
import type { AccessRule } from '@/services/access/model/rules';
import { namerFor } from '@/services/access/words/names';
import { tryPlan } from '@/services/changes/plans';
import { recentResults } from '@/services/memo';
import { isMentioned, type Situation } from '@/services/users/impact';
import { UNMENTIONED_NAME } from '@/services/users/names';
import { isRenamed } from '@/services/users/renamePlan';
import type { Change } from '@/types/change';
import { surplusOf } from './difference';
import { stagesOf } from './stages';

function wayOn({ sources, targets }: AccessRule, start: AccessModel): string {
  const breakerOf = groupBreakers(start);
  for (const group of [...sources, ...targets.map(({ alias }) => alias)]) {
    const member = breakerOf(group);
    if (member !== undefined) return t.access.leak.mendGroup(group, member);
  }
  return t.access.leak.editPolicy;
}

function findLeak(change: Change, situation: Situation): string | null {
  const stages = stagesOf(tryPlan(change, { ...situation, acknowledged: [] }).steps ?? [], situation);
  const chosen = stages.filter((stage) => stage === stages.at(-1) || stage.step.isMeantToGive);
  if (chosen.length === stages.length) return null;
  const modelOf = comparableModels(situation, ...stages.map((stage) => stage.situation));
  const start = modelOf(situation);
  for (const midway of stages.filter((stage) => !chosen.includes(stage))) {
    const model = modelOf(midway.situation);
    if (surplusOf(model, start).length === 0) continue;
    const [leak] = surplusOf(model, start, ...chosen.map((stage) => modelOf(stage.situation)));
    if (!leak) continue;
    const name = namerFor(model, situation.tailnet);
    const [who, what] = [name.sources(leak.from, []), name.targets(leak.to, [leak.target])];
    return t.access.leak.partway(who, what, wayOn(leak.rule, start));
  }
  return null;
}

/** All new names that the policy lacks fare alike, so a form's answer still stands when it is sent. */
function standInFor(change: Change, situation: Situation): Change {
  const isAnyName =
    change.kind === 'rename' &&
    !isRenamed(change, situation.tailnet) &&
    !isMentioned([change.newName], situation);
  return isAnyName ? { ...change, newName: UNMENTIONED_NAME } : change;
}

const remembered = recentResults<string | null>(1);

/**
 * Why a rename or removal must not go on, or null. It can be cut short after any step, so no step may leave
 * anyone with access that they do not have now and that the preview of the outcome did not show.
 */
export function accessLeakIn(change: Change, situation: Situation): string | null {
  if (change.kind !== 'rename' && change.kind !== 'remove') return null;
  const checked = standInFor(change, situation);
  return remembered([...modelInputsOf(situation), JSON.stringify(checked)], () =>
    findLeak(checked, situation),
  );
}
