import { stepChanges, type Chain, type NamedStep } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { changeText } from '@/lib/chain-text';

const changeLooks: Record<ReturnType<typeof stepChanges>[number]['change'], { icon: IconName; tone: Tone }> = {
  added: { icon: 'add-circle-outline', tone: 'success' },
  removed: { icon: 'remove-circle-outline', tone: 'danger' },
  moved: { icon: 'swap-vert', tone: 'info' },
  changed: { icon: 'edit', tone: 'warning' },
};

export function ChainChanges({ before, after }: { before: NamedStep[]; after: NamedStep[] }): ReactElement {
  const { t } = useTranslation();
  const changes = stepChanges(before, after);
  if (changes.length === 0) return <Text variant="small">{t('chains.change.none')}</Text>;
  return (
    <Column gap="xs" role="list">
      {changes.map((change) => (
        <Row key={`${change.change}-${change.position}`} role="listitem" style={styles.change}>
          <Icon name={changeLooks[change.change].icon} color={changeLooks[change.change].tone} />
          <Text variant="small" style={styles.text}>
            {changeText(t, change)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function SavedLine({ version, savedBy, savedAt }: Pick<Chain, 'version' | 'savedBy' | 'savedAt'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Text variant="small" color="muted">
      {savedBy
        ? t('chains.savedLine', { version, name: savedBy, when: format.dateTime(savedAt) })
        : t('chains.firstLine')}
    </Text>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'flex-start' },
  text: { flex: 1, minWidth: 0 },
});
