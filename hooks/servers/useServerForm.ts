import { useRef, useState } from 'react';
import { t } from '@/localization';
import type { ConnectionCheck } from '@/services/connection/check';
import type { Likeness } from '@/services/connection/sameServer';
import {
  formFor,
  isSameConnection,
  labelOf,
  readForm,
  withoutSecrets,
  type FormReading,
  type ServerForm,
} from '@/services/connection/serverForm';
import { parseAddress } from '@/services/connection/address';
import { useFollowed } from '@/stores/device/following';
import { adoptServer, credentialsFor, doubtAbout } from '@/stores/servers/connections';
import { amendServer, serverById, savedServers } from '@/stores/servers/servers';
import { showToast } from '@/stores/device/toast';
import type { Server } from '@/types/server';
import { buzz } from '@/stores/device/feedback';
import { useAction } from '@/hooks/ui/useAction';
import { useConnectionCheck } from './useConnectionCheck';
import { useSavedServer } from './useServer';

/** Whether the server that answered is the one that the entry was saved for. Null stores nothing. */
type Answer = 'same' | 'another' | null;

export interface SameServerQuestion {
  server: Server;
  baseUrl: string;
  likeness: Likeness;
  answer: (answer: Answer) => void;
}

/** `forked`: the admin was editing one server, and the form has added another. */
type Outcome = 'stored' | 'forked' | 'stopped';

export interface ServerFormState {
  form: ServerForm;
  reading: FormReading;
  /** The server that this form edits, or has added at the address that it now holds. */
  saved: Server | undefined;
  /** The server that this form has last stored. */
  stored: Server | undefined;
  /** Another saved server at the same address. */
  duplicate: Server | undefined;
  /** Errors show once the admin has tried to go on. */
  showsErrors: boolean;
  isDirty: boolean;
  isBusy: boolean;
  error: string | null;
  check: ConnectionCheck | null;
  question: SameServerQuestion | null;
  edit: (change: (form: ServerForm) => ServerForm) => void;
  /** A passing test saves the server. */
  test: () => Promise<Outcome>;
  /** Tests first if that is still needed. */
  save: () => Promise<Outcome>;
  cancelTest: () => void;
}

export function useServerForm(existingId?: string): ServerFormState {
  const existing = useSavedServer(existingId);
  const [form, setForm] = useState(() => formFor(existing));
  // The label can be corrected while a test runs.
  const latest = useRef(form);
  const [storedId, setStoredId] = useState<string>();
  const stored = useSavedServer(storedId);
  const [showsErrors, setShowsErrors] = useState(false);
  const [question, setQuestion] = useState<SameServerQuestion | null>(null);
  const checker = useConnectionCheck();
  const action = useAction();

  // Add server never repoints what it has added: another address there is another server.
  const saved = existing ?? (stored?.baseUrl === parseAddress(form.address).value ? stored : undefined);
  const reading = readForm(form, saved);
  const duplicate = useFollowed(savedServers, ({ servers }) =>
    servers.find((other) => other.baseUrl === reading.baseUrl && other.id !== saved?.id),
  );

  function replaceForm(next: ServerForm): void {
    latest.current = next;
    setForm(next);
  }

  const ask = (server: Server, baseUrl: string, likeness: Likeness): Promise<Answer> =>
    new Promise<Answer>((answer) => setQuestion({ server, baseUrl, likeness, answer })).finally(() =>
      setQuestion(null),
    );

  /** Gives the id that the server was stored under, if it was. */
  async function testAndStore(baseUrl: string): Promise<string | undefined> {
    const credentials = await credentialsFor(reading.typed, reading.keepsSecrets ? saved : undefined);
    const findings = await checker.start({ baseUrl, credentials: async () => credentials });
    if (!findings) return undefined;
    const doubt = saved && (await doubtAbout(saved, baseUrl, credentials, findings));
    const answer = saved && doubt ? await ask(saved, baseUrl, doubt) : 'same';
    if (answer === null || !isSameConnection(latest.current, form)) return void checker.reset();

    const identity = { label: labelOf(latest.current).value ?? reading.label, baseUrl, isDemo: false };
    const id = await adoptServer(identity, credentials, findings, answer === 'same' ? saved?.id : undefined);
    setStoredId(id);
    setShowsErrors(false);
    replaceForm(withoutSecrets(latest.current, form));
    return id;
  }

  async function store(baseUrl: string): Promise<Outcome> {
    const id = await testAndStore(baseUrl);
    if (id === undefined) return 'stopped';
    return existingId !== undefined && id !== existingId ? 'forked' : storeLabel(id);
  }

  async function storeLabel(id: string): Promise<Outcome> {
    const { value: label } = labelOf(latest.current);
    if (label === undefined) return refuse();
    if (label !== serverById(id)?.label) await amendServer(id, { label });
    return 'stored';
  }

  function refuse(): Outcome {
    setShowsErrors(true);
    // The field at fault can be scrolled out of sight.
    showToast(t.serverForm.fixFields);
    buzz('failure');
    return 'stopped';
  }

  async function submit(mustTest: boolean): Promise<Outcome> {
    const { isValid, baseUrl } = reading;
    if (!isValid || baseUrl === null) return refuse();
    const result: { outcome: Outcome } = { outcome: 'stopped' };
    await action.run(async () => {
      result.outcome = await (mustTest || !saved ? store(baseUrl) : storeLabel(saved.id));
    });
    return result.outcome;
  }

  return {
    form,
    reading,
    saved,
    stored,
    duplicate,
    showsErrors,
    isDirty: saved
      ? reading.needsTest || reading.label !== saved.label
      : form.label !== '' || !isSameConnection(form, formFor(undefined)),
    isBusy: action.isBusy,
    error: action.error,
    check: checker.check,
    question,
    edit(change) {
      const next = change(latest.current);
      // A result belongs to the address and secrets that it was got with.
      if (!isSameConnection(next, latest.current)) checker.reset();
      action.clearError();
      replaceForm(next);
    },
    test: () => submit(true),
    save: () => submit(reading.needsTest),
    cancelTest: checker.reset,
  };
}
