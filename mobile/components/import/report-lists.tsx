import type { BadRow, ImportedChange, ImportReport, Role } from '@hr-approval/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Section, Tag, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const pageSize = 20;

interface GrowingListProps<Item> {
  title: string;
  items: Item[];
  /** Said once the items run out, when the server has listed only the first of them. */
  cut: boolean;
  render(item: Item, index: number): ReactElement;
}

function GrowingList<Item>({ title, items, cut, render }: GrowingListProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(pageSize);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.slice(0, shown).map(render)}
      {shown < items.length && (
        <Button variant="plain" label={t('peopleImport.showMore')} onPress={() => setShown(shown + pageSize)} />
      )}
      {shown >= items.length && cut && (
        <Text variant="small" color="muted">
          {t('peopleImport.listCut', { count: items.length })}
        </Text>
      )}
    </Section>
  );
}

function BadRowCard({ row, code, value, other }: BadRow): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const values =
    code === 'below_used' ? { value: format.days(Number(value)), other: format.days(Number(other)) } : { value, other };
  return (
    <Card contentStyle={styles.card}>
      <Text variant="small" weight="semibold" color="danger">
        {t('peopleImport.row', { row })}
      </Text>
      <Text selectable>{t(`peopleImport.badRows.${code}`, values)}</Text>
    </Card>
  );
}

export function BadRows({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <GrowingList
      title={t('peopleImport.rowsToCorrect')}
      items={report.badRows}
      cut={new Set(report.badRows.map(({ row }) => row)).size < report.badRowCount}
      render={(badRow, index) => <BadRowCard key={index} {...badRow} />}
    />
  );
}

function ChangeCard({ kind, login, displayName, fields }: ImportedChange): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isNew = kind === 'create';
  const word = (value: ImportedChange['fields'][number]['to']): string => {
    if (Array.isArray(value)) return format.list(value.map((role) => t(`words.role.${role as Role}`)));
    return typeof value === 'number' ? format.days(value) : (value ?? t('common.none'));
  };
  // A new person's name is the card's title, and everyone is an employee.
  const worthShowing = fields.filter(
    ({ field, to }) => !isNew || (field !== 'displayName' && String(to) !== 'employee'),
  );
  return (
    <Card contentStyle={styles.card}>
      <Row>
        <Text weight="semibold" style={styles.name}>
          {displayName} <Text color="muted">· {login}</Text>
        </Text>
        <Tag label={t(`peopleImport.kinds.${kind}`)} tone={isNew ? 'success' : 'info'} />
      </Row>
      {worthShowing.map(({ field, from, to }) => (
        <Text key={field} variant="small" color="muted">
          {t(`peopleImport.fields.${field}`)}: {!isNew && `${word(from)} → `}
          <Text variant="small">{word(to)}</Text>
        </Text>
      ))}
    </Card>
  );
}

export function Changes({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <GrowingList
      title={t('peopleImport.changes')}
      items={report.changes}
      cut={report.changes.length < report.created + report.updated}
      render={(change) => <ChangeCard key={change.row} {...change} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  name: { flex: 1, minWidth: 0 },
});
