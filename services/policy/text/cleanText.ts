/** Matches strings and comments, so that a scan can step over what they hold. */
export const STRING_OR_COMMENT = String.raw`"(?:[^"\\\n]|\\.)*"|\/\/[^\n]*|\/\*[\s\S]*?(?:\*\/|$)`;

const ZERO_WIDTH = /[\uFEFF\u200B]/;
const ODD_SPACE = /[\uFEFF\u200B\u00A0\u2002-\u200A\u202F\u3000]/;
const ODD_SPACE_IN_CODE = new RegExp(`${STRING_OR_COMMENT}|(${ODD_SPACE.source})`, 'g');

/** Mends the invisible characters that come with pasted text: a byte-order mark, no-break spaces. */
export function cleanPastedText(text: string): string {
  if (!ODD_SPACE.test(text)) return text;
  return text.replace(ODD_SPACE_IN_CODE, (match, odd?: string) =>
    odd ? (ZERO_WIDTH.test(odd) ? '' : ' ') : match,
  );
}

export const lineEndOf = (text: string): string => (text.includes('\r\n') ? '\r\n' : '\n');

/** Text fields hand back LF whatever they were given; this restores a policy's own line ends. */
export function withLineEndsOf(original: string, edited: string): string {
  return lineEndOf(original) === '\n' ? edited : edited.replace(/\r?\n/g, '\r\n');
}

/** Every release refuses a closing `//` comment that no line end follows. */
export function readyForUpload(text: string): string {
  const last = [...text.matchAll(new RegExp(STRING_OR_COMMENT, 'g'))].at(-1)?.[0];
  return last?.startsWith('//') && text.endsWith(last) ? text + lineEndOf(text) : text;
}
