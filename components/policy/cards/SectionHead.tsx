import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openNewCard } from '@/components/policy/links';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useAbilities, useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import type { Chapter } from '@/services/policy/outline/outline';
import { trafficUnder } from '@/services/policy/review/summary';
import type { PolicyDocument } from '@/services/policy/text/document';

interface SectionHeadProps {
  chapter: Chapter;
  document: PolicyDocument;
  isEditable: boolean;
}

export function SectionHead({
  chapter: { section, cards },
  document,
  isEditable,
}: SectionHeadProps): ReactElement {
  const id = useServerId();
  const dialect = useAbilities().policy;
  return (
    <View style={styles.head}>
      <View style={[styles.line, isEditable && styles.tucked]}>
        <Text variant="section" tone="faint" role="heading" style={styles.shrinks}>
          {t.policy.withCount(t.policy.sections[section], cards.length)}
        </Text>
        {isEditable && (
          <Button
            kind="link"
            icon="add"
            label={t.policy.add[section]}
            onPress={() => openNewCard(id, section)}
          />
        )}
      </View>
      {cards.length === 0 && (
        <Text tone="quiet" style={styles.remark}>
          {section === 'acls'
            ? t.policy.noRules[trafficUnder(document, dialect)]
            : t.policy.noneYet(t.policy.purposes[section])}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.xs, paddingTop: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  // The button's own height stands in for the gaps round the heading.
  tucked: { marginVertical: -space.sm },
  shrinks: { flexShrink: 1 },
  remark: { paddingTop: space.sm },
});
