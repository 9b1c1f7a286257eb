import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typeScale, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const weights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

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
        typeScale[variant],
        { color: colors[color] },
        weight && { fontWeight: weights[weight] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
