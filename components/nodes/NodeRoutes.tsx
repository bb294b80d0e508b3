import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccessEffects } from '@/components/access/AccessEffects';
import { openRoutes } from '@/components/routes/links';
import { ROUTER_TONES } from '@/components/routes/looks';
import { SwitchOutcome } from '@/components/routes/SwitchOutcome';
import { Button } from '@/components/ui/Button';
import { Capped } from '@/components/ui/Capped';
import { SwitchRow } from '@/components/ui/Row';
import { Steady } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useAfterPaint } from '@/hooks/ui/useAfterPaint';
import { useSituation } from '@/hooks/changes/useSituation';
import { useRouteSwitch, type RouteContext } from '@/hooks/nodes/useRouteSwitch';
import { useIsFresh } from '@/hooks/overview/useIsFresh';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { altersAccess } from '@/services/access/changes/effects';
import { routeName } from '@/services/nodes/routes';
import { switchOf } from '@/services/routes/cautions';
import { inAddressOrder } from '@/services/routes/listing';
import { routeKey, routeTableOf, type Router } from '@/services/routes/table';
import type { Situation } from '@/services/users/impact';
import type { SwitchRoute } from '@/types/change';
import type { TailnetNode } from '@/types/tailnet';

/** So many pending routes say who would gain access. Any others say so when they are switched on. */
const MOST_PREVIEWS = 2;

interface NodeRouteProps {
  router: Router;
  context: RouteContext;
  /** Whether the screen says who gains access by this route. */
  preview: 'none' | 'coming' | 'shown';
}

/** Shows only what the server holds: the switch moves once the server says so. */
function NodeRoute({ router, context, preview }: NodeRouteProps): ReactElement {
  const { route } = router;
  const { situation, isFresh } = context;
  const routeSwitch = useRouteSwitch(router, context, preview === 'shown');
  // A copy cannot say who serves a route now.
  const state = !isFresh && ['serving', 'standby'].includes(router.state) ? 'checking' : router.state;
  return (
    <>
      <SwitchRow
        icon={route.isExit ? 'globe-outline' : 'git-network-outline'}
        tone={ROUTER_TONES[state]}
        label={route.isExit ? t.nodes.exitNode : routeKey(route)}
        detail={t.nodes.routeState[state]}
        isOn={route.approved}
        busy={routeSwitch.run.isBusy}
        disabled={routeSwitch.run.blockedBy !== null || preview === 'coming'}
        onChange={routeSwitch.flip}
      />
      <SwitchOutcome routeSwitch={routeSwitch} situation={situation} />
    </>
  );
}

/** Says beforehand who would gain access, so that the switch need not ask. */
function ApprovalPreview({ change, situation }: { change: SwitchRoute; situation: Situation }): ReactElement {
  const { warning } = usePalette();
  const route = routeName(change.prefixes);
  if (!altersAccess(change, situation)) {
    return (
      <Text variant="caption" tone="faint" style={styles.remark}>
        {t.routes.givesNoAccess(route)}
      </Text>
    );
  }
  return (
    <View style={[styles.preview, { borderLeftColor: warning }]}>
      <Text variant="label">{t.routes.ifApproved(route)}</Text>
      <AccessEffects change={change} situation={situation} />
    </View>
  );
}

export function NodeRoutes({ node, view }: { node: TailnetNode; view: TailnetView }): ReactElement {
  const id = useServerId();
  const { situation } = useSituation(view);
  const isFresh = useIsFresh(view);
  const previewedAgainst = useAfterPaint(situation);
  const table = routeTableOf(view.tailnet, view.now);
  const isOwn = (router: Router): boolean => router.node.id === node.id;
  const entries = inAddressOrder(table.filter(({ routers }) => routers.some(isOwn)));
  const own = entries.flatMap(({ routers }) => routers.filter(isOwn));
  const previewed = own.filter(({ state }) => state === 'pending').slice(0, MOST_PREVIEWS);
  const previewedPolicy = previewedAgainst?.policy.text;
  const preview = previewedPolicy === situation?.policy.text ? 'shown' : 'coming';
  return (
    <>
      <Steady look={preview}>
        <Capped
          title={t.nodes.routes}
          items={own}
          renderItem={(router) => (
            <NodeRoute
              key={routeKey(router.route)}
              router={router}
              context={{ table, situation, isFresh }}

              preview={situation && previewed.includes(router) ? preview : 'none'}
            />
          )}
        >
          <Button kind="link" label={t.routes.showAll} onPress={() => openRoutes(id)} />
        </Capped>
      </Steady>
      {previewedAgainst &&
        previewed.map((router) => (
          <ApprovalPreview
            key={routeKey(router.route)}
            change={switchOf(router)}
            situation={previewedAgainst}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  remark: { paddingHorizontal: space.xs },
  preview: { gap: space.xs, paddingLeft: space.md, borderLeftWidth: 2 },
});
