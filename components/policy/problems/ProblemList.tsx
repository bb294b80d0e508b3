import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SaveDraft } from '@/components/policy/DraftActions';
import { EmptyState, Loading } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFindings } from '@/hooks/policy/useFindings';
import { usePolicy } from '@/hooks/policy/usePolicy';
import { usePolicyDraft, usePolicyText } from '@/hooks/policy/usePolicyDraft';
import { useServer } from '@/hooks/servers/useServer';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { t } from '@/localization';
import { isRefusal } from '@/services/policy/checks/refusals';
import { parseForCards } from '@/services/policy/checks/validate';
import { FindingCard } from './FindingCard';

/** Everything that is wrong with the draft, or else with the server's policy. */
export function ProblemList({ ofSaved }: { ofSaved: boolean }): ReactElement {
  const { id } = useServer();
  const { policy, error } = usePolicy();
  const editor = usePolicyDraft();
  // A draft that a mend starts here is followed, so that the problem is seen to go.
  const [isBesideDraft] = useState(ofSaved && editor.hasDraft && editor.isEditable);
  const isEditable = editor.isEditable && !isBesideDraft;
  const edited = usePolicyText();
  const text = isBesideDraft ? (policy?.text ?? '') : edited;
  const findings = useFindings(text);

  const isDraft = editor.hasDraft && isEditable;
  // Save comes with the first mend, and stays for the sake of its Undo.
  const hasHadDraft = useLastKnown(isDraft || undefined);
  if (!isDraft && !policy) {
    if (error === null) return <Loading />;
    return (
      <EmptyState icon="cloud-offline-outline" tone="warning" title={t.policy.loadFailed} hint={error} />
    );
  }
  if (policy?.unreadable)
    return (
      <EmptyState icon="alert-circle" tone="danger" title={t.policy.unreadable} hint={policy.unreadable} />
    );
  if (!isDraft && text === '') return <EmptyState icon="shield-outline" title={t.policy.none} />;

  const refusals = findings.filter(isRefusal).length;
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
              {t.problems.count(refusals, findings.length - refusals)}
            </Text>
            <Text variant="caption" tone="quiet">
              {`${t.problems.about[subject]} ${t.problems.meaning[refusals > 0 ? 'refusal' : 'advice']}`}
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
