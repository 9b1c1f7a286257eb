import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, radii, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';

import { IconButton } from './button';
import { Text } from './text';

const entryOffset = 80;
const closingDrag = 80;

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  children?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and does not scroll, for content that is a list itself. */
  tall?: boolean;
}

/** Its content is mounted only while it is visible, so keep typed text in the parent. */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, subtitle, onClose, children, footer, tall }: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const [offset] = useState(() => new Animated.Value(entryOffset));

  useEffect(() => settle(offset), [offset]);

  const drag = PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dy }) => dy > space.xs,
    onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
    onPanResponderTerminate: () => settle(offset),
    onPanResponderRelease(_, { dy }) {
      settle(offset);
      if (dy > closingDrag) onClose();
    },
  });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + space.xxl }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            tall && styles.tall,
            { backgroundColor: colors.surface, transform: [{ translateY: offset }] },
            { paddingBottom: space.lg + (keyboardOpen ? 0 : insets.bottom) },
          ]}
        >
          <View {...drag.panHandlers} style={styles.grip}>
            <View style={[styles.handle, { backgroundColor: colors.muted }]} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text variant="title" role="heading" aria-level={2}>
                  {title}
                </Text>
                {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
          {tall ? (
            <View style={styles.tall}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function settle(offset: Animated.Value): void {
  Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
}

// A browser would take the drag for scrolling or selecting.
const browserDrag: object = Platform.OS === 'web' ? { touchAction: 'none', userSelect: 'none' } : {};

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  outside: { flexGrow: 1 },
  sheet: { ...column, flexShrink: 1, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  tall: { flex: 1000 },
  grip: { ...browserDrag, paddingTop: space.sm },
  handle: { alignSelf: 'center', width: 44, height: 4, borderRadius: radii.pill, opacity: 0.6 },
  header: { flexDirection: 'row', paddingLeft: space.lg, paddingRight: space.xs },
  titles: { flex: 1, gap: space.xs, paddingVertical: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
