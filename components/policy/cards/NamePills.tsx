import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openerOf } from '@/components/policy/links';
import { ALIAS_LOOKS } from '@/components/policy/looks';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/layout';
import { t } from '@/localization';
import type { AliasPlace } from '@/services/headscale/policyGrammar';
import { meaningOf, type NameScope } from '@/services/policy/names/meanings';
import { splitPorts } from '@/services/policy/names/mentions';

export interface PillSetting {
  scope: NameScope;
  /** Without it, as in a dialog, the names open nothing. */
  serverId?: string;
}

interface NamePillProps extends PillSetting {
  value: string;
  place: AliasPlace;
}

function NamePill({ value, place, scope, serverId }: NamePillProps): ReactElement {
  const meaning = meaningOf(place === 'acls.dst' ? splitPorts(value).alias : value, place, scope);
  const label = meaning.nodeId === undefined ? value : `${meaning.label} · ${value}`;
  const pill = <Pill look="code" label={label} tone={ALIAS_LOOKS[meaning.kind].tone} />;
  const open = serverId === undefined ? undefined : openerOf(serverId, meaning);
  if (!open) return pill;
  return (
    <Touchable role="link" onPress={open} style={styles.link}>
      {pill}
    </Touchable>
  );
}

const MOST_SHOWN = 8;

interface NamePillsProps extends Omit<NamePillProps, 'value'> {
  values: string[];
  /** What follows the names on their line. */
  children?: ReactNode;
}

export function NamePills({ values, children, ...pill }: NamePillsProps): ReactElement {
  return (
    <View style={styles.pills}>
      {values.length === 0 && (
        <Text tone="faint">{pill.place.endsWith('dst') ? t.policy.nothing : t.policy.nobody}</Text>
      )}
      {values.slice(0, MOST_SHOWN).map((value, index) => (
        <NamePill key={index} value={value} {...pill} />
      ))}
      {values.length > MOST_SHOWN && (
        <Text variant="caption" tone="quiet">
          {t.policy.andMore(values.length - MOST_SHOWN)}
        </Text>
      )}
      {children}
    </View>
  );
}

export const PILL_GAP = 8;

const styles = StyleSheet.create({
  pills: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: PILL_GAP,
  },
  // The area that takes the tap reaches into the gaps, so that a link is no taller than a plain pill.
  link: {
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: -PILL_GAP,
    paddingVertical: PILL_GAP,
    borderRadius: radius.tile,
  },
});
