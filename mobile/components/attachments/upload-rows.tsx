import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconButton, ProgressBar, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useProblemText } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import type { Upload } from '@/stores/upload-queue';

import { FileTile } from './thumbnail';

interface UploadRowsProps {
  uploads: Upload[];
  onRetry(id: string): void;
  onRemove(id: string): void;
}

/** Sending the same bytes again cannot change what they are. */
const finalCodes = ['file_too_large', 'file_type', 'file_empty'];

export function UploadRows({ uploads, onRetry, onRemove }: UploadRowsProps): ReactElement[] {
  const { t } = useTranslation();
  const online = useOnline();
  const problemText = useProblemText();
  return uploads.map(({ id, file: { name, mimeType }, progress, error }) => (
    <Card key={id} contentStyle={styles.card}>
      <Row gap="md">
        <FileTile mimeType={mimeType} />
        <Column gap="xs" style={styles.fill}>
          <Text weight="medium">{name}</Text>
          {error ? (
            <Text variant="small" color="danger" role="alert">
              {problemText(error)}
            </Text>
          ) : (
            <ProgressBar label={t('attachments.uploading', { name })} value={progress} />
          )}
        </Column>
        <IconButton icon="close" label={t('attachments.removeNamed', { name })} onPress={() => onRemove(id)} />
      </Row>
      {error && !finalCodes.includes(error.code ?? '') && (
        <Button
          compact
          variant="soft"
          icon="refresh"
          label={t('common.retry')}
          accessibilityLabel={t('attachments.retryNamed', { name })}
          disabled={!online}
          onPress={() => onRetry(id)}
        />
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { padding: space.sm, gap: space.sm },
  fill: { flex: 1 },
});
