import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/ui/useAction';
import { useAbilities, useServer, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { isParked, titleOf } from '@/services/users/plans';
import { userChanges } from '@/stores/servers/serverRecords';
import { changeKey, useRunningChanges } from '@/stores/changes/userChangeRuns';

/** Says that a change was cut short, and leads to it. With `userId`, only that user's. */
export function UnfinishedChanges({
  view,
  userId,
}: {
  view: TailnetView;
  userId?: string;
}): ReactElement | null {
  const { id } = useServer();
  const abilities = useAbilities();
  const reading = userChanges.useReading(id);
  const runningKey = useRunningChanges((all) => all[id]?.key);
  const discarding = useAction();
  if (reading?.state === 'unreadable') {
    return (
      <Notice tone="danger" title={t.change.unreadable} body={discarding.error}>
        <LinkButton
          label={t.action.discard}
          onPress={() => void discarding.run(() => userChanges.discard(id))}
        />
      </Notice>
    );
  }

  // One at a time, newest first, so that they never crowd out the screen beneath.
  const change = reading?.data?.findLast(
    (each) => userId === undefined || (each.kind !== 'add' && each.user.id === userId),
  );
  if (!change) return null;
  const key = changeKey(change);
  const parked =
    change.kind === 'rename' &&
    isParked(change, view.tailnet, abilities) &&
    t.change.bothNames(change.user.name, change.newName);
  if (key === runningKey) return <Notice tone="accent" title={titleOf(change)} />;
  return (
    <Notice tone={parked ? 'accent' : 'warning'} title={parked || t.change.unfinished(titleOf(change))}>
      <LinkButton
        icon="arrow-forward"
        label={t.change.review}
        onPress={() =>
          router.push({ pathname: '/server/[serverId]/change', params: { serverId: id, change: key } })
        }
      />
    </Notice>
  );
}
