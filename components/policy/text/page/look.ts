import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import { countColumn, type Extension } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import type { Palette } from '@/constants/colors';
import { space } from '@/constants/layout';
import { cached } from '@/services/memo';
import { TOKENS } from './language';

export interface Look {
  palette: Palette;
  fontFamily: string;
  fontSize: number;
}

/** Deeper indents would leave no room for the text on a phone. */
const DEEPEST_HANG = 10;

const hangingBy = cached((columns: number) =>
  Decoration.line({ attributes: { style: `--hang: ${columns}ch` } }),
);

/** The rest of a wrapped line goes on beneath its start, so that the nesting still shows. */
export const hangingIndents = EditorView.decorations.of(({ state, viewport }): DecorationSet => {
  const [first, last] = [state.doc.lineAt(viewport.from).number, state.doc.lineAt(viewport.to).number];
  return Decoration.set(
    Array.from({ length: last - first + 1 }, (_, index) => {
      const { from, text } = state.doc.line(first + index);
      const indent = countColumn(/^\s{0,40}/.exec(text)?.[0] ?? '', state.tabSize);
      return hangingBy(Math.min(indent + state.tabSize, DEEPEST_HANG)).range(from);
    }),
  );
});

export function themed({ palette, fontFamily, fontSize }: Look): Extension {
  const { wash } = palette;
  const underlined = (tone: 'danger' | 'warning', style: string): Record<string, string> => ({
    backgroundImage: 'none',
    backgroundColor: wash[tone],
    textDecoration: `underline ${style} ${palette[tone]}`,
  });
  const theme = {
    '&': { height: '100%', color: palette.strong, backgroundColor: palette.field, fontSize: `${fontSize}px` },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': {
      fontFamily: `${fontFamily}, monospace`,
      lineHeight: '1.5',
      overscrollBehavior: 'contain',
    },
    '.cm-content': { padding: `${space.sm}px 0`, caretColor: palette.accent, fontVariantLigatures: 'none' },
    '.cm-line': {
      paddingLeft: `calc(${space.xs}px + var(--hang, 0ch))`,
      paddingRight: `${space.sm}px`,
      textIndent: 'calc(-1 * var(--hang, 0ch))',
    },
    '.cm-gutters': { color: palette.faint, backgroundColor: palette.field, border: 'none' },
    '.cm-lineNumbers .cm-gutterElement': { padding: `0 ${space.xs}px 0 ${space.sm}px` },
    '.cm-activeLineGutter': { color: palette.strong, backgroundColor: wash.quiet },
    '.cm-activeLine': { backgroundColor: wash.quiet },
    '.cm-panels': { display: 'none' },
    '.cm-searchMatch': { backgroundColor: wash.accent, outline: `1px solid ${palette.accent}` },
    '.cm-searchMatch-selected, .cm-searchMatch-selected *': {
      color: palette.onAccent,
      backgroundColor: palette.accent,
    },
    '&.cm-focused .cm-matchingBracket': {
      backgroundColor: wash.accent,
      outline: `1px solid ${palette.faint}`,
    },
    '.cm-specialChar': { color: palette.danger },
    '.cm-lintRange-error': underlined('danger', 'wavy'),
    '.cm-lintRange-warning': underlined('warning', 'dotted'),
    '.cm-lintPoint-error:after': { borderBottomColor: palette.danger },
  };
  const colors = HighlightStyle.define([
    { tag: [TOKENS.comment, TOKENS.sign], color: palette.quiet },
    { tag: TOKENS.field, color: palette.accent },
    { tag: TOKENS.group, color: palette.good },
    { tag: TOKENS.tag, color: palette.tag },
    { tag: TOKENS.user, color: palette.warning },
  ]);
  return [EditorView.theme(theme, { dark: palette.isDark }), syntaxHighlighting(colors)];
}
