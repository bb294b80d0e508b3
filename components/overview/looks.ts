import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { Attention } from '@/hooks/overview/useAttention';
import { t } from '@/localization';
import type { ConcernKind } from '@/services/overview/concerns';

interface Look {
  icon: IconName;
  tone: Tone;
}

/** More of one kind than this share a row. */
export const MOST_OF_A_KIND = 3;

export const CONCERN_LOOKS: Record<ConcernKind, Look> = {
  routeDown: { icon: 'cloud-offline', tone: 'danger' },
  policyDoubt: { icon: 'shield-half', tone: 'danger' },
  lastRouter: { icon: 'git-compare', tone: 'warning' },
  comeback: { icon: 'arrow-undo', tone: 'danger' },
  taggedOffline: { icon: 'pricetag', tone: 'warning' },
  expiring: { icon: 'hourglass', tone: 'warning' },
  pending: { icon: 'git-network', tone: 'accent' },
  policyUnreadable: { icon: 'shield-half', tone: 'warning' },
  policyFindings: { icon: 'shield-half', tone: 'warning' },
  unfinished: { icon: 'pause-circle', tone: 'warning' },
  journalUnreadable: { icon: 'pause-circle', tone: 'warning' },
  apiKey: { icon: 'key', tone: 'warning' },
};

/** A server's state in a few words, for its card and its Overview. A copy has no colour. */
export function verdictOf({ active, isComplete, isFresh }: Attention): Look & { title: string } {
  const words = t.attention;
  if (active.length === 0 && !isComplete)
    return { icon: 'ellipsis-horizontal', tone: 'quiet', title: words.checking };
  if (!isFresh) {
    const title = active.length > 0 ? words.pastCount(active.length) : words.wasWell;
    return { icon: 'time-outline', tone: 'quiet', title };
  }
  if (active.length === 0) return { icon: 'shield-checkmark', tone: 'good', title: words.well };
  const isGrave = active.some(({ kind }) => CONCERN_LOOKS[kind].tone === 'danger');
  return { icon: 'warning', tone: isGrave ? 'danger' : 'warning', title: words.count(active.length) };
}
