import type { FormRow } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionSheet } from '@/components/decisions/decision-sheet';
import { showToast } from '@/components/ui';
import { useOpenForm } from '@/hooks/use-open-form';
import { doneText } from '@/lib/timeline-text';

interface RowApprovalProps {
  /** As it was when it was tapped. */
  row: FormRow;
  onApproved(): void;
  onClose(): void;
}

export function RowApproval({ row, onApproved, onClose }: RowApprovalProps): ReactElement {
  const { t } = useTranslation();
  const open = useOpenForm(row.id, row);
  return (
    <DecisionSheet
      action="approve"
      open={open}
      form={open.form ?? row}
      openedAt={row.version}
      onClose={onClose}
      onDone={(result) => {
        onApproved();
        onClose();
        showToast({ tone: 'success', title: t('decision.done.approve'), detail: doneText(t, result) });
      }}
    />
  );
}
