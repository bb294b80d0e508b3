import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { Pill, Wrap } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { t } from '@/localization';
import { formatDateTime } from '@/services/time';
import type { PolicyVersion, VersionOrigin } from '@/types/history';

const LOOKS: Record<VersionOrigin, { name: IconName; tone: Tone }> = {
  saved: { name: 'phone-portrait-outline', tone: 'accent' },
  userChange: { name: 'person-outline', tone: 'accent' },
  elsewhere: { name: 'server-outline', tone: 'tag' },
  unknown: { name: 'flag-outline', tone: 'quiet' },
};

interface VersionRowProps {
  version: PolicyVersion;
  isCurrent: boolean;
  onPress?: () => void;
}

export function VersionRow({ version, isCurrent, onPress }: VersionRowProps): ReactElement {
  const { headline, origin, updatedAt, seenAt } = version;
  const content = (
    <>
      <IconTile {...LOOKS[origin]} />
      <View style={styles.texts}>
        <Text variant="name" numberOfLines={3}>
          {headline}
        </Text>
        <Text variant="caption" tone="quiet">
          {updatedAt === null ? t.history.seen(formatDateTime(seenAt)) : formatDateTime(updatedAt)}
        </Text>
        <Wrap>
          <Text variant="caption" tone="faint">
            {t.history.origins[origin]}
          </Text>
          {isCurrent && <Pill look="status" tone="good" label={t.history.current} />}
        </Wrap>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable testID="version-row" onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" tone="faint" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1, gap: 2 },
});
