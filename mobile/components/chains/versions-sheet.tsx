import { chainEndpoints, type Chain, type ChainVersion } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, LoadingState, PagedList, Row, Sheet, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { usePagedList } from '@/hooks/use-paged-list';
import { chainSentence } from '@/lib/chain-text';

import { ChainChanges } from './chain-changes';

interface VersionsSheetProps {
  saved: Chain;
  onRestore(version: ChainVersion): void;
  onClose(): void;
}

export function VersionsSheet({ saved, onRestore, onClose }: VersionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const list = usePagedList(chainEndpoints.versions, { params: { id: saved.formTypeId } });
  const newest = Math.max(saved.version, list.items[0]?.version ?? 0);

  function renderVersion(item: ChainVersion): ReactElement {
    const { version, savedBy, savedAt, steps, previousSteps } = item;
    return (
      <Card selected={version === newest}>
        <Row wrap style={styles.heading}>
          <Text variant="heading">{t('chains.versions.version', { version })}</Text>
          {version === newest ? (
            <Tag tone="success" label={t('chains.versions.current')} />
          ) : (
            <Button
              compact
              variant="soft"
              icon="restore"
              label={t('chains.versions.restore')}
              accessibilityLabel={t('chains.versions.restoreVersion', { version })}
              onPress={() => onRestore(item)}
            />
          )}
        </Row>
        <Text variant="small" color="muted">
          {savedBy ? `${savedBy} · ${format.dateTime(savedAt)}` : t('chains.firstLine')}
        </Text>
        <Text weight="medium">{chainSentence(t, steps)}</Text>
        {previousSteps && <ChainChanges before={previousSteps} after={steps} />}
      </Card>
    );
  }

  return (
    <Sheet tall visible title={t('chains.versions.title')} onClose={onClose}>
      <PagedList
        list={list}
        keyOf={({ version }) => String(version)}
        renderItem={renderVersion}
        empty={<LoadingState />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
