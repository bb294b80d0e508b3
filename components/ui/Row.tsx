import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { copyText } from '@/stores/device/feedback';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { IconButton } from './Button';
import { Icon, IconTile, type IconName } from './Icon';
import { SwitchFace } from './SwitchFace';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  detail?: string | null;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** False beside a button of its own. */
  hasChevron?: boolean;
}

export function Row({
  label,
  icon,
  tone,
  detail,
  value,
  trailing,
  onPress,
  disabled,
  hasChevron = !disabled,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={disabled ? 'quiet' : tone} />}
      <View style={value === undefined ? styles.texts : styles.textsBesideValue}>
        <Text variant="label" tone={disabled ? 'faint' : 'strong'}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="faint">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text tone="quiet" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} dimsWhenDisabled={false} style={styles.pressable}>
      <View style={styles.row}>
        {content}
        {hasChevron && <Icon name="chevron-forward" tone="faint" size={16} />}
      </View>
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'label' | 'icon' | 'tone' | 'detail' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  busy?: boolean;
}

export function SwitchRow({ isOn, onChange, disabled, busy, ...row }: SwitchRowProps): ReactElement {
  const { accent } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={disabled || busy}
      dimsWhenDisabled={false}
      onPress={() => onChange(!isOn)}
      style={styles.pressable}
    >
      <Row
        {...row}
        trailing={
          busy ? (
            <ActivityIndicator color={accent} aria-hidden />
          ) : (
            <SwitchFace isOn={isOn} disabled={disabled} />
          )
        }
      />
    </Touchable>
  );
}

interface FactProps {
  label: string;
  value: string;
  note?: string;
  mono?: boolean;
  /** Adds a button that copies this. */
  copies?: string;
}

/** A labelled value that may be long. */
export function Fact({ label, value, note, mono, copies }: FactProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" tone="faint">
          {label}
        </Text>
        <Text variant={mono ? 'mono' : 'label'} selectable>
          {value}
        </Text>
        {note !== undefined && (
          <Text variant="caption" tone="quiet">
            {note}
          </Text>
        )}
      </View>
      {copies !== undefined && (
        <IconButton icon="copy-outline" label={t.action.copy(label)} onPress={() => void copyText(copies)} />
      )}
    </View>
  );
}

/** A line of quiet text, for a section with nothing in it. */
export function Remark({ children }: { children: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text tone="quiet" style={styles.texts}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm + 2,
  },
  // The press shows a little beyond the row's content.
  pressable: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, borderRadius: radius.tile },
  texts: { flex: 1, gap: 2 },
  textsBesideValue: { flex: 1, gap: 2, minWidth: '28%' },
  value: { flexShrink: 1, maxWidth: '50%', textAlign: 'right' },
});
