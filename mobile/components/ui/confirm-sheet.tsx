import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import type { LeaveGuard } from '@/hooks/use-leave-guard';
import type { ApiFailure } from '@/lib/api-failure';

import { Button } from './button';
import { Row } from './layout';
import { FailureNotice } from './notice';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Gives the confirming button a soft fill in place of orange. */
  tone?: Tone;
  pending?: boolean;
  disabled?: boolean;
  /** Shown above the buttons. If trying again could work, the confirming button reads "Retry". */
  error?: ApiFailure | null;
  /** Stays in view above the buttons, however far the content is scrolled. */
  notice?: ReactNode;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { visible, title, message, confirmLabel, cancelLabel, tone, pending, disabled, error, onConfirm, onClose } =
    props;
  const { t } = useTranslation();
  const footer = (
    <>
      {props.notice}
      <FailureNotice error={error} />
      <Row wrap>
        <Button grow variant="soft" tone="neutral" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        <Button
          grow
          variant={tone ? 'soft' : 'filled'}
          tone={tone}
          label={error?.retryable ? t('common.retry') : confirmLabel}
          loading={pending}
          disabled={disabled}
          onPress={onConfirm}
        />
      </Row>
    </>
  );
  return (
    <Sheet visible={visible} title={title} subtitle={message} onClose={onClose} footer={footer}>
      {props.children}
    </Sheet>
  );
}

export function DiscardSheet({ guard }: { guard: LeaveGuard }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible={guard.asking}
      tone="danger"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.leave}
      onClose={guard.stay}
    />
  );
}
