import { useEffect, useEffectEvent } from 'react';
import { useServerId } from '@/hooks/servers/useServer';
import { drafts } from '@/stores/servers/serverRecords';

/** On a phone a last keystroke can cross from the text view's page after Save was tapped. The review then starts again. */
export function LateTyping({ reviewed, onArrive }: { reviewed: string; onArrive: () => void }): null {
  const text = drafts.useReading(useServerId())?.data?.draftText;
  const arrive = useEffectEvent(onArrive);
  useEffect(() => {
    if (text !== reviewed) arrive();
  }, [text, reviewed]);
  return null;
}
