import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

import type { IconName } from '@/constants/icons';
import { radii, type ColorName, type Tone } from '@/constants/theme';
import { useColors, useInk } from '@/hooks/use-colors';
import { sheetStyles } from '@/lib/sheet-styles';

// A browser draws a text again by itself when its font arrives.
const useFontReady = create(() => Platform.OS === 'web');

/** Icons are blank until this has finished. The labels beside them make the app usable even if it fails. */
export function loadIconFont(): void {
  MaterialIcons.loadFont().then(
    () => useFontReady.setState(true),
    () => {},
  );
}

const glyphStyle = sheetStyles((size: number) => ({
  width: size,
  height: size,
  fontSize: size,
  lineHeight: size,
  flexShrink: 0,
  fontFamily: 'material',
  userSelect: 'none',
}));

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * Decoration only: the control around it carries the label.
 * One text, since a list mounts hundreds and the library's component looks for its font in each.
 */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  const ink = useInk(color);
  const ready = useFontReady();
  return (
    <Text aria-hidden allowFontScaling={false} style={[glyphStyle(size), ink]}>
      {ready && String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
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
