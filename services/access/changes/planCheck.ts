import { t } from '@/localization';
import { comparableModels } from '@/services/access/model/model';
import { namerFor } from '@/services/access/words/names';
import type { ForeseenStep } from '@/services/changes/foresight';
import type { Situation } from '@/services/users/impact';
import { surplusOf } from './difference';
import { stagesOf } from './stages';

/**
 * Why a plan must not start, or null. It can be cut short after any step, so no step may leave anyone
 * with access that they do not have now and that the preview of the outcome did not show.
 */
export function accessLeakIn(steps: ForeseenStep[], situation: Situation): string | null {
  const stages = stagesOf(steps, situation);
  if (stages.length < 2) return null;
  const modelOf = comparableModels(situation, ...stages.map((stage) => stage.situation));
  const start = modelOf(situation);
  const chosen = stages.filter((stage) => stage === stages.at(-1) || stage.step.isMeantToGive);
  for (const { step, situation: midway } of stages.filter((stage) => !chosen.includes(stage))) {
    const model = modelOf(midway);
    if (surplusOf(model, start).length === 0) continue;
    const [leak] = surplusOf(model, start, ...chosen.map((stage) => modelOf(stage.situation)));
    if (!leak) continue;
    const name = namerFor(model, situation.tailnet);
    return t.access.stepLeaks(step.label, name.sources(leak.from, []), name.targets(leak.to, [leak.target]));
  }
  return null;
}
