import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { radii } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value }: { label: string; value: number }): ReactElement {
  const colors = useColors();
  // In a browser, Paper's bar fills its parent's height and does not state its value.
  return (
    <View style={styles.track}>
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={Math.round(value * 100)}
        progress={value}
        color={colors.accent}
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill },
});
