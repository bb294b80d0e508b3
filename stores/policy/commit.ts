import { replaceEqualDeep } from '@tanstack/react-query';
import { t } from '@/localization';
import type { PolicyEdit, Writer } from '@/services/changes/steps';
import { HeadscaleError, mayHaveLanded } from '@/services/headscale/errors';
import { beforeWriting } from '@/services/headscale/notSent';
import { PolicyLeftInForce } from '@/services/headscale/policyCalls';
import { abilitiesOf } from '@/services/headscale/releases';
import { mergePolicies } from '@/services/policy/merging/merge';
import { readyForUpload } from '@/services/policy/text/cleanText';
import { parsePolicy } from '@/services/policy/text/document';
import { policyDoubtRecord } from '@/services/storage/changeRecords';
import { clientOf } from '@/stores/servers/clients';
import { notePolicy, policyQuery, queryClient } from '@/stores/servers/queries';
import { drafts, reminders } from '@/stores/servers/serverRecords';
import type { SavePolicy } from '@/types/change';
import type { VersionOrigin } from '@/types/history';
import type { PolicyBase, StoredPolicy } from '@/types/policy';
import type { Server } from '@/types/server';
import { dropDraftIfSaved, rebaseDraft, repeating, type Carry } from './drafts';
import { noteVersion } from './history';
import { restorable } from './saves';

// Every upload of the policy goes through here.

export const policyDoubts = reminders(policyDoubtRecord);

/** The policy was saved after the admin read it. */
export class PolicyConflict extends Error {
  constructor(readonly current: StoredPolicy) {
    super(t.saving.conflictTitle);
  }
}

interface Upload {
  text: string;
  /** What the server held when it was sent. */
  previous: StoredPolicy;
  /** A draft on this text carries on from the upload. */
  standsFor: string;
  /** For an upload that did not come from the draft. */
  carry?: Carry;
  origin: VersionOrigin;
}

/** The last upload to each server, until a version from it or after it has been seen. */
const awaited = new Map<string, Upload>();

const isSameVersion = (a: PolicyBase, b: PolicyBase): boolean =>
  a.text === b.text && a.updatedAt === b.updatedAt;

const isLater = (policy: StoredPolicy, than: { updatedAt: number | null }): boolean =>
  (policy.updatedAt ?? 0) > (than.updatedAt ?? 0);

/** Brings the draft, the history and any doubt into line with a version of the policy, however that was learnt. */
export async function followPolicy(serverId: string, policy: StoredPolicy): Promise<void> {
  await Promise.all([drafts.load(serverId), policyDoubts.load(serverId)]);
  const upload = awaited.get(serverId);
  const isAnswered = upload && isLater(policy, upload.previous);
  const own = isAnswered && upload.text === policy.text ? upload : null;
  if (isAnswered) awaited.delete(serverId);
  if (own) rebaseDraft(serverId, own.standsFor, policy, own.carry);
  // After a kill, the draft is all that is left to tell the app's own upload by.
  const wasDraft = dropDraftIfSaved(serverId, policy);
  void noteVersion(serverId, policy, own?.origin ?? (wasDraft ? 'saved' : 'elsewhere'));
  const doubt = policyDoubts.get(serverId);
  if (doubt && (policy.mode === 'file' || isLater(policy, doubt))) await policyDoubts.keep(serverId, null);
}

export function writerFor(server: Server): Writer {
  const { id, release } = server;
  const client = clientOf(server);

  async function hold(policy: StoredPolicy): Promise<void> {
    await queryClient.cancelQueries(policyQuery(id));
    notePolicy(id, policy);
    await followPolicy(id, policy);
  }

  async function read(): Promise<StoredPolicy> {
    const current = await beforeWriting(client.readPolicy());
    const shown = queryClient.getQueryState(policyQuery(id).queryKey);
    // Noting what the screens already show would draw them all again ahead of the upload.
    const isShown = shown?.status === 'success' && replaceEqualDeep(shown.data, current) === shown.data;
    await (isShown ? followPolicy(id, current) : hold(current));
    return current;
  }

  async function send(upload: Upload): Promise<void> {
    awaited.set(id, upload);
    // Whatever follows an upload parses its text, and the wait for the answer is free.
    setTimeout(parsePolicy, 0, upload.text);
    await hold(await client.writePolicy(upload.text));
  }

  const sendAgain = (previous: StoredPolicy): Promise<void> =>
    send({ text: restorable(previous.text), previous, standsFor: previous.text, origin: 'saved' });

  async function putBack(previous: StoredPolicy, refusal: PolicyLeftInForce): Promise<never> {
    await policyDoubts.keep(id, { cause: 'refused', updatedAt: previous.updatedAt });
    const inForce = await sendAgain(previous).then(
      () => (previous.text ? t.policyDoubt.putBack : t.policyDoubt.putBackAllowAll),
      () => t.policyDoubt.notPutBack,
    );
    throw new HeadscaleError('refused', { ...refusal.evidence, text: `${refusal.message}\n${inForce}` });
  }

  /** The doubt is stored first: a refusal whose answer is lost, or that meets a killed app, stays in force too. */
  async function commit(upload: Upload): Promise<void> {
    const { text, previous } = upload;
    const earlierDoubt = policyDoubts.get(id) ?? null;
    if (abilitiesOf(release).refusedPolicyStays && !earlierDoubt)
      await policyDoubts.keep(id, { cause: 'unanswered', updatedAt: previous.updatedAt });
    try {
      await send({ ...upload, text: readyForUpload(text) });
    } catch (error) {
      if (error instanceof PolicyLeftInForce) await putBack(previous, error);
      if (!mayHaveLanded(error)) await policyDoubts.keep(id, earlierDoubt);
      throw error;
    }
  }

  return {
    client,

    async savePolicy({ base, text, isDraft }: SavePolicy) {
      const current = await read();
      if (current.text !== '' && current.text === readyForUpload(text)) return;
      // The draft follows the app's own uploads, so it may be on a later version than when it was reviewed.
      const draft = isDraft ? drafts.get(id) : undefined;
      const seen =
        draft?.draftText === text ? [base, { text: draft.baseText, updatedAt: draft.baseUpdatedAt }] : [base];
      if (!seen.some((version) => isSameVersion(version, current))) throw new PolicyConflict(current);
      const upload: Upload = { text, previous: current, standsFor: current.text, origin: 'saved' };
      const carry: Carry = (mine) => mergePolicies({ base: current.text, mine, theirs: text });
      await commit(draft ? { ...upload, standsFor: draft.baseText } : { ...upload, carry });
    },

    async editPolicy(edit: PolicyEdit) {
      const current = await read();
      const text = current.text && edit(current.text);
      if (text === current.text) return;
      const carry = repeating(edit);
      await commit({ text, previous: current, standsFor: current.text, carry, origin: 'userChange' });
    },

    reloadPolicy: async () => sendAgain(await read()),
  };
}
