import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { AliasKind } from '@/services/policy/names/aliases';
import type { CardSection } from '@/services/policy/outline/sections';
import type { Finding } from '@/types/findings';

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const ALIAS_LOOKS: Record<AliasKind, Look> = {
  any: { icon: 'globe-outline', tone: 'warning' },
  group: { icon: 'people-outline', tone: 'accent' },
  autogroup: { icon: 'sparkles-outline', tone: 'accent' },
  tag: { icon: 'pricetag-outline', tone: 'tag' },
  user: { icon: 'person-outline', tone: 'good' },
  word: { icon: 'bookmark-outline', tone: 'quiet' },
  address: { icon: 'hardware-chip-outline', tone: 'quiet' },
};

export const SECTION_LOOKS: Record<CardSection, Look> = {
  acls: { icon: 'shield-checkmark-outline', tone: 'accent' },
  grants: { icon: 'key-outline', tone: 'accent' },
  ssh: { icon: 'terminal-outline', tone: 'accent' },
  groups: ALIAS_LOOKS.group,
  tagOwners: ALIAS_LOOKS.tag,
  hosts: ALIAS_LOOKS.word,
  autoApprovers: { icon: 'git-network-outline', tone: 'good' },
};

export const FINDING_LOOKS: Record<Finding['severity'] | 'none', Look> = {
  refusal: { icon: 'alert-circle', tone: 'danger' },
  advice: { icon: 'warning', tone: 'warning' },
  none: { icon: 'checkmark-circle', tone: 'good' },
};

export const TEXT_LOOK: Look = { icon: 'code-slash', tone: 'quiet' };
export const DELETE_LOOK: Look = { icon: 'trash-outline', tone: 'danger' };
