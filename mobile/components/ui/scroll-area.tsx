import { createContext, use, useRef, useState, type ReactElement, type RefObject } from 'react';
import { Platform, ScrollView, type ScrollViewProps, type TextInput } from 'react-native';

/** Leaves a line of the field's hint or error in view. */
const roomUnderField = 32;

/** The ref and not its input, since a field can take the focus before its ref is set. */
type FieldRef = RefObject<TextInput | null>;

const FocusedField = createContext<(field: FieldRef | null) => void>(() => {});

/** Tells the nearest `ScrollArea` which field is being typed in. */
export function useFieldFocus(): (field: FieldRef | null) => void {
  return use(FocusedField);
}

interface ScrollAreaProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
  onOverflow?(overflows: boolean): void;
}

/** Scrolls its content, and keeps the field being typed in above a keyboard that opens. */
export function ScrollArea({ scrollRef, onOverflow, children, ...rest }: ScrollAreaProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownRef;
  const measured = useRef({ offset: 0, height: 0, contentHeight: 0 });
  const [field, setField] = useState<FieldRef | null>(null);

  function resized(change: { height: number } | { contentHeight: number }): void {
    const { height, contentHeight } = Object.assign(measured.current, change);
    onOverflow?.(height > 0 && contentHeight > height + 1);
  }

  function revealField(): void {
    const frame = scroller.current?.getNativeScrollRef();
    frame?.measureInWindow((_left, top, _width, height) =>
      field?.current?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
        // Never so far that the field's first line leaves.
        const hidden = Math.min(fieldTop + fieldHeight + roomUnderField - (top + height), fieldTop - top);
        if (hidden > 0) scroller.current?.scrollTo({ y: measured.current.offset + hidden, animated: false });
      }),
    );
  }

  return (
    <ScrollView
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      {...rest}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (measured.current.offset = nativeEvent.contentOffset.y)}
      onContentSizeChange={(_, contentHeight) => resized({ contentHeight })}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height < measured.current.height) revealField();
        resized({ height: layout.height });
      }}
    >
      <FocusedField value={setField}>{children}</FocusedField>
    </ScrollView>
  );
}
