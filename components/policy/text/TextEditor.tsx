import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { space } from '@/constants/layout';
import { useCheckedText } from '@/hooks/policy/useCheckedText';
import { usePolicyText, type PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useTypingLink } from '@/hooks/policy/useTypingLink';
import { isRefusal } from '@/services/policy/checks/refusals';
import { positionOf } from '@/services/policy/text/tree';
import { rangeOf } from '@/services/policy/text/typing';
import type { PolicyView } from '@/stores/policy/policyViews';
import type { Command, Mark, Matches } from '@/types/codeView';
import { CodeFrame } from './CodeFrame';
import type { CodeViewProps } from './CodeView';
import { FindBar } from './FindBar';
import { TextStatus } from './TextStatus';
import { TextTools } from './TextTools';

const MOST_MARKS = 200;

interface TextEditorProps extends Pick<PolicyView, 'spot'> {
  editor: PolicyDraftState;
}

export function TextEditor({ editor, spot }: TextEditorProps): ReactElement {
  const text = usePolicyText();
  const link = useTypingLink(text, editor.edit);
  const hasKeyboard = useKeyboardState((keyboard) => keyboard.isVisible);
  const [query, setQuery] = useState<string | null>(null);
  const [matches, setMatches] = useState<Matches>({ current: 0, total: 0 });
  const [command, setCommand] = useState<CodeViewProps['command']>(null);
  const run = (next: Command): void => setCommand((last) => ({ ...next, id: (last?.id ?? 0) + 1 }));

  const [revealed, setRevealed] = useState<TextEditorProps['spot']>();
  if (spot !== revealed) {
    setRevealed(spot);
    if (spot) run({ name: 'reveal', at: positionOf(text, spot.offset) });
  }

  const checked = useCheckedText(text);
  const marks = useMemo(
    () =>
      checked?.findings.slice(0, MOST_MARKS).map((finding): Mark => ({
        ...rangeOf(checked.text, finding),
        severity: isRefusal(finding) ? 'error' : 'warning',
        message: finding.message,
      })) ?? [],
    [checked],
  );

  // It measures its own frame against the keyboard's height, so it needs no focused field of the app's.
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      {query === null ? (
        <TextTools
          isEditable={editor.isEditable}
          hasKeyboard={hasKeyboard}
          run={run}
          onFind={() => setQuery('')}
        />
      ) : (
        <FindBar
          query={query}
          matches={matches}
          onQuery={setQuery}
          run={run}
          onClose={() => setQuery(null)}
        />
      )}
      <View style={styles.frame}>
        <CodeFrame
          {...link}
          isEditable={editor.isEditable}
          marks={marks}
          query={query ?? ''}
          command={command}
          onMatches={setMatches}
        />
        <TextStatus
          checked={checked}
          editor={editor}
          isBrief={hasKeyboard || query !== null}
          onReveal={(at) => run({ name: 'reveal', at })}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Narrower margins than the cards', as every column of text counts.
  frame: { flex: 1, gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.xs },
});
