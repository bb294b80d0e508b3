import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/layout';
import { usePaints, usePalette } from '@/hooks/ui/usePalette';
import { Text } from './Text';

/** For a row that is itself the card. */
export function useCardStyle(): StyleProp<ViewStyle> {
  return [styles.card, usePaints().card];
}

export function Card({ style, padded = true, ...props }: ViewProps & { padded?: boolean }): ReactElement {
  return <View {...props} style={[useCardStyle(), padded && styles.padded, style]} />;
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="section" tone="faint" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

/** A label over content. */
export function Labelled({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.labelled}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      {children}
    </View>
  );
}

/** A labelled card of rows, with hairlines between them. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const { hairline } = usePalette();
  return (
    <Labelled title={title}>
      <Card padded={false} style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View
            key={(row as ReactElement).key}
            style={index > 0 && { borderTopWidth: 1, borderTopColor: hairline }}
          >
            {row}
          </View>
        ))}
      </Card>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card },
  padded: { padding: space.gap, gap: space.md },
  rows: { paddingHorizontal: space.gap },
  labelled: { gap: space.sm },
  label: { paddingLeft: space.xs, paddingTop: space.xs },
});
