import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/layout';
import { Notice } from './Notice';
import { Text } from './Text';

/** Every warning about one act, in one notice. Nothing when there is none. */
export function Cautions({ lines: [first, ...others] }: { lines: string[] }): ReactElement | null {
  if (first === undefined) return null;
  return (
    <Notice tone="warning" title={first}>
      {others.map((line) => (
        <Text key={line} variant="label" selectable style={styles.line}>
          {line}
        </Text>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({ line: { paddingTop: space.xs } });
