import { router } from 'expo-router';
import { use, type ReactElement } from 'react';
import { Labelled, Section } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/Screen';
import { UnfinishedChanges } from '@/components/changes/UnfinishedChanges';
import { Comebacks } from '@/components/nodes/Comebacks';
import { PolicyDoubtNotice } from '@/components/policy/PolicyDoubtNotice';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useAbilities, useServer, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { countTailnet, type NodeFilter } from '@/services/nodes/status';
import { formatRecent } from '@/services/time';
import { showNodes } from '@/stores/nodes/nodeViews';
import { useSession } from '@/stores/servers/sessions';
import { showAllUsers } from '@/stores/users/userViews';
import { LocalNetworkNotice } from './CheckResult';
import { KeyExpiryRow, KeyExpiryWarning } from './KeyExpiry';
import { AskForKeyContext } from './OpenServer';

export function Overview({ view }: { view: TailnetView }): ReactElement {
  const { tailnet, now, isStale } = view;
  const server = useServer();
  const { id, release, isDemo } = server;
  const askForKey = use(AskForKeyContext);
  const { failure } = useSession(id);
  const { tested } = useAbilities();
  const pull = useRefresh();
  const counts = countTailnet(tailnet, now);
  const openNodes = (filter: NodeFilter) => (): void => {
    showNodes(id, { filter });
    router.navigate(`/server/${id}/nodes`);
  };
  const openUsers = (): void => {
    showAllUsers(id);
    router.navigate(`/server/${id}/users`);
  };
  return (
    <ScrollBody pull={pull}>
      {failure?.mayNeedLocalNetwork && <LocalNetworkNotice />}
      {!tested && <Notice tone="warning" title={t.server.untested} body={t.server.untestedHint} />}
      {!isDemo && <KeyExpiryWarning server={server} onReplace={askForKey} />}
      <PolicyDoubtNotice />
      <Comebacks view={view} />
      <UnfinishedChanges />
      <Labelled title={t.overview.nodes}>
        <Figures
          figures={[
            { label: t.overview.total, count: counts.nodes, tone: 'strong', onPress: openNodes('all') },
            {
              label: isStale ? t.server.wereOnline : t.overview.online,
              count: counts.online,
              tone: counts.online > 0 && !isStale ? 'good' : 'strong',
              onPress: openNodes('online'),
            },
            {
              label: t.overview.expired,
              count: counts.expired,
              tone: counts.expired > 0 ? 'danger' : 'strong',
              onPress: openNodes('expired'),
            },
          ]}
        />
      </Labelled>
      <Section title={t.overview.tailnet}>
        <Row
          icon="people-outline"
          label={t.overview.users}
          value={t.figure(counts.users)}
          onPress={openUsers}
        />
        <Row
          icon="git-network-outline"
          tone={counts.pendingRoutes > 0 ? 'warning' : 'accent'}
          label={t.overview.pendingRoutes}
          value={t.figure(counts.pendingRoutes)}
          onPress={openNodes('pending')}
        />
      </Section>
      <Section title={t.overview.server}>
        <Row
          icon="server-outline"
          label={t.overview.version}
          value={release.version}
          onPress={() => router.push(`/manage/${id}`)}
        />
        <Row
          icon="time-outline"
          label={t.overview.lastRefresh}
          value={formatRecent(tailnet.fetchedAt, now)}
        />
        {!isDemo && <KeyExpiryRow server={server} />}
      </Section>
      {isDemo && <Notice tone="accent" title={t.server.demoNote} />}
    </ScrollBody>
  );
}
