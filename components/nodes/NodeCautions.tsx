import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notices } from '@/components/ui/Notices';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import { usePaints } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import type { CutOffCautions } from '@/services/nodes/cautions';
import type { Revoking } from '@/services/nodes/joinKeys';
import { copyText } from '@/stores/device/feedback';
import { asWarnings } from './warnings';

const words = t.nodes.joinKey;
const MOST_KEYS = 3;

function Command({ children }: { children: string }): ReactElement {
  return (
    <View style={[styles.command, usePaints().tint.quiet]}>
      {/* Word by word, as a line of text would break between the hyphens of an option. */}
      <View accessible style={styles.words}>
        {children.split(' ').map((word, index) => (
          <Text key={index} variant="mono" style={styles.word}>{`${word} `}</Text>
        ))}
      </View>
      <IconButton
        icon="copy-outline"
        label={t.action.copy(children)}
        onPress={() => void copyText(children)}
      />
    </View>
  );
}

function OpenKey({ id, commands }: { id: string; commands: Revoking | null }): ReactElement {
  return (
    <Card style={styles.key}>
      <Text variant="label" tone="warning">
        {words.open(id)}
      </Text>
      <Text variant="caption" tone="quiet">
        {commands ? words.openHint : words.noCommand}
      </Text>
      {!!commands?.list && <Command>{commands.list}</Command>}
      {commands && <Command>{commands.expire}</Command>}
      {!!commands?.list && (
        <Text variant="caption" tone="quiet">
          {words.lookUp(id)}
        </Text>
      )}
    </Card>
  );
}

/** What to know before nodes are expired or deleted. The children, which list them, come before the keys. */
export function NodeCautions({ lines, openKeys, children }: PropsWithChildren<CutOffCautions>): ReactElement {
  const otherIds = openKeys.slice(MOST_KEYS).map(({ id }) => id);
  return (
    <>
      <Notices items={asWarnings(lines)} />
      {children}
      {openKeys.slice(0, MOST_KEYS).map((key) => (
        <OpenKey key={key.id} {...key} />
      ))}
      {otherIds.length > 0 && (
        <Text variant="caption" tone="quiet">
          {words.more(otherIds)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: { gap: space.sm, padding: space.md },
  command: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm + 2,
    borderRadius: radius.tile,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.sm },
  word: { maxWidth: '100%' },
});
