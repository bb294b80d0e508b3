import { perObject } from '@/services/collections';
import { policyShape } from '@/services/headscale/policyGrammar';
import { checkShape, type ShapeRules } from '@/services/policy/checks/shape';
import { parsePolicy, type ParsedPolicy, type PolicyDocument } from '@/services/policy/text/document';
import { fieldId, membersOf } from '@/services/policy/text/tree';
import type { PolicyProblem } from '@/types/policy';
import { CARD_SECTIONS } from './sections';

const WIDEST_SHAPE = policyShape(() => true);
const CARD_RULES: Omit<ShapeRules, 'ignoresFieldSeparators'> = {
  shape: {
    fields: Object.fromEntries(
      Object.entries(WIDEST_SHAPE.fields).filter(([section]) =>
        CARD_SECTIONS.some((shown) => shown === section),
      ),
    ),
  },
  isUncharted: false,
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
