/** Matches strings and comments, so that a scan can step over what they hold. */
export const STRING_OR_COMMENT = String.raw`"[^"\\\n]*(?:\\[\s\S][^"\\\n]*)*"?|\/\/[^\n]*|\/\*[\s\S]*?(?:\*\/|$)`;

export const commentsIn = (text: string): string[] =>
  (text.match(new RegExp(STRING_OR_COMMENT, 'g')) ?? [])
    .filter((token) => token.startsWith('/'))
    .map((comment) => comment.trimEnd());

const ZERO_WIDTH = /[\uFEFF\u200B]/;
const ODD_SPACE = /[\uFEFF\u200B\u00A0\u2002-\u200A\u202F\u3000]/;
const ODD_SPACE_IN_CODE = new RegExp(`${STRING_OR_COMMENT}|(${ODD_SPACE.source})`, 'g');

export const hasOddSpaces = (text: string): boolean => ODD_SPACE.test(text);

/** Mends the invisible characters that come with pasted text: a byte-order mark, no-break spaces. */
export function oddSpaceMends(text: string): { from: number; to: number; insert: string }[] {
  return [...text.matchAll(ODD_SPACE_IN_CODE)].flatMap(({ 1: odd, index }) =>
    odd ? { from: index, to: index + 1, insert: ZERO_WIDTH.test(odd) ? '' : ' ' } : [],
  );
}

const lineEndOf = (text: string): string => (text.includes('\r\n') ? '\r\n' : '\n');

/** The line end in use here, as a policy can mix them. */
export function lineEndAt(text: string, offset: number): string {
  const next = text.indexOf('\n', offset);
  return text[(next < 0 ? text.lastIndexOf('\n') : next) - 1] === '\r' ? '\r\n' : '\n';
}

/** Every release refuses a closing `//` comment that no line end follows. */
export function readyForUpload(text: string): string {
  const last = [...text.matchAll(new RegExp(STRING_OR_COMMENT, 'g'))].at(-1)?.[0];
  return last?.startsWith('//') && text.endsWith(last) ? text + lineEndOf(text) : text;
}
