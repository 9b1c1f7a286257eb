import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, type ColorName, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ name, tone = 'brand', size = 44, round }: IconTileProps): ReactElement {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: round ? radii.pill : radii.md };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors.soft[tone] }]}>
      <Icon name={name} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
