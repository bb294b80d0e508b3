import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import { usePaints } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { lineDiff, type DiffLine } from '@/services/policy/review/lineDiff';

const FIRST_LINES = 40;
const MORE_LINES = 200;

/** A phone has little room for indentation. */
const POINTS_PER_SPACE = 2;
const DEEPEST_INDENT = 16;

const MARKS = { added: { sign: '+', tone: 'good' }, removed: { sign: '−', tone: 'danger' } } as const;

function Line({ kind, indent, parts: [before, changed, after] }: DiffLine): ReactElement {
  const paints = usePaints();
  const mark = kind === 'same' ? null : { ...MARKS[kind], name: t.saving.lineKinds[kind] };
  return (
    <View accessible style={[styles.line, mark && paints.tint[mark.tone]]}>
      <Text variant="mono" tone={mark?.tone} role={mark ? 'img' : undefined} aria-label={mark?.name}>
        {mark?.sign ?? ' '}
      </Text>
      <Text
        variant="mono"
        tone={mark ? 'strong' : 'faint'}
        style={[styles.text, { marginLeft: Math.min(indent, DEEPEST_INDENT) * POINTS_PER_SPACE }]}
      >
        {before}
        {mark && (
          <Text variant="mono" tone={mark.tone} style={before + after !== '' && styles.changed}>
            {changed}
          </Text>
        )}
        {after}
      </Text>
    </View>
  );
}

/** The lines that differ between two policies. Within an edited line, what changed is underlined. */
export function LineDiff({ before, after }: { before: string; after: string }): ReactElement {
  const lines = useMemo(() => lineDiff(before, after), [before, after]);
  const [shown, setShown] = useState(FIRST_LINES);
  const hidden = lines.length - shown;
  return (
    <Card padded={false} role="group" aria-label={t.saving.views.lines} style={styles.card}>
      {lines.slice(0, shown).map((line, index) => (
        <View key={index}>
          {(index === 0 || line.followsGap) && (
            <Text variant="pill" tone="quiet" style={styles.place}>
              {t.problems.line(line.number)}
            </Text>
          )}
          <Line {...line} />
        </View>
      ))}
      {hidden > 0 && (
        <Button
          kind="link"
          label={t.action.showMore(Math.min(hidden, MORE_LINES), hidden)}
          onPress={() => setShown(shown + MORE_LINES)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.tile, paddingBottom: space.sm, overflow: 'hidden' },
  place: { padding: space.sm, paddingBottom: space.xs },
  line: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
  text: { flex: 1 },
  changed: { textDecorationLine: 'underline' },
});
