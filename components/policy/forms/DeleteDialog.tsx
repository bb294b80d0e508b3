import type { ReactElement, ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';

interface DeleteDialogProps {
  what: string;
  /** What goes with it. */
  children: ReactNode;
  onDelete: () => void;
  onClose: () => void;
}

/** Asks before something is deleted from the draft. */
export function DeleteDialog({ what, children, onDelete, onClose }: DeleteDialogProps): ReactElement {
  const action = useAction();
  const confirm = async (): Promise<void> => {
    onDelete();
    onClose();
  };
  return (
    <Dialog
      title={t.policyForm.deleteTitle(what)}
      body={t.policyForm.untilSaved}
      action={action}
      onClose={onClose}
      confirm={{ label: t.action.delete, kind: 'danger', onPress: () => void action.run(confirm) }}
    >
      {children}
    </Dialog>
  );
}
