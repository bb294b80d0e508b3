import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TOUCH_SIZE } from '@/constants/layout';
import { usePaints, usePalette } from '@/hooks/ui/usePalette';

export interface ChainStep {
  lead?: string;
  name: string;
  isRule: boolean;
  onPress?: () => void;
}

/** The way from a source through a rule to its destination, drawn as stops on a line. */
export function Chain({ steps }: { steps: ChainStep[] }): ReactElement {
  const paints = usePaints();
  const rail = { backgroundColor: usePalette().hairline };
  return (
    <View>
      {steps.map(({ lead, name, isRule, onPress }, at) => {
        const content = (
          <>
            <View style={styles.track}>
              <View style={[styles.rail, at > 0 && rail]} />
              <View style={[styles.stop, paints.fill[isRule ? 'good' : 'accent']]} />
              <View style={[styles.rail, at < steps.length - 1 && rail]} />
            </View>
            <View style={styles.texts}>
              {lead !== undefined && (
                <Text variant="caption" tone="faint">
                  {lead}
                </Text>
              )}
              <Text variant="label">{name}</Text>
            </View>
          </>
        );
        return onPress ? (
          <Touchable key={at} onPress={onPress} style={styles.step}>
            {content}
            <Icon name="chevron-forward" tone="faint" size={16} />
          </Touchable>
        ) : (
          <View key={at} style={styles.step}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_SIZE },
  track: { alignSelf: 'stretch', alignItems: 'center', width: space.edge },
  rail: { flex: 1, width: 2 },
  stop: { width: space.sm + 2, height: space.sm + 2, borderRadius: radius.round },
  texts: { flex: 1, paddingVertical: space.xs + 2 },
});
