import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/ui/Button';
import { VERBATIM } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import { typeScale } from '@/constants/typography';
import { usePalette } from '@/hooks/ui/usePalette';
import { usePolicyBase, usePolicyText, type PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useAbilities, useServer } from '@/hooks/servers/useServer';
import { useSettled } from '@/hooks/ui/useSettled';
import { t } from '@/localization';
import { cleanPastedText, withLineEndsOf } from '@/services/policy/text/cleanText';
import { describeProblem } from '@/services/policy/text/document';
import { problemsIntroduced } from '@/services/policy/checks/validate';
import { ProblemNotice } from './ProblemNotice';

const CHECK_AFTER_MS = 350;

function SyntaxCheck({ text, canFix }: { text: string; canFix: boolean }): ReactElement {
  const { id } = useServer();
  const [first, ...rest] = problemsIntroduced(usePolicyBase(), text, useAbilities().policy);
  if (!first) {
    return (
      <Text variant="caption" tone="good" role="status">
        {t.policy.syntaxOk}
      </Text>
    );
  }
  return (
    <ProblemNotice
      serverId={id}
      title={describeProblem(text, first)}
      body={rest.length > 0 ? t.policy.moreProblems(rest.length) : null}
      missing={canFix ? first.missing : undefined}
    />
  );
}

export function TextEditor({ editor: { isEditable, edit } }: { editor: PolicyDraftState }): ReactElement {
  const text = usePolicyText();
  const palette = usePalette();
  const hasKeyboard = useKeyboardState((keyboard) => keyboard.isVisible);
  const checked = useSettled(text, CHECK_AFTER_MS);
  // The field keeps its own text, since sending a large policy back to it on each keystroke lags.
  // It starts afresh only when the text changes from elsewhere.
  const [field, setField] = useState({ generation: 0, initial: text, latest: text });
  if (text !== field.latest) setField({ generation: field.generation + 1, initial: text, latest: text });

  const onChangeText = (typed: string): void => {
    const latest = withLineEndsOf(field.initial, cleanPastedText(typed));
    setField({ ...field, latest });
    edit(() => latest, true);
  };

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <View style={styles.frame}>
        <TextInput
          key={field.generation}
          {...VERBATIM}
          aria-label={t.policy.textLabel}
          multiline
          readOnly={!isEditable}
          defaultValue={field.initial}
          onChangeText={onChangeText}
          // The only way to turn off iOS's curly quotes and long dashes.
          keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          selectionColor={palette.accent}
          style={[
            styles.input,
            { color: palette.strong, backgroundColor: palette.field, borderColor: palette.hairline },
          ]}
        />
        <View style={styles.below}>
          <View style={styles.fill}>
            <SyntaxCheck text={checked} canFix={isEditable} />
          </View>
          {/* Return makes a new line here, and the keyboard covers Save. */}
          {hasKeyboard && <Button label={t.action.done} onPress={Keyboard.dismiss} />}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  below: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  frame: { flex: 1, gap: space.sm, paddingHorizontal: space.edge, paddingBottom: space.sm },
  input: {
    ...typeScale.mono,
    flex: 1,
    padding: space.md,
    borderWidth: 1.5,
    borderRadius: radius.field,
    textAlignVertical: 'top',
  },
});
