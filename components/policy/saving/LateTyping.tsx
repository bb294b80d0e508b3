import { useEffect, useEffectEvent } from 'react';
import { usePolicyText } from '@/hooks/policy/usePolicyDraft';

/** On a phone a last keystroke can cross from the text view's page after Save was tapped. The review then starts again. */
export function LateTyping({ reviewed, onArrive }: { reviewed: string; onArrive: () => void }): null {
  const text = usePolicyText();
  const arrive = useEffectEvent(onArrive);
  useEffect(() => {
    if (text !== reviewed) arrive();
  }, [text, reviewed]);
  return null;
}
