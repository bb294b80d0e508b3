import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { usePaints } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import type { PolicySummary } from '@/services/policy/review/summary';
import { blocksOf, headlineOf, type SummaryBlock } from '@/services/policy/review/wording';

const TONES: Record<SummaryBlock['kind'], Tone> = {
  added: 'good',
  removed: 'danger',
  changed: 'accent',
  moved: 'quiet',
};

interface SummaryPartProps {
  title: string;
  tone: Tone;
  /** How many more there are than the children show. */
  unlisted: number;
  children: ReactNode;
}

export function SummaryPart({ title, tone, unlisted, children }: SummaryPartProps): ReactElement {
  return (
    <View style={styles.part}>
      <View style={[styles.edge, usePaints().fill[tone]]} />
      <View style={styles.lines}>
        <Text variant="name" tone={tone}>
          {title}
        </Text>
        {children}
        {unlisted > 0 && <Text tone="quiet">{t.policy.andMore(unlisted)}</Text>}
      </View>
    </View>
  );
}

export function ChangeSummary({ summary }: { summary: PolicySummary }): ReactElement {
  const { otherSections } = summary;
  const blocks = blocksOf(summary);
  return (
    <>
      {blocks.map(({ kind, title, lines, unlisted }) => (
        <SummaryPart key={title} title={title} tone={TONES[kind]} unlisted={unlisted}>
          {lines.map(({ text, notes }, index) => (
            <View key={index}>
              <Text variant="mono">{text}</Text>
              {notes.map((note, at) => (
                <Text key={at} variant="caption" tone="quiet">
                  {note}
                </Text>
              ))}
            </View>
          ))}
        </SummaryPart>
      ))}
      {otherSections.length > 0 && (
        <Text variant="label">{t.saving.alsoChanged(t.saving.names(otherSections))}</Text>
      )}
      {blocks.length + otherSections.length === 0 && <Text tone="quiet">{headlineOf(summary)}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  part: { flexDirection: 'row', gap: space.md },
  edge: { width: 3, borderRadius: radius.round },
  lines: { flex: 1, gap: space.sm },
});
