import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { TextTone } from '@/constants/colors';
import { typeScale } from '@/constants/typography';
import { usePaints } from '@/hooks/ui/usePalette';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: TextTone;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'strong',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const color = usePaints().text[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[variants[variant], color, centered ? styles.centered : styles.left, style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({ centered: { textAlign: 'center' }, left: { textAlign: 'left' } });
