import { groupBy } from '@/services/collections';
import type { Abilities } from '@/services/headscale/releases';
import { recentResults } from '@/services/memo';
import { parsePolicy } from '@/services/policy/text/document';
import type { Finding } from '@/types/findings';
import { checkIdleNames, checkIdleRules } from './idleParts';
import type { Network } from './inspection';
import { inOrder, inspect, refusalsOf } from './refusals';

function findAfresh(text: string, abilities: Abilities, network: Network | null): Finding[] {
  const { document } = parsePolicy(text);
  if (!document) return refusalsOf(text, abilities);
  const inspection = inspect(document, abilities, network);
  checkIdleNames(inspection);
  checkIdleRules(inspection);
  return inOrder(inspection.findings);
}

// The Overview asks about the saved text, the editors about the draft, and a save about both.
const remembered = recentResults<Finding[]>(4);

/** Everything that is wrong with a policy on this release: refusals first, then advice. */
export const findingsOf = (text: string, abilities: Abilities, network: Network | null): Finding[] =>
  remembered([abilities, network?.nodes, network?.users, text], () => findAfresh(text, abilities, network));

/** Recognises a finding in another version of its text, where it has moved and the rules have other numbers. */
const identityOf = (text: string, { severity, message, offset, length = 0, coveredBy }: Finding): string =>
  `${severity} ${coveredBy ? '' : message} ${text.slice(offset, offset + length)}`;

/**
 * The findings that an edit has brought in. The server took `baseText`, so what was already in it
 * does not stand in the way of a save.
 */
export function findingsAdded(
  baseText: string,
  text: string,
  abilities: Abilities,
  network: Network | null,
): Finding[] {
  const findings = findingsOf(text, abilities, network);
  if (findings.length === 0 || parsePolicy(text).problem) return findings;
  const earlier = groupBy(findingsOf(baseText, abilities, network), (finding) =>
    identityOf(baseText, finding),
  );
  return findings.filter((finding) => !earlier.get(identityOf(text, finding))?.pop());
}
