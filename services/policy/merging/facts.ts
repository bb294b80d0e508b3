import type { Node } from 'jsonc-parser';
import { perObject } from '@/services/collections';
import { canonicalForm } from '@/services/policy/review/canonicalForm';
import type { PolicyDocument } from '@/services/policy/text/document';
import { itemsOf, membersOf } from '@/services/policy/text/tree';

/** How often a policy states each key, each value, and each whole item of a list. */
const factsOf = perObject(({ root }: PolicyDocument) => {
  const facts = new Map<string, number>();
  const state = (fact: string): void => void facts.set(fact, (facts.get(fact) ?? 0) + 1);
  const visit = (node: Node, path: string): void => {
    state(path);
    if (!node.children) state(`${path}=${canonicalForm(node)}`);
    for (const item of itemsOf(node)) state(`${path}+${canonicalForm(item)}`);
    for (const { key, value } of membersOf(node))
      visit(value, path + JSON.stringify(node === root ? key.toLowerCase() : key));
  };
  visit(root, '');
  return facts;
});

/** Whether `merged` makes the changes of both sides, once each, and no other. */
export function holdsBoth(documents: Record<'merged' | 'base' | 'mine' | 'theirs', PolicyDocument>): boolean {
  const { merged, base, mine, theirs } = documents;
  const isRight = (fact: string): boolean => {
    const changeIn = (document: PolicyDocument): number =>
      (factsOf(document).get(fact) ?? 0) - (factsOf(base).get(fact) ?? 0);
    const [myChange, theirChange] = [changeIn(mine), changeIn(theirs)];
    return changeIn(merged) === (myChange === theirChange ? myChange : myChange + theirChange);
  };
  return Object.values(documents).every((document) => [...factsOf(document).keys()].every(isRight));
}
