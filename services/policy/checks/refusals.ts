import type { Abilities } from '@/services/headscale/releases';
import { parsePolicy, type PolicyDocument } from '@/services/policy/text/document';
import type { Finding } from '@/types/findings';
import { checkDefinitions } from './definitions';
import { checkGrantsAndAttributes } from './grants';
import { startInspection, type Inspection, type Network } from './inspection';
import { checkNames } from './names';
import { checkRules, lacksPorts } from './rules';
import { checkShape } from './shape';
import { checkSshRules } from './sshRules';

/** Runs every check that can end in a refusal. They find advice on their way too. */
export function inspect(document: PolicyDocument, abilities: Abilities, network: Network | null): Inspection {
  const inspection = startInspection(document, abilities, network);
  checkShape(document.root, abilities.policy, inspection.report);
  checkDefinitions(inspection);
  checkRules(inspection);
  checkSshRules(inspection);
  checkGrantsAndAttributes(inspection);
  checkNames(inspection, (use) => lacksPorts(use, inspection));
  return inspection;
}

export const isRefusal = ({ severity }: Finding): boolean => severity === 'refusal';

/** Refusals first, each kind in the order of the text, and one finding to a place. */
export function inOrder(findings: Finding[]): Finding[] {
  const byPlace = new Map<number, Finding>();
  for (const finding of findings) {
    const other = byPlace.get(finding.offset);
    if (!other || (isRefusal(finding) && !isRefusal(other))) byPlace.set(finding.offset, finding);
  }
  return [...byPlace.values()].sort(
    (a, b) => Number(isRefusal(b)) - Number(isRefusal(a)) || a.offset - b.offset,
  );
}

/** What this release would refuse. Without a network, as far as that can be told from the text. */
export function refusalsOf(text: string, abilities: Abilities, network: Network | null = null): Finding[] {
  const { document, problem } = parsePolicy(text);
  if (problem) return [{ ...problem, severity: 'refusal' }];
  return inOrder(inspect(document, abilities, network).findings.filter(isRefusal));
}
