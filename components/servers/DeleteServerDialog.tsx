import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { announceSuccess } from '@/stores/device/feedback';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';
import { deleteServer } from '@/stores/servers/connections';
import type { Server } from '@/types/server';

interface DeleteServerDialogProps {
  server: Server;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteServerDialog({ server, onClose, onDeleted }: DeleteServerDialogProps): ReactElement {
  const action = useAction();
  const erase = async (): Promise<void> => {
    await deleteServer(server);
    announceSuccess(t.servers.deleted(server.label));
    onDeleted();
  };
  return (
    <Dialog
      title={t.servers.deleteTitle(server.label)}
      body={t.servers.deleteBody}
      action={action}
      onClose={onClose}
      confirm={{ label: t.action.delete, kind: 'danger', onPress: () => void action.run(erase) }}
    />
  );
}
