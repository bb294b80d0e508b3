import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openDefinition } from '@/components/policy/links';
import { IconButton, LinkButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/layout';
import { useServer } from '@/hooks/servers/useServer';
import { usePaints } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { describeProblem } from '@/services/policy/text/document';
import type { PolicyProblem } from '@/types/policy';

interface ProblemBarProps {
  text: string;
  problems: PolicyProblem[];
  canFix: boolean;
  /** With the keyboard open there is room for a line or two. */
  isBrief: boolean;
  onReveal: (problem: PolicyProblem) => void;
}

/** One problem at a time. A tap goes to it. */
export function ProblemBar({
  text,
  problems,
  canFix,
  isBrief,
  onReveal,
}: ProblemBarProps): ReactElement | null {
  const { id } = useServer();
  const paints = usePaints();
  const [chosen, setChosen] = useState(0);
  const index = chosen < problems.length ? chosen : 0;
  const problem = problems[index];
  if (!problem) return null;

  const { missing } = problem;
  const showNext = (): void => {
    const next = (index + 1) % problems.length;
    setChosen(next);
    onReveal(problems[next] ?? problem);
  };
  return (
    <View role="alert" style={[styles.bar, paints.tint.danger]}>
      <View style={styles.fill}>
        <Touchable repeats onPress={() => onReveal(problem)} style={styles.problem}>
          <Icon name="alert-circle" tone="danger" size={20} />
          <Text variant="caption" numberOfLines={isBrief ? 2 : 5} style={styles.fill}>
            {describeProblem(text, problem)}
          </Text>
        </Touchable>
        {canFix && missing && !isBrief && (
          <LinkButton
            icon="add"
            label={t.policy.define(missing.name)}
            onPress={() => openDefinition(id, missing)}
          />
        )}
      </View>
      {problems.length > 1 && (
        <IconButton repeats icon="arrow-down" label={t.policyText.nextProblem} onPress={showNext} />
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
