import { type ImportColumns, importFields, type ImportLayout } from '@hr-approval/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, RuledRow, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

import { ColumnSheet } from './column-sheet';

interface ColumnSummaryProps {
  layout: ImportLayout;
  disabled: boolean;
  onChange(columns: ImportColumns): void;
}

export function ColumnSummary({ layout, disabled, onChange }: ColumnSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const matched = importFields.filter((field) => layout.columns[field]);
  const ignored = layout.headings.filter((heading) => !Object.values(layout.columns).includes(heading));

  function save(columns: ImportColumns): void {
    setEditing(false);
    onChange(columns);
  }

  return (
    <Section title={t('peopleImport.columns.title')}>
      {matched.length > 0 && (
        <Card flush>
          {matched.map((field) => (
            <RuledRow key={field} label={t(`peopleImport.fields.${field}`)} value={layout.columns[field] ?? ''} />
          ))}
        </Card>
      )}
      {ignored.length > 0 && (
        <Text variant="small" color="muted">
          {t('peopleImport.columns.ignored', { headings: format.list(ignored) })}
        </Text>
      )}
      <Button
        compact
        variant="soft"
        label={t('peopleImport.columns.change')}
        disabled={disabled}
        onPress={() => setEditing(true)}
      />
      {editing && <ColumnSheet layout={layout} onSave={save} onClose={() => setEditing(false)} />}
    </Section>
  );
}
