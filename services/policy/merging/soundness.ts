import type { Node } from 'jsonc-parser';
import { canonicalForm } from '@/services/policy/review/canonicalForm';
import { effectOf, originsOf } from '@/services/policy/review/pairing';
import type { PolicyDocument } from '@/services/policy/text/document';
import { hasRuleList, rulesIn, type WrittenRule } from '@/services/policy/text/rules';
import { endOf, itemsOf, membersOf } from '@/services/policy/text/tree';
import { RULE_SECTIONS, type RuleSection } from '@/types/policy';

// A merge is made of text. These checks go by what the text means.

const VERSIONS = ['base', 'mine', 'theirs', 'merged'] as const;

type ByVersion<T> = Record<(typeof VERSIONS)[number], T>;

/** How often each version states each key, each value, and each whole item of a list. */
function countFacts(documents: ByVersion<PolicyDocument>): ByVersion<number>[] {
  const facts = new Map<string, ByVersion<number>>();
  // Most items are written alike in all four.
  const forms = new Map<string, string>();

  for (const version of VERSIONS) {
    const { text, root } = documents[version];
    const state = (fact: string): void => {
      const counts = facts.get(fact) ?? { base: 0, mine: 0, theirs: 0, merged: 0 };
      counts[version] += 1;
      facts.set(fact, counts);
    };
    const formOf = (node: Node): string => {
      const written = text.slice(node.offset, endOf(node));
      const form = forms.get(written) ?? canonicalForm(node);
      forms.set(written, form);
      return form;
    };
    const visit = (node: Node, path: string): void => {
      state(path);
      if (!node.children) state(`${path}=${formOf(node)}`);
      for (const item of itemsOf(node)) state(`${path}+${formOf(item)}`);
      for (const { key, value } of membersOf(node))
        visit(value, path + JSON.stringify(node === root ? key.toLowerCase() : key));
    };
    visit(root, '');
  }
  return [...facts.values()];
}

const hasBothChangesOnce = ({ base, mine, theirs, merged }: ByVersion<number>): boolean =>
  merged === (mine === theirs ? mine : mine + theirs - base);

/** To a diff, a rule that was edited and moved is deleted, which would agree with the other side's deleting it. */
function disagreeOnARule({ base, mine, theirs }: ByVersion<PolicyDocument>, section: RuleSection): boolean {
  const rules = rulesIn(base, section);
  const fatesIn = (side: PolicyDocument): Map<WrittenRule, string> => {
    const origins = originsOf(rules, rulesIn(side, section), section);
    return new Map([...origins].map(([rule, origin]) => [origin, effectOf(rule)]));
  };
  const [myFates, theirFates] = [fatesIn(mine), fatesIn(theirs)];
  return rules.some((rule) => new Set([effectOf(rule), myFates.get(rule), theirFates.get(rule)]).size === 3);
}

/** Whether `merged` makes the changes of both sides, once each, and no other. */
export function isSoundMerge(documents: ByVersion<PolicyDocument>): boolean {
  const { mine, theirs, merged } = documents;
  if (hasRuleList(mine) && hasRuleList(theirs) && !hasRuleList(merged)) return false;
  const facts = countFacts(documents);
  if (!facts.every(hasBothChangesOnce)) return false;
  const bothDropSomething = facts.some((count) => count.mine < count.base && count.theirs < count.base);
  return !bothDropSomething || !RULE_SECTIONS.some((section) => disagreeOnARule(documents, section));
}
