import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { VisualEditor } from '@/components/policy/cards/VisualEditor';
import { DiscardDraft } from '@/components/policy/saving/DiscardDraft';
import { SaveDraft } from '@/components/policy/saving/SaveDraft';
import { TextEditor } from '@/components/policy/text/TextEditor';
import { Footer, Pinned } from '@/components/ui/Screen';
import { usePolicy } from '@/hooks/policy/usePolicy';
import { usePolicyDraft } from '@/hooks/policy/usePolicyDraft';
import { useServerId } from '@/hooks/servers/useServer';
import { usePolicyView } from '@/stores/policy/policyViews';
import { AddToPolicy } from './AddToPolicy';
import { PolicyNotice } from './PolicyNotice';
import { NoPolicy, PolicyNotLoaded } from './WithoutCards';

export function PolicyTab(): ReactElement {
  const { policy, error } = usePolicy();
  const editor = usePolicyDraft();
  const view = usePolicyView(useServerId());
  // On a small phone the keyboard leaves room for the editor alone.
  const hasKeyboard = useKeyboardState((keyboard) => keyboard.isVisible);

  if (!policy && !editor.hasDraft) return <PolicyNotLoaded error={error} />;

  const isEmpty = policy?.text === '' && !(editor.hasDraft && editor.isEditable);
  const isVisual = view.editor === 'visual';
  return (
    <>
      <Pinned hidden={hasKeyboard}>
        <PolicyNotice editor={editor} />
      </Pinned>
      {isEmpty && <NoPolicy policy={policy} editor={editor} />}
      {!isEmpty && isVisual && <VisualEditor editor={editor} card={view.card} />}
      {!isEmpty && !isVisual && <TextEditor editor={editor} spot={view.spot} />}
      {!isEmpty && editor.isEditable && (
        <Footer overTabs>
          {editor.hasDraft && <DiscardDraft editor={editor} />}
          {isVisual && <AddToPolicy />}
          <SaveDraft editor={editor} />
        </Footer>
      )}
    </>
  );
}
