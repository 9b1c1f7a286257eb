import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  return [first, rest.at(-1) ?? ''].map(([letter = '']) => letter.toUpperCase()).join('');
}

export function Avatar({
  name,
  size = 40,
  tone = 'brand',
}: {
  name: string;
  size?: number;
  tone?: Tone;
}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colors.soft[tone] }]}>
      <Text
        allowFontScaling={false}
        weight="semibold"
        color={tone}
        style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
