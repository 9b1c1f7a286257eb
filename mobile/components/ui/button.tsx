import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, sizes, space, type ColorName, type Palette, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'filled' | 'soft' | 'outline' | 'plain';

interface ButtonProps {
  label: string;
  onPress(): void;
  /** `filled` is always orange; the others take their `tone`. */
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares a row with one neighbour. In a row that wraps, they stack when their labels do not fit. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function surfaceOf(variant: ButtonVariant, tone: Tone, colors: Palette): ViewStyle {
  if (variant === 'filled') return { backgroundColor: colors.filled };
  if (variant === 'soft') return { backgroundColor: colors.soft[tone] };
  return variant === 'outline' ? { borderWidth: 1, borderColor: colors[tone] } : {};
}

/** Unlike Paper's own button, its label wraps, so large text and Turkish are never cut off. */
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'filled', tone = 'brand', icon, loading, disabled, compact, grow, style } = props;
  const colors = useColors();
  const ink: ColorName = variant === 'filled' ? 'onFilled' : tone;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={loading}
      onFilled={variant === 'filled'}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, surfaceOf(variant, tone, colors), grow && styles.grow, disabled && styles.disabled, style]}
    >
      <View style={[styles.content, compact && styles.compact]}>
        {loading ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} color={ink} />}
        <Text variant={compact ? 'small' : 'body'} weight="semibold" color={ink} centered style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
  size?: number;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color = 'secondary', filled, disabled, size = 24 } = props;
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onFilled={filled}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, filled && { backgroundColor: colors.filled }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={filled ? 'onFilled' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.sm, justifyContent: 'center' },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: '40%', alignSelf: 'stretch' },
  disabled: { opacity: 0.45 },
  content: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  compact: { minHeight: sizes.touch, gap: space.xs },
  label: { flexShrink: 1, minWidth: 0 },
  iconButton: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
