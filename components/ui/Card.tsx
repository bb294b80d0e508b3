import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { radius, space } from '@/constants/layout';
import { usePaints } from '@/hooks/ui/usePalette';
import { Steady } from './TapGuard';
import { Text } from './Text';

/** For a row that is itself the card. */
export function useCardStyle(): StyleProp<ViewStyle> {
  return [styles.card, usePaints().card];
}

export function Card({ style, padded = true, ...props }: ViewProps & { padded?: boolean }): ReactElement {
  return <View {...props} style={[useCardStyle(), padded && styles.padded, style]} />;
}

function SectionLabel({ children }: { children: string }): ReactElement {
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

/** A labelled card of rows, with hairlines between them. Rows that have just closed up take no tap. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Labelled title={title}>
      <Steady look={rows.map(({ key }) => key).join()} style={[useCardStyle(), styles.rows]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </Steady>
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
