import { useState } from 'react';
import type { TailnetNode } from '@/types/tailnet';

export interface NodeChoice {
  isChosen: (node: TailnetNode) => boolean;
  onChoose: (nodes: TailnetNode[], isChosen: boolean) => void;
}

export function useNodeChoice(isChosenAtFirst: (node: TailnetNode) => boolean): NodeChoice {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  return {
    isChosen: (node) => choices[node.id] ?? isChosenAtFirst(node),
    onChoose: (nodes, isChosen) =>
      setChoices({ ...choices, ...Object.fromEntries(nodes.map(({ id }) => [id, isChosen])) }),
  };
}
