import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@/components/ui';
import { kindIcons, leaveTypeIcons } from '@/constants/form-look';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { KnownForm } from '@/lib/form-news';
import { formGist, formTypeText } from '@/lib/form-text';

export const tileSize = 44;

interface FormSummaryProps {
  form: KnownForm;
  /** In place of the type's icon. */
  leading?: ReactNode;
  /** At the right of the name, or under it when there is no room. */
  status?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Who asks for what and when: the three lines by which a form is recognised in a list or a sheet. */
export function FormSummary({ form, leading, status, trailing, children }: FormSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const icon = form.kind === 'leave' ? leaveTypeIcons[form.data.leaveType] : kindIcons.disciplinary;
  return (
    <View style={styles.summary}>
      {leading ?? <IconTile name={icon} size={tileSize} tone={form.kind === 'leave' ? 'brand' : 'neutral'} />}
      <View style={styles.lines}>
        <View style={styles.nameLine}>
          <Text variant="heading" style={styles.name}>
            {form.requesterName}
          </Text>
          {status}
        </View>
        <Text variant="small" color="secondary">
          {formTypeText(t, form)}
        </Text>
        <Text weight="medium">{formGist(t, format, form)}</Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: space.md },
  lines: { flex: 1, gap: 2 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
