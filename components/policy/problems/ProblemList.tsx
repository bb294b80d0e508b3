import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SaveDraft } from '@/components/policy/saving/SaveDraft';
import { NoPolicy, PolicyNotLoaded } from '@/components/policy/tab/WithoutCards';
import { EmptyState } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { usePolicy } from '@/hooks/policy/usePolicy';
import { usePolicyDraft, usePolicyText } from '@/hooks/policy/usePolicyDraft';
import { useAbilities, useServerId, useTailnet } from '@/hooks/servers/useServer';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { t } from '@/localization';
import { findingsOf } from '@/services/policy/checks/findings';
import { parseForCards } from '@/services/policy/outline/parseForCards';
import { FindingCard } from './FindingCard';
import { tallyOf } from './tally';

/** Everything that is wrong with the draft, or else with the server's policy. */
export function ProblemList({ ofSaved }: { ofSaved: boolean }): ReactElement {
  const id = useServerId();
  const { policy, error } = usePolicy();
  const editor = usePolicyDraft();
  const abilities = useAbilities();
  const tailnet = useTailnet()?.tailnet ?? null;
  // A draft that a mend starts here is followed, so that the problem is seen to go.
  const [isBesideDraft] = useState(ofSaved && editor.hasDraft && editor.isEditable);
  const isEditable = editor.isEditable && !isBesideDraft;
  const edited = usePolicyText();
  const text = isBesideDraft ? (policy?.text ?? '') : edited;

  const isDraft = editor.hasDraft && isEditable;
  // Save comes with the first mend, and stays for the sake of its Undo.
  const hasHadDraft = useLastKnown(isDraft || undefined);
  if (!isDraft && !policy) return <PolicyNotLoaded error={error} />;
  if (!isDraft && policy?.text === '') return <NoPolicy policy={policy} editor={{ ...editor, isEditable }} />;

  const findings = findingsOf(text, abilities, tailnet);
  const saved = isBesideDraft ? 'besideDraft' : (policy?.mode ?? 'database');
  const subject = isDraft ? 'draft' : saved;
  const card = { serverId: id, text, isEditable, isBesideDraft, hasCards: !parseForCards(text).problem };
  return (
    <>
      <List
        items={findings}
        keyExtractor={(_, index) => String(index)}
        renderItem={(finding) => <FindingCard {...card} finding={finding} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text variant="name" role="status">
              {tallyOf(findings).label}
            </Text>
            <Text variant="caption" tone="quiet">
              {`${t.problems.about[subject]} ${t.problems.meaning[findings[0]?.severity ?? 'advice']}`}
            </Text>
          </View>
        }
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="good"
            title={t.problems.count(0, 0)}
            hint={t.problems.noneHint}
          />
        }
      />
      {hasHadDraft && (
        <Footer>
          <SaveDraft editor={editor} />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingHorizontal: space.edge, paddingBottom: space.gap },
});
