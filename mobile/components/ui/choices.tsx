import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';
import { haptics } from '@/lib/haptics';

import { Text } from './text';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface PillProps extends Omit<Choice<unknown>, 'value'> {
  selected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

function useCaption(): (choice: Omit<Choice<unknown>, 'value'>) => string {
  const format = useFormat();
  return ({ label, count }) => (count === undefined ? label : `${label} ${format.number(count)}`);
}

/** One pill. Use it alone, as a checkbox, where several can be on. */
export function Pill({ selected, onPress, role = 'checkbox', ...choice }: PillProps): ReactElement {
  const colors = useColors();
  const caption = useCaption();
  const look = selected
    ? { borderColor: colors.accent, backgroundColor: colors.soft.brand }
    : { borderColor: colors.rule, backgroundColor: colors.surface };
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      style={styles.pillTarget}
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      <View style={[styles.pill, look]}>
        <Text variant="small" weight={selected ? 'semibold' : 'medium'} color={selected ? 'brand' : 'secondary'}>
          {caption(choice)}
        </Text>
      </View>
    </Touchable>
  );
}

/** One of several. The row scrolls sideways, or wraps with `wrap`. */
export function FilterPills<Value>(props: ChoicesProps<Value> & { wrap?: boolean }): ReactElement {
  const { label, options, value, onChange, wrap } = props;
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.pills, wrap && styles.wrap]}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {pills}
    </ScrollView>
  );
}

/** The row scrolls sideways when large text leaves no room for all. */
export function TextTabs<Value>({ label, options, value, onChange }: ChoicesProps<Value>): ReactElement {
  const colors = useColors();
  const caption = useCaption();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabsRoom}
    >
      <View role="tablist" aria-label={label} style={[styles.tabs, { borderColor: colors.rule }]}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, { borderColor: selected ? colors.accent : 'transparent' }]}
            >
              <Text weight={selected ? 'semibold' : 'medium'} color={selected ? 'brand' : 'muted'} centered>
                {caption(option)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  pills: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  pillTarget: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center', borderRadius: radii.pill },
  pill: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radii.pill, borderWidth: 1 },
  tabsRoom: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    marginBottom: -1,
  },
});
