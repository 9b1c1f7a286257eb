import { oversightEndpoints, type AuditRecord } from '@hr-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChainChanges } from '@/components/chains/chain-changes';
import { Avatar, Button, Card, EmptyState, IconTile, InnerScreen, PagedList, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { usePagedList } from '@/hooks/use-paged-list';
import { auditLines, auditSentence, chainFacts } from '@/lib/audit-text';

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(oversightEndpoints.audit, {});
  return (
    <InnerScreen scroll={false} title={t('admin.tiles.audit')}>
      <PagedList
        list={list}
        renderItem={(entry) => <AuditCard entry={entry} />}
        empty={<EmptyState icon="history" title={t('audit.empty')} />}
      />
    </InnerScreen>
  );
}

function AuditCard({ entry }: { entry: AuditRecord }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { actorName, at, reason, formId } = entry;
  const [oldChain, newChain] = [chainFacts(entry.before), chainFacts(entry.after)];
  return (
    <Card>
      <Row gap="md" style={styles.top}>
        {actorName ? (
          <Avatar name={actorName} size={36} />
        ) : (
          <IconTile round name="settings" tone="neutral" size={36} />
        )}
        <View style={styles.fill}>
          <Text weight="medium">{auditSentence(t, format, entry)}</Text>
          <Text variant="small" color="muted">
            {format.dateTime(at)}
          </Text>
        </View>
      </Row>
      {auditLines(t, format, entry).map(({ label, before, value }) => (
        <Text key={label} variant="small">
          <Text variant="small" color="muted">
            {label}:{' '}
          </Text>
          {before === null ? value : `${before} → ${value}`}
        </Text>
      ))}
      {oldChain && newChain && <ChainChanges before={oldChain.steps} after={newChain.steps} />}
      {reason ? <Text variant="small">{t('audit.reason', { reason })}</Text> : null}
      {formId && (
        <Button compact variant="soft" label={t('audit.openForm')} onPress={() => router.push(`/form/${formId}`)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
