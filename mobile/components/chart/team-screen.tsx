import { awayHorizonDays, peopleEndpoints } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, EmptyState, InnerScreen, PagedList, RuledRow, Tag, Text, TextTabs } from '@/components/ui';
import { column, space } from '@/constants/theme';
import { useDrillDown } from '@/hooks/use-drill-down';
import { useFormat } from '@/hooks/use-format';
import { usePagedList } from '@/hooks/use-paged-list';

import { ReportingLevel } from './reporting-level';

const views = ['members', 'away'] as const;

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const drill = useDrillDown('managerId');
  const [view, setView] = useState<(typeof views)[number]>('members');
  return (
    <InnerScreen scroll={false} title={t('people.team.title')} onBack={view === 'members' ? drill.back : undefined}>
      <View style={styles.tabs}>
        <TextTabs
          label={t('people.team.title')}
          options={views.map((value) => ({ value, label: t(`people.team.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'members' ? (
        <ReportingLevel endpoint={peopleEndpoints.team} top={t('people.team.title')} drill={drill} />
      ) : (
        <AwayList />
      )}
    </InnerScreen>
  );
}

function AwayList(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const list = usePagedList(peopleEndpoints.teamAbsences, {});
  const today = list.firstPage?.today ?? '';
  const span = t('people.team.span', { count: awayHorizonDays });
  return (
    <PagedList
      ruled
      list={list}
      keyOf={({ userId, startDate }) => userId + startDate}
      header={
        list.items.length > 0 && (
          <Text variant="small" color="muted">
            {span}
          </Text>
        )
      }
      empty={<EmptyState icon="event-available" title={t('people.team.nobodyAway')} message={span} />}
      renderItem={({ displayName, startDate, endDate }) => (
        <RuledRow
          leading={<Avatar name={displayName} size={36} />}
          label={displayName}
          hint={format.dateRange(startDate, endDate)}
          trailing={<View>{startDate <= today && <Tag tone="warning" label={t('people.team.awayNow')} />}</View>}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { ...column, paddingHorizontal: space.lg },
});
