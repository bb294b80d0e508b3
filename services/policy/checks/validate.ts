import { perObject } from '@/services/collections';
import { policyShape } from '@/services/headscale/policyGrammar';
import { parsePolicy, type ParsedPolicy, type PolicyDocument } from '@/services/policy/text/document';
import { fieldId, membersOf } from '@/services/policy/text/tree';
import type { PolicyModel, PolicyProblem } from '@/types/policy';
import { checkShape, type ShapeRules } from './shape';

/** Releases up to 0.25 call this an empty policy, and refuse it. */
export const definesNothing = ({ groups, hosts, acls }: PolicyModel): boolean =>
  groups.size + hosts.size + acls.length === 0;

const CARD_SECTIONS = ['groups', 'tagOwners', 'hosts', 'acls', 'grants', 'ssh', 'autoApprovers'];
const WIDEST_SHAPE = policyShape(() => true);
const CARD_RULES: Omit<ShapeRules, 'ignoresFieldSeparators'> = {
  shape: {
    fields: Object.fromEntries(
      Object.entries(WIDEST_SHAPE.fields).filter(([section]) => CARD_SECTIONS.includes(section)),
    ),
  },
  refusesDuplicateKeys: true,
  refusesUnknownFields: false,
};

const judgeForCards = perObject((document: PolicyDocument): ParsedPolicy => {
  // Beside `acls`, the cards take `_acls` for a note.
  const ids = membersOf(document.root).map(({ key }) => fieldId(key));
  const rules = { ...CARD_RULES, ignoresFieldSeparators: new Set(ids).size === ids.length };
  let problem: PolicyProblem | undefined;
  checkShape(document.root, rules, ({ offset }, { message, isRefused }) => {
    if (isRefused) problem ??= { message, offset };
  });
  return problem ? { problem } : { document };
});

/** Like `parsePolicy`, but also refuses a policy that cards would misrepresent. */
export function parseForCards(text: string): ParsedPolicy {
  const parsed = parsePolicy(text);
  return parsed.document ? judgeForCards(parsed.document) : parsed;
}
