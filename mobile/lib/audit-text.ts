import { calendarDateSchema, formKinds, namedStepSchema, roles, type AuditRecord } from '@hr-approval/core';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { audit } from '@/locales/en';

import type { Formats } from './format';
import { weekdayName } from './weekday-names';

export interface AuditLine {
  label: string;
  /** Null for a fact that did not change, or that the entry only adds or takes away. */
  before: string | null;
  value: string;
}

const chainFactsSchema = z.object({ kind: z.enum(formKinds), steps: z.array(namedStepSchema) });

export function chainFacts(facts: AuditRecord['after']): z.infer<typeof chainFactsSchema> | undefined {
  return chainFactsSchema.safeParse(facts).data;
}

function targetText(t: TFunction, format: Formats, { action, targetName, after }: AuditRecord): string | null {
  if (action === 'payroll.exported') return format.date(`${targetName}-01`, 'LLLL yyyy');
  const kind = chainFacts(after)?.kind;
  return kind ? t(`words.formName.${kind}`) : targetName;
}

export function auditSentence(t: TFunction, format: Formats, entry: AuditRecord): string {
  const { action, actorId, actorName, targetId, after } = entry;
  const names = { actor: actorName ?? t('audit.system'), target: targetText(t, format, entry) };
  const replace = { ...after, ...names };
  if (actorId === targetId && action in t('audit.ownActions', { returnObjects: true }))
    return t(`audit.ownActions.${action as keyof typeof audit.ownActions}`, { replace });
  if (action in t('audit.actions', { returnObjects: true }))
    return t(`audit.actions.${action as keyof typeof audit.actions}`, { replace });
  // An app may be older than its server.
  return [names.actor, action, names.target].filter(Boolean).join(' · ');
}

function valueText(t: TFunction, format: Formats, field: string, value: unknown): string {
  if (Array.isArray(value) && value.length > 0)
    return format.list(value.map((item) => valueText(t, format, field, item)));
  if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no');
  if (typeof value === 'number') {
    if (field === 'countedWeekdays') return weekdayName(format, value);
    return field === 'year' ? String(value) : format.number(value);
  }
  if (typeof value !== 'string') return t('common.none');
  const role = field === 'roles' && roles.find((name) => name === value);
  if (role) return t(`words.role.${role}`);
  return /date$/i.test(field) && calendarDateSchema.safeParse(value).success ? format.date(value) : value;
}

/** The fields that changed or, when the entry has only one side, all of that side's. */
export function auditLines(t: TFunction, format: Formats, { before, after }: AuditRecord): AuditLine[] {
  const labels: Record<string, string> = t('audit.fields', { returnObjects: true });
  const facts = { ...before, ...after };
  return Object.entries(labels).flatMap(([field, label]): AuditLine[] => {
    if (!(field in facts)) return [];
    const value = valueText(t, format, field, facts[field]);
    if (!before || !after || !(field in before && field in after))
      return facts[field] === null ? [] : [{ label, before: null, value }];
    const old = valueText(t, format, field, before[field]);
    return old === value ? [] : [{ label, before: old, value }];
  });
}
