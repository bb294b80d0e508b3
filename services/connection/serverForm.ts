import { MAX_LABEL_LENGTH } from '@/constants/limits';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import type { Credentials, ExtraHeader, Server } from '@/types/server';
import { isPlainHttp, originOf, parseAddress } from './address';
import { findInPaste, parseApiKey } from './apiKey';
import { headerErrors, isBlankHeader, tidyHeader, type HeaderErrors } from './headers';

export interface ServerForm {
  label: string;
  address: string;
  apiKey: string;
  headers: ExtraHeader[];
  /** The origin for which the admin has accepted plain http. */
  httpAcceptedFor: string | null;
}

interface FormErrors {
  label?: string;
  address?: string;
  http?: string;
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
    httpAcceptedFor: server ? originOf(server.baseUrl) : null,
  };
}

/** A key pasted into any field goes to the masked one, and an address that came with it to its own. */
export function withTyped(form: ServerForm, field: 'label' | 'address' | 'apiKey', text: string): ServerForm {
  const found = findInPaste(text);
  if (!found) return { ...form, [field]: text };
  return { ...form, apiKey: found.apiKey, address: found.address ?? form.address };
}

export function readForm(form: ServerForm, saved: Server | undefined): FormReading {
  const label = cleanTyped(form.label).replace(/\s+/g, ' ');
  const address = parseAddress(form.address);
  const baseUrl = address.value ?? null;
  const keepsSecrets =
    saved !== undefined && baseUrl !== null && originOf(baseUrl) === originOf(saved.baseUrl);
  const keepsKey = keepsSecrets && form.apiKey === '';
  const key = parseApiKey(form.apiKey);
  const headers = form.headers.map(tidyHeader);

  const errors: FormErrors = {
    label: label === '' || [...label].length > MAX_LABEL_LENGTH ? t.serverForm.labelRule : undefined,
    address: address.error,
    http:
      baseUrl && isPlainHttp(baseUrl) && form.httpAcceptedFor !== originOf(baseUrl)
        ? t.serverForm.httpRequired
        : undefined,
    apiKey: keepsKey ? undefined : key.error,
    headers: headerErrors(headers, keepsSecrets ? saved.headerNames : []),
  };
  const typed = { apiKey: key.value ?? '', headers: headers.filter((header) => !isBlankHeader(header)) };
  const sameHeaders = JSON.stringify(typed.headers) === JSON.stringify(formFor(saved).headers);
  return {
    label,
    baseUrl,
    typed,
    keepsSecrets,
    needsTest: baseUrl !== saved?.baseUrl || !keepsKey || !sameHeaders,
    errors,
    isValid: ![
      errors.label,
      errors.address,
      errors.http,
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
