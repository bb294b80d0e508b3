import { STRING_OR_COMMENT } from '@/services/policy/text/cleanText';
import { openPolicy, parsePolicy } from '@/services/policy/text/document';
import { hasRuleList } from '@/services/policy/text/rules';
import { applyEdits, replaceNode } from '@/services/policy/text/splices';
import { NAMED_SECTIONS, RULE_SECTIONS } from '@/types/policy';
import { APPROVED_ROUTES, APPROVERS } from './approvers';
import { starterPolicy } from './edits';
import { find, removeField, sectionNamed } from './fields';

/** What the editor writes as the need arises. Inner ones come first. */
const CONTAINERS = [...[...RULE_SECTIONS, ...NAMED_SECTIONS].map(sectionNamed), APPROVED_ROUTES, APPROVERS];

const SPACES = new RegExp(`(${STRING_OR_COMMENT})|\\s+`, 'g');
const withoutSpaces = (text: string): string => text.replace(SPACES, '$1');

/**
 * Takes away the sections that an edit has emptied and the saved policy does not have. An empty list of
 * rules denies all traffic where a missing one can allow it, so neither may turn into the other.
 */
export function dropLeftovers(before: string, after: string, savedText: string): string {
  const saved = parsePolicy(savedText || starterPolicy()).document;
  if (!saved) return after;
  const tidy = CONTAINERS.reduce((text, field) => {
    const [node, original] = [find(text, field), field.locate(saved.root)];
    const isEmptied = node?.children?.length === 0 && Boolean(find(before, field)?.children?.length);
    if (!isEmptied || original?.children) return text;
    const without = original ? applyEdits(text, [replaceNode(node, 'null')]) : removeField(text, field);
    const opensNetwork =
      hasRuleList(saved) && hasRuleList(openPolicy(text)) && !hasRuleList(openPolicy(without));
    return opensNetwork ? text : without;
  }, after);
  // A first item also broke the line of a `{}` or `[]`.
  return withoutSpaces(tidy) === withoutSpaces(saved.text) ? saved.text : tidy;
}
