import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typeScale, type ColorName } from '@/constants/theme';
import { useInk } from '@/hooks/use-colors';

const variants = StyleSheet.create(typeScale);
const weights = StyleSheet.create({
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  weight?: keyof typeof weights;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', weight, centered, style, ...rest }: TextProps): ReactElement {
  const ink = useInk(color);
  return (
    <NativeText
      {...rest}
      style={[variants[variant], ink, weight && weights[weight], centered && styles.centered, style]}
    />
  );
}
