import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FINDING_LOOKS } from '@/components/policy/looks';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TOUCH_SIZE } from '@/constants/layout';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import type { Finding } from '@/types/findings';

export interface CardState {
  isEditable: boolean;
  /** It has just been added, edited or moved. */
  isLit: boolean;
  /** The worst thing that is wrong with it. */
  finding?: Finding;
}

interface CardFrameProps extends CardState {
  title: string;
  caption: string;
  /** What a screen reader calls it, after "Edit" or "Open". */
  noun: string;
  onOpen: () => void;
  tool?: ReactNode;
  children: ReactNode;
}

export function CardFrame({
  title,
  caption,
  noun,
  onOpen,
  tool,
  isEditable,
  isLit,
  finding,
  children,
}: CardFrameProps): ReactElement {
  const { accent, ripple } = usePalette();
  const look = FINDING_LOOKS[finding?.severity ?? 'none'];
  return (
    <Card testID="policy-card" padded={false} style={isLit && { borderColor: accent }}>
      <View style={styles.top}>
        <View style={[styles.head, !tool && styles.wholeWidth]}>
          <View style={styles.fill}>
            <Text variant="name" numberOfLines={3}>
              {title}
            </Text>
            {caption !== '' && (
              <Text variant="caption" tone="faint">
                {caption}
              </Text>
            )}
          </View>
          {!tool && <Icon name="chevron-forward" tone="faint" size={16} />}
          {/* Laid over the words, which a screen reader would otherwise pass over for the button's name. */}
          <Touchable
            aria-label={isEditable ? t.policy.edit(noun) : t.policy.open(noun)}
            onPress={onOpen}
            style={styles.opener}
          >
            {({ pressed }) =>
              pressed && <View style={[styles.opener, styles.press, { backgroundColor: ripple }]} />
            }
          </Touchable>
        </View>
        {tool}
      </View>
      <View style={styles.body}>
        {children}
        {finding && (
          <View style={styles.finding}>
            <Icon name={look.icon} tone={look.tone} size={16} />
            <Text variant="caption" tone={look.tone} style={styles.fill}>
              {finding.message}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  head: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.sm + 2,
    paddingLeft: space.gap,
    paddingBottom: space.xs,
    minHeight: TOUCH_SIZE,
  },
  wholeWidth: { paddingRight: space.gap },
  // A browser drops a click that ends on an element which the release removes.
  press: { pointerEvents: 'none' },
  opener: { position: 'absolute', inset: 0, borderRadius: radius.card },
  body: { gap: space.sm, paddingHorizontal: space.gap, paddingTop: space.xs, paddingBottom: space.md },
  finding: { flexDirection: 'row', gap: 6 },
  fill: { flex: 1 },
});
