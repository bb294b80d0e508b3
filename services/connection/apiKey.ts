import { MAX_KEY_LENGTH } from '@/constants/limits';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import { parseAddress, stripQuotes, type Parsed } from './address';

/** The forms that Headscale has made: from 0.28, on 0.23-0.24, and on 0.25-0.27. */
const KEY_IN_TEXT =
  /hskey-api-[\w-]{77,}|(?<![\w.-])(?:[\w-]{10}\.[\w-]{43}|[\w-]{7}\.[\w-]{32})(?![\w-]|\.\w)/;

const LONGEST_PASTE = 10_000;

/** Turns a key as pasted into the one to send. Whether it is a good key is for the server to say. */
export function parseApiKey(typed: string): Parsed<string> {
  if (typed.length > MAX_KEY_LENGTH) return { error: t.apiKey.tooLong };
  const unwrapped = stripQuotes(
    stripQuotes(cleanTyped(typed)).replace(/^(authorization:\s*)?bearer\s+/i, ''),
  );
  // Terminals and mail wrap long keys, and smart punctuation turns two hyphens into a dash.
  const key = unwrapped.replace(/\s+/g, '').replace(/[—–]/g, '--');
  if (key === '') return { error: t.apiKey.missing };
  if (/^(hskey-auth-|[0-9a-f]{48}$)/.test(key)) return { error: t.apiKey.preAuthKey };
  if (key.startsWith('tskey-')) return { error: t.apiKey.tailscaleKey };
  if (/[*•]{3}$|^hskey-api-[\w-]{12}-?$/.test(key)) return { error: t.apiKey.maskedPrefix };
  if (/^https?:\/\//i.test(key)) return { error: t.apiKey.isAddress };
  return /^[!-~]+$/.test(key) ? { value: key } : { error: t.apiKey.oddCharacters };
}

/** Finds a key, and an address if there is one, in text such as a note, an env file or a curl command. */
export function findInPaste(text: string): { apiKey: string; address: string | null } | null {
  const apiKey = text.length <= LONGEST_PASTE ? KEY_IN_TEXT.exec(text)?.[0] : undefined;
  if (!apiKey) return null;
  const rest = text.replaceAll(apiKey, ' ');
  const found =
    /https?:\/\/[^\s"'`<>,;]+/i.exec(rest) ??
    /(?:[a-z0-9-]+\.)+[a-z0-9-]+(?::\d+)?(?:\/[^\s"'`<>,;]*)?/i.exec(rest);
  return { apiKey, address: (found && parseAddress(found[0]).value) ?? null };
}
