import {
  chainEndpoints,
  leaveTypes,
  sampleLeaveSchema,
  tidyStep,
  type Chain,
  type LeaveType,
  type PersonRef,
  type TriedStep,
} from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColleagueField } from '@/components/admin/colleague-field';
import { DaysField } from '@/components/admin/days-field';
import {
  Card,
  Column,
  FailureNotice,
  IconTile,
  InlineNotice,
  LoadingState,
  Row,
  Section,
  SelectField,
  Text,
} from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { space, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useResource } from '@/hooks/use-resource';
import { canBeTried, type DraftStep } from '@/lib/chain-draft';
import { approverText } from '@/lib/chain-text';
import { stepApprovers, stepName, stepNotes } from '@/lib/step-text';

/** Follows the steps as they are edited. */
export function TrialSection({ chain, steps }: { chain: Chain; steps: DraftStep[] }): ReactElement {
  const { t } = useTranslation();
  const [requester, setRequester] = useState<PersonRef | null>(null);
  const [subject, setSubject] = useState<PersonRef | null>(null);
  const [leaveType, setLeaveType] = useState<LeaveType>('annual');
  const [workingDays, setWorkingDays] = useState<number | undefined>(5);

  const leave = sampleLeaveSchema.safeParse({ leaveType, workingDays }).data;
  const request = chain.kind === 'leave' ? leave && { leave } : { subjectUserId: subject?.id };
  const complete = canBeTried(steps);
  const body = requester &&
    request &&
    complete && { ...request, requesterId: requester.id, steps: steps.map(tidyStep) };
  const trial = useResource(chainEndpoints.tryAs, body ? { params: { id: chain.formTypeId }, body } : null);

  return (
    <Section title={t('chains.trial.title')}>
      <Card contentStyle={styles.card}>
        <ColleagueField
          label={t('chains.trial.requester')}
          hint={requester ? undefined : t('chains.trial.hint')}
          value={requester?.displayName}
          onPick={setRequester}
        />
        {requester && chain.kind === 'leave' && (
          <>
            <SelectField<LeaveType>
              label={t('words.field.leaveType')}
              options={leaveTypes.map((value) => ({ value, label: t(`words.leaveType.${value}`) }))}
              value={leaveType}
              onChange={setLeaveType}
            />
            <DaysField
              label={t('words.field.workingDays')}
              value={workingDays}
              error={leave ? null : t('chains.fault.badDays')}
              onChange={setWorkingDays}
            />
          </>
        )}
        {requester && chain.kind === 'disciplinary' && (
          <ColleagueField
            label={t('words.field.subject')}
            hint={t('chains.trial.subjectHint')}
            value={subject?.displayName}
            excludeIds={[requester.id]}
            onPick={setSubject}
          />
        )}
        {requester && !complete && <InlineNotice tone="neutral" message={t('chains.trial.incomplete')} />}
        <FailureNotice error={trial.error} onRetry={trial.refresh} />
        {trial.loading && <LoadingState small />}
        {trial.data && (
          <Column role="list" aria-label={t('chains.trial.result')}>
            {trial.data.steps.map((tried) => (
              <TriedRow key={tried.position ?? 'added'} tried={tried} step={steps[(tried.position ?? 0) - 1]} />
            ))}
          </Column>
        )}
      </Card>
    </Section>
  );
}

function lookOf({ planned }: TriedStep): { name: IconName; tone: Tone } {
  if (!planned) return { name: 'remove', tone: 'neutral' };
  if (planned.skipped) return { name: 'redo', tone: 'neutral' };
  if (planned.approvers.length === 0) return { name: 'person-off', tone: 'danger' };
  return planned.notes.length > 0 ? { name: 'alt-route', tone: 'warning' } : { name: 'how-to-reg', tone: 'success' };
}

function TriedRow({ tried, step }: { tried: TriedStep; step: DraftStep | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { position, planned, unmet } = tried;
  const look = lookOf(tried);
  const limits = { days: format.days(step?.when?.minDays ?? 0), unit: step?.unitName };
  const reasons = planned
    ? stepNotes(t, planned)
    : unmet.map((name) => t(`chains.trial.unmet.${name}`, limits)).join(' ');
  const place = position && t('chains.step.number', { position });
  const named = planned ? stepName(t, planned) : step && approverText(t, step);
  return (
    <Row role="listitem" gap="md" style={styles.top}>
      <IconTile round size={36} {...look} />
      <View style={styles.texts}>
        <Text weight="semibold" color={look.tone === 'neutral' ? 'muted' : 'text'}>
          {planned ? stepApprovers(t, planned) : t('chains.trial.leftOut')}
        </Text>
        <Text variant="small" color="muted">
          {[place, named, reasons].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  top: { alignItems: 'flex-start' },
  texts: { flex: 1 },
});
