import { MAX_LABEL_LENGTH } from '@/constants/limits';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import type { Credentials, ExtraHeader, Server } from '@/types/server';
import { isPlainHttp, originOf, parseAddress, type Parsed } from './address';
import { parseApiKey } from './apiKey';
import { headerErrors, isBlankHeader, tidyHeader, type HeaderErrors } from './headers';
import { readPasteInto } from './paste';

export interface ServerForm {
  label: string;
  address: string;
  apiKey: string;
  headers: ExtraHeader[];
  /** The address came with a pasted key, and the admin has not touched it. */
  isAddressPasted: boolean;
  /** The origin that the admin has agreed to send the key to, though it is plain http or was pasted. */
  acceptedFor: string | null;
  /** What the last paste held that the form did not take. */
  unused: { kind: 'key' | 'severalKeys' } | { kind: 'address'; address: string } | null;
}

interface FormErrors {
  label?: string;
  address?: string;
  acceptance?: string;
  apiKey?: string;
  headers: HeaderErrors[];
}

export interface FormReading {
  label: string;
  baseUrl: string | null;
  /** An empty key or header value stands for the saved one. */
  typed: Credentials;
  /** The saved key and headers may be used, because the address is where they have always gone. */
  keepsSecrets: boolean;
  /** Something other than the label differs from what is saved, so it has to pass a test first. */
  needsTest: boolean;
  errors: FormErrors;
  isValid: boolean;
}

/** Saved secrets never come back into a form: their fields start empty. */
export function formFor(server: Server | undefined): ServerForm {
  return {
    label: server?.label ?? '',
    address: server?.baseUrl ?? '',
    apiKey: '',
    headers: server?.headerNames.map((name) => ({ name, value: '' })) ?? [],
    isAddressPasted: false,
    acceptedFor: server ? originOf(server.baseUrl) : null,
    unused: null,
  };
}

/**
 * Takes a field's new text. When that holds a key, the key goes to the masked field, and an address
 * beside it to its own. Neither replaces what is there, but for a key put into the key's field.
 */
export function withTyped(form: ServerForm, field: 'label' | 'address' | 'apiKey', text: string): ServerForm {
  const paste = readPasteInto(form[field], text);
  if (!paste)
    return { ...form, [field]: text, unused: null, ...(field === 'address' && { isAddressPasted: false }) };

  const { apiKey, address } = paste;
  if (apiKey === null) return { ...form, unused: { kind: 'severalKeys' } };
  if (field !== 'apiKey' && ![apiKey, ''].includes(form.apiKey)) return { ...form, unused: { kind: 'key' } };
  const withKey = { ...form, apiKey, unused: null };
  if (address === null || address === parseAddress(form.address).value) return withKey;
  return cleanTyped(form.address) === ''
    ? { ...withKey, address, isAddressPasted: true, acceptedFor: null }
    : { ...withKey, unused: { kind: 'address', address } };
}

/** The same key and headers would go to the same place. */
export function isSameConnection(a: ServerForm, b: ServerForm): boolean {
  const [first, second] = [a, b].map(({ address, apiKey, headers, acceptedFor }) =>
    JSON.stringify([address, apiKey, headers, acceptedFor]),
  );
  return first === second;
}

/** Once the secrets of `stored` are in the keystore they leave the form, so that they cannot follow its address elsewhere. */
export function withoutSecrets(form: ServerForm, stored: ServerForm): ServerForm {
  const isStored = (value: string): boolean => stored.headers.some((header) => header.value === value);
  return {
    ...form,
    apiKey: form.apiKey === stored.apiKey ? '' : form.apiKey,
    headers: form.headers.map(({ name, value }) => ({ name, value: isStored(value) ? '' : value })),
    unused: null,
  };
}

export function labelOf(form: ServerForm): Parsed<string> {
  const value = cleanTyped(form.label).replace(/\s+/g, ' ');
  return value === '' || [...value].length > MAX_LABEL_LENGTH ? { error: t.serverForm.labelRule } : { value };
}

function acceptanceError({ acceptedFor, isAddressPasted }: ServerForm, baseUrl: string): string | undefined {
  if (acceptedFor === originOf(baseUrl)) return undefined;
  if (isPlainHttp(baseUrl)) return t.serverForm.httpRequired;
  return isAddressPasted ? t.serverForm.pastedRequired : undefined;
}

export function readForm(form: ServerForm, saved: Server | undefined): FormReading {
  const label = labelOf(form);
  const address = parseAddress(form.address);
  const baseUrl = address.value ?? null;
  const keepsSecrets =
    saved !== undefined && baseUrl !== null && originOf(baseUrl) === originOf(saved.baseUrl);
  const keepsKey = keepsSecrets && form.apiKey === '';
  const key = parseApiKey(form.apiKey);
  const headers = form.headers.map(tidyHeader);

  const errors: FormErrors = {
    label: label.error,
    address: address.error,
    acceptance: baseUrl === null ? undefined : acceptanceError(form, baseUrl),
    apiKey: keepsKey ? undefined : key.error,
    headers: headerErrors(headers, keepsSecrets ? saved.headerNames : []),
  };
  const typed = { apiKey: key.value ?? '', headers: headers.filter((header) => !isBlankHeader(header)) };
  const sameHeaders = JSON.stringify(typed.headers) === JSON.stringify(formFor(saved).headers);
  return {
    label: label.value ?? '',
    baseUrl,
    typed,
    keepsSecrets,
    needsTest: baseUrl !== saved?.baseUrl || !keepsKey || !sameHeaders,
    errors,
    isValid: ![
      errors.label,
      errors.address,
      errors.acceptance,
      errors.apiKey,
      ...errors.headers.flatMap(Object.values),
    ].some(Boolean),
  };
}

/** Fills what was left empty from the keystore's copy. Null when that copy lacks it. */
export function completeCredentials(typed: Credentials, stored: Credentials | null): Credentials | null {
  const apiKey = typed.apiKey || stored?.apiKey;
  const headers = typed.headers.map(({ name, value }) => ({
    name,
    value: value || (stored?.headers.find((header) => header.name === name)?.value ?? ''),
  }));
  return apiKey && headers.every(({ value }) => value) ? { apiKey, headers } : null;
}
