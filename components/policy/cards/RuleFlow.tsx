import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { t } from '@/localization';
import type { RuleContent, RuleSection } from '@/types/policy';
import { NamePills, PILL_GAP, type PillSetting } from './NamePills';

interface RuleFlowProps extends PillSetting {
  rule: RuleContent;
  section: RuleSection;
}

/** Sources, an arrow and destinations, on one line where they fit. */
export function RuleFlow({ rule, section, ...setting }: RuleFlowProps): ReactElement {
  const limits = rule.users.length > 0 ? t.policy.asLogins(rule.users) : t.policy.onPorts(rule.ip);
  return (
    <View style={styles.flow}>
      <NamePills values={rule.src} place={`${section}.src`} {...setting} />
      <View style={styles.leg}>
        <View accessible role="img" aria-label={t.policy.reaches} style={styles.joint}>
          <Icon name="arrow-forward" tone="faint" size={16} />
        </View>
        <NamePills values={rule.dst} place={`${section}.dst`} {...setting}>
          {rule.users.length + rule.ip.length > 0 && (
            <Text variant="caption" tone="quiet" numberOfLines={3} style={styles.limits}>
              {limits}
            </Text>
          )}
        </NamePills>
      </View>
      {rule.via.length > 0 && (
        <View style={styles.leg}>
          <Text variant="caption" tone="quiet" style={styles.joint}>
            {t.policy.via}
          </Text>
          <NamePills values={rule.via} place="grants.via" {...setting} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: PILL_GAP },
  leg: { flexDirection: 'row', maxWidth: '100%', gap: 6 },
  joint: { paddingTop: 5 },
  limits: { flexShrink: 1 },
});
