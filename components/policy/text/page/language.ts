import { StreamLanguage, type StringStream } from '@codemirror/language';
import { tags } from '@lezer/highlight';

// CodeMirror's own JSON knows no comments, and none knows a group from a tag.

export const TOKENS = {
  comment: tags.comment,
  field: tags.propertyName,
  group: tags.className,
  tag: tags.tagName,
  user: tags.variableName,
  sign: tags.punctuation,
};

type Token = keyof typeof TOKENS;

function kindOfString(written: string, isKey: boolean): Token | null {
  if (/^"(?:auto)?group:/.test(written)) return 'group';
  if (written.startsWith('"tag:')) return 'tag';
  if (written.includes('@')) return 'user';
  return isKey ? 'field' : null;
}

function readToken(stream: StringStream, state: { isInComment: boolean }): Token | null {
  if (state.isInComment || stream.match('/*')) {
    state.isInComment = !stream.match(/^.*?\*\//);
    if (state.isInComment) stream.skipToEnd();
    return 'comment';
  }
  if (stream.match(/^\/\/.*/)) return 'comment';
  if (stream.match(/^"[^"\\]*(?:\\.[^"\\]*)*"?/))
    return kindOfString(stream.current(), Boolean(stream.match(/^\s*:/, false)));
  if (stream.match(/^[{}[\],:]+/)) return 'sign';
  if (!stream.eatSpace()) stream.next();
  return null;
}

export const policyLanguage = StreamLanguage.define({
  startState: () => ({ isInComment: false }),
  token: readToken,
  tokenTable: TOKENS,
  languageData: { commentTokens: { line: '//' } },
});
