import { formKinds, type Counts, type FormKind } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FilterPills, SearchField } from '@/components/ui';

interface InboxFiltersProps {
  kind: FormKind | undefined;
  onKind(kind: FormKind | undefined): void;
  search: string;
  onSearch(text: string): void;
  counts: Counts['inbox'] | undefined;
}

export function InboxFilters({ kind, onKind, search, onSearch, counts }: InboxFiltersProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('common.all'), count: counts && counts.leave + counts.disciplinary },
    ...formKinds.map((value) => ({ value, label: t(`words.kind.${value}`), count: counts?.[value] })),
  ];
  return (
    <Column gap="xs">
      <SearchField value={search} onChangeText={onSearch} />
      <FilterPills<FormKind | undefined> label={t('inbox.filter')} options={options} value={kind} onChange={onKind} />
    </Column>
  );
}
