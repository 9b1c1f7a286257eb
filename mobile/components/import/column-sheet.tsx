import { type ImportColumns, importFields, type ImportLayout } from '@hr-approval/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SelectField, Sheet } from '@/components/ui';

interface ColumnSheetProps {
  layout: ImportLayout;
  onSave(columns: ImportColumns): void;
  onClose(): void;
}

export function ColumnSheet({ layout, onSave, onClose }: ColumnSheetProps): ReactElement {
  const { t } = useTranslation();
  const [columns, setColumns] = useState<ImportColumns>(() =>
    Object.fromEntries(importFields.map((field) => [field, layout.columns[field] ?? null])),
  );
  const options = [
    { value: '', label: t('peopleImport.columns.unused') },
    ...layout.headings.map((heading) => ({ value: heading, label: heading })),
  ];
  return (
    <Sheet
      visible
      title={t('peopleImport.columns.title')}
      subtitle={t('peopleImport.columns.hint')}
      onClose={onClose}
      footer={
        <Button
          label={t('peopleImport.columns.check')}
          disabled={!columns.login && !columns.email}
          onPress={() => onSave(columns)}
        />
      }
    >
      {importFields.map((field) => (
        <SelectField
          key={field}
          label={t(`peopleImport.fields.${field}`)}
          options={options}
          value={columns[field] ?? ''}
          disabled={(field === 'firstName' || field === 'lastName') && !!columns.displayName}
          onChange={(heading) => setColumns({ ...columns, [field]: heading || null })}
        />
      ))}
    </Sheet>
  );
}
