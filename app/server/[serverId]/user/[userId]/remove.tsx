import type { ReactElement } from 'react';
import { RemoveUserForm } from '@/components/users/RemoveUserForm';
import { UserScreen } from '@/components/users/UserScreen';
import { t } from '@/localization';

export default function RemoveUserRoute(): ReactElement {
  return <UserScreen title={t.users.removeTitle} content={RemoveUserForm} outlivesUser />;
}
