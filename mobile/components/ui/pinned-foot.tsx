import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { column, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface PinnedFootProps {
  ruled: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Buttons under the content, with any notices above them. Short of room, the notices scroll and the buttons stay. */
export function PinnedFoot({ ruled, style, children }: PinnedFootProps): ReactElement {
  const colors = useColors();
  const scroller = useRef<ScrollView>(null);
  const showButtons = (): void => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={showButtons}
      onContentSizeChange={showButtons}
      style={[styles.foot, { borderColor: ruled ? colors.rule : 'transparent' }, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  foot: { flexGrow: 0, borderTopWidth: 1 },
  content: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
