import type { NamedStep, StepChange } from '@hr-approval/core';
import type { TFunction } from 'i18next';

/** "Manager", "Anyone in HR", "Ayşe Kaya". */
export function approverText(t: TFunction, { resolver, roleName, userName }: NamedStep): string {
  if (resolver === 'user') return userName ?? t('chains.sentence.unchosen');
  return t(`chains.sentence.${resolver === 'role' ? (roleName ?? 'hr') : resolver}`);
}

function leaveText(t: TFunction, { when }: NamedStep): string | null {
  const names = (when?.leaveTypes ?? []).map((type) => t(`chains.sentence.leaveType.${type}`));
  const types =
    names.length > 1 ? t('words.route.or', { names: names.slice(0, -1).join(', '), last: names.at(-1) }) : names[0];
  const days = when?.minDays ? t('common.days', { count: when.minDays }) : undefined;
  if (types)
    return days ? t('chains.sentence.ofTypesAndLength', { types, days }) : t('chains.sentence.ofTypes', { types });
  return days ? t('chains.sentence.ofLength', { days }) : null;
}

/** The requests that a step is for: "annual leave of 5 days or more from Plant". Null when it is for all. */
export function requestText(t: TFunction, step: NamedStep): string | null {
  const leave = leaveText(t, step);
  if (!step.when?.unitId) return leave;
  return t('chains.sentence.fromUnit', { request: leave ?? t('chains.sentence.anyRequest'), unit: step.unitName });
}

export function stepText(t: TFunction, step: NamedStep): string {
  const approver = approverText(t, step);
  const request = requestText(t, step);
  return request ? t('chains.sentence.conditional', { approver, request }) : approver;
}

export function chainSentence(t: TFunction, steps: NamedStep[]): string {
  return steps.map((step) => stepText(t, step)).join(' → ') || t('chains.sentence.empty');
}

export function changeText(t: TFunction, change: StepChange<NamedStep>): string {
  const values = { position: change.position, step: stepText(t, change.step) };
  if (change.change !== 'changed') return t(`chains.change.${change.change}`, values);
  return t('chains.change.changed', { ...values, previous: stepText(t, change.previous) });
}
