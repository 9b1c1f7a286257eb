import type { Problem } from '@hr-approval/core';

import { ApiFailure } from './api-failure';
import type { Formats } from './format';
import { i18n } from './i18n';

/** The sentence that tells a person what went wrong and what to do. */
export function problemText(cause: ApiFailure | Problem, formats: Formats): string {
  const t = i18n.getFixedT(formats.language);
  if (cause instanceof ApiFailure) {
    if (cause.problem) return problemText(cause.problem, formats);
    return t(cause.kind === 'timeout' ? 'problems.timeout' : 'problems.unreachable');
  }

  const { year, remaining, requested, startDate, endDate } = cause.params ?? {};
  if (cause.code === 'insufficient_balance' && typeof remaining === 'number' && typeof requested === 'number') {
    return t('problems.balanceOfYear', {
      year,
      remaining: formats.days(remaining),
      requested: formats.days(requested),
    });
  }
  if (cause.code === 'no_entitlement' && year) return t('problems.noEntitlementInYear', { year });
  if (cause.code === 'overlap' && typeof startDate === 'string' && typeof endDate === 'string') {
    return t('problems.overlapWith', { dates: formats.dateRange(startDate, endDate) });
  }
  return t(`problems.codes.${cause.code}`);
}
