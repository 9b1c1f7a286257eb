import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, Text } from '@/components/ui';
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
  /** At the right of the name, or above it when there is no room. */
  status?: ReactNode;
  /** Draws a chevron, for a row that opens the form. */
  opens?: boolean;
  children?: ReactNode;
}

/** Who asks for what and when: the lines by which a form is recognised in a list or a sheet. */
export function FormSummary({ form, leading, status, opens, children }: FormSummaryProps): ReactElement {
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
        <View style={styles.gistLine}>
          <View style={styles.gist}>
            <Text color="secondary">{formTypeText(t, form)}</Text>
            <Text weight="semibold" style={styles.shrinks}>
              {formGist(t, format, form)}
            </Text>
          </View>
          {opens && <Icon name="chevron-right" />}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: space.md },
  lines: { flex: 1, gap: space.xs },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  gistLine: { flexDirection: 'row', alignItems: 'center' },
  gist: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  shrinks: { flexShrink: 1, minWidth: 0 },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
