import type { FormRow } from '@hr-approval/core';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Row, StatusTag, Tag, Text } from '@/components/ui';
import { kindIcons, leaveTypeIcons } from '@/constants/form-look';
import { useFormat } from '@/hooks/use-format';
import { valuesOf, type Draft } from '@/lib/draft';
import { formStep, joinFacts } from '@/lib/form-text';

/** A form from the server, text that is only on this phone, or both. */
export type OwnForm = { id: string; row: FormRow; local?: Draft } | { id: string; row?: undefined; local: Draft };

function destinationOf({ id, row, local }: OwnForm): Href {
  if (local && !local.base) return { pathname: '/form/new', params: { draft: id } };
  return local || row?.status === 'draft' ? `/form/${id}/edit` : `/form/${id}`;
}

export function MyFormCard({ form }: { form: OwnForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { row, local } = form;
  const values = form.row ? (local?.values ?? valuesOf(form.row)) : form.local.values;
  const { kind, leaveType, startDate, endDate, subject, category, incidentDate } = values;
  const isLeave = kind === 'leave';

  const days = !local && row?.kind === 'leave' && row.data.workingDays;
  const facts = isLeave
    ? [
        startDate && endDate ? format.dateRange(startDate, endDate) : t('myForms.noDates'),
        days ? t('common.workingDays', { count: days }) : null,
      ]
    : [subject?.displayName, t(`words.category.${category}`), incidentDate && format.shortDate(incidentDate)];

  return (
    <Card testID="my-form" onPress={() => router.push(destinationOf(form))}>
      <Row gap="md" style={styles.top}>
        <IconTile name={isLeave ? leaveTypeIcons[leaveType] : kindIcons.disciplinary} />
        <View style={styles.texts}>
          <Row wrap style={styles.heading}>
            <Text variant="heading" style={styles.title}>
              {isLeave ? t(`words.leaveType.${leaveType}`) : t('words.formName.disciplinary')}
            </Text>
            <StatusTag status={row?.status ?? 'draft'} />
          </Row>
          <Text variant="small" color="secondary">
            {joinFacts(...facts)}
          </Text>
          {row && <Progress row={row} />}
          {local && <LocalTag draft={local} row={row} />}
          {row?.flags.includes('needs_approver') && <Tag tone="danger" label={t('detail.flag.needs_approver')} />}
          {row?.correction && <Tag tone="warning" label={t(`detail.correction.${row.correction}`)} />}
        </View>
      </Row>
    </Card>
  );
}

function Progress({ row }: { row: FormRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, stepCount, submittedAt, createdAt, attachmentCount } = row;
  const parts = [
    submittedAt
      ? t('detail.sent', { date: format.day(submittedAt) })
      : t('detail.started', { date: format.day(createdAt) }),
    status === 'pending' && stepCount > 1 && formStep(t, row),
    attachmentCount > 0 && t('detail.files', { count: attachmentCount }),
  ];
  return (
    <Text variant="caption" color="muted">
      {joinFacts(...parts)}
    </Text>
  );
}

function LocalTag({ draft, row }: { draft: Draft; row?: FormRow }): ReactElement {
  const { t } = useTranslation();
  if (row && draft.base && row.version > draft.base.version && !draft.unanswered) {
    return <Tag tone="warning" icon="call-split" label={t('myForms.twoVersions')} />;
  }
  return <Tag icon="phone-iphone" label={t('myForms.onDevice')} />;
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: 4 },
  heading: { justifyContent: 'space-between', rowGap: 4 },
  title: { flexShrink: 1, minWidth: 0 },
});
