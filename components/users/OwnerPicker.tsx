import type { ReactElement } from 'react';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import type { TailnetView } from '@/hooks/servers/useServer';
import { listUsers } from '@/services/users/listing';
import type { TailnetUser } from '@/types/tailnet';

interface OwnerPickerProps {
  title: string;
  view: TailnetView;
  /** The current owner. */
  exceptId: string | null;
  onPick: (user: TailnetUser) => void;
  onClose: () => void;
}

export function OwnerPicker({
  title,
  view: { tailnet, directory },
  exceptId,
  onPick,
  onClose,
}: OwnerPickerProps): ReactElement {
  const options = listUsers(tailnet.users, directory, 'all', 'name')
    .filter(({ id }) => id !== exceptId)
    .map((user): PickerOption => ({
      value: user.id,
      label: directory.labelOf(user),
      detail: user.displayName || user.email,
      icon: 'person-outline',
    }));
  const pick = (id: string): void => {
    const user = directory.user(id);
    if (user) onPick(user);
  };
  return <PickerSheet title={title} options={options} onPick={pick} onClose={onClose} />;
}
