import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FINDING_LOOKS } from '@/components/policy/looks';
import { remediesFor } from '@/components/policy/problems/remedies';
import { IconButton, LinkButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/layout';
import type { CheckedText } from '@/hooks/policy/useCheckedText';
import { useServerId } from '@/hooks/servers/useServer';
import { usePaints } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { describeProblem } from '@/services/policy/text/document';
import { positionOf } from '@/services/policy/text/tree';
import type { Position } from '@/types/codeView';

interface ProblemBarProps extends CheckedText {
  canFix: boolean;
  /** With the keyboard open there is room for a line or two. */
  isBrief: boolean;
  onReveal: (at: Position) => void;
}

/** One finding at a time, with its likeliest fix. A tap goes to it. */
export function ProblemBar({
  text,
  findings,
  canFix,
  isBrief,
  onReveal,
}: ProblemBarProps): ReactElement | null {
  const id = useServerId();
  const paints = usePaints();
  const [chosen, setChosen] = useState(0);
  const index = chosen < findings.length ? chosen : 0;
  const finding = findings[index];
  if (!finding) return null;

  const { icon, tone } = FINDING_LOOKS[finding.severity];
  const [remedy] = canFix && !isBrief ? remediesFor(id, text, finding) : [];
  const goTo = (at: number): void => {
    setChosen(at);
    onReveal(positionOf(text, findings[at]?.offset ?? 0));
  };
  return (
    <View role="alert" style={[styles.bar, paints.tint[tone]]}>
      <View style={styles.fill}>
        <Touchable repeats onPress={() => goTo(index)} style={styles.problem}>
          <Icon name={icon} tone={tone} size={18} />
          <Text
            variant="caption"
            numberOfLines={isBrief ? 2 : 4}
            maxFontSizeMultiplier={1.4}
            style={styles.fill}
          >
            {describeProblem(text, finding)}
          </Text>
        </Touchable>
        {remedy && (
          <LinkButton
            icon={remedy.leaves ? 'add' : 'checkmark'}
            label={remedy.label}
            onPress={remedy.apply}
          />
        )}
      </View>
      {findings.length > 1 && (
        <IconButton
          repeats
          icon="arrow-down"
          label={t.policyText.nextProblem}
          onPress={() => goTo((index + 1) % findings.length)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingRight: space.sm,
  },
  fill: { flex: 1 },
});
