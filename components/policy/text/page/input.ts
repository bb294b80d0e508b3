import { selectAll } from '@codemirror/commands';
import { EditorState, type Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { hasPasteDebris, pasteMends } from '@/services/policy/text/cleanText';

// On Android CodeMirror would take input through EditContext, which skips the events handled here.
Object.assign(EditorView, { EDIT_CONTEXT: false });

const mendPastes = EditorState.transactionFilter.of((transaction) => {
  let bringsOne = false;
  transaction.changes.iterChanges((_fromA, _toA, _fromB, _toB, inserted) => {
    bringsOne ||= hasPasteDebris(inserted.toString());
  });
  if (!bringsOne) return transaction;
  return [transaction, { changes: pasteMends(transaction.newDoc.toString()), sequential: true }];
});

const CURLY_QUOTE = /^[“”„]$/;

/** iOS leaves quotes alone where spelling is not checked. Other keyboards curl them regardless. */
const straightenTypedQuotes = EditorView.inputHandler.of((view, from, to, text) => {
  if (!CURLY_QUOTE.test(text)) return false;
  view.dispatch({
    changes: { from, to, insert: '"' },
    selection: { anchor: from + 1 },
    userEvent: 'input.type',
  });
  return true;
});

function catchUp(_event: Event, view: EditorView): void {
  const { anchorNode, anchorOffset, focusNode, focusOffset } = getSelection() ?? {};
  const { contentDOM } = view;
  const isAll = anchorOffset === 0 && focusOffset === contentDOM.childNodes.length;
  if (isAll && anchorNode === contentDOM && focusNode === contentDOM) selectAll(view);
}

/** The browser reports its own Select All late, and input that came first would miss it. */
const keepSelectAll = EditorView.domEventObservers({
  beforeinput: catchUp,
  keydown: catchUp,
  focus: (event, view) => queueMicrotask(() => catchUp(event, view)),
});

/** Dictation and a keyboard's clipboard insert whole texts, which the browser would do to the drawn lines only. */
const insertWholeTexts = EditorView.domEventHandlers({
  beforeinput({ inputType, data, isComposing }, view) {
    if (inputType !== 'insertText' || isComposing || !data || view.state.readOnly) return false;
    const isOrdinary = view.state.selection.main.empty && !data.includes('\n');
    if (isOrdinary || CURLY_QUOTE.test(data)) return false;
    view.dispatch(view.state.replaceSelection(data), { userEvent: 'input', scrollIntoView: true });
    return true;
  },
});

export const tidyInput: Extension = [mendPastes, straightenTypedQuotes, keepSelectAll, insertWholeTexts];
