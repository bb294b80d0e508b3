import { t } from '@/localization';
import type { Mention } from '@/services/policy/names/mentions';
import type { PolicyDocument } from '@/services/policy/text/document';
import { fieldOf, positionOf, textsOf } from '@/services/policy/text/tree';
import { sortedBy } from '@/services/sorting';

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

function writtenAt({ entry, node }: Mention): string {
  const [src, dst] = ['src', 'dst'].map((name) => textsOf(fieldOf(entry?.node, name)).join(', '));
  return src && dst ? `${src} → ${dst}` : node.value;
}

export function describePlaces(
  { text }: PolicyDocument,
  mentions: Mention[],
  lostRules = new Set<string>(),
): PolicyPlace[] {
  return sortedBy(mentions, ({ node }) => node.offset).map((mention) => {
    const { section, under, entry, node } = mention;
    const index = entry?.index ?? 0;
    return {
      key: node.offset,
      section,
      under,
      index,
      title: t.users.place[section](under, index + 1),
      line: positionOf(text, node.offset).line,
      losesRule: lostRules.has(`${section} ${entry?.index}`),
      // Only the first few of perhaps thousands are drawn.
      get written() {
        return writtenAt(mention);
      },
    };
  });
}
