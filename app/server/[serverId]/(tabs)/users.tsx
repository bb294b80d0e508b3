import type { ReactElement } from 'react';
import { WithTailnet } from '@/components/servers/ServerScreen';
import { UserList } from '@/components/users/UserList';

export default function UsersRoute(): ReactElement {
  return <WithTailnet>{(view) => <UserList view={view} />}</WithTailnet>;
}
