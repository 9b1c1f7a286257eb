import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { create } from 'zustand';

import { radii, sizes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { Text } from './text';
import { toastDurationMs, type ToastMessage } from './toast-message';
import { Touchable } from './touchable';

const toneIcons = { success: 'check-circle', danger: 'error', warning: 'warning', info: 'notifications' } as const;

const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));
export const hideToast = (): void => useToastStore.setState({ toast: null });

export function showToast(toast: ToastMessage): void {
  useToastStore.setState({ toast });
}

export function ToastHost({ children }: { children: ReactElement }): ReactElement {
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    const timer = setTimeout(hideToast, toastDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <>
      {children}
      <View aria-live="polite" style={styles.host}>
        {toast && <ToastCard {...toast} />}
      </View>
    </>
  );
}

function ToastCard({ tone, title, detail, onPress }: ToastMessage): ReactElement {
  const colors = useColors();
  const content = (
    <View style={styles.content}>
      <Icon name={toneIcons[tone]} size={22} color={tone} />
      <View style={styles.texts}>
        <Text variant="small" weight="semibold">
          {title}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </View>
    </View>
  );
  const open = (): void => {
    hideToast();
    onPress?.();
  };
  return (
    <Surface elevation={3} testID="toast" style={[styles.card, { backgroundColor: colors.raised }]}>
      {onPress ? (
        <Touchable onPress={open} style={styles.tappable}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  // Clear of the header's buttons at either side, and letting taps through.
  host: { position: 'absolute', top: space.sm, left: 52, right: 52, alignItems: 'center', pointerEvents: 'none' },
  card: { maxWidth: '100%', borderRadius: radii.md },
  tappable: { borderRadius: radii.md, pointerEvents: 'auto' },
  content: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  texts: { flexShrink: 1 },
});
