import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { announceSuccess } from '@/stores/device/feedback';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useAbilities, useServer, type TailnetView } from '@/hooks/servers/useServer';
import { useSituation } from '@/hooks/users/useSituation';
import { useUserChange } from '@/hooks/changes/useUserChange';
import { useWrite } from '@/hooks/changes/useWrite';
import { t } from '@/localization';
import { isParked, undoRename } from '@/services/users/plans';
import { reviewChange } from '@/services/users/runChange';
import { clientOf } from '@/stores/servers/clients';
import { rereadPolicy } from '@/stores/servers/queries';
import { forgetChange } from '@/stores/changes/userChangeRuns';
import type { RenameUser, UserChange } from '@/types/userChange';
import { ChangeProgress } from './ChangeProgress';

function UndoRename({ change, onUndone }: { change: RenameUser; onUndone: () => void }): ReactElement {
  const dialect = useAbilities().policy;
  const { run, isBusy, error, blockedBy } = useWrite();
  const undo = (): void =>
    void run(async (server) => {
      await undoRename(change, { client: clientOf(server), dialect });
      await Promise.all([rereadPolicy(server.id), forgetChange(server.id, change)]);
      announceSuccess(t.change.undone(change.newName));
      onUndone();
    });
  return (
    <>
      {error !== null && <Notice tone="danger" title={error} />}
      <LinkButton
        icon="arrow-undo-outline"
        label={t.change.undo}
        busy={isBusy}
        disabled={blockedBy !== null}
        onPress={undo}
      />
    </>
  );
}

/** Works out from the server what became of a change that was cut short, and offers to finish it. */
export function ChangeReview({ change, view }: { change: UserChange; view: TailnetView }): ReactElement {
  const server = useServer();
  const abilities = useAbilities();
  const { situation } = useSituation(view);
  const run = useUserChange();
  const { close } = useLeaveGuard(false);
  if (!situation) return <Loading />;

  const parked = isParked(change, view.tailnet, abilities);
  const { reports, obstacle } = reviewChange(change, {
    ...situation,
    client: clientOf(server),
    keepOldName: false,
  });
  const canUndo =
    change.kind === 'rename' &&
    change.updatePolicy &&
    view.directory.user(change.user.id)?.name !== change.newName;
  const hasOwnReports = run.reports.length > 0 && run.outcome !== 'parked';
  const notice = run.outcome !== 'done' && (
    <>
      <Notice
        tone={obstacle ? 'danger' : 'accent'}
        title={obstacle ?? (parked ? t.change.bothNamesHint : t.change.unfinishedHint)}
      />
      {canUndo && !run.isBusy && <UndoRename change={change} onUndone={close} />}
    </>
  );
  const finish = {
    label: parked ? t.change.dropOld : t.change.finish,
    onPress: () => void run.start(change, { isNew: false, dropOldName: parked }),
  };
  return (
    <ChangeProgress
      change={change}
      reports={hasOwnReports ? run.reports : reports}
      run={run}
      notice={notice}
      next={obstacle ? undefined : finish}
      onClose={close}
    />
  );
}
