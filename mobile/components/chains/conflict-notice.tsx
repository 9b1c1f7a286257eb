import type { Chain } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, InlineNotice, Row, Text } from '@/components/ui';
import type { ChainEditing } from '@/hooks/use-chain-draft';

import { ChainChanges } from './chain-changes';

interface ConflictProps {
  saved: Chain;
  draft: ChainEditing;
}

export function ConflictNotice({ saved, draft }: ConflictProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineNotice
      tone="warning"
      title={t('chains.conflict.title', { name: saved.savedBy, version: saved.version })}
      message={t('chains.conflict.message')}
    >
      <ChainChanges before={draft.base.steps} after={saved.steps} />
      <Text variant="small">{t('chains.conflict.hint')}</Text>
    </InlineNotice>
  );
}

export function ConflictChoices({ saved, draft }: ConflictProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.buttons}>
      <Button
        grow
        variant="soft"
        tone="neutral"
        label={t('chains.conflict.useTheirs')}
        onPress={() => draft.continueWith(saved.steps)}
      />
      <Button grow label={t('chains.conflict.keepMine')} onPress={() => draft.continueWith(draft.steps)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
});
