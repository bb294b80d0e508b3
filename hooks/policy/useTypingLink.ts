import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { applyTyping } from '@/services/policy/text/typing';
import type { Loaded, TextChange } from '@/types/codeView';
import { usePolicyBase, type PolicyDraftState } from './usePolicyDraft';

interface TypingLink {
  generation: number;
  load: () => Promise<Loaded>;
  onEdit: (generation: number, changes: TextChange[]) => void;
}

/**
 * Keeps the text view and the draft the same. Each keystroke reaches the draft at once. When the
 * text changes from elsewhere, the generation goes up and the view loads it again.
 */
export function useTypingLink(text: string, edit: PolicyDraftState['edit']): TypingLink {
  const base = usePolicyBase();
  const [generation, setGeneration] = useState(0);
  const shown = useRef<Loaded>({ generation, text });
  const latest = useRef({ edit, base });

  const show = useCallback((current: string): void => {
    if (current === shown.current.text) return;
    shown.current = { generation: shown.current.generation + 1, text: current };
    setGeneration(shown.current.generation);
  }, []);
  useLayoutEffect(() => {
    latest.current = { edit, base };
    show(text);
  });

  const load = useCallback(async () => shown.current, []);
  const onEdit = useCallback(
    (typedIn: number, changes: TextChange[]): void =>
      latest.current.edit((current) => {
        show(current);
        // What was typed into an earlier text has no place in this one.
        if (typedIn !== shown.current.generation) return current;
        shown.current = { generation: typedIn, text: applyTyping(current, changes, latest.current.base) };
        return shown.current.text;
      }, true),
    [show],
  );
  return { generation, load, onEdit };
}
