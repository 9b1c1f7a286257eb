import type { FieldChange, FormView, PlannedStep, TimelineEntry } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Section, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { joinFacts } from '@/lib/form-text';
import { stepApprovers, stepNotes } from '@/lib/step-text';
import { changeParts, entryHeadline, entryNotes, stepCaption } from '@/lib/timeline-text';

import { LongText } from './long-text';
import { TimelineStop } from './timeline-stop';

const entryLooks: Record<TimelineEntry['action'], { mark: IconName; tone: Tone }> = {
  submit: { mark: 'send', tone: 'brand' },
  resubmit: { mark: 'send', tone: 'brand' },
  approve: { mark: 'check', tone: 'success' },
  reject: { mark: 'close', tone: 'danger' },
  return: { mark: 'undo', tone: 'warning' },
  withdraw: { mark: 'block', tone: 'neutral' },
  skip: { mark: 'redo', tone: 'neutral' },
  reroute: { mark: 'alt-route', tone: 'neutral' },
  reassign: { mark: 'swap-horiz', tone: 'neutral' },
  recount: { mark: 'calculate', tone: 'neutral' },
  correct: { mark: 'edit', tone: 'warning' },
  attach: { mark: 'attach-file', tone: 'neutral' },
  detach: { mark: 'delete-outline', tone: 'neutral' },
};

/** Past, current and expected steps, grouped by round. */
export function Timeline({ view }: { view: FormView }): ReactElement {
  const { t } = useTranslation();
  const rounds = [...new Set(view.timeline.map(({ round }) => round))];
  return (
    <Section title={t('timeline.title')}>
      <Column gap="lg" testID="timeline">
        {rounds.map((round) => {
          const entries = view.timeline.filter((entry) => entry.round === round);
          const steps = round === view.round ? view.upcomingSteps : [];
          const name = t('timeline.round', { round });
          return (
            <Column key={round}>
              {rounds.length > 1 && <RoundHeading name={name} />}
              <View role="list" aria-label={name}>
                {entries.map((entry) => (
                  <PastStop key={entry.id} entry={entry} last={steps.length === 0 && entry === entries.at(-1)} />
                ))}
                {steps.map((step, index) => (
                  <ComingStop key={step.order} step={step} current={index === 0} last={step === steps.at(-1)} />
                ))}
              </View>
            </Column>
          );
        })}
      </Column>
    </Section>
  );
}

function RoundHeading({ name }: { name: string }): ReactElement {
  const colors = useColors();
  return (
    <Row>
      <Text variant="small" weight="semibold" color="muted" role="heading" aria-level={3}>
        {name}
      </Text>
      <View style={[styles.rule, { backgroundColor: colors.rule }]} />
    </Row>
  );
}

function PastStop({ entry, last }: { entry: TimelineEntry; last: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { step, changes = [] } = entry.detail;
  return (
    <TimelineStop
      {...entryLooks[entry.action]}
      when="past"
      title={entryHeadline(t, entry)}
      caption={joinFacts(format.dateTime(entry.at), step && entry.action !== 'withdraw' && stepCaption(t, step))}
      notes={entryNotes(t, entry)}
      last={last}
    >
      {changes.map((change) => (
        <ChangeLine key={change.field} change={change} />
      ))}
      {entry.comment ? <LongText text={entry.comment} /> : null}
    </TimelineStop>
  );
}

function ChangeLine({ change }: { change: FieldChange }): ReactElement {
  const { t } = useTranslation();
  const { label, from, to } = changeParts(t, useFormat(), change);
  return (
    <Text variant="small" color="secondary">
      {`${label} ${from} → `}
      <Text variant="small" weight="semibold">
        {to}
      </Text>
    </Text>
  );
}

function ComingStop({ step, current, last }: { step: PlannedStep; current: boolean; last: boolean }): ReactElement {
  const { t } = useTranslation();
  const myId = useMe().id;
  const others = step.approvers.filter(({ id }) => id !== myId);
  const mine = current && others.length < step.approvers.length;
  const stuck = !step.skipped && step.approvers.length === 0;

  function title(): string {
    if (step.skipped) return t('timeline.willSkip');
    if (mine) return t('timeline.waitingForYou');
    const names = stepApprovers(t, step);
    return current && !stuck ? t('timeline.waitingFor', { names }) : names;
  }

  const shared =
    mine && others.length > 0 && t('timeline.or', { names: stepApprovers(t, { ...step, approvers: others }) });
  return (
    <TimelineStop
      when={current ? 'current' : 'expected'}
      tone={stuck ? 'danger' : current ? 'info' : 'neutral'}
      mark={step.skipped ? 'redo' : step.order}
      title={title()}
      caption={joinFacts(stepCaption(t, step), !current && !step.skipped && t('timeline.expected'))}
      notes={[shared || '', stepNotes(t, step)].filter(Boolean)}
      last={last}
    />
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, height: 1 },
});
