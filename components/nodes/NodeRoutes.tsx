import type { ReactElement } from 'react';
import { Capped } from '@/components/ui/Capped';
import { ErrorLine } from '@/components/ui/Field';
import { Remark, SwitchRow } from '@/components/ui/Row';
import { useChange } from '@/hooks/changes/useChange';
import { t } from '@/localization';
import { targetOf } from '@/services/changes/targets';
import { routesOf, type NodeRoute } from '@/services/nodes/routes';
import type { TailnetNode } from '@/types/tailnet';

/** Shows only what the server holds: the switch moves once the refetch says so. */
function RouteSwitch({ node, route }: { node: TailnetNode; route: NodeRoute }): ReactElement {
  const { start, isBusy, error, blockedBy } = useChange();
  const { prefixes, isExit, advertised, approved } = route;
  return (
    <>
      <SwitchRow
        icon={isExit ? 'globe-outline' : 'git-network-outline'}
        tone={advertised ? (approved ? 'good' : 'warning') : 'quiet'}
        label={isExit ? t.nodes.exitNode : prefixes.join()}
        detail={advertised ? (approved ? t.nodes.routeApproved : t.nodes.routePending) : t.nodes.routeStale}
        isOn={approved}
        busy={isBusy}
        disabled={blockedBy !== null}
        onChange={(isOn) => start({ kind: 'route', node: targetOf(node), prefixes, approved: isOn })}
      />
      {error !== null && <ErrorLine spaced>{error}</ErrorLine>}
    </>
  );
}

export function NodeRoutes({ node }: { node: TailnetNode }): ReactElement {
  const routes = routesOf(node);
  return (
    <Capped
      title={t.nodes.routes}
      items={routes}
      renderItem={(route) => <RouteSwitch key={route.prefixes.join()} node={node} route={route} />}
    >
      {routes.length === 0 && <Remark>{t.nodes.noRoutes}</Remark>}
    </Capped>
  );
}
