import type { PolicyDialect } from '@/services/headscale/policyDialect';
import type { PolicyDocument } from '@/services/policy/text/document';
import { fieldOf, membersOf } from '@/services/policy/text/tree';
import { NAMED_SECTIONS, RULE_SECTIONS } from '@/types/policy';

export const CARD_SECTIONS = [...RULE_SECTIONS, ...NAMED_SECTIONS, 'autoApprovers'] as const;

export type CardSection = (typeof CARD_SECTIONS)[number];

/** The sections that get cards on this release, in the order in which they are shown. */
export const cardSections = ({ hasGrants }: PolicyDialect): CardSection[] =>
  CARD_SECTIONS.filter((section) => section !== 'grants' || hasGrants);

/** The top-level keys that only the text view can edit. */
export function otherSections(
  { root }: PolicyDocument,
  dialect: PolicyDialect,
): { key: string; offset: number }[] {
  const shown = new Set(cardSections(dialect).map((section) => fieldOf(root, section)));
  return membersOf(root)
    .filter(({ value }) => !shown.has(value))
    .map(({ key, property }) => ({ key, offset: property.offset }));
}
