import { useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { column, radii, sizes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';

import { IconButton } from './button';
import { PinnedFoot } from './pinned-foot';
import { ScrollArea } from './scroll-area';
import { Text } from './text';

const entryOffset = 80;
const closingDrag = 80;

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Whether another sheet has opened over this one. A browser would still read the lower one out, as no dialog at all. */
function useCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOpenSheets(({ ids }) => ids.slice(0, -1).includes(id));
}

interface SheetProps {
  visible: boolean;
  title: string;
  /** Scrolls with the content, to leave room above the keyboard. */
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
  const covered = useCovered() && Platform.OS === 'web';
  const [overflows, setOverflows] = useState(false);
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

  const lead = subtitle ? <Text color="secondary">{subtitle}</Text> : null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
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
            { paddingBottom: space.xs + (keyboardOpen ? 0 : insets.bottom) },
          ]}
        >
          <View {...drag.panHandlers} style={styles.grip}>
            <View style={[styles.handle, { backgroundColor: colors.muted }]} />
            <View style={styles.header}>
              <Text
                variant="title"
                role="heading"
                aria-level={2}
                numberOfLines={4}
                maxFontSizeMultiplier={1.5}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
          {tall ? (
            <View style={styles.tall}>
              {lead && <View style={styles.content}>{lead}</View>}
              {children}
            </View>
          ) : (
            <ScrollArea
              tabIndex={overflows && Platform.OS === 'web' ? 0 : undefined}
              onOverflow={setOverflows}
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              {lead}
              {children}
            </ScrollArea>
          )}
          {footer ? <PinnedFoot ruled={overflows}>{footer}</PinnedFoot> : null}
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
  title: { flex: 1, minWidth: 0, paddingVertical: space.sm },
  // Gives up its height before the footer does.
  scroller: { flexShrink: 10_000, minHeight: sizes.control },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
