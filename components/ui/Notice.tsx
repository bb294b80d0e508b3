import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { usePaints } from '@/hooks/ui/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type NoticeTone = 'accent' | 'good' | 'warning' | 'danger';

interface NoticeProps {
  tone: NoticeTone;
  title: string;
  body?: string | null;
  icon?: IconName;
  children?: ReactNode;
}

const ICONS: Record<NoticeTone, IconName> = {
  accent: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export function Notice({ tone, title, body, icon, children }: NoticeProps): ReactElement {
  useAnnouncement(title);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, usePaints().tint[tone]]}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} size={20} />
      <View style={styles.texts}>
        <Text variant="label" selectable>
          {title}
        </Text>
        {!!body && (
          <Text variant="caption" tone="quiet" selectable>
            {body}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm + 2,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  texts: { flex: 1, gap: space.xs },
});
