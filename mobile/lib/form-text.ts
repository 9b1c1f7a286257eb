import { daysBetween, type CalendarDate, type FormContent, type FormHeader } from '@hr-approval/core';
import type { TFunction } from 'i18next';

import type { Formats } from './format';

export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "Annual leave", "Disciplinary form". */
export function formTypeText(t: TFunction, form: FormContent): string {
  return form.kind === 'leave' ? t(`words.leaveType.${form.data.leaveType}`) : t('words.formName.disciplinary');
}

/** "12 – 16 Aug · 4 days", or "About Can Demir · Safety". */
export function formGist(t: TFunction, format: Formats, form: FormContent & Pick<FormHeader, 'subjectName'>): string {
  if (form.kind === 'disciplinary') {
    return joinFacts(
      form.subjectName && t('detail.about', { name: form.subjectName }),
      t(`words.category.${form.data.category}`),
    );
  }
  const { startDate, endDate, workingDays } = form.data;
  if (!startDate || !endDate) return '';
  // At the end of a line, a figure without its unit would read as part of the date.
  return joinFacts(format.dateRange(startDate, endDate), format.days(workingDays).replace(' ', '\u00a0'));
}

/** "Sent 3 Aug · 2 days pending". */
export function formAge(t: TFunction, format: Formats, form: FormHeader): string {
  if (form.daysPending === 0) return t('detail.sentToday');
  if (!form.submittedAt && !form.closedAt) return t('detail.started', { date: format.day(form.createdAt) });
  return joinFacts(
    form.submittedAt && t('detail.sent', { date: format.day(form.submittedAt) }),
    form.daysPending !== null && t('detail.pendingDays', { count: form.daysPending }),
    form.closedAt && t('detail.closed', { date: format.day(form.closedAt) }),
  );
}

export function formStep(t: TFunction, { currentStepOrder, stepCount }: FormHeader): string | null {
  return currentStepOrder === null ? null : t('detail.step', { step: currentStepOrder, count: stepCount });
}

/** Why a form is at the top of the inbox. */
export function urgencyText(t: TFunction, form: FormHeader & FormContent, today: CalendarDate): string | null {
  if (form.urgency !== 'starts_soon') return form.urgency && t(`detail.urgency.${form.urgency}`);
  const count = form.kind === 'leave' && form.data.startDate ? daysBetween(today, form.data.startDate) : 0;
  if (count < 0) return t('detail.urgency.started');
  return count > 1 ? t('detail.urgency.soon', { count }) : t(`detail.urgency.${count ? 'tomorrow' : 'today'}`);
}
