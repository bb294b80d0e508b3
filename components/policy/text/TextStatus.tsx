import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tallyOf } from '@/components/policy/problems/tally';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import type { CheckedText } from '@/hooks/policy/useCheckedText';
import type { PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { t } from '@/localization';
import { isRefusal } from '@/services/policy/checks/refusals';
import type { Position } from '@/types/codeView';
import { ProblemBar } from './ProblemBar';

interface TextStatusProps {
  checked: CheckedText | null;
  editor: PolicyDraftState;
  /** With the keyboard open there is room for one problem, and no more. */
  isBrief: boolean;
  onReveal: (at: Position) => void;
}

/** What stands beneath the text. Problems show by themselves; warnings, which can stay for good, on a tap. */
export function TextStatus({ checked, editor, isBrief, onReveal }: TextStatusProps): ReactElement {
  const [showsWarnings, setShowsWarnings] = useState(false);
  const findings = checked?.findings ?? [];
  const hasProblems = findings.some(isRefusal);
  const { label, tone } = tallyOf(findings);
  const tally = (
    <Text variant="caption" tone={tone} role="status" maxFontSizeMultiplier={1.4} style={styles.shrinks}>
      {checked && label}
    </Text>
  );
  return (
    <>
      {checked && (hasProblems || showsWarnings) && (
        <ProblemBar {...checked} canFix={editor.isEditable} isBrief={isBrief} onReveal={onReveal} />
      )}
      {!isBrief && (
        <View style={styles.line}>
          {findings.length === 0 || hasProblems ? (
            tally
          ) : (
            <Touchable
              aria-expanded={showsWarnings}
              onPress={() => setShowsWarnings(!showsWarnings)}
              style={styles.toggle}
            >
              {tally}
              <Icon name={showsWarnings ? 'chevron-down' : 'chevron-up'} tone={tone} size={14} />
            </Touchable>
          )}
          {!editor.isEditable && <Pill tone="warning" label={t.policy.readOnlyShort} />}
          {editor.isEditable && editor.hasDraft && (
            <Pill look="status" tone="warning" label={t.policy.draft} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  toggle: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginVertical: -space.xs,
  },
  shrinks: { flexShrink: 1 },
});
