import type { PolicyDialect } from '@/services/headscale/policyDialect';
import type { Section } from '@/services/policy/names/mentions';
import { referencesTo } from '@/services/policy/names/references';
import { openPolicy, type PolicyDocument } from '@/services/policy/text/document';
import { applyEdits } from '@/services/policy/text/splices';
import type { PolicyModel } from '@/types/policy';
import { nodesToWithdraw, removeNodes } from './withdrawals';

export { bridgeRename, dropTwins, finishRename, undoBridge } from './bridge';
export { hasBridge } from './bridgeMarks';

/** Releases up to 0.25 call this an empty policy, and refuse it. */
const definesNothing = ({ groups, hosts, acls }: PolicyModel): boolean =>
  groups.size + hosts.size + acls.length === 0;

/** Takes a user out of every section. Rules only lose names, so nobody gains access. */
export function removeUser(text: string, identities: string[], dialect: PolicyDialect): string {
  const references = referencesTo(openPolicy(text), identities, dialect);
  const tidy = applyEdits(text, removeNodes(text, nodesToWithdraw(references)));
  if (!dialect.refusesEmptyPolicy || !definesNothing(openPolicy(tidy).model)) return tidy;
  // These releases refuse a policy without rules, so the emptied rules stay, allowing nothing.
  return applyEdits(text, removeNodes(text, new Set(references.map(({ node }) => node))));
}

/** The rules and tests that `removeUser` leaves nothing of, in the order of the text. */
export function rulesLostWith(
  document: PolicyDocument,
  identities: string[],
  dialect: PolicyDialect,
): { section: Section; index: number }[] {
  const references = referencesTo(document, identities, dialect);
  const withdrawn = nodesToWithdraw(references);
  // Deleting from the set lists each entry once.
  return references.flatMap(({ section, entry }) =>
    entry && withdrawn.delete(entry.node) ? { section, index: entry.index } : [],
  );
}
