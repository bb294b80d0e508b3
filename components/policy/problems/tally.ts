import { FINDING_LOOKS, type Look } from '@/components/policy/looks';
import { t } from '@/localization';
import { isRefusal } from '@/services/policy/checks/refusals';
import type { Finding } from '@/types/findings';

/** "2 problems, 1 warning", with the look of the worst. */
export function tallyOf(findings: Finding[]): Look & { label: string } {
  const refusals = findings.filter(isRefusal).length;
  return {
    ...FINDING_LOOKS[findings[0]?.severity ?? 'none'],
    label: t.problems.count(refusals, findings.length - refusals),
  };
}
