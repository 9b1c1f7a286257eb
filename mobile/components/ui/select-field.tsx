import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { radii, sizes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Button } from './button';
import type { Choice } from './choices';
import { FieldFrame, PressField, useFieldBox, type FieldProps } from './field-frame';
import { Icon } from './icon';
import { Sheet } from './sheet';

interface SelectFieldProps<Value> extends FieldProps {
  options: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string | number>(props: SelectFieldProps<Value>): ReactElement {
  const { options, value, onChange, ...field } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const box = useFieldBox(field);
  const [open, setOpen] = useState(false);

  const picker = (
    <Picker
      // The native pickers ignore `aria-label`.
      accessibilityLabel={field.label}
      enabled={!field.disabled}
      mode="dropdown"
      selectedValue={value}
      // By position, because a browser turns every value into text.
      onValueChange={(_, index) => onChange(options[index]?.value ?? value)}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={[Platform.OS === 'web' && styles.web, { color: colors.text, backgroundColor: box.backgroundColor }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  // On iOS the picker is a wheel, too tall to sit in a form.
  if (Platform.OS === 'ios') {
    const chosen = options.find((option) => option.value === value);
    const close = (): void => setOpen(false);
    return (
      <>
        <PressField {...field} value={chosen?.label} onPress={() => setOpen(true)} />
        <Sheet
          visible={open}
          title={field.label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          {picker}
        </Sheet>
      </>
    );
  }

  return (
    <FieldFrame {...field}>
      <View style={[box, styles.box, Platform.OS === 'android' && styles.clipped]}>
        {picker}
        {Platform.OS === 'web' && (
          <View style={styles.arrow}>
            <Icon name="expand-more" />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const withoutBrowserArrow: object = { appearance: 'none' };

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  clipped: { overflow: 'hidden' },
  web: {
    ...withoutBrowserArrow,
    minHeight: sizes.control - 2,
    borderWidth: 0,
    borderRadius: radii.sm,
    paddingLeft: space.md,
    paddingRight: sizes.touch,
    fontFamily: 'System',
    fontSize: 16,
  },
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
