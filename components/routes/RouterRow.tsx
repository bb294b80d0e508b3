import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { openNode } from '@/components/links';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/layout';
import { useRouteSwitch, type RouteContext } from '@/hooks/nodes/useRouteSwitch';
import { useServerId } from '@/hooks/servers/useServer';
import { useIsSteady } from '@/hooks/ui/useIsSteady';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { routeName } from '@/services/nodes/routes';
import type { Router } from '@/services/routes/table';
import { timeAgo } from '@/services/time';
import { ROUTER_TONES } from './looks';
import { SwitchOutcome } from './SwitchOutcome';

export interface RoutesView extends RouteContext {
  now: number;
}

function absenceOf({ node: { lastSeen }, status }: Router, now: number): string | null {
  if (status === 'online') return null;
  if (status === 'expired') return t.routes.keyExpired;
  return lastSeen === null ? t.nodes.neverSeen : t.routes.seen(timeAgo(lastSeen, now));
}

/** Its name opens the node, and its button approves or withdraws the route. */
export function RouterRow({ router, view }: { router: Router; view: RoutesView }): ReactElement {
  const { node, route, state } = router;
  const id = useServerId();
  const { accent, wash } = usePalette();
  const routeSwitch = useRouteSwitch(router, view);
  const { isBusy, blockedBy } = routeSwitch.run;
  const actTone = route.approved ? 'quiet' : 'accent';
  const act = route.approved ? t.routes.withdraw : t.routes.approve;
  const isSteady = useIsSteady(act, false);
  const absence = absenceOf(router, view.now);
  const stateText = t.routes.router[state];
  return (
    <>
      <View style={styles.row}>
        <Touchable testID="router-row" onPress={() => openNode(id, node.id)} style={styles.name}>
          <Text variant="label">{node.givenName}</Text>
          <Text variant="caption" tone="faint">
            <Text variant="pill" tone={view.isFresh ? ROUTER_TONES[state] : 'quiet'}>
              {view.isFresh ? stateText : t.routes.was(stateText)}
            </Text>
            {absence !== null && ` · ${absence}`}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t.routes.on(`${act} ${routeName(route.prefixes)}`, node.givenName)}
          aria-busy={isBusy}
          disabled={isBusy || blockedBy !== null}
          onPress={routeSwitch.flip}
          style={[styles.target, !isSteady && styles.waiting]}
        >
          {isBusy ? (
            <ActivityIndicator color={accent} aria-hidden />
          ) : (
            <Text variant="pill" tone={actTone} style={[styles.act, { backgroundColor: wash[actTone] }]}>
              {act}
            </Text>
          )}
        </Touchable>
      </View>
      <SwitchOutcome routeSwitch={routeSwitch} situation={view.situation} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  name: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.sm + 2,
    borderRadius: radius.tile,
  },
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  waiting: { pointerEvents: 'none' },
  act: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    overflow: 'hidden',
    borderRadius: radius.tile,
  },
});
