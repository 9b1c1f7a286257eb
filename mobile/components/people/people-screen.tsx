import { moveLimit, peopleEndpoints, roles, type Role } from '@hr-approval/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  FailureNotice,
  FilterPills,
  IconButton,
  InlineNotice,
  InnerScreen,
  PagedList,
  Row,
  SearchField,
  Text,
} from '@/components/ui';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useDebounced } from '@/hooks/use-debounced';
import { usePagedList } from '@/hooks/use-paged-list';
import { usePeopleSelection } from '@/hooks/use-people-selection';
import { useResource } from '@/hooks/use-resource';
import { useTask } from '@/hooks/use-write';
import { callApi } from '@/lib/api';
import { filtersAfterMove, filtersOfLink, type PeopleLink } from '@/lib/people-filters';

import { MailInvitations } from './mail-invitations';
import { MoveSheet } from './move-sheet';
import { AppliedFilters, PeopleFilterSheet } from './people-filter-controls';
import { PersonCard } from './person-card';

const addPerson = (): void => router.push('/admin/people/new');
const importPeople = (): void => router.push('/admin/import');

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const link = useLocalSearchParams<PeopleLink>();
  const [filters, setFilters] = useState(() => filtersOfLink(link));
  const [text, setText] = useState('');
  const [role, setRole] = useState<Role>('employee');
  const [sheet, setSheet] = useState<'filters' | 'move' | null>(null);
  const [selecting, setSelecting] = useState(false);
  const selection = usePeopleSelection();

  const q = useDebounced(text.trim());
  const { status, gap, signIn, unit, manager } = filters;
  const query = {
    q,
    status: status === 'all' ? undefined : status,
    filter: gap,
    signIn,
    unitId: unit?.id,
    managerId: manager?.id,
  };
  const listQuery = { ...query, role: role === 'employee' ? undefined : role };
  const list = usePagedList(peopleEndpoints.list, { query: listQuery });
  const counts = useResource(peopleEndpoints.counts, { query }).data;
  const selectAll = useTask(async () => {
    selection.add((await callApi(peopleEndpoints.list, { query: { ...listQuery, limit: moveLimit } })).items);
  });
  const narrowed = Boolean(q || gap || signIn || unit || manager) || status !== 'active';
  const choosingHr = link.choose === 'hr' && counts?.hr === 0;

  const closeSheet = (): void => setSheet(null);
  const stopSelecting = (): void => {
    closeSheet();
    setSelecting(false);
    selection.clear();
  };
  useAndroidBack(selecting ? stopSelecting : undefined);
  const showEveryone = (): void => {
    setText('');
    setRole('employee');
    setFilters({ status: 'all' });
  };

  const actions = selecting ? (
    <Button compact variant="plain" label={t('common.cancel')} onPress={stopSelecting} />
  ) : (
    <>
      <IconButton icon="checklist" label={t('people.select')} onPress={() => setSelecting(true)} />
      <IconButton filled icon="person-add" label={t('people.add')} onPress={addPerson} />
    </>
  );
  const footer = selecting && (
    <>
      <FailureNotice error={selectAll.error} />
      <Text variant="small" color="secondary" role="status">
        {t(selection.full ? 'people.selectionFull' : 'people.selected', { count: selection.people.length })}
      </Text>
      <Row wrap>
        <Button
          grow
          variant="soft"
          tone="neutral"
          label={t('people.selectAll')}
          loading={selectAll.pending}
          onPress={() => selectAll.run(undefined)}
        />
        <Button
          grow
          label={t('people.move.open')}
          disabled={!selection.people.length}
          onPress={() => setSheet('move')}
        />
      </Row>
    </>
  );
  const header = (
    <>
      <Row gap="xs">
        <View style={styles.fill}>
          <SearchField label={t('people.search')} value={text} onChangeText={setText} />
        </View>
        <IconButton icon="tune" label={t('people.filters.title')} onPress={() => setSheet('filters')} />
      </Row>
      <FilterPills
        label={t('people.roles')}
        options={roles.map((value) => ({
          value,
          label: value === 'employee' ? t('common.all') : t(`words.role.${value}`),
          count: counts?.[value],
        }))}
        value={role}
        onChange={setRole}
      />
      <AppliedFilters filters={filters} onChange={setFilters} />
      {choosingHr && <InlineNotice icon="badge" message={t('people.chooseHr')} />}
      {!selecting && !choosingHr && !q && role === 'employee' && list.items.length > 0 && (
        <MailInvitations query={query} />
      )}
      {!narrowed && counts?.employee === 1 && (
        <>
          <InlineNotice title={t('people.aloneTitle')} message={t('people.aloneMessage')} />
          <Row wrap>
            <Button grow variant="soft" label={t('people.add')} onPress={addPerson} />
            <Button grow variant="soft" label={t('people.import')} onPress={importPeople} />
          </Row>
        </>
      )}
    </>
  );

  return (
    <InnerScreen scroll={false} title={t('people.title')} actions={actions} footer={footer}>
      <PagedList
        list={list}
        header={header}
        empty={
          <EmptyState
            icon="search-off"
            title={t('common.noMatches')}
            message={t('people.noMatches')}
            action={{ label: t('people.showEveryone'), onPress: showEveryone }}
          />
        }
        renderItem={(person) => (
          <PersonCard
            person={person}
            checked={selecting ? selection.has(person) : undefined}
            onPress={() => {
              if (selecting) selection.toggle(person);
              else if (gap === 'no_entitlement') router.push(`/admin/entitlements/${person.id}`);
              else router.push(`/admin/people/${person.id}`);
            }}
          />
        )}
      />
      <PeopleFilterSheet visible={sheet === 'filters'} filters={filters} onChange={setFilters} onClose={closeSheet} />
      {sheet === 'move' && (
        <MoveSheet
          people={selection.people}
          onStale={selection.reload}
          onMoved={(to) => {
            stopSelecting();
            setFilters(filtersAfterMove(filters, to));
          }}
          onClose={closeSheet}
        />
      )}
    </InnerScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
