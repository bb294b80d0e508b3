import { useState } from 'react';
import { t } from '@/localization';
import type { ConnectionCheck } from '@/services/connection/check';
import {
  completeCredentials,
  formFor,
  readForm,
  type FormReading,
  type ServerForm,
} from '@/services/connection/serverForm';
import { readCredentials } from '@/services/storage/secrets';
import { adoptServer } from '@/stores/servers/connections';
import { relabelServer, useServers } from '@/stores/servers/servers';
import { showToast } from '@/stores/device/toast';
import type { Server } from '@/types/server';
import { buzz } from '@/stores/device/feedback';
import { useAction } from '@/hooks/ui/useAction';
import { useConnectionCheck } from './useConnectionCheck';
import { useSavedServer } from './useServer';

export interface ServerFormState {
  form: ServerForm;
  reading: FormReading;
  /** The server that this form edits, or has added. */
  saved: Server | undefined;
  /** Another saved server at the same address. */
  duplicate: Server | undefined;
  /** Errors show once the admin has tried to go on. */
  showsErrors: boolean;
  isDirty: boolean;
  isBusy: boolean;
  error: string | null;
  check: ConnectionCheck | null;
  edit: (change: (form: ServerForm) => ServerForm) => void;
  /** A passing test saves the server. */
  test: () => Promise<boolean>;
  /** Tests first if that is still needed. */
  save: () => Promise<boolean>;
  cancelTest: () => void;
}

const isSameButForLabel = (a: ServerForm, b: ServerForm | null): boolean =>
  JSON.stringify({ ...a, label: '' }) === JSON.stringify({ ...b, label: '' });

export function useServerForm(existingId?: string): ServerFormState {
  const [savedId, setSavedId] = useState(existingId);
  const saved = useSavedServer(savedId);
  const [form, setForm] = useState(() => formFor(saved));
  // The form as it last passed, whose key and headers are now the saved ones.
  const [passed, setPassed] = useState<ServerForm | null>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const checker = useConnectionCheck();
  const action = useAction();

  const reading = readForm(form, saved);
  const { label, baseUrl, typed } = reading;
  const isProven = !reading.needsTest || isSameButForLabel(form, passed);
  const duplicate = useServers(({ servers }) =>
    servers.find((other) => other.baseUrl === baseUrl && other.id !== savedId),
  );

  async function testAndStore(address: string): Promise<boolean> {
    const stored = saved && reading.keepsSecrets ? await readCredentials(saved).catch(() => null) : null;
    const credentials = completeCredentials(typed, stored);
    if (!credentials) throw new Error(t.serverForm.secretsMissing);
    const findings = await checker.start({ baseUrl: address, credentials: async () => credentials });
    if (!findings) return false;
    setSavedId(await adoptServer({ label, baseUrl: address, isDemo: false }, credentials, findings, savedId));
    setPassed(form);
    return true;
  }

  async function submit(mustTest: boolean): Promise<boolean> {
    setShowsErrors(true);
    if (!reading.isValid || baseUrl === null) {
      // The field at fault can be scrolled out of sight.
      showToast(t.serverForm.fixFields);
      buzz('failure');
      return false;
    }
    const outcome = { hasPassed: true };
    const hasRun = await action.run(async () => {
      if (mustTest || !saved) outcome.hasPassed = await testAndStore(baseUrl);
      else await relabelServer(saved.id, label);
    });
    return hasRun && outcome.hasPassed;
  }

  return {
    form,
    reading,
    saved,
    duplicate,
    showsErrors,
    isDirty: saved
      ? !isProven || label !== saved.label
      : JSON.stringify(form) !== JSON.stringify(formFor(undefined)),
    isBusy: action.isBusy,
    error: action.error,
    check: checker.check,
    edit(change) {
      const next = change(form);
      // A result belongs to the address and secrets that it was got with.
      if (!isSameButForLabel(next, form)) checker.reset();
      setForm(next);
    },
    test: () => submit(true),
    save: () => submit(!isProven),
    cancelTest: checker.reset,
  };
}
