import { t } from '@/localization';
import type { Mention } from '@/services/policy/names/mentions';
import type { PolicyDocument } from '@/services/policy/text/document';
import { fieldOf, textsOf } from '@/services/policy/text/tree';

/** A place in the policy, in words. */
export interface PolicyPlace {
  key: number;
  section: Mention['section'];
  under: string;
  /** Of the rule or test that holds it. */
  index: number;
  title: string;
  /** What is written there. */
  written: string;
  line: number;
  /** The rule that holds it goes entirely, as it would be left with no source or no destination. */
  losesRule: boolean;
}

export function describePlaces(
  { text }: PolicyDocument,
  mentions: Mention[],
  lostRules = new Set<string>(),
): PolicyPlace[] {
  let [line, counted] = [1, 0];
  return [...mentions]
    .sort((a, b) => a.node.offset - b.node.offset)
    .map(({ section, under, entry, node }) => {
      line += text.slice(counted, node.offset).split('\n').length - 1;
      counted = node.offset;
      const [src, dst] = ['src', 'dst'].map((name) => textsOf(fieldOf(entry?.node, name)).join(', '));
      const index = entry?.index ?? 0;
      return {
        key: node.offset,
        section,
        under,
        index,
        title: t.users.place[section](under, index + 1),
        line,
        losesRule: lostRules.has(`${section} ${entry?.index}`),
        written: src && dst ? `${src} → ${dst}` : node.value,
      };
    });
}
