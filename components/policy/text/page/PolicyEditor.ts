import { defaultKeymap, history, historyKeymap, redo, undo } from '@codemirror/commands';
import { bracketMatching } from '@codemirror/language';
import { linter, setDiagnostics } from '@codemirror/lint';
import {
  findNext,
  findPrevious,
  openSearchPanel,
  search,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import { Compartment, EditorState, Text, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  type ViewUpdate,
} from '@codemirror/view';
import type { Command, Loaded, Mark, Matches, Position, TextChange } from '@/types/codeView';
import { tidyInput } from './input';
import { policyLanguage } from './language';
import { hangingIndents, themed, type Look } from './look';

export interface Settings extends Look {
  label: string;
  isEditable: boolean;
}

function positionIn(doc: Text, offset: number): Position {
  const { number, from } = doc.lineAt(offset);
  return { line: number, column: offset - from + 1 };
}

/** A position worked out a keystroke ago may lie beyond its line. */
function offsetIn(doc: Text, { line, column }: Position): number {
  const { from, to } = doc.line(Math.min(line, doc.lines));
  return Math.min(from + column - 1, to);
}

const configured = ({ label, isEditable, ...look }: Settings): Extension => [
  themed(look),
  EditorState.readOnly.of(!isEditable),
  EditorView.editable.of(isEditable),
  EditorView.contentAttributes.of({ 'aria-label': label, tabindex: '0' }),
];

const ALWAYS: Extension = [
  EditorState.tabSize.of(2),
  EditorView.lineWrapping,
  hangingIndents,
  lineNumbers(),
  highlightActiveLine(),
  highlightActiveLineGutter(),
  highlightSpecialChars(),
  policyLanguage,
  bracketMatching(),
  history(),
  keymap.of([...defaultKeymap, ...historyKeymap]),
  tidyInput,
  // The app shows the problems' words and the search field. Matches are coloured only while a panel is open.
  linter(null, { tooltipFilter: () => [] }),
  search({
    createPanel: () => ({ dom: document.createElement('div'), top: true }),
    scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: 'center' }),
  }),
];

/** CodeMirror, in the terms that the app speaks. */
export class PolicyEditor {
  private readonly view: EditorView;
  private readonly settings = new Compartment();
  private readonly resizes = new ResizeObserver(() => this.keepCursorInView());
  private query = new SearchQuery({ search: '' });
  private generation = -1;

  constructor(
    parent: Element,
    private readonly onEdit: (generation: number, changes: TextChange[]) => void,
  ) {
    this.view = new EditorView({ parent, extensions: this.settings.of(EditorView.editable.of(false)) });
    this.resizes.observe(parent);
  }

  /** Starts afresh on this text, at the same place. */
  load({ generation, text }: Loaded): void {
    const { view } = this;
    const doc = Text.of(text.split(/\r?\n/));
    const scroll = this.generation < 0 ? [] : view.scrollSnapshot();
    this.generation = generation;
    view.setState(
      EditorState.create({
        doc,
        selection: { anchor: Math.min(view.state.selection.main.head, doc.length) },
        extensions: [
          this.settings.of(this.settings.get(view.state) ?? []),
          ALWAYS,
          EditorView.updateListener.of((update) => this.report(update)),
        ],
      }),
    );
    openSearchPanel(view);
    view.dispatch({ effects: [setSearchQuery.of(this.query), scroll].flat() });
  }

  configure(settings: Settings): void {
    this.view.dispatch({ effects: this.settings.reconfigure(configured(settings)) });
  }

  mark(marks: Mark[]): void {
    const { state } = this.view;
    const diagnostics = marks.map(({ from, to, ...rest }) => ({
      from: offsetIn(state.doc, from),
      to: offsetIn(state.doc, to),
      ...rest,
    }));
    this.view.dispatch(setDiagnostics(state, diagnostics));
  }

  /** Goes to the first match from the cursor on. */
  find(text: string): void {
    // As a pattern, which is several times faster than CodeMirror's search for plain text.
    const pattern = text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    if (pattern === this.query.search) return;
    this.query = new SearchQuery({ search: pattern, regexp: true });
    const anchor = this.view.state.selection.main.from;
    this.view.dispatch({ effects: setSearchQuery.of(this.query), selection: { anchor } });
    this.run({ name: 'next' });
  }

  matches(): Matches {
    const { state } = this.view;
    const found = { current: 0, total: 0 };
    if (!this.query.valid) return found;
    const cursor = this.query.getCursor(state);
    for (let match = cursor.next(); !match.done; match = cursor.next()) {
      found.total += 1;
      if (match.value.from === state.selection.main.from) found.current = found.total;
    }
    return found;
  }

  run(command: Command): void {
    const { view } = this;
    switch (command.name) {
      case 'undo':
        return void undo(view);
      case 'redo':
        return void redo(view);
      case 'next':
        return void (this.query.valid && findNext(view));
      case 'previous':
        return void (this.query.valid && findPrevious(view));
      case 'blur':
        return view.contentDOM.blur();
      case 'reveal': {
        const anchor = offsetIn(view.state.doc, command.at);
        return view.dispatch({
          selection: { anchor },
          effects: EditorView.scrollIntoView(anchor, { y: 'center' }),
        });
      }
    }
  }

  destroy(): void {
    this.resizes.disconnect();
    this.view.destroy();
  }

  /** The view shrinks when the keyboard opens. */
  private keepCursorInView(): void {
    if (this.view.hasFocus) this.view.dispatch({ scrollIntoView: true });
  }

  private report({ docChanged, changes, startState: { doc } }: ViewUpdate): void {
    if (!docChanged) return;
    const typed: TextChange[] = [];
    changes.iterChanges((from, to, _from, _to, inserted) => {
      typed.push({ from: positionIn(doc, from), to: positionIn(doc, to), insert: inserted.toString() });
    });
    this.onEdit(this.generation, typed);
  }
}
