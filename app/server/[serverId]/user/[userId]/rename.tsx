import type { ReactElement } from 'react';
import { RenameUserForm } from '@/components/users/RenameUserForm';
import { UserScreen } from '@/components/users/UserScreen';
import { t } from '@/localization';

export default function RenameUserRoute(): ReactElement {
  return <UserScreen title={t.users.renameTitle} content={RenameUserForm} />;
}
