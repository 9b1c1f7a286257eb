import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';

import { Icon, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const markerSize = 30;
/** Where the indicator's position lies, seen from its one step. */
const positions = { past: 1, current: 0, expected: -1 };

interface TimelineStopProps {
  when: keyof typeof positions;
  tone: Tone;
  /** An icon, or the step's number. */
  mark: IconName | number;
  title: string;
  caption: string;
  notes: string[];
  last: boolean;
  children?: ReactNode;
}

/** One indicator for each row, with a connector between: a single indicator would give every row the same height. */
export function TimelineStop(props: TimelineStopProps): ReactElement {
  const { when, tone, mark, title, caption, notes, last, children } = props;
  const colors = useColors();
  const marker = {
    stepIndicatorSize: markerSize,
    currentStepIndicatorSize: markerSize,
    separatorStrokeWidth: 0,
    stepStrokeWidth: when === 'expected' ? 1 : 0,
    currentStepStrokeWidth: 2,
    stepStrokeCurrentColor: colors[tone],
    stepStrokeUnFinishedColor: colors.muted,
    stepIndicatorFinishedColor: colors.soft[tone],
    stepIndicatorCurrentColor: colors.soft[tone],
    stepIndicatorUnFinishedColor: colors.background,
  };
  const drawMark = (): ReactElement =>
    typeof mark === 'number' ? (
      <Text variant="caption" weight="bold" color={tone} allowFontScaling={false}>
        {mark}
      </Text>
    ) : (
      <Icon name={mark} size={16} color={tone} />
    );

  return (
    <View role="listitem" style={styles.stop}>
      <View aria-hidden style={styles.rail} {...outOfTabOrder}>
        <StepIndicator
          stepCount={1}
          currentPosition={positions[when]}
          customStyles={marker}
          renderStepIndicator={drawMark}
        />
        {!last && <View style={[styles.connector, { backgroundColor: colors.rule }]} />}
      </View>
      <View style={[styles.body, !last && styles.spaced]}>
        <View>
          <Text weight={when === 'expected' ? 'regular' : 'semibold'} color={when === 'current' ? tone : 'text'}>
            {title}
          </Text>
          <Text variant="small" color="muted">
            {caption}
          </Text>
        </View>
        {notes.map((note) => (
          <Text key={note} variant="small" color="secondary">
            {note}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

// The indicator wraps its step in a touchable that does nothing here.
const outOfTabOrder: object = { inert: true };

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.md },
  rail: { width: markerSize, pointerEvents: 'none' },
  connector: { flex: 1, alignSelf: 'center', width: 2, marginVertical: space.xs, borderRadius: 1 },
  body: { flex: 1, gap: space.xs, paddingTop: space.xs },
  spaced: { paddingBottom: space.lg },
});
