import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Column, Row, StatusTag, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import type { KnownForm } from '@/lib/form-news';
import { formAge, formStep, urgencyText } from '@/lib/form-text';

export function FormHeading({ form }: { form: KnownForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const urgency = urgencyText(t, form, useToday());
  const step = formStep(t, form);
  return (
    <Column>
      <Row gap="md">
        {form.requesterName !== null && <Avatar name={form.requesterName} size={48} />}
        <View style={styles.names}>
          {form.requesterName !== null && form.kind === 'disciplinary' && (
            <Text variant="caption" weight="medium" color="muted">
              {t('detail.raisedBy')}
            </Text>
          )}
          {form.requesterName !== null && <Text variant="title">{form.requesterName}</Text>}
          <Text variant="small" color="muted">
            {formAge(t, format, form)}
          </Text>
        </View>
      </Row>
      <Row wrap testID="form-status">
        <StatusTag status={form.status} />
        {form.correction && <Tag tone="warning" icon="edit" label={t(`detail.correction.${form.correction}`)} />}
        {step && <Tag label={step} />}
        {urgency && <Tag tone="brand" icon="schedule" label={urgency} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
});
