import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/Hero';
import { Header, Screen } from '@/components/ui/Screen';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServerId, useTailnet, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { useSession } from '@/stores/servers/sessions';
import { LocalNetworkNotice } from './CheckResult';
import { ServerBanner } from './ServerBanner';

type Render = (view: TailnetView) => ReactNode;

/** Renders its children once there is data. A failure shows as a failure, never as an empty list. */
export function WithTailnet({ children }: { children: Render }): ReactNode {
  const view = useTailnet();
  const { failure } = useSession(useServerId());
  const { refresh, isRefreshing } = useRefresh();
  if (view) return children(view);
  if (!failure) return <Loading />;
  const { what, fix } = t.cause[failure.cause];
  return (
    <EmptyState icon="cloud-offline-outline" tone="warning" title={t.server.noData} hint={`${what} ${fix}`}>
      {failure.mayNeedLocalNetwork && <LocalNetworkNotice />}
      <Button label={t.action.retry} busy={isRefreshing} onPress={refresh} />
    </EmptyState>
  );
}

/** A screen pushed over a server's tabs. */
export function ServerScreen({ title, children }: { title: string; children: Render }): ReactElement {
  return (
    <Screen>
      <Header title={title} />
      <ServerBanner />
      <WithTailnet>{children}</WithTailnet>
    </Screen>
  );
}
