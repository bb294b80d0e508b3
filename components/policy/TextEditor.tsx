import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { Button, IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { usePolicyBase, usePolicyText, type PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useTypingLink } from '@/hooks/policy/useTypingLink';
import { useAbilities } from '@/hooks/servers/useServer';
import { useSettled } from '@/hooks/ui/useSettled';
import { t } from '@/localization';
import { problemsIntroduced } from '@/services/policy/checks/validate';
import { positionOf } from '@/services/policy/text/tree';
import { rangeOf } from '@/services/policy/text/typing';
import type { Command, Mark, Matches } from '@/types/codeView';
import { CodeFrame } from './text/CodeFrame';
import type { CodeViewProps } from './text/CodeView';
import { FindBar } from './text/FindBar';
import { ProblemBar } from './text/ProblemBar';

/** A longer text takes longer to check, so its check waits for a longer pause. */
const checkAfterMs = (text: string): number => 350 + Math.round(text.length / 100_000) * 100;
const MOST_MARKS = 200;

interface TextEditorProps {
  editor: PolicyDraftState;
  /** A place in the text to go to, each time that this is a new object. */
  reveal?: { offset: number };
}

export function TextEditor({ editor: { isEditable, edit }, reveal }: TextEditorProps): ReactElement {
  const text = usePolicyText();
  const link = useTypingLink(text, edit);
  const hasKeyboard = useKeyboardState((keyboard) => keyboard.isVisible);
  const [query, setQuery] = useState<string | null>(null);
  const [matches, setMatches] = useState<Matches>({ current: 0, total: 0 });
  const [command, setCommand] = useState<CodeViewProps['command']>(null);
  const run = (next: Command): void => setCommand((last) => ({ ...next, id: (last?.id ?? 0) + 1 }));

  const [revealed, setRevealed] = useState<TextEditorProps['reveal']>();
  if (reveal !== revealed) {
    setRevealed(reveal);
    if (reveal) run({ name: 'reveal', at: positionOf(text, reveal.offset) });
  }

  const checked = useSettled(text, checkAfterMs(text));
  const [base, dialect] = [usePolicyBase(), useAbilities().policy];
  const problems = useMemo(() => problemsIntroduced(base, checked, dialect), [base, checked, dialect]);
  const marks = useMemo(
    () =>
      problems.slice(0, MOST_MARKS).map((problem): Mark => ({
        ...rangeOf(checked, problem),
        severity: 'error',
        message: problem.message,
      })),
    [checked, problems],
  );

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <View style={styles.frame}>
        <CodeFrame
          {...link}
          isEditable={isEditable}
          marks={marks}
          query={query ?? ''}
          command={command}
          onMatches={setMatches}
        />
        {query === null && (
          <ProblemBar
            text={checked}
            problems={problems}
            canFix={isEditable}
            isBrief={hasKeyboard}
            onReveal={({ offset }) => run({ name: 'reveal', at: positionOf(checked, offset) })}
          />
        )}
        {query !== null ? (
          <FindBar
            query={query}
            matches={matches}
            onQuery={setQuery}
            run={run}
            onClose={() => setQuery(null)}
          />
        ) : (
          <View style={styles.tools}>
            <Text
              variant="caption"
              tone={problems.length > 0 ? 'danger' : 'good'}
              role="status"
              style={styles.fill}
            >
              {problems.length > 0 ? t.policyText.problems(problems.length) : t.policy.syntaxOk}
            </Text>
            {isEditable && (
              <>
                <IconButton
                  repeats
                  icon="arrow-undo"
                  label={t.policyText.undo}
                  onPress={() => run({ name: 'undo' })}
                />
                <IconButton
                  repeats
                  icon="arrow-redo"
                  label={t.policyText.redo}
                  onPress={() => run({ name: 'redo' })}
                />
              </>
            )}
            <IconButton icon="search" label={t.policyText.find} onPress={() => setQuery('')} />
            {/* The keyboard covers Save, and only the page can close one that it has opened. */}
            {hasKeyboard && (
              <Button kind="link" label={t.action.done} onPress={() => run({ name: 'blur' })} />
            )}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, gap: space.xs, paddingHorizontal: space.edge, paddingBottom: space.xs },
  tools: { flexDirection: 'row', alignItems: 'center' },
});
