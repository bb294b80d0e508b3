import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/Hero';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { goBack } from '@/hooks/ui/useLeaveGuard';
import { useTailnet, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import type { TailnetUser } from '@/types/tailnet';

interface UserScreenProps {
  /** Given the user's name, while that is known. */
  title: (name?: string) => string;
  content: ComponentType<{ user: TailnetUser; view: TailnetView }>;
  /** Stays when the user is deleted, to show how that went. */
  outlivesUser?: boolean;
}

export function UserGone(): ReactElement {
  return (
    <EmptyState icon="trash-outline" tone="quiet" title={t.users.gone} hint={t.users.goneHint}>
      <Button label={t.action.close} onPress={goBack} />
    </EmptyState>
  );
}

/** A screen about the user in the route. */
export function UserScreen({ title, content: Content, outlivesUser }: UserScreenProps): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const directory = useTailnet()?.directory;
  const current = directory?.user(userId);
  const last = useLastKnown(current);
  const user = outlivesUser ? last : current;
  return (
    <ServerScreen title={title(user && directory?.labelOf(user))}>
      {(view) => (user ? <Content user={user} view={view} /> : <UserGone />)}
    </ServerScreen>
  );
}
