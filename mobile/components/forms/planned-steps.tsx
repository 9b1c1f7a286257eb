import type { PlannedStep } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Text } from '@/components/ui';
import { radii, space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { stepApprovers, stepName, stepNotes } from '@/lib/step-text';

function toneOf(step: PlannedStep): Tone {
  if (step.skipped) return 'neutral';
  return step.approvers.length ? 'brand' : 'danger';
}

/** Who will approve, in order, with each skip and detour explained. */
export function PlannedSteps({ steps }: { steps: PlannedStep[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const taken = steps.filter((step) => !step.skipped);
  return (
    <Column role="list">
      {steps.map((step) => (
        <View key={step.order} role="listitem" style={styles.step}>
          <View style={[styles.marker, { backgroundColor: colors.soft[toneOf(step)] }]}>
            {step.skipped ? (
              <Icon name="redo" size={16} color="neutral" />
            ) : (
              <Text variant="caption" weight="bold" color={toneOf(step)} allowFontScaling={false}>
                {taken.indexOf(step) + 1}
              </Text>
            )}
          </View>
          <View style={styles.texts}>
            <Text weight="medium" color={toneOf(step) === 'brand' ? 'text' : toneOf(step)}>
              {stepApprovers(t, step)}
            </Text>
            <Text variant="small" color="muted">
              {[stepName(t, step), stepNotes(t, step)].filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  marker: { width: 28, height: 28, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});
