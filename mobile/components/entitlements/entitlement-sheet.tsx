import { entitlementInputSchema, maxEntitledDays, type EntitlementInput } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DaysField } from '@/components/admin/days-field';
import { FormSheet } from '@/components/admin/form-sheet';
import { TextField } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import type { Write } from '@/hooks/use-write';

interface EntitlementSheetProps {
  title: string;
  message?: string;
  days?: number;
  daysHint?: string;
  write: Pick<Write<never, unknown>, 'pending' | 'error' | 'clearError'>;
  onSave(input: EntitlementInput): void;
  onClose(): void;
}

/** Asks for a number of days and a reason. */
export function EntitlementSheet({
  title,
  message,
  days,
  daysHint,
  write,
  onSave,
  onClose,
}: EntitlementSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [annualEntitled, setAnnualEntitled] = useState(days);
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const parsed = entitlementInputSchema.safeParse({ annualEntitled, reason });
  const invalid = tried ? parsed.error?.issues.map(({ path }) => path[0]) : undefined;
  const used = write.error?.code === 'below_used' ? Number(write.error.problem?.params?.used) : null;

  function daysError(): string | null {
    if (invalid?.includes('annualEntitled')) return t('entitlements.badDays', { max: maxEntitledDays });
    return used === null ? null : t('entitlements.belowUsed', { days: format.days(used) });
  }

  return (
    <FormSheet
      title={title}
      message={message}
      edited={annualEntitled !== days || reason !== ''}
      pending={write.pending}
      error={used === null ? write.error : null}
      onConfirm={() => {
        setTried(true);
        if (parsed.data) onSave(parsed.data);
      }}
      onClose={() => {
        write.clearError();
        onClose();
      }}
    >
      <DaysField
        label={t('entitlements.days')}
        hint={daysHint}
        value={annualEntitled}
        error={daysError()}
        onChange={(typed) => {
          write.clearError();
          setAnnualEntitled(typed);
        }}
      />
      <TextField
        label={t('entitlements.reason')}
        hint={t('entitlements.reasonHint')}
        maxLength={entitlementInputSchema.shape.reason.maxLength ?? undefined}
        value={reason}
        error={invalid?.includes('reason') ? t('entitlements.reasonMissing') : null}
        onChangeText={setReason}
      />
    </FormSheet>
  );
}
