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

/** The nodes that the admin has ticked. They stay ticked through a search or another filter. */
export function useSelection(): Selection {
  // Machine keys by id, as an id alone can pass to another device while it is selected.
  const [keys, setKeys] = useState<Map<string, string> | null>(null);
  // Always the same function, so that a tick redraws one row.
  const toggle = useCallback(
    (node: Device) =>
      setKeys((current) => {
        const next = new Map(current);
        if (!next.delete(node.id)) next.set(node.id, node.machineKey);
        return next;
      }),
    [],
  );
  return {
    isOn: keys !== null,
    has: (node) => keys?.get(node.id) === node.machineKey,
    toggle,
    set: (nodes) => setKeys(new Map(nodes.map(({ id, machineKey }) => [id, machineKey]))),
    end: () => setKeys(null),
  };
}
