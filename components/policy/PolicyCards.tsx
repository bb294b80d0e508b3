import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_SIZE } from '@/constants/layout';
import { t } from '@/localization';
import type { Rule } from '@/types/policy';
import { AliasPills } from './AliasPills';

export interface RuleActions {
  edit: (index: number) => void;
  remove: (index: number) => void;
  swapWithNext: (index: number) => void;
}

function TitledCard({
  title,
  caption,
  tools,
  children,
}: {
  title: string;
  caption?: string;
  tools: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.fill}>
          <Text variant="name">{title}</Text>
          {!!caption && (
            <Text variant="caption" tone="faint">
              {caption}
            </Text>
          )}
        </View>
        {tools}
      </View>
      {children}
    </Card>
  );
}

/** A group, a tag or a host. */
export function NamedCard({
  name,
  values,
  onEdit,
}: {
  name: string;
  values: string[];
  onEdit?: () => void;
}): ReactElement {
  return (
    <TitledCard
      title={name}
      tools={onEdit && <IconButton icon="create-outline" label={t.policy.editNamed(name)} onPress={onEdit} />}
    >
      <AliasPills values={values} />
    </TitledCard>
  );
}

interface RuleCardProps {
  rule: Rule;
  index: number;
  isLast: boolean;
  /** Missing while the policy is read-only. */
  actions?: RuleActions;
}

export function RuleCard({
  rule: { action, proto, src, dst },
  index,
  isLast,
  actions,
}: RuleCardProps): ReactElement {
  const place = index + 1;
  const tools = actions && (
    <>
      <IconButton
        icon="arrow-up"
        label={t.policy.moveUp(place)}
        disabled={index === 0}
        onPress={() => actions.swapWithNext(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t.policy.moveDown(place)}
        disabled={isLast}
        onPress={() => actions.swapWithNext(index)}
      />
      <IconButton
        icon="create-outline"
        label={t.policy.editRule(place)}
        onPress={() => actions.edit(index)}
      />
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t.policy.deleteRule(place)}
        onPress={() => actions.remove(index)}
      />
    </>
  );
  return (
    <TitledCard
      title={t.policy.rule(place)}
      caption={[action, proto].filter(Boolean).join(' · ')}
      tools={tools}
    >
      {[src, dst].map((values, side) => (
        <View key={side} style={styles.side}>
          <Text variant="caption" tone="faint" style={styles.sideLabel}>
            {side === 0 ? t.policy.from : t.policy.to}
          </Text>
          <View style={styles.fill}>
            <AliasPills values={values} hasPorts={side === 1} />
          </View>
        </View>
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: space.gap, paddingTop: space.xs, paddingBottom: space.gap },
  top: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_SIZE, marginRight: -space.sm - 2 },
  fill: { flex: 1 },
  side: { flexDirection: 'row', gap: space.sm },
  sideLabel: { minWidth: 34, paddingTop: 5 },
});
