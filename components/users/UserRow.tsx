import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openUser } from '@/components/links';
import { openNodes } from '@/components/nodes/links';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { t } from '@/localization';
import { formatDate } from '@/services/time';
import { isOidc } from '@/services/users/names';
import type { TailnetUser } from '@/types/tailnet';

interface UserRowProps {
  serverId: string;
  user: TailnetUser;
  label: string;
  sharesName: boolean;
  nodeSummary: string;
}

export function UserAvatar({
  user,
  label,
  large,
}: {
  user: TailnetUser;
  label: string;
  large?: boolean;
}): ReactElement {
  return <Avatar name={user.displayName || label} tone={isOidc(user) ? 'tag' : 'accent'} large={large} />;
}

export const UserRow = memo(function UserRow({
  serverId,
  user,
  label,
  sharesName,
  nodeSummary,
}: UserRowProps): ReactElement {
  const subtitle = [
    user.displayName !== label && user.displayName,
    sharesName && user.email,
    isOidc(user) && t.users.oidc,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card padded={false} style={styles.card}>
      <Touchable
        testID="user-row"
        onPress={() => openNodes(serverId, { ownerId: user.id })}
        style={styles.main}
      >
        <UserAvatar user={user} label={label} />
        <View style={styles.texts}>
          <Text variant="name" numberOfLines={1} ellipsizeMode="middle">
            {label}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" tone="quiet" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          <Text variant="caption" tone="faint">
            {`${nodeSummary} · ${formatDate(user.createdAt).replaceAll(' ', '\u00A0')}`}
          </Text>
          {sharesName && (
            <View style={styles.flag}>
              <Pill tone="warning" label={t.users.sharedName} />
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="information-circle-outline"
        tone="accent"
        label={t.action.details(label)}
        onPress={() => openUser(serverId, user.id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingRight: space.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.gap,
    paddingVertical: space.md,
  },
  texts: { flex: 1, gap: 2 },
  flag: { flexDirection: 'row', paddingTop: 2 },
});
