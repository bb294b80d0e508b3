import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { openAccessCheck } from '@/components/access/links';
import { openHistory } from '@/components/policy/history/links';
import type { Look } from '@/components/policy/looks';
import { openProblems } from '@/components/policy/problems/links';
import { tallyOf } from '@/components/policy/problems/tally';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { useKnownPolicy } from '@/hooks/policy/usePolicy';
import { usePolicyDraft } from '@/hooks/policy/usePolicyDraft';
import { useServerId } from '@/hooks/servers/useServer';
import { usePaints } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { formatDateTime } from '@/services/time';
import type { Finding } from '@/types/findings';

const UNCHECKED = { icon: 'ellipse-outline', tone: 'quiet', label: t.problems.title } as const;

function Tool({ icon, tone, label, onPress }: Look & { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.tool}>
      <Icon name={icon} tone={tone} size={20} />
      <Text variant="pill" centered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

function ReadOnlyBanner(): ReactElement {
  return (
    <View role="status" style={[styles.banner, usePaints().tint.warning]}>
      <Icon name="lock-closed" tone="warning" />
      <View style={styles.fill}>
        <Text variant="label">{t.policy.readOnly}</Text>
        <Text variant="caption" tone="quiet">
          {t.policy.readOnlyHint}
        </Text>
      </View>
    </View>
  );
}

interface PolicyStatusProps {
  /** Null until they have been looked for. */
  findings: Finding[] | null;
  children?: ReactNode;
}

/** Heads the cards: where the policy is kept, and the ways to examine it. */
export function PolicyStatus({ findings, children }: PolicyStatusProps): ReactElement {
  const id = useServerId();
  const { policy } = useKnownPolicy();
  const { hasDraft } = usePolicyDraft();
  return (
    <Card padded={false} style={styles.card}>
      {policy?.mode === 'file' && <ReadOnlyBanner />}
      <View style={styles.facts}>
        <View style={styles.shrinks}>
          <Text variant="label">{t.policy.mode[policy?.mode ?? 'unknown']}</Text>
          {!!policy?.text && (
            <Text variant="caption" tone="faint">
              {policy.updatedAt === null
                ? t.policy.noUpdateTime
                : t.policy.updated(formatDateTime(policy.updatedAt))}
            </Text>
          )}
        </View>
        {hasDraft && <Pill look="status" tone="warning" label={t.policy.draft} />}
      </View>
      <Divider bold />
      <View style={styles.tools}>
        <Tool {...(findings ? tallyOf(findings) : UNCHECKED)} onPress={() => openProblems(id)} />
        <Tool
          icon="swap-horizontal"
          tone="accent"
          label={t.access.check}
          onPress={() => openAccessCheck(id)}
        />
        <Tool icon="time-outline" tone="accent" label={t.history.title} onPress={() => openHistory(id)} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  banner: {
    flexDirection: 'row',
    gap: space.sm + 2,
    paddingHorizontal: space.gap,
    paddingVertical: space.md,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm + 2,
  },
  tools: { flexDirection: 'row' },
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.sm + 2,
  },
  fill: { flex: 1 },
  shrinks: { flexShrink: 1 },
});
