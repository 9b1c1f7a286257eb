import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, sizes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useSpoken } from '@/hooks/use-spoken';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useSpoken(error && `${label}: ${error}`);
  return (
    <View style={[styles.frame, style]}>
      <Text variant="small" weight="medium" color="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBox {
  minHeight: number;
  borderWidth: number;
  borderRadius: number;
  borderColor: string;
  backgroundColor: string;
}

/** The outline that every input shares. */
export function useFieldBox({ error, disabled }: Pick<FieldProps, 'error' | 'disabled'>): FieldBox {
  const colors = useColors();
  return {
    minHeight: sizes.control,
    borderWidth: 1,
    borderRadius: radii.sm,
    borderColor: error ? colors.danger : colors.muted,
    backgroundColor: disabled ? colors.sunken : colors.surface,
  };
}

interface PressFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like an input and opens a picker. */
export function PressField(props: PressFieldProps): ReactElement {
  const { value, placeholder = '', icon = 'expand-more', onPress, ...field } = props;
  const box = useFieldBox(field);
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        disabled={field.disabled}
        onPress={() => onPress()}
        style={box}
      >
        <View style={styles.pressed}>
          <Text color={value ? 'text' : 'muted'} style={styles.value}>
            {value ?? placeholder}
          </Text>
          {!field.disabled && <Icon name={icon} />}
        </View>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  pressed: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  value: { flex: 1, paddingVertical: space.sm },
});
