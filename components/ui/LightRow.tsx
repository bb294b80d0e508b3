import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/layout';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

type LightRowProps = Omit<ComponentProps<typeof Row>, 'onPress' | 'disabled'> & { onPress: () => void };

const CHEVRON = <Icon name="chevron-forward" tone="faint" size={16} />;

/** A `Row` that can be tapped, for a screen's first paint, where Paper's ripple costs too much. */
export function LightRow({ onPress, trailing = CHEVRON, ...row }: LightRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row {...row} trailing={trailing} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, flexShrink: 1, borderRadius: radius.tile } });
