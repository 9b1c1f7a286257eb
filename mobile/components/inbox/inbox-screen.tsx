import { bulkLimit, formEndpoints, profileEndpoints, type FormKind, type FormRow } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StandInOffer } from '@/components/stand-ins/stand-in-offer';
import { Button, PagedList, TabScreen, TextTabs } from '@/components/ui';
import { column, space } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useDebounced } from '@/hooks/use-debounced';
import { usePagedList } from '@/hooks/use-paged-list';
import { useResource } from '@/hooks/use-resource';
import { useToday } from '@/hooks/use-today';
import { haptics } from '@/lib/haptics';

import { BulkApproval } from './bulk-approval';
import { InboxEmpty } from './inbox-empty';
import { InboxFilters } from './inbox-filters';
import { canApproveInBulk, DecidedRow, WaitingRow } from './inbox-row';
import { RowApproval } from './row-approval';
import { SelectionBar } from './selection-bar';

const includes = (rows: FormRow[], row: FormRow): boolean => rows.some(({ id }) => id === row.id);

function toggled(selection: FormRow[], row: FormRow): FormRow[] {
  return includes(selection, row)
    ? selection.filter(({ id }) => id !== row.id)
    : [...selection, row].slice(0, bulkLimit);
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [tab, setTab] = useState<'inbox' | 'decided'>('inbox');
  const [kind, setKind] = useState<FormKind>();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const list = usePagedList(formEndpoints.list, { query: { [tab]: '1', kind, q } });
  const counts = useResource(profileEndpoints.counts, {}).data?.inbox;

  /** Rows as they were when chosen, so that the versions sent are those that were seen. Null unless selecting. */
  const [selection, setSelection] = useState<FormRow[] | null>(null);
  const [approving, setApproving] = useState<FormRow | FormRow[] | null>(null);
  /** The version at which each form was approved from here, so that its row leaves before the list is read again. */
  const [approvedAt, setApprovedAt] = useState<Record<string, number>>({});
  useAndroidBack(selection ? () => setSelection(null) : undefined);

  const waiting = tab === 'inbox';
  const rows = waiting ? list.items.filter(({ id, version }) => version > (approvedAt[id] ?? -1)) : list.items;
  const selectable = waiting ? rows.filter(canApproveInBulk) : [];
  const unselected = selection ? selectable.slice(0, bulkLimit).filter((row) => !includes(selection, row)) : [];

  const toggle = (row: FormRow): void => {
    haptics.select();
    setSelection((current) => toggled(current ?? [], row));
  };
  const finish = (approved: FormRow[]): void => {
    setApprovedAt((earlier) => ({
      ...earlier,
      ...Object.fromEntries(approved.map(({ id, version }) => [id, version])),
    }));
    setSelection(null);
  };

  const header = (
    <>
      {waiting && !selection && <StandInOffer dismissible />}
      {(rows.length > 0 || kind || search || q || list.loading) && (
        <InboxFilters
          kind={kind}
          onKind={setKind}
          search={search}
          onSearch={setSearch}
          counts={waiting ? counts : undefined}
        />
      )}
    </>
  );
  const footer = selection && (
    <SelectionBar
      count={selection.length}
      onSelectAll={
        unselected.length > 0 && selection.length < bulkLimit
          ? () => setSelection([...selection, ...unselected].slice(0, bulkLimit))
          : undefined
      }
      onClear={() => setSelection([])}
      onApprove={() => setApproving(selection)}
    />
  );
  const selectButton = (selection || selectable.length > 1) && (
    <Button
      compact
      variant="plain"
      label={t(selection ? 'common.cancel' : 'inbox.select.start')}
      onPress={() => setSelection(selection ? null : [])}
    />
  );

  return (
    <TabScreen title={t('common.tabs.inbox')} scroll={false} actions={selectButton} footer={footer}>
      <View style={styles.tabs}>
        <TextTabs<typeof tab>
          label={t('inbox.lists')}
          options={[
            { value: 'inbox', label: t('inbox.waiting') },
            { value: 'decided', label: t('inbox.decided') },
          ]}
          value={tab}
          onChange={(chosen) => {
            setTab(chosen);
            setSelection(null);
          }}
        />
      </View>
      <PagedList
        ruled
        key={tab}
        rowsPerScreen={waiting ? 4 : 6}
        list={{ ...list, items: rows, loading: list.loading || (rows.length === 0 && list.hasMore) }}
        header={header}
        empty={<InboxEmpty decided={!waiting} searching={q !== ''} onShowAll={kind && (() => setKind(undefined))} />}
        renderItem={(row) =>
          waiting ? (
            <WaitingRow
              row={row}
              today={today}
              selected={selection && includes(selection, row)}
              onToggle={toggle}
              onApprove={setApproving}
            />
          ) : (
            <DecidedRow row={row} />
          )
        }
      />
      {Array.isArray(approving) ? (
        <BulkApproval rows={approving} listed={rows} onApproved={finish} onClose={() => setApproving(null)} />
      ) : (
        approving && (
          <RowApproval row={approving} onApproved={() => finish([approving])} onClose={() => setApproving(null)} />
        )
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { ...column, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
