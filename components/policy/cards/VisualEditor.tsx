import { useIsFocused } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { EditorBar, EditorSwitch } from '@/components/policy/tab/EditorBar';
import { NeedsTextView } from '@/components/policy/tab/WithoutCards';
import { useNameScope } from '@/hooks/policy/useNameScope';
import { usePolicyText, type PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useAbilities, useServerId } from '@/hooks/servers/useServer';
import { outlineOf } from '@/services/policy/outline/outline';
import { parseForCards } from '@/services/policy/outline/parseForCards';
import { outlineSearcher } from '@/services/policy/outline/search';
import type { PolicyDocument } from '@/services/policy/text/document';
import { changePolicyView, showPolicy, type PolicyView } from '@/stores/policy/policyViews';
import { CardList } from './CardList';
import { CardsBar } from './CardsBar';

interface VisualEditorProps extends Pick<PolicyView, 'card'> {
  editor: PolicyDraftState;
}

function Cards({ document, editor, card }: VisualEditorProps & { document: PolicyDocument }): ReactElement {
  const id = useServerId();
  const abilities = useAbilities();
  const scope = useNameScope(document);
  const [query, setQuery] = useState<string | null>(null);
  const { dialect } = scope;
  const outline = useMemo(
    () => outlineOf(document, dialect, editor.isEditable),
    [document, dialect, editor.isEditable],
  );
  // Deferred, so that the field opens first and the cards are read while the keyboard comes up.
  const isSearching = useDeferredValue(query !== null);
  const searchOutline = useMemo(
    () => (isSearching ? outlineSearcher(outline, document, scope, abilities) : null),
    [isSearching, outline, document, scope, abilities],
  );
  const found = useMemo(() => (query && searchOutline ? searchOutline(query) : null), [searchOutline, query]);

  // A search that would hide the card that has just been edited gives way to it.
  const [shownCard, setShownCard] = useState(card);
  if (card !== shownCard) {
    setShownCard(card);
    const isFound = found?.chapters.some(({ cards }) => cards.some(({ key }) => key === card?.key));
    if (card && !isFound) setQuery(null);
  }

  return (
    <>
      <CardsBar
        outline={outline}
        isSearching={query !== null}
        onSearch={setQuery}
        onJump={(section) => changePolicyView(id, { card: { key: section } })}
      />
      <CardList {...{ document, scope, editor, outline, found, card }} />
    </>
  );
}

/** The value as it was when this screen was last in front, so that nothing is rebuilt behind another. */
function useWhileInFront<T>(value: T): T {
  const isInFront = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isInFront && held !== value) setHeld(value);
  return isInFront ? value : held;
}

export function VisualEditor(props: VisualEditorProps): ReactElement {
  const id = useServerId();
  const text = useWhileInFront(usePolicyText());
  const card = useWhileInFront(props.card);
  const { document, problem } = parseForCards(text);
  if (document) return <Cards document={document} editor={props.editor} card={card} />;
  return (
    <>
      <EditorBar main={<EditorSwitch editor="visual" />} />
      <NeedsTextView
        text={text}
        problem={problem}
        onShow={() => showPolicy(id, { editor: 'text', spot: problem })}
      />
    </>
  );
}
