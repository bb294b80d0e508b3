import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useUnfinished } from '@/hooks/changes/useUnfinished';
import { useServerId } from '@/hooks/servers/useServer';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';
import { changeKey } from '@/services/changes/kinds';
import { wordsFor } from '@/services/changes/wording';
import { journal } from '@/stores/changes/journal';
import type { Change } from '@/types/change';
import { openChange } from './links';

/** Says which changes were cut short, and leads to each. With `about`, only those that it picks. */
export function UnfinishedChanges({ about }: { about?: (change: Change) => boolean }): ReactElement | null {
  const id = useServerId();
  const changes = useUnfinished()
    .map(({ change }) => change)
    .filter((change) => about?.(change) ?? true);
  const isUnreadable = journal.useState(id) === 'unreadable';
  const discarding = useAction();
  if (isUnreadable) {
    return (
      <Notice tone="danger" title={t.change.unreadable} body={discarding.error}>
        <LinkButton label={t.action.discard} onPress={() => void discarding.run(() => journal.discard(id))} />
      </Notice>
    );
  }

  const [first, second] = changes;
  if (!first) return null;
  return (
    <Notice
      tone="warning"
      title={t.change.unfinished(second ? t.change.several(changes.length) : wordsFor(first).title)}
    >
      {changes.map((change) => (
        <LinkButton
          key={changeKey(change)}
          icon="arrow-forward"
          label={second ? wordsFor(change).title : t.change.review}
          onPress={() => openChange(id, change)}
        />
      ))}
    </Notice>
  );
}
