import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { usePaints, usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface HeroProps {
  icon: IconName;
  title: string;
  hint?: string | null;
  tone?: Tone;
}

function Hero({ icon, title, hint, tone = 'accent' }: HeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <View style={[styles.circle, usePaints().tint[tone]]}>
        <Icon name={icon} tone={tone} size={32} />
      </View>
      <Text variant="heading" role="heading" centered style={styles.line}>
        {title}
      </Text>
      {!!hint && (
        <Text tone="quiet" centered style={styles.line}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The children are the next actions. */
export function EmptyState({ children, ...hero }: HeroProps & { children?: ReactNode }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
      <Hero {...hero} />
      {children}
    </ScrollView>
  );
}

export function NoMatches(): ReactElement {
  return <EmptyState icon="search" tone="quiet" title={t.general.noMatches} hint={t.general.noMatchesHint} />;
}

export function Loading(): ReactElement {
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().accent}
      aria-label={t.general.loading}
      style={styles.empty}
    />
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 6, paddingBottom: space.xs },
  line: { alignSelf: 'stretch' },
  circle: {
    width: 72,
    height: 72,
    marginBottom: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
  empty: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.edge + space.md },
});
