import { t } from '@/localization';
import { createHeadscaleClient } from '@/services/headscale/client';
import { HeadscaleError } from '@/services/headscale/errors';
import type { Endpoint } from '@/services/headscale/http';
import { abilitiesOf } from '@/services/headscale/releases';
import { anyObjectReply } from '@/services/headscale/replies';
import { createTransport } from '@/services/headscale/transport';
import type { StoredPolicy } from '@/types/policy';
import type { Release } from '@/types/server';
import type { Tailnet } from '@/types/tailnet';
import { diagnose, type Diagnosis } from './diagnosis';

export const CHECK_STEPS = ['address', 'reach', 'headscale', 'key', 'version', 'policy'] as const;
type CheckStep = (typeof CHECK_STEPS)[number];
export type StepState = 'waiting' | 'running' | 'passed' | 'warning' | 'failed';

export interface Findings {
  release: Release;
  tailnet: Tailnet;
  /** Null when the server would not give it, which does not stop the admin from connecting. */
  policy: StoredPolicy | null;
  responseMs: number;
}

export interface ConnectionCheck {
  baseUrl: string;
  steps: Record<CheckStep, { state: StepState; note?: string }>;
  diagnosis?: Diagnosis;
  findings?: Findings;
}

/** Every step before `current` has passed. */
function stoppedAt(
  current: CheckStep,
  state: StepState,
  notes: Partial<Record<CheckStep, string>>,
): ConnectionCheck['steps'] {
  const at = CHECK_STEPS.indexOf(current);
  const entries = CHECK_STEPS.map((step, index) => [
    step,
    { state: index < at ? 'passed' : index === at ? state : 'waiting', note: notes[step] },
  ]);
  return Object.fromEntries(entries) as ConnectionCheck['steps'];
}

/** Headscale's metrics port answers any other path like a web server; `/metrics` gives it away. */
async function servesMetrics(endpoint: Endpoint, signal: AbortSignal): Promise<boolean> {
  const error: unknown = await createTransport(endpoint)({ path: '/metrics', signal }, anyObjectReply).catch(
    (e: unknown) => e,
  );
  return error instanceof HeadscaleError && /^# (HELP|TYPE) /.test(error.evidence.text ?? '');
}

/** Rejects only when `signal` cancels it. */
export async function checkConnection(
  endpoint: Endpoint,
  signal: AbortSignal,
  onProgress: (check: ConnectionCheck) => void,
): Promise<ConnectionCheck> {
  const { baseUrl } = endpoint;
  const client = createHeadscaleClient(endpoint);
  onProgress({ baseUrl, steps: stoppedAt('reach', 'running', { address: baseUrl }) });

  const startedAt = Date.now();
  const read = await client
    .readTailnet({ signal })
    .catch((error: unknown) => (error instanceof HeadscaleError ? error : Promise.reject(error)));
  if (read instanceof HeadscaleError) {
    const diagnosis = diagnose(read, baseUrl);
    if (['notFound', 'webPage'].includes(diagnosis.cause) && (await servesMetrics(endpoint, signal)))
      diagnosis.cause = 'metricsPort';
    return { baseUrl, diagnosis, steps: stoppedAt(diagnosis.step, 'failed', { address: baseUrl }) };
  }

  const responseMs = Date.now() - startedAt;
  const { tested } = abilitiesOf(read.release);
  const notes = { address: baseUrl, reach: t.time.milliseconds(responseMs), version: read.release.version };
  const steps = stoppedAt('policy', 'running', notes);
  if (!tested) steps.version = { state: 'warning', note: `${read.release.version} · ${t.server.untested}` };
  onProgress({ baseUrl, steps });

  const policy = await client
    .readPolicy(signal)
    .catch((error: unknown) => (error instanceof HeadscaleError ? null : Promise.reject(error)));
  const policyStep = {
    state: policy ? 'passed' : 'warning',
    note: t.policy.mode[policy?.mode ?? 'unknown'],
  } as const;
  return { baseUrl, steps: { ...steps, policy: policyStep }, findings: { ...read, policy, responseMs } };
}

/** Text to paste into a question or a bug report. Nothing in a check holds a secret. */
export function reportOn({ steps, diagnosis }: ConnectionCheck, appAndSystem: string): string {
  const lines = CHECK_STEPS.map((step) => {
    const { state, note } = steps[step];
    return `${t.check.steps[step]}: ${t.check.states[state]}${note ? ` (${note})` : ''}`;
  });
  const failure = diagnosis ? ['', diagnosis.headline, t.cause[diagnosis.cause].what, diagnosis.detail] : [];
  return [appAndSystem, ...lines, ...failure].join('\n').trim();
}
