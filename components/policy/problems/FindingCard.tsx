import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openDefinition, openPolicyText, openRule } from '@/components/policy/links';
import { FINDING_LOOKS } from '@/components/policy/looks';
import { Button } from '@/components/ui/Button';
import { useCardStyle } from '@/components/ui/Card';
import { Pill, Wrap } from '@/components/ui/Pill';
import { Steady } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { t } from '@/localization';
import { parsePolicy } from '@/services/policy/text/document';
import { ruleName, ruleTitle } from '@/services/policy/text/rules';
import { positionOf } from '@/services/policy/text/tree';
import type { Finding } from '@/types/findings';
import { remediesFor } from './remedies';

interface FindingCardProps {
  serverId: string;
  text: string;
  finding: Finding;
  isEditable: boolean;
  /** `text` is the saved policy, while the editors show a draft. */
  isBesideDraft: boolean;
  /** The policy can be shown as cards, so that its rules and names have screens. */
  hasCards: boolean;
}

export function FindingCard({
  serverId,
  text,
  finding,
  isEditable,
  isBesideDraft,
  hasCards,
}: FindingCardProps): ReactElement {
  const { severity, message, offset, rule, definition, coveredBy } = finding;
  const { document } = parsePolicy(text);
  const title = rule && document && ruleTitle(document, rule);
  const rules = hasCards ? [rule, coveredBy].filter((place) => place !== undefined) : [];
  const numbering = isBesideDraft ? 'saved' : 'draft';
  return (
    <Steady testID="finding" look={`${offset} ${message}`} style={[useCardStyle(), styles.card]}>
      <Wrap>
        <Pill look="status" tone={FINDING_LOOKS[severity].tone} label={t.problems.kinds[severity]} />
        <Text variant="caption" tone="faint" numberOfLines={1} style={styles.place}>
          {[t.problems.line(positionOf(text, offset).line), title].filter(Boolean).join(' · ')}
        </Text>
      </Wrap>
      <Text variant="label" selectable>
        {message}
      </Text>
      <View style={styles.actions}>
        {(isEditable ? remediesFor(serverId, text, finding) : []).map(({ label, leaves, apply }) => (
          <Button key={label} kind="link" icon={leaves ? 'add' : 'checkmark'} label={label} onPress={apply} />
        ))}
        {rules.map((place) => (
          <Button
            key={ruleName(place)}
            kind="link"
            label={ruleName(place)}
            onPress={() => openRule(serverId, place, numbering)}
          />
        ))}
        {hasCards && definition && (
          <Button kind="link" label={definition.name} onPress={() => openDefinition(serverId, definition)} />
        )}
        {!isBesideDraft && (
          <Button
            kind="link"
            label={t.problems.showInText}
            onPress={() => openPolicyText(serverId, offset)}
          />
        )}
      </View>
    </Steady>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gap, paddingBottom: space.xs },
  place: { flexGrow: 1, flexBasis: 80 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.edge, marginTop: -space.xs },
});
