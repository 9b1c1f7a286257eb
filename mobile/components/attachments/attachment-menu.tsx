import { type Attachment, attachmentEndpoints } from '@hr-approval/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureNotice, OfflineNotice, Row, RuledRow, Sheet, showToast } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { useTask } from '@/hooks/use-write';
import { callApi } from '@/lib/api';
import { createKeyedSender } from '@/lib/attempt-keys';
import { showAttachmentChange } from '@/stores/file-copies';

interface AttachmentMenuProps {
  attachment: Attachment;
  deletable: boolean;
  onOpen(): void;
  onClose(): void;
}

/** One sheet for the menu and its question, since iOS cannot open a sheet while another is closing. */
export function AttachmentMenu({ attachment, deletable, onOpen, onClose }: AttachmentMenuProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const [sendKeyed] = useState(createKeyedSender);
  const remove = useTask<void, void>(async () => {
    const input = { params: { id: attachment.id } };
    const change = await sendKeyed(input, (idempotencyKey) =>
      callApi(attachmentEndpoints.remove, { ...input, idempotencyKey }),
    );
    onClose();
    showAttachmentChange(change);
    showToast({ tone: 'success', title: t('attachments.deleted') });
  });

  const question = (
    <>
      <FailureNotice error={remove.error} />
      <Row wrap>
        <Button grow variant="soft" tone="neutral" label={t('common.cancel')} onPress={onClose} />
        <Button
          grow
          variant="soft"
          tone="danger"
          label={t('common.delete')}
          loading={remove.pending}
          disabled={!online}
          onPress={remove.run}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      visible
      title={asking ? t('attachments.deleteTitle') : attachment.name}
      subtitle={asking ? t('attachments.deleteMessage', { name: attachment.name }) : undefined}
      footer={asking && question}
      onClose={onClose}
    >
      {!asking && <RuledRow icon="open-in-new" label={t('attachments.open')} onPress={onOpen} />}
      {!asking && deletable && (
        <RuledRow
          danger
          icon="delete-outline"
          label={t('common.delete')}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      {deletable && <OfflineNotice />}
    </Sheet>
  );
}
