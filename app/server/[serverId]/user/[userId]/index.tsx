import type { ReactElement } from 'react';
import { UserDetails } from '@/components/users/UserDetails';
import { UserScreen } from '@/components/users/UserScreen';
import { t } from '@/localization';

export default function UserDetailsRoute(): ReactElement {
  return <UserScreen title={() => t.users.title} content={UserDetails} />;
}
