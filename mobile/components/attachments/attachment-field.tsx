import { attachmentsPerForm, type FormView } from '@hr-approval/core';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, FieldFrame, OfflineNotice, Sheet } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import type { Upload, UploadQueue } from '@/stores/upload-queue';

import { AttachmentList } from './attachment-list';
import { SourceRows } from './source-rows';
import { UploadRows } from './upload-rows';

interface AttachmentFieldProps {
  /** Undefined until the draft has been saved on the server. */
  form: FormView | undefined;
  uploads: Upload[];
  queue: UploadQueue;
  saving: boolean;
  /** Saves the draft and sends the queue. Afterwards, every file is attached or has failed. */
  onSend(): Promise<void>;
}

export function AttachmentField({ form, uploads, queue, saving, onSend }: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [choosing, setChoosing] = useState(false);
  const waiting = uploads.filter(({ error }) => !error).length;
  const room = attachmentsPerForm - (form?.attachments.length ?? 0) - waiting;
  const hint = room > 0 ? t('attachments.limits') : t('problems.codes.too_many_attachments');

  const send = useEffectEvent(onSend);
  const due = waiting > 0 && !saving;
  useEffect(() => {
    if (due) void send().then(() => queue.store.getState().uploads.length === 0 && setChoosing(false));
  }, [due, queue]);

  const uploadRows = <UploadRows uploads={uploads} onRetry={queue.retry} onRemove={queue.remove} />;
  return (
    <FieldFrame label={t('attachments.title')} hint={online ? hint : t('attachments.offline')}>
      <Column gap="sm">
        {!!form?.attachments.length && <AttachmentList form={form} />}
        {!choosing && uploadRows}
        <Button
          variant="outline"
          tone="neutral"
          icon="attach-file"
          label={t('attachments.add')}
          disabled={!online || room <= 0}
          onPress={() => setChoosing(true)}
          style={styles.add}
        />
      </Column>
      <Sheet visible={choosing} title={t('attachments.add')} subtitle={hint} onClose={() => setChoosing(false)}>
        <OfflineNotice message={t('attachments.offline')} />
        <SourceRows room={room} disabled={!online || room <= 0} onPicked={queue.add} />
        {uploadRows}
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  add: { borderStyle: 'dashed' },
});
