import { useCallback, useState } from 'react';
import type { TailnetNode } from '@/types/tailnet';

type Device = Pick<TailnetNode, 'id' | 'machineKey'>;

export interface Selection {
  isOn: boolean;
  has: (node: Device) => boolean;
  /** Begins a selection if there is none. */
  toggle: (node: Device) => void;
  set: (nodes: Device[]) => void;
  end: () => void;
}

/** An id alone can pass to another device while it is selected. */
const keyOf = ({ id, machineKey }: Device): string => `${id} ${machineKey}`;

/** The nodes that the admin has ticked. They stay ticked through a search or another filter. */
export function useSelection(): Selection {
  const [keys, setKeys] = useState<Set<string> | null>(null);
  // Always the same function, so that a tick redraws one row.
  const toggle = useCallback(
    (node: Device) =>
      setKeys((current) => {
        const next = new Set(current);
        if (!next.delete(keyOf(node))) next.add(keyOf(node));
        return next;
      }),
    [],
  );
  return {
    isOn: keys !== null,
    has: (node) => keys?.has(keyOf(node)) ?? false,
    toggle,
    set: (nodes) => setKeys(new Set(nodes.map(keyOf))),
    end: () => setKeys(null),
  };
}
