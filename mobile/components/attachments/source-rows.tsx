import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, InlineNotice, LoadingState, RuledRow } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { useDeniedSources } from '@/hooks/use-denied-sources';
import { type AttachmentSource, attachmentSources, pickFrom } from '@/lib/attachment-sources';
import type { LocalFile } from '@/lib/local-file';

const icons: Record<AttachmentSource, IconName> = {
  camera: 'photo-camera',
  library: 'photo-library',
  files: 'folder-open',
};

interface SourceRowsProps {
  /** How many more files the form takes. */
  room: number;
  disabled: boolean;
  onPicked(files: LocalFile[]): void;
}

export function SourceRows({ room, disabled, onPicked }: SourceRowsProps): ReactElement {
  const { t } = useTranslation();
  const [denied, noteDenied] = useDeniedSources();
  const [state, setState] = useState<'ready' | 'picking' | 'failed'>('ready');

  async function pick(source: AttachmentSource): Promise<void> {
    setState('picking');
    const picked = await pickFrom(source, room).catch(() => null);
    setState(picked ? 'ready' : 'failed');
    if (picked === 'denied') noteDenied(source);
    else if (picked?.length) onPicked(picked);
  }

  return (
    <Column>
      <View>
        {attachmentSources.map((source) => (
          <RuledRow
            key={source}
            icon={icons[source]}
            label={t(`attachments.sources.${source}`)}
            hint={denied.includes(source) ? t('attachments.denied') : null}
            disabled={disabled || state === 'picking' || denied.includes(source)}
            onPress={() => pick(source)}
          />
        ))}
      </View>
      {state === 'picking' && <LoadingState small />}
      {state === 'failed' && <InlineNotice tone="danger" message={t('attachments.pickFailed')} />}
      {denied.length > 0 && (
        <InlineNotice
          tone="neutral"
          message={t('attachments.deniedHelp')}
          action={{ label: t('attachments.openSettings'), onPress: () => void openSettings() }}
        />
      )}
    </Column>
  );
}
