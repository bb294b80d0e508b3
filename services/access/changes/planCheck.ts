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
  const [start, ...models] = comparableModels(situation, ...stages.map((stage) => stage.situation));
  const chosen = models.filter((_, at) => at === models.length - 1 || stages[at]?.step.isMeantToGive);
  for (const [at, { step }] of stages.entries()) {
    const model = models[at];
    if (!model || chosen.includes(model)) continue;
    const [leak] = surplusOf(model, start, ...chosen);
    if (!leak) continue;
    const name = namerFor(model, situation.tailnet);
    return t.access.stepLeaks(step.label, name.sources(leak.from, []), name.targets(leak.to, [leak.target]));
  }
  return null;
}
