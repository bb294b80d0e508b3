import { MAX_HEADERS_LENGTH } from '@/constants/limits';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import type { ExtraHeader } from '@/types/server';

const SET_BY_THE_APP =
  /^(host|connection|content-(length|type|encoding)|transfer-encoding|accept(-encoding)?|cache-control|upgrade|te|expect)$/i;

export type HeaderErrors = Partial<Record<keyof ExtraHeader, string>>;

export const tidyHeader = ({ name, value }: ExtraHeader): ExtraHeader => ({
  name: cleanTyped(name).replace(/\s*:$/, ''),
  value: cleanTyped(value),
});

export const isBlankHeader = ({ name, value }: ExtraHeader): boolean => name === '' && value === '';

function nameProblem(name: string, earlier: ExtraHeader[]): string | undefined {
  if (!/^[\w!#$%&'*+.^`|~-]+$/.test(name)) return t.headers.badName;
  if (/^authorization$/i.test(name)) return t.headers.authorization;
  if (SET_BY_THE_APP.test(name)) return t.headers.reserved(name);
  return earlier.some((other) => other.name.toLowerCase() === name.toLowerCase())
    ? t.headers.repeated
    : undefined;
}

/** One entry for each header. `storedNames` are those whose empty value means "keep the saved one". */
export function headerErrors(headers: ExtraHeader[], storedNames: string[]): HeaderErrors[] {
  return headers.map((header, index) => {
    if (isBlankHeader(header)) return {};
    const name = nameProblem(header.name, headers.slice(0, index));
    if (header.value === '')
      return { name, value: storedNames.includes(header.name) ? undefined : t.headers.missingValue };
    if (JSON.stringify(headers.slice(0, index + 1)).length > MAX_HEADERS_LENGTH)
      return { name, value: t.headers.tooLong };
    return { name, value: /^[ -~]+$/.test(header.value) ? undefined : t.headers.badValue };
  });
}
