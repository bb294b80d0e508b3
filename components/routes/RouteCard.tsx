import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openDefinition } from '@/components/policy/links';
import { Capped } from '@/components/ui/Capped';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TOUCH_SIZE } from '@/constants/layout';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import type { RouteEntry } from '@/services/routes/table';
import { ROUTE_TONES } from './looks';
import { RouterRow, type RoutesView } from './RouterRow';

interface RouteCardProps {
  entry: RouteEntry;
  /** Its name in the policy. */
  host: string | undefined;
  view: RoutesView;
}

export function RouteCard({
  entry: { key, isExit, routers, state },
  host,
  view,
}: RouteCardProps): ReactElement {
  const id = useServerId();
  const stateText = t.routes.state[state];
  return (
    <>
      <View testID="route-card" style={styles.head}>
        {host === undefined ? (
          <Text variant="name" role="heading" selectable style={styles.title}>
            {isExit ? t.routes.exitNodes : key}
          </Text>
        ) : (
          <Touchable
            onPress={() => openDefinition(id, { section: 'hosts', name: host })}
            style={styles.title}
          >
            <Text variant="name">{key}</Text>
            <Text variant="mono" tone="accent">
              {host}
            </Text>
          </Touchable>
        )}
        <Pill
          look="status"
          tone={view.isFresh ? ROUTE_TONES[state] : 'quiet'}
          label={view.isFresh ? stateText : t.routes.was(stateText)}
        />
      </View>
      <Capped
        items={routers}
        renderItem={(router) => <RouterRow key={router.node.id} router={router} view={view} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
  },
  title: { maxWidth: '100%', justifyContent: 'center', borderRadius: radius.tile },
});
