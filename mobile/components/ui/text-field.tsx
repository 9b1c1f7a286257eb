import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radii, sizes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { IconButton } from './button';
import { FieldFrame, useFieldBox, type FieldProps } from './field-frame';
import { Icon } from './icon';
import { useFieldFocus } from './scroll-area';

export function TextField(props: FieldProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> }): ReactElement {
  const { label, error, hint, disabled, style, ref, ...input } = props;
  const colors = useColors();
  const box = useFieldBox(props);
  const reportFocus = useFieldFocus();
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current as TextInput);
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        readOnly={disabled}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        {...input}
        ref={field}
        onFocus={(event) => {
          reportFocus(field);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          reportFocus(null);
          input.onBlur?.(event);
        }}
        style={[box, styles.input, input.multiline && styles.multiline, { color: colors.text }]}
      />
    </FieldFrame>
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the placeholder. */
  label?: string;
}

/** Pass the text through `useDebounced` before it goes into a query. */
export function SearchField({ value, onChangeText, label }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const name = label ?? t('common.searchByName');
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={name}
        placeholder={name}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        maxLength={100}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.searchInput, { color: colors.text, backgroundColor: colors.soft.neutral }]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" size={20} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        </View>
      )}
    </View>
  );
}

// Below 16 points, Safari zooms in on a focused input.
const styles = StyleSheet.create({
  input: { fontSize: 16, paddingHorizontal: space.md, paddingVertical: space.sm },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchInput: { minHeight: sizes.touch, fontSize: 16, paddingHorizontal: sizes.touch, borderRadius: radii.md },
  searchIcon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
