import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { autoApprovalsIn, type AutoApproval } from '@/services/policy/text/approvers';
import type { PolicyDocument } from '@/services/policy/text/document';
import { endOf, fieldOf, itemsOf } from '@/services/policy/text/tree';
import type { Finding } from '@/types/findings';
import type { Definition, RulePlace } from '@/types/policy';
import { cardSections, type CardSection } from './sections';

export type PolicyCard = { key: string } & (
  | { type: 'rule'; place: RulePlace }
  | { type: 'definition'; definition: Definition }
  | { type: 'approval'; approval: AutoApproval }
);

/** A section of the visual editor. */
export interface Chapter {
  section: CardSection;
  cards: PolicyCard[];
}

export const cardKey = {
  rule: ({ section, index }: RulePlace): string => `${section} ${index}`,
  definition: ({ section, name }: Definition): string => `${section} ${name}`,
  approval: (route: string): string => `autoApprovers ${route}`,
};

function cardsOf(document: PolicyDocument, section: CardSection): PolicyCard[] {
  switch (section) {
    case 'acls':
    case 'grants':
    case 'ssh':
      return itemsOf(fieldOf(document.root, section)).map((_, index) => {
        const place = { section, index };
        return { type: 'rule', key: cardKey.rule(place), place };
      });
    case 'groups':
    case 'tagOwners':
    case 'hosts':
      return [...document.model[section].keys()].map((name) => {
        const definition = { section, name };
        return { type: 'definition', key: cardKey.definition(definition), definition };
      });
    case 'autoApprovers':
      return autoApprovalsIn(document).map((approval) => ({
        type: 'approval',
        key: cardKey.approval(approval.route),
        approval,
      }));
  }
}

/** What a first policy is made of. These show even when they are empty, with what they are for. */
const BASICS: CardSection[] = ['acls', 'groups', 'tagOwners'];

export function outlineOf(document: PolicyDocument, dialect: PolicyDialect, isEditable: boolean): Chapter[] {
  const alwaysShown = isEditable ? BASICS : ['acls'];
  return cardSections(dialect)
    .map((section) => ({ section, cards: cardsOf(document, section) }))
    .filter(({ section, cards }) => cards.length > 0 || alwaysShown.includes(section));
}

/** The worst finding of each card, by the card's key. */
export function findingsByCard(
  document: PolicyDocument,
  findings: Finding[],
): Map<string | undefined, Finding> {
  const keyOf = ({ rule, definition, offset }: Finding): string | undefined => {
    if (rule) return cardKey.rule(rule);
    if (definition) return cardKey.definition(definition);
    const approval = autoApprovalsIn(document).find(
      ({ node }) => node.offset <= offset && offset < endOf(node),
    );
    return approval && cardKey.approval(approval.route);
  };
  return new Map([...findings].reverse().map((finding) => [keyOf(finding), finding]));
}
