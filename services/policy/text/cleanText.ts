/** Matches strings and comments, so that a scan can step over what they hold. */
export const STRING_OR_COMMENT = String.raw`"[^"\\\n]*(?:\\[\s\S][^"\\\n]*)*"?|\/\/[^\n]*|\/\*[\s\S]*?(?:\*\/|$)`;

export const commentsIn = (text: string): string[] =>
  (text.match(new RegExp(STRING_OR_COMMENT, 'g')) ?? [])
    .filter((token) => token.startsWith('/'))
    .map((comment) => comment.trimEnd());

const ODD_SPACE = /[\u00A0\u2002-\u200A\u202F\u3000]/;
/** A byte-order mark, a zero-width space, a chat's code fence, a terminal's colour code. */
const WRAPPING = /[\uFEFF\u200B]|```\w*|\x1B\[[\d;]*m/;
const DEBRIS = new RegExp(`${ODD_SPACE.source}|${WRAPPING.source}`);
const DEBRIS_IN_CODE = new RegExp(`${STRING_OR_COMMENT}|(${DEBRIS.source})`, 'g');

export const hasPasteDebris = (text: string): boolean => DEBRIS.test(text);

/** Mends what comes along with pasted text, outside its strings and comments. */
export function pasteMends(text: string): { from: number; to: number; insert: string }[] {
  return [...text.matchAll(DEBRIS_IN_CODE)].flatMap(({ 1: debris, index }) =>
    debris ? { from: index, to: index + debris.length, insert: ODD_SPACE.test(debris) ? ' ' : '' } : [],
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
  if (!text.includes('//', text.lastIndexOf('\n'))) return text;
  const last = [...text.matchAll(new RegExp(STRING_OR_COMMENT, 'g'))].at(-1)?.[0];
  return last?.startsWith('//') && text.endsWith(last) ? text + lineEndOf(text) : text;
}
