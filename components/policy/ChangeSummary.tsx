import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { TextTone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { t } from '@/localization';
import type { PolicySummary } from '@/services/policy/review/summary';
import type { Rule } from '@/types/policy';

const MOST_LISTED = 10;

const describe = ({ src, dst, proto }: Rule): string =>
  `${src.join(', ') || t.policy.nobody} → ${dst.join(', ') || t.policy.nothing}${proto && ` (${proto})`}`;

function RuleLines({
  title,
  tone,
  lines,
}: {
  title: string;
  tone: TextTone;
  lines: string[];
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View style={styles.lines}>
      <Text variant="name" tone={tone}>
        {title}
      </Text>
      {lines.slice(0, MOST_LISTED).map((line, index) => (
        <Text key={index} variant="mono" tone="quiet">
          {line}
        </Text>
      ))}
      {lines.length > MOST_LISTED && <Text tone="quiet">{t.policy.andMore(lines.length - MOST_LISTED)}</Text>}
    </View>
  );
}

export function ChangeSummary({ summary }: { summary: PolicySummary }): ReactElement {
  const { added, removed, changed, reordered, otherSections, trafficBefore, trafficAfter } = summary;
  const changesTraffic = trafficAfter !== trafficBefore;
  const isCosmetic =
    !reordered &&
    !changesTraffic &&
    [added, removed, changed, otherSections].every(({ length }) => length === 0);
  return (
    <>
      {(changesTraffic || trafficAfter === 'none') && (
        <Notice
          tone="warning"
          title={t.saving.traffic[trafficAfter]}
          body={t.saving.trafficWas[trafficBefore]}
        />
      )}
      <RuleLines title={t.saving.added(added.length)} tone="good" lines={added.map(describe)} />
      <RuleLines title={t.saving.removed(removed.length)} tone="danger" lines={removed.map(describe)} />
      <RuleLines
        title={t.saving.changed(changed.length)}
        tone="warning"
        lines={changed.map(({ before, after }) => `${describe(after)}\n${t.saving.was(describe(before))}`)}
      />
      {reordered && <Text variant="label">{t.saving.reordered}</Text>}
      {otherSections.length > 0 && <Text variant="label">{t.saving.alsoChanged(otherSections)}</Text>}
      {isCosmetic && <Text tone="quiet">{t.saving.onlyLayout}</Text>}
    </>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs } });
