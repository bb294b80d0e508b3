import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { Pill, Wrap } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { t } from '@/localization';
import { kindOf, type AliasKind } from '@/services/policy/names/aliases';
import { splitPorts } from '@/services/policy/names/mentions';

export const ALIAS_LOOKS: Record<AliasKind, { icon: IconName; tone: Tone }> = {
  any: { icon: 'globe-outline', tone: 'warning' },
  group: { icon: 'people-outline', tone: 'accent' },
  autogroup: { icon: 'people-outline', tone: 'accent' },
  tag: { icon: 'pricetag-outline', tone: 'tag' },
  user: { icon: 'person-outline', tone: 'good' },
  word: { icon: 'bookmark-outline', tone: 'quiet' },
  address: { icon: 'hardware-chip-outline', tone: 'quiet' },
};

const MOST_SHOWN = 12;

export function AliasPills({ values, hasPorts }: { values: string[]; hasPorts?: boolean }): ReactElement {
  if (values.length === 0) return <Text tone="faint">{hasPorts ? t.policy.nothing : t.policy.nobody}</Text>;
  return (
    <Wrap>
      {values.slice(0, MOST_SHOWN).map((value, index) => (
        <Pill
          key={index}
          look="code"
          label={value}
          tone={ALIAS_LOOKS[kindOf(hasPorts ? splitPorts(value).alias : value)].tone}
        />
      ))}
      {values.length > MOST_SHOWN && <Text tone="quiet">{t.policy.andMore(values.length - MOST_SHOWN)}</Text>}
    </Wrap>
  );
}
