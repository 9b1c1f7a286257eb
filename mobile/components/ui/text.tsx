import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typeScale, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

// In a browser, styles from a sheet are compiled once, and plain objects at every render.
const variants = StyleSheet.create(typeScale);
const weights = StyleSheet.create({
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  weight?: keyof typeof weights;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', weight, centered, style, ...rest }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[
        variants[variant],
        { color: colors[color] },
        weight && weights[weight],
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
