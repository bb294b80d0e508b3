import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { parsePolicy } from '@/services/policy/text/document';
import type { Finding } from '@/types/findings';
import type { Network } from './inspection';
import { checkIdleNames } from './leftovers';
import { inOrder, inspect, refusalsOf } from './refusals';

function findAfresh(text: string, dialect: PolicyDialect, network: Network | null): Finding[] {
  const { document } = parsePolicy(text);
  if (!document) return refusalsOf(text, dialect);
  const inspection = inspect(document, dialect, network);
  checkIdleNames(inspection);
  return inOrder(inspection.findings);
}

// The Overview asks about the saved text, the editors about the draft, and a save about both.
const REMEMBERED = 3;
const recent: { question: unknown[]; findings: Finding[] }[] = [];

/** Everything that is wrong with a policy on this release: refusals first, then advice. */
export function findingsOf(text: string, dialect: PolicyDialect, network: Network | null): Finding[] {
  const question = [dialect, network?.nodes, network?.users, text];
  const at = recent.findIndex((entry) => entry.question.every((part, index) => part === question[index]));
  const [known] = at < 0 ? [] : recent.splice(at, 1);
  const entry = known ?? { question, findings: findAfresh(text, dialect, network) };
  recent.unshift(entry);
  recent.splice(REMEMBERED);
  return entry.findings;
}

/**
 * The findings that an edit has brought in. The server took `baseText`, so what was already in it
 * does not stand in the way of a save.
 */
export function findingsAdded(
  baseText: string,
  text: string,
  dialect: PolicyDialect,
  network: Network | null,
): Finding[] {
  const findings = findingsOf(text, dialect, network);
  if (findings.length === 0 || parsePolicy(text).problem) return findings;
  const keyOf = ({ severity, message }: Finding): string => severity + message;
  const earlier = new Map<string, number>();
  for (const key of findingsOf(baseText, dialect, network).map(keyOf)) {
    earlier.set(key, (earlier.get(key) ?? 0) + 1);
  }
  return findings.filter((finding) => {
    const left = earlier.get(keyOf(finding)) ?? 0;
    earlier.set(keyOf(finding), left - 1);
    return left <= 0;
  });
}
