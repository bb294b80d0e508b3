import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TextTone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FiguresProps {
  figures: { label: string; count: number; tone: TextTone; onPress: () => void }[];
}

export function Figures({ figures }: FiguresProps): ReactElement {
  const { hairline } = usePalette();
  return (
    <Card padded={false} style={styles.card}>
      {figures.map(({ label, count, tone, onPress }, index) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.figure, index > 0 && { borderLeftWidth: 1, borderLeftColor: hairline }]}
        >
          <Text variant="figure" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
            {t.figure(count)}
          </Text>
          <Text variant="caption" tone="quiet">
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: space.edge },
  figure: { flex: 1, alignItems: 'center', gap: 2 },
});
