import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Touchable, type TouchableProps } from './touchable';

interface CardProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'accessibilityLabel' | 'testID'> {
  children: ReactNode;
  onPress?(): void;
  /** An orange border, for the chosen card or the one being edited. */
  selected?: boolean;
  dashed?: boolean;
  /** For ruled rows, which bring their own padding. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card(props: CardProps): ReactElement {
  const { children, onPress, selected, dashed, flush, style, contentStyle, ...rest } = props;
  const colors = useColors();
  const frame = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: selected ? colors.accent : colors.rule },
    dashed && [styles.dashed, { borderColor: colors.muted }],
    style,
  ];
  const content = <View style={[flush ? styles.flush : styles.padded, contentStyle]}>{children}</View>;
  return onPress ? (
    <Touchable {...rest} onPress={() => onPress()} style={frame}>
      {content}
    </Touchable>
  ) : (
    <View {...rest} style={frame}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.md, borderWidth: 1, overflow: 'hidden' },
  dashed: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  padded: { padding: space.lg, gap: space.sm },
  // Tucks the last row's rule under the border.
  flush: { paddingHorizontal: space.lg, marginBottom: -1 },
});
