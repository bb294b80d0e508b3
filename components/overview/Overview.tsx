import type { ReactElement } from 'react';
import { openNodes } from '@/components/nodes/links';
import { openRoutes } from '@/components/routes/links';
import { LocalNetworkNotice } from '@/components/servers/CheckResult';
import { KeyExpiryRow } from '@/components/servers/KeyExpiry';
import { Labelled, Section } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/Screen';
import { useAfterFirstPaint } from '@/hooks/ui/useAfterPaint';
import { useAttention } from '@/hooks/overview/useAttention';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useAbilities, useServer, useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { countTailnet, type NodeFilter } from '@/services/nodes/status';
import { routeTableOf } from '@/services/routes/table';
import { formatRecent } from '@/services/time';
import { useSession } from '@/stores/servers/sessions';
import { Concerns } from './Concerns';
import { openServerDetails, openUsers } from './links';
import { News } from './News';
import { Verdict } from './Verdict';

function Counts({ view }: { view: TailnetView }): ReactElement {
  const { tailnet, now, isStale } = view;
  const id = useServerId();
  const counts = countTailnet(tailnet, now);
  const routes = routeTableOf(tailnet, now);
  const subnets = routes.filter(({ isExit }) => !isExit).length;
  const exitNodes = routes.find(({ isExit }) => isExit)?.routers.length ?? 0;
  const show = (filter: NodeFilter) => (): void => openNodes(id, { filter });
  return (
    <>
      <Labelled title={t.overview.nodes}>
        <Figures
          figures={[
            { label: t.overview.total, count: counts.nodes, tone: 'strong', onPress: show('all') },
            {
              label: isStale ? t.server.wereOnline : t.overview.online,
              count: counts.online,
              tone: counts.online > 0 && !isStale ? 'good' : 'strong',
              onPress: show('online'),
            },
            {
              label: t.overview.expired,
              count: counts.expired,
              tone: counts.expired > 0 ? 'danger' : 'strong',
              onPress: show('expired'),
            },
          ]}
        />
      </Labelled>
      <Section title={t.overview.tailnet}>
        <Row
          icon="git-network-outline"
          label={t.routes.title}
          detail={t.routes.summary(subnets, exitNodes)}
          onPress={() => openRoutes(id)}
        />
        <Row
          icon="checkmark-circle-outline"
          tone={counts.pendingRoutes > 0 ? 'warning' : 'accent'}
          label={t.overview.pendingRoutes}
          value={t.figure(counts.pendingRoutes)}
          onPress={show('pending')}
        />
        <Row
          icon="people-outline"
          label={t.overview.users}
          value={t.figure(counts.users)}
          onPress={() => openUsers(id)}
        />
      </Section>
    </>
  );
}

function ServerFacts({ view: { tailnet, now } }: { view: TailnetView }): ReactElement {
  const server = useServer();
  const { tested } = useAbilities();
  return (
    <>
      <Section title={t.overview.server}>
        <Row
          icon="server-outline"
          label={t.overview.version}
          detail={tested ? null : t.server.untestedHint}
          value={server.release.version}
          onPress={() => openServerDetails(server.id)}
        />
        <Row
          icon="time-outline"
          label={t.overview.lastRefresh}
          value={formatRecent(tailnet.fetchedAt, now)}
        />
        {!server.isDemo && <KeyExpiryRow server={server} />}
      </Section>
      {server.isDemo && <Notice tone="accent" title={t.server.demoNote} />}
    </>
  );
}

export function Overview({ view }: { view: TailnetView }): ReactElement {
  const { failure } = useSession(useServerId());
  const pull = useRefresh(true);
  const attention = useAttention(view);
  // What is below the fold, or has to be read from storage, waits until the rest is on screen.
  const isDrawn = useAfterFirstPaint();
  return (
    <ScrollBody pull={pull}>
      {failure?.mayNeedLocalNetwork && <LocalNetworkNotice />}
      <Verdict attention={attention} view={view} />
      <Concerns attention={attention} />
      {isDrawn && <News view={view} />}
      <Counts view={view} />
      {isDrawn && <ServerFacts view={view} />}
    </ScrollBody>
  );
}
