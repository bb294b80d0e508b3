import { IPv6, isValid, parse as parseIp } from 'ipaddr.js';
import { toASCII } from 'punycode.js';
import { MAX_ADDRESS_LENGTH } from '@/constants/limits';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';

export type Parsed<T> = { value: T; error?: never } | { value?: never; error: string };

export const stripQuotes = (text: string): string => text.replace(/^["'`“”‘’<«]+|["'`“”‘’>»]+$/g, '').trim();

function withScheme(typed: string): Parsed<string> {
  // A colon or a slash is easily dropped on a phone's keyboard.
  const web = /^(https?)(?::\/*|\/\/)(.*)$/i.exec(typed);
  if (web) return { value: `${web[1]}://${web[2]}` };
  const other =
    /^([a-z][a-z0-9+.-]*):\/\//i.exec(typed)?.[1] ??
    /^(javascript|data|file|mailto|unix):(?!\d)/i.exec(typed)?.[1];
  if (other) return { error: t.address.scheme(other.toLowerCase()) };
  return { value: `https://${IPv6.isValid(typed) ? `[${typed}]` : typed.replace(/^\/+/, '')}` };
}

function toUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Turns an address as typed into the base URL that requests go to. */
export function parseAddress(typed: string): Parsed<string> {
  if (typed.length > MAX_ADDRESS_LENGTH) return { error: t.address.tooLong };
  const tidy = stripQuotes(cleanTyped(typed.normalize('NFKC')))
    // Keyboards put a space after punctuation.
    .replace(/\s*([.:/])\s*/g, '$1')
    .replace(/[.,;]+$/, '');
  if (tidy === '') return { error: t.address.missing };
  if (/\s/.test(tidy)) return { error: t.address.spaces };

  const { value, error } = withScheme(tidy);
  if (error !== undefined) return { error };
  if (/^https?:\/\/[^/?#]*@/i.test(value)) return { error: t.address.userInfo };
  const url = toUrl(value);
  if (!url)
    return {
      error:
        /:\d+(\/|$)/.test(value) && toUrl(value.replace(/:\d+(?=\/|$)/, ''))
          ? t.address.port
          : t.address.invalid,
    };
  if (url.port === '0') return { error: t.address.port };

  // A doubled or trailing slash draws a redirect, which turns a write into a read.
  const path = url.pathname
    .replace(/\/+/g, '/')
    .replace(/\/api\/v1(\/.*)?$/i, '')
    .replace(/\/$/, '');
  // A phone's URL leaves other alphabets in a host name, where they can pass for Latin letters.
  const host = toASCII(url.hostname.toLowerCase());
  return { value: `${url.protocol}//${host}${url.port && `:${url.port}`}${path}` };
}

export const isPlainHttp = (baseUrl: string): boolean => baseUrl.startsWith('http://');

export const originOf = (baseUrl: string): string => new URL(baseUrl).origin;

export const withoutScheme = (baseUrl: string): string => baseUrl.replace(/^https?:\/\//, '');

/** The address without the path of a web console or of one of Headscale's own pages. */
export function withoutPagePath(baseUrl: string): string | null {
  const { origin, pathname } = new URL(baseUrl);
  const root = pathname.replace(
    /\/(admin|web|api|swagger|health|version|windows|apple|register)(\/.*)?$/i,
    '',
  );
  return root === pathname ? null : origin + root;
}

/** Addresses that a phone needs its local-network permission for. */
export function isLocalNetwork(baseUrl: string): boolean {
  const host = new URL(baseUrl).hostname.replace(/^\[|\]$/g, '');
  if (isValid(host)) return ['private', 'linkLocal', 'uniqueLocal'].includes(parseIp(host).range());
  return (
    /\.(local|lan|home|internal|home\.arpa)\.?$/.test(host) || (!host.includes('.') && host !== 'localhost')
  );
}
