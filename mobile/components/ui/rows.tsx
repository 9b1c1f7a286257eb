import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, sizes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

function RowText({ label, hint, danger }: { label: string; hint?: string | null; danger?: boolean }): ReactElement {
  return (
    <View style={styles.text}>
      <Text weight="medium" color={danger ? 'danger' : 'text'}>
        {label}
      </Text>
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface RuledRowProps {
  label: string;
  hint?: string | null;
  value?: string;
  icon?: IconName;
  /** In place of the icon and of the chevron. Neither may be a control if the row has `onPress`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

/** A row with a rule under it, alone or in a `flush` card. */
export function RuledRow(props: RuledRowProps): ReactElement {
  const { label, hint, value, icon, leading, trailing, danger, disabled, onPress } = props;
  const colors = useColors();
  const content = (
    <View style={[styles.row, styles.ruled, { borderColor: colors.rule }, disabled && styles.disabled]}>
      {leading ?? (icon && <Icon name={icon} size={22} color={danger ? 'danger' : 'accent'} />)}
      <RowText label={label} hint={hint} danger={danger} />
      {value !== undefined && (
        <Text color="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && !danger && <Icon name="chevron-right" />)}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  control?: 'switch' | 'checkbox';
  disabled?: boolean;
}

/** The whole row is the control, so the switch inside it is only drawn. */
export function ToggleRow({
  label,
  hint,
  value,
  onChange,
  control = 'switch',
  disabled,
}: ToggleRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={control}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
    >
      <View style={[styles.row, disabled && styles.disabled]}>
        {control === 'checkbox' && (
          <Icon name={value ? 'check-box' : 'check-box-outline-blank'} size={24} color={value ? 'accent' : 'muted'} />
        )}
        <RowText label={label} hint={hint} />
        {control === 'switch' && (
          <View
            style={[
              styles.track,
              value
                ? [styles.trackOn, { backgroundColor: colors.filled, borderColor: colors.filled }]
                : { borderColor: colors.muted },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: value ? colors.onFilled : colors.muted }]} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function LabelledValue({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.labelled}>
      <Text variant="caption" weight="medium" color="muted">
        {label}
      </Text>
      {typeof children === 'string' || typeof children === 'number' ? <Text selectable>{children}</Text> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  ruled: { minHeight: 52, borderBottomWidth: 1 },
  disabled: { opacity: 0.45 },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, maxWidth: '60%', textAlign: 'right' },
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radii.pill },
  labelled: { gap: 2 },
});
