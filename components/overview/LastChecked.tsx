import type { ReactElement } from 'react';
import { Pinned } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsFresh } from '@/hooks/overview/useIsFresh';
import type { TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { timeAgo } from '@/services/time';

/** Heads a list that is drawn from a copy. */
export function LastChecked({ view }: { view: TailnetView }): ReactElement | null {
  if (useIsFresh(view)) return null;
  return (
    <Pinned>
      <Text variant="caption" tone="faint">
        {t.attention.asOf(timeAgo(view.tailnet.serverTime, view.now))}
      </Text>
    </Pinned>
  );
}
