import type { FieldChange, FormView, PlannedStep, TimelineEntry } from '@hr-approval/core';
import type { TFunction } from 'i18next';

import { joinFacts } from './form-text';
import type { Formats } from './format';
import { stepApprovers, stepName, stepNotes } from './step-text';

/** "Ayşe Kaya approved". */
export function entryHeadline(t: TFunction, { action, actorName: name, detail }: TimelineEntry): string {
  if (action === 'correct') return t(`timeline.corrected.${detail.correction ?? 'recount'}`, { name });
  if (!name && (action === 'return' || action === 'reroute')) return t(`timeline.system.${action}`);
  return t(`timeline.did.${action}`, { name, file: detail.fileName });
}

/** "Step 2 · HR". */
export function stepCaption(t: TFunction, step: PlannedStep): string {
  return joinFacts(t('timeline.step', { step: step.order }), stepName(t, step));
}

function causeOf(t: TFunction, { action, actorName, detail }: TimelineEntry): string {
  if (action === 'recount') return t('timeline.why.recount');
  if (action === 'reroute') return t(actorName ? 'timeline.why.newManager' : 'timeline.why.reroute');
  if (action === 'return' && !actorName) return t('timeline.why.return');
  return action === 'resubmit' && !detail.changes?.length ? t('timeline.why.unchanged') : '';
}

/** The sentences that explain an entry: for whom, from whom to whom, and why. */
export function entryNotes(t: TFunction, entry: TimelineEntry): string[] {
  const { step, previous, onBehalfOf } = entry.detail;
  const names = (approvers: PlannedStep['approvers']): string =>
    approvers.length > 0 ? stepApprovers(t, { approvers, skipped: false }) : t('timeline.nobody');
  return [
    onBehalfOf ? t('detail.onBehalfOf', { name: onBehalfOf.displayName }) : '',
    previous && step ? `${names(previous)} → ${names(step.approvers)}` : '',
    causeOf(t, entry),
    step ? stepNotes(t, step) : '',
  ].filter(Boolean);
}

type Words = (key: string, options: { defaultValue: string }) => string;

/** "End date 16 → 14 Aug", in its three parts. */
export function changeParts(
  t: TFunction,
  format: Formats,
  { field, from, to }: FieldChange,
): { label: string; from: string; to: string } {
  // Fields and values come from stored history, so they are not known to the types.
  const word = (key: string, fallback: string): string => (t as Words)(`words.${key}`, { defaultValue: fallback });
  const isDate = field.endsWith('Date');
  const show = (value: FieldChange['from']): string => {
    if (value === null || value === '') return t('timeline.blank');
    if (typeof value === 'boolean') return t(value ? 'timeline.yes' : 'timeline.no');
    if (typeof value === 'number') return format.number(value);
    if (isDate) return format.shortDate(value);
    return field === 'leaveType' || field === 'category' ? word(`${field}.${value}`, value) : `“${value}”`;
  };
  const sameMonth = isDate && typeof from === 'string' && typeof to === 'string' && from.slice(0, 7) === to.slice(0, 7);
  return { label: word(`field.${field}`, field), from: sameMonth ? format.date(from, 'd') : show(from), to: show(to) };
}

/** An entry's changes, short enough for a notice: of a changed text it says only that it changed. */
export function changeLines(t: TFunction, format: Formats, { detail }: TimelineEntry): string[] {
  return (detail.changes ?? []).map((change) => {
    const { label, from, to } = changeParts(t, format, change);
    const isText = change.field === 'reason' || change.field === 'description';
    return isText ? t('timeline.textChanged', { label }) : `${label} ${from} → ${to}`;
  });
}

/** Where a form went after a decision; empty when it waits on nobody. */
export function doneText(t: TFunction, { currentApprovers: approvers, allowedActions }: FormView): string {
  if (allowedActions.includes('approve')) return t('decision.yoursAgain');
  return approvers.length > 0 ? t('decision.nowWith', { names: stepApprovers(t, { approvers, skipped: false }) }) : '';
}
