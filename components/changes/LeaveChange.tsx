import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useServerId } from '@/hooks/servers/useServer';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';
import { leaveUnfinished } from '@/stores/changes/journal';
import type { Change } from '@/types/change';

interface LeaveChangeProps {
  change: Change;
  disabled: boolean;
  onLeft: () => void;
}

/** Gives up on an unfinished change, after asking. */
export function LeaveChange({ change, disabled, onLeft }: LeaveChangeProps): ReactElement {
  const id = useServerId();
  const [isAsking, setAsking] = useState(false);
  const action = useAction();
  const leave = (): void => void action.run(() => leaveUnfinished(id, change).then(onLeft));
  return (
    <>
      <Button grows label={t.change.leave} disabled={disabled} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t.change.leaveTitle}
          body={change.kind === 'rename' ? t.change.leaveRenameBody : t.change.leaveBody}
          action={action}
          onClose={() => setAsking(false)}
          confirm={{ label: t.change.leave, kind: 'danger', onPress: leave }}
        />
      )}
    </>
  );
}
