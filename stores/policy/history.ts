import pLimit from 'p-limit';
import { create } from 'zustand';
import { t } from '@/localization';
import { messageOf } from '@/services/headscale/errors';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { abilitiesOf } from '@/services/headscale/releases';
import { hasBridge } from '@/services/policy/edits/userEdits';
import { textAt, withoutNewest, withVersion } from '@/services/policy/history/versions';
import { summariseChange } from '@/services/policy/review/summary';
import { headlineOf } from '@/services/policy/review/wording';
import { exceedsSizeLimit, parsePolicy } from '@/services/policy/text/document';
import { historyRecord } from '@/services/storage/historyRecord';
import { isWriting } from '@/stores/changes/turns';
import { serverRecords } from '@/stores/servers/serverRecords';
import { serverById } from '@/stores/servers/servers';
import type { PolicyHistory, VersionOrigin } from '@/types/history';
import type { StoredPolicy } from '@/types/policy';

export const histories = serverRecords(historyRecord);

/** For each server, why its newest versions are in memory only. */
export const useHistoryFailures = create<Record<string, string | null>>(() => ({}));

/** An offline copy can be older than the history, and is no news then. */
function isKnown(history: PolicyHistory, { text, updatedAt }: StoredPolicy): boolean {
  if (history.text === text) return true;
  const isOlder = (updatedAt ?? 0) < (history.versions[0]?.updatedAt ?? 0);
  return isOlder && history.versions.some((_, index) => textAt(history, index) === text);
}

/** Halfway through a rename the policy has both names. That is not a version to go back to. */
const settled = (history: PolicyHistory): PolicyHistory | undefined =>
  history.versions[0]?.origin === 'userChange' && hasBridge(history.text) ? withoutNewest(history) : history;

function headlineFor(before: string, after: string, dialect: PolicyDialect): string {
  if (after === '') return t.history.noPolicy;
  if (parsePolicy(after).problem) return t.history.doesNotParse;
  if (before !== '' && parsePolicy(before).problem) return t.history.parsesAgain;
  return headlineOf(summariseChange(before, after, dialect));
}

function extended(
  history: PolicyHistory | undefined,
  { text, updatedAt }: StoredPolicy,
  origin: VersionOrigin,
  dialect: PolicyDialect,
): PolicyHistory {
  if (history?.text === text) return history;
  const times = { updatedAt, seenAt: Date.now() };
  return history
    ? withVersion(history, text, { ...times, origin, headline: headlineFor(history.text, text, dialect) })
    : withVersion(history, text, {
        ...times,
        origin: 'unknown',
        headline: text ? t.history.first : t.history.noPolicy,
      });
}

const QUIET_AFTER_MS = 300;

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, QUIET_AFTER_MS));

/** Summarising a version takes long enough to hold up a change's next write, or the drawing of its result. */
async function afterWrites(serverId: string): Promise<void> {
  if (!isWriting(serverId)) return;
  while (isWriting(serverId)) await pause();
  await pause();
}

const inOrder = pLimit(1);

/** Adds a version that is new to the history. Nothing waits for it, and full storage fails nothing. */
export const noteVersion = (serverId: string, policy: StoredPolicy, origin: VersionOrigin): Promise<void> =>
  inOrder(async () => {
    await Promise.all([histories.load(serverId), afterWrites(serverId)]);
    const [server, history] = [serverById(serverId), histories.get(serverId)];
    if (!server || (history && isKnown(history, policy))) return;
    if (policy.unreadable !== null || exceedsSizeLimit(policy.text)) return;
    try {
      const { policy: dialect } = abilitiesOf(server.release);
      histories.set(serverId, extended(history && settled(history), policy, origin, dialect));
      // The demo starts afresh each time.
      if (!server.isDemo) await histories.store(serverId);
      useHistoryFailures.setState({ [serverId]: null });
    } catch (error) {
      useHistoryFailures.setState({ [serverId]: messageOf(error) });
    }
  });
