import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EditorBar } from '@/components/policy/tab/EditorBar';
import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { t } from '@/localization';
import type { Command, Matches } from '@/types/codeView';

interface FindBarProps {
  query: string;
  matches: Matches;
  onQuery: (query: string) => void;
  run: (command: Command) => void;
  onClose: () => void;
}

export function FindBar({ query, matches, onQuery, run, onClose }: FindBarProps): ReactElement {
  const next = (): void => run({ name: 'next' });
  const step = { repeats: true, disabled: matches.total === 0 };
  const field = (
    <Input
      autoFocus
      label={t.policyText.find}
      placeholder={t.policyText.find}
      value={query}
      onChangeText={onQuery}
      onSubmitEditing={next}
      submitBehavior="submit"
      blurOnSubmit={false}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <Text variant="caption" tone="quiet" role="status" style={styles.count}>
            {t.policyText.matches(matches.current, matches.total)}
          </Text>
        )
      }
    />
  );
  return (
    <EditorBar main={field}>
      <IconButton
        {...step}
        icon="chevron-up"
        label={t.policyText.previous}
        onPress={() => run({ name: 'previous' })}
      />
      <IconButton {...step} icon="chevron-down" label={t.policyText.next} onPress={next} />
      <IconButton icon="close" label={t.policyText.closeFind} onPress={onClose} />
    </EditorBar>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: space.sm },
});
