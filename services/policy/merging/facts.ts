import type { Node } from 'jsonc-parser';
import { meaningOf } from '@/services/policy/review/meaning';
import { parsePolicy } from '@/services/policy/text/document';
import { itemsOf, membersOf } from '@/services/policy/text/tree';

/** How often a policy states each key, each value, and each whole item of a list. */
export type Facts = Map<string, number>;

export function factsOf(text: string): Facts | null {
  const facts: Facts = new Map();
  const state = (fact: string): void => void facts.set(fact, (facts.get(fact) ?? 0) + 1);
  const visit = (node: Node, path: string): void => {
    state(path);
    if (!node.children) state(`${path}=${meaningOf(node)}`);
    for (const item of itemsOf(node)) state(`${path}+${meaningOf(item)}`);
    for (const { key, value } of membersOf(node))
      visit(value, path + JSON.stringify(node.parent ? key : key.toLowerCase()));
  };
  const { document } = parsePolicy(text);
  if (document) visit(document.root, '');
  return document ? facts : null;
}

/** Whether `merged` makes the changes of both sides, once each, and no other. */
export function holdsBoth(merged: Facts, base: Facts, mine: Facts, theirs: Facts): boolean {
  const isRight = (fact: string): boolean => {
    const countIn = (facts: Facts): number => facts.get(fact) ?? 0;
    const [myChange, theirChange] = [countIn(mine) - countIn(base), countIn(theirs) - countIn(base)];
    const change = myChange === theirChange ? myChange : myChange + theirChange;
    return countIn(merged) === countIn(base) + change;
  };
  return [merged, base, mine, theirs].every((facts) => [...facts.keys()].every(isRight));
}
