import { unitEndpoints, type UnitRef } from '@hr-approval/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, NoMatches, PagedList, PressField, RuledRow, SearchField, Sheet } from '@/components/ui';
import { space } from '@/constants/theme';
import { useDebounced } from '@/hooks/use-debounced';
import { usePagedList } from '@/hooks/use-paged-list';

interface UnitFieldProps {
  label: string;
  /** Undefined is "not chosen yet", which reads as `keep.label`. */
  value: UnitRef | null | undefined;
  onChange(unit: UnitRef | null): void;
  /** What null is called here, such as "No unit" or "Any unit". */
  noneLabel: string;
  keep?: { label: string; onPress(): void };
  /** Leaves out this unit and all under it. */
  outside?: string;
  error?: string | null;
}

/** A field that opens a searchable sheet of units. */
export function UnitField(props: UnitFieldProps): ReactElement {
  const { label, value, onChange, noneLabel, keep, outside, error } = props;
  const [open, setOpen] = useState(false);
  const choose = (choice: () => void): void => {
    choice();
    setOpen(false);
  };
  const header = (
    <View>
      {keep && <RuledRow icon="undo" label={keep.label} onPress={() => choose(keep.onPress)} />}
      <RuledRow icon="remove-circle-outline" label={noneLabel} onPress={() => choose(() => onChange(null))} />
    </View>
  );
  return (
    <>
      <PressField
        label={label}
        value={value?.name}
        placeholder={value === undefined ? keep?.label : noneLabel}
        error={error}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={open} title={label} onClose={() => setOpen(false)}>
        <UnitSearch outside={outside} header={header} onPick={(unit) => choose(() => onChange(unit))} />
      </Sheet>
    </>
  );
}

interface UnitSearchProps {
  outside?: string;
  header: ReactNode;
  onPick(unit: UnitRef): void;
}

function UnitSearch({ outside, header, onPick }: UnitSearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const list = usePagedList(unitEndpoints.list, { query: { q, outside } });
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('units.search')} value={text} onChangeText={setText} />
      </View>
      <PagedList
        ruled
        list={list}
        header={q ? null : header}
        empty={
          q ? (
            <NoMatches />
          ) : (
            <EmptyState icon="domain" title={t('units.emptyTitle')} message={t('units.emptyPicker')} />
          )
        }
        renderItem={({ id, name, parentName }) => (
          <RuledRow icon="domain" label={name} hint={parentName} onPress={() => onPick({ id, name })} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
