import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value }: { label: string; value: number }): ReactElement {
  const colors = useColors();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.soft.neutral }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
