import { MAX_KEY_LENGTH } from '@/constants/limits';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import { stripQuotes, type Parsed } from './address';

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
