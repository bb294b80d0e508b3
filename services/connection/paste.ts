import { cleanTyped, restoreHyphens } from '@/services/typedText';
import { originOf, parseAddress } from './address';

/** What a text with a key in it holds, such as a note, an env file or a terminal's output. */
export interface Paste {
  /** Null when there are several, and no telling which is meant. */
  apiKey: string | null;
  /** Null unless exactly one thing in the text is plainly a server's address. */
  address: string | null;
}

const LONGEST_PASTE = 100_000;

const TERMINAL_COLOUR = /\u001B\[[\d;]*m/g;

/** Where a terminal or a mail has wrapped, and perhaps quoted, a line. A one-line field makes it a space. */
const WRAP = String.raw`\s[\s>]*`;

/** The forms that Headscale has made: from 0.28, on 0.23-0.24, and on 0.25-0.27. */
const KEY = new RegExp(
  String.raw`hskey-api-(?:[\w-](?:${WRAP})?){76}[\w-]+|(?<![\w.-])(?:[\w-]{10}\.[\w-]{43}|[\w-]{7}\.[\w-]{32})(?![\w-]|\.\w)`,
  'g',
);

const HOST = String.raw`(?:[a-z\d-]+(?:\.[a-z\d-]+)+)`;
const PORT = String.raw`(?::\d+)`;
const ORIGIN = String.raw`https?://(?:${HOST}|[a-z\d-]+|\[[\da-f:]+\])${PORT}?`;
const PATH = String.raw`(?:/[\w.~%-]*)*`;
const END = String.raw`(?=[.,;)]?(?:[\s"'\`>”’]|$)|["'],)`;
const OPENING = String.raw`["'\`<“‘]?`;
const NAMES_A_SERVER = String.raw`server[_ ]url|headscale[_ ](?:url|server)|login[- ]server`;

// Anything else with a dot in it is as likely a file, a prompt, a date, or a link in a notice.
const PLAIN_ADDRESSES = [
  // Under a name that only a control server has.
  String.raw`(?<!\w)(?:${NAMES_A_SERVER})["']?(?:\s*[:=]\s*|\s+(?=http))${OPENING}((?:${ORIGIN}|${HOST}${PORT}?)${PATH})${END}`,
  // Under a common name, with nothing after the host.
  String.raw`(?<![\w-]|(?:^|\s)[a-z]+ )(?:url|server|address)["']?\s*[:=]\s*${OPENING}(${ORIGIN}|${HOST}${PORT}?)/?${END}`,
  // A call to the API.
  String.raw`(?<![\w/=?&]|:/)(?:url=)?${OPENING}(${ORIGIN}${PATH}?)/api/v1(?:/(?:nodes?|users?|policy|routes|apikey|preauthkey|health)\b|/?${END})`,
  // All that there is beside the key.
  String.raw`^\s*${OPENING}(${ORIGIN}|${HOST}${PORT})/?["'\`>”’]?\s*$`,
].map((pattern) => new RegExp(pattern, 'gi'));

const KEY_LABEL = /(?:\b(?:api[ _]?)?key\s*[:=]|\bbearer)?\s*\0/gi;

function plainAddress(text: string): string | null {
  const addresses = PLAIN_ADDRESSES.flatMap((pattern) => [...text.matchAll(pattern)]).flatMap(
    ([, address = '']) => parseAddress(address).value ?? [],
  );
  return new Set(addresses.map(originOf)).size === 1 ? (addresses[0] ?? null) : null;
}

/** Null when the text holds no key. */
export function readPaste(pasted: string): Paste | null {
  if (pasted.length > LONGEST_PASTE) return null;
  const text = restoreHyphens(cleanTyped(pasted.replace(TERMINAL_COLOUR, '')));
  const keys = new Set(text.match(KEY)?.map((key) => key.replace(/[\s>]/g, '')));
  const [apiKey] = keys;
  if (apiKey === undefined) return null;
  if (keys.size > 1) return { apiKey: null, address: null };
  return { apiKey, address: plainAddress(text.replace(KEY, '\0').replace(KEY_LABEL, '\n')) };
}

/** The same for a field's new text, in which a key can touch what the field held before. */
export function readPasteInto(before: string, after: string): Paste | null {
  if (after.length > LONGEST_PASTE) return null;
  // A field does not say where its caret was, so each place that fits is tried.
  for (let caret = 0; caret <= before.length && after.startsWith(before.slice(0, caret)); caret += 1) {
    const tail = before.slice(caret);
    const paste = after.endsWith(tail) && readPaste(after.slice(caret, after.length - tail.length));
    if (paste) return paste;
  }
  return readPaste(after);
}
