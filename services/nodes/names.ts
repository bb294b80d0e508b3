import { t } from '@/localization';
import type { Abilities } from '@/services/headscale/releases';

export function nodeNameProblem(name: string, { nodeNames }: Abilities): string | null {
  if (!/^[a-z0-9-]{1,63}$/.test(name)) return t.nodes.nameRule;
  if (nodeNames.refusesOneCharacter && name.length < 2) return t.nodes.nameTooShort;
  return nodeNames.refusesEdgeHyphen && /^-|-$/.test(name) ? t.nodes.nameEdgeHyphen : null;
}
