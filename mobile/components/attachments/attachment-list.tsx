import { type Attachment, attachmentTypes, type FormView } from '@hr-approval/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card, Column, IconButton, Row, showToast, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormat, useProblemText } from '@/hooks/use-format';
import { asFailure } from '@/lib/api-failure';
import { openInViewer } from '@/lib/device-files';
import type { LocalFile } from '@/lib/local-file';
import { copyOfAttachment } from '@/stores/file-copies';

import { AttachmentMenu } from './attachment-menu';
import { PhotoViewer } from './photo-viewer';
import { isViewable, Thumbnail } from './thumbnail';

const kilobyte = 1024;

function AttachmentRow({ attachment, deletable }: { attachment: Attachment; deletable: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const problemText = useProblemText();
  const [menuOpen, setMenuOpen] = useState(false);
  const [opening, setOpening] = useState(false);
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const { name, mimeType, sizeBytes } = attachment;

  const kilobytes = Math.ceil(sizeBytes / kilobyte);
  const size =
    kilobytes < 1000 ? `${kilobytes} KB` : `${format.number(Math.round((kilobytes / kilobyte) * 10) / 10)} MB`;

  async function open(): Promise<void> {
    if (opening) return;
    // iOS shows its share sheet on whatever is on top, and drops it without a word if that is closing.
    if (isViewable(attachment)) setMenuOpen(false);
    setOpening(true);
    await copyOfAttachment(attachment)
      .then((copy) => (isViewable(attachment) ? setPhoto(copy) : openInViewer(copy)))
      .catch((cause: unknown) =>
        showToast({ tone: 'danger', title: t('attachments.openFailed'), detail: problemText(asFailure(cause)) }),
      );
    setMenuOpen(false);
    setOpening(false);
  }

  return (
    <Card contentStyle={styles.card}>
      <Touchable
        aria-label={t('attachments.openNamed', { name })}
        aria-busy={opening}
        disabled={opening}
        onPress={open}
        style={styles.fill}
      >
        <Row gap="md" style={styles.file}>
          <Thumbnail attachment={attachment} />
          <View style={styles.fill}>
            <Text weight="medium">{name}</Text>
            <Text variant="small" color="muted">
              {attachmentTypes[mimeType]?.[0]?.toUpperCase()} · {size}
            </Text>
          </View>
          {opening && <ActivityIndicator aria-hidden color={colors.accent} />}
        </Row>
      </Touchable>
      <IconButton icon="more-vert" label={t('attachments.menu', { name })} onPress={() => setMenuOpen(true)} />
      {menuOpen && (
        <AttachmentMenu
          attachment={attachment}
          deletable={deletable}
          onOpen={open}
          onClose={() => setMenuOpen(false)}
        />
      )}
      {photo && <PhotoViewer photo={photo} onClose={() => setPhoto(null)} />}
    </Card>
  );
}

export function AttachmentList({ form }: { form: Pick<FormView, 'attachments' | 'allowedActions'> }): ReactElement {
  const deletable = form.allowedActions.includes('attach');
  return (
    <Column gap="sm">
      {form.attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} deletable={deletable} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: space.xs },
  file: { padding: space.sm },
  fill: { flex: 1 },
});
