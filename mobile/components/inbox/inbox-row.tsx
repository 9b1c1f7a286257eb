import type { CalendarDate, FormRow } from '@hr-approval/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { DecisionFacts, Fact } from '@/components/decisions/decision-facts';
import { FormSummary, tileSize } from '@/components/decisions/form-summary';
import { Button, Icon, StatusTag, Tag, Text, Touchable } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { formAge, formStep, joinFacts, urgencyText } from '@/lib/form-text';

export const canApproveInBulk = (row: FormRow): boolean =>
  row.kind === 'leave' && row.allowedActions.includes('approve');

const openForm = ({ id }: FormRow): void => router.push(`/form/${id}`);

interface WaitingRowProps {
  row: FormRow;
  today: CalendarDate;
  /** Null unless the person is selecting. */
  selected: boolean | null;
  onToggle(row: FormRow): void;
  onApprove(row: FormRow): void;
}

/** Reading the list again makes every row a new object, though few of them have changed. */
function drawsTheSame<Props extends { row: FormRow }>(before: Props, after: Props): boolean {
  const sameRow = before.row === after.row || JSON.stringify(before.row) === JSON.stringify(after.row);
  return sameRow && shallow({ ...before, row: null }, { ...after, row: null });
}

export const WaitingRow = memo(function WaitingRow(props: WaitingRowProps): ReactElement {
  const { row, today, selected, onToggle, onApprove } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const online = useOnline();
  const selecting = selected !== null;
  const selectable = canApproveInBulk(row);
  const urgency = urgencyText(t, row, today);
  const press = selecting ? () => selectable && onToggle(row) : () => openForm(row);
  const files = row.attachmentCount > 0 && t('detail.files', { count: row.attachmentCount });

  const checkbox = selecting && selectable && (
    <View style={styles.checkbox}>
      <Icon
        name={selected ? 'check-circle' : 'radio-button-unchecked'}
        size={28}
        color={selected ? 'accent' : 'muted'}
      />
    </View>
  );
  return (
    <View testID="inbox-row" style={[styles.row, { borderColor: colors.rule }]}>
      <Touchable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected ?? undefined}
        disabled={selecting && !selectable}
        onPress={press}
        onLongPress={selectable ? () => onToggle(row) : undefined}
        style={styles.summary}
      >
        <FormSummary
          form={row}
          opens={!selecting}
          leading={checkbox || undefined}
          status={urgency && <Tag tone="brand" icon="schedule" label={urgency} />}
        >
          <DecisionFacts form={row} />
        </FormSummary>
      </Touchable>
      <View style={styles.foot}>
        {/* Beside the button, so it cannot lie inside the row's own control. */}
        <Pressable accessible={false} tabIndex={-1} onPress={press} style={styles.meta}>
          <Text variant="caption" color="muted">
            {formAge(t, format, row)}
          </Text>
          <Text variant="caption" color="muted">
            {joinFacts(formStep(t, row), files, selecting && !selectable && t('inbox.select.oneByOne'))}
          </Text>
        </Pressable>
        {!selecting && row.allowedActions.includes('approve') && (
          <Button
            compact
            variant="soft"
            tone="success"
            icon="check"
            label={t('decision.action.approve')}
            accessibilityLabel={t('inbox.approveFor', { name: row.requesterName })}
            disabled={!online}
            onPress={() => onApprove(row)}
          />
        )}
      </View>
    </View>
  );
}, drawsTheSame);

const decisionIcons = { approve: 'check', reject: 'close', return: 'undo' } as const;

export const DecidedRow = memo(function DecidedRow({ row }: { row: FormRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { action, at = '' } = row.myDecision ?? {};
  return (
    <Touchable
      testID="inbox-row"
      onPress={() => openForm(row)}
      style={[styles.row, styles.summary, { borderColor: colors.rule }]}
    >
      <FormSummary opens form={row} status={<StatusTag status={row.status} />}>
        {(action === 'approve' || action === 'reject' || action === 'return') && (
          <Fact icon={decisionIcons[action]} text={joinFacts(t(`inbox.youDecided.${action}`), format.dateTime(at))} />
        )}
        {row.correction && <Fact icon="edit" tone="warning" text={t(`detail.correction.${row.correction}`)} />}
      </FormSummary>
    </Touchable>
  );
}, drawsTheSame);

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, paddingBottom: space.md },
  summary: { paddingTop: space.md },
  checkbox: { width: tileSize, height: tileSize, alignItems: 'center', justifyContent: 'center' },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  meta: { flex: 1, minHeight: sizes.touch, justifyContent: 'center', paddingLeft: tileSize + space.md },
});
