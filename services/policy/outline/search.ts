import { accessModelOf } from '@/services/access/model/model';
import { rulesCovering } from '@/services/access/ruleUse';
import type { Abilities } from '@/services/headscale/releases';
import { groupsOf } from '@/services/policy/edits/groups';
import { identitiesOf } from '@/services/policy/names/aliases';
import { nodeAt, type NameScope } from '@/services/policy/names/meanings';
import { splitPorts } from '@/services/policy/names/mentions';
import { approvalName } from '@/services/policy/text/approvers';
import type { PolicyDocument } from '@/services/policy/text/document';
import { EMPTY_RULE, ruleAt } from '@/services/policy/text/rules';
import { foldText, search } from '@/services/typedText';
import type { TailnetUser } from '@/types/tailnet';
import { cardKey, type Chapter, type PolicyCard } from './outline';

export interface Found {
  query: string;
  chapters: Chapter[];
  /** The user whom the query names. The rules that cover them are found too, and their groups. */
  user?: TailnetUser;
}

function wordsOn(card: PolicyCard, document: PolicyDocument, { nodes, model }: NameScope): string[] {
  const nodeNames = (aliases: string[]): string[] =>
    aliases.map((alias) => nodeAt(nodes, model.hosts.get(alias) ?? alias)?.givenName ?? '');
  switch (card.type) {
    case 'rule': {
      const rule = ruleAt(document, card.place) ?? { ...EMPTY_RULE, heading: '' };
      const { comment, heading, proto, src, dst, users, ip, via } = rule;
      const targets = card.place.section === 'acls' ? dst.map((target) => splitPorts(target).alias) : dst;
      return [comment, heading, proto, src, dst, users, ip, via, nodeNames(src), nodeNames(targets)].flat();
    }
    case 'definition': {
      const { section, name } = card.definition;
      return [name, model[section].get(name) ?? [], nodeNames([name])].flat();
    }
    case 'approval':
      return [approvalName(card.approval.route), ...card.approval.approvers];
  }
}

/** Makes a function that gives the user who has a name, or else the only one whose name starts so. */
function userFinder(users: TailnetUser[]): (query: string) => TailnetUser | undefined {
  const people = users.map((user) => ({
    user,
    names: [user.name, `${user.name}@`, user.displayName, user.email].map(foldText),
  }));
  return (query) => {
    const folded = foldText(query);
    const starting = people.filter(({ names }) => names.some((name) => name.startsWith(folded)));
    return (starting.length === 1 ? starting[0] : starting.find(({ names }) => names.includes(folded)))?.user;
  };
}

function cardsCovering(
  user: TailnetUser,
  document: PolicyDocument,
  scope: NameScope,
  abilities: Abilities,
): Set<string> {
  const model = accessModelOf({
    tailnet: scope,
    policy: { text: document.text, unreadable: null },
    abilities,
  });
  const groups = groupsOf(document, identitiesOf(user, scope.dialect), scope.dialect);
  return new Set([
    ...rulesCovering(user, model).map(cardKey.rule),
    ...groups.map((name) => cardKey.definition({ section: 'groups', name })),
  ]);
}

/** Makes a search of the cards. It reads them all now, so that no keystroke has to. */
export function outlineSearcher(
  outline: Chapter[],
  document: PolicyDocument,
  scope: NameScope,
  abilities: Abilities,
): (query: string) => Found {
  const texts = new Map(
    outline
      .flatMap(({ cards }) => cards)
      .map((card) => [card, foldText(wordsOn(card, document, scope).join(' '))]),
  );
  const userMeant = userFinder(scope.users);
  return (query) => {
    const user = userMeant(query);
    const covering = user && cardsCovering(user, document, scope, abilities);
    const chapters = outline.map(({ section, cards }) => {
      const named = new Set(search(cards, query, (card) => texts.get(card) ?? ''));
      return { section, cards: cards.filter((card) => named.has(card) || covering?.has(card.key)) };
    });
    return { query, user, chapters: chapters.filter(({ cards }) => cards.length > 0) };
  };
}
