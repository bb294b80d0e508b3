import type { ReactElement } from 'react';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { AddUserForm } from '@/components/users/AddUserForm';
import { t } from '@/localization';

export default function AddUserRoute(): ReactElement {
  return <ServerScreen title={t.users.add}>{(view) => <AddUserForm view={view} />}</ServerScreen>;
}
