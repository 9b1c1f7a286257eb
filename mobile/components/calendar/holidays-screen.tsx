import { calendarEndpoints, missingTurkishHolidays, yearOf, yearSchema, type Holiday } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  FailureNotice,
  IconButton,
  InnerScreen,
  OfflineNotice,
  PagedList,
  Row,
  RuledRow,
  showToast,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { usePagedList } from '@/hooks/use-paged-list';
import { useWrite } from '@/hooks/use-write';
import { useChosenYear } from '@/hooks/use-year';

import { HolidaySheet } from './holiday-sheet';

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const [year, setYear] = useChosenYear();
  const [edited, setEdited] = useState<Holiday | 'new' | null>(null);
  const list = usePagedList(calendarEndpoints.holidays, { query: { year } });
  const adding = useWrite(calendarEndpoints.addTurkishHolidays);
  const offerTurkey = list.firstPage && !list.hasMore && missingTurkishHolidays(year, list.items).length > 0;

  async function addTurkey(): Promise<void> {
    const outcome = await adding.run({ body: { year } });
    if (outcome.ok)
      showToast({ tone: 'success', title: t('calendar.holidays.addedTurkey', { count: outcome.data.added.length }) });
  }

  const stepTo = (other: number) => ({ disabled: !yearSchema.safeParse(other).success, onPress: () => setYear(other) });
  const header = (
    <Row style={styles.years}>
      <IconButton icon="chevron-left" label={t('calendar.earlierYear')} {...stepTo(year - 1)} />
      <Text variant="title" aria-live="polite">
        {year}
      </Text>
      <IconButton icon="chevron-right" label={t('calendar.laterYear')} {...stepTo(year + 1)} />
    </Row>
  );
  const footer = (
    <>
      <OfflineNotice />
      <FailureNotice error={adding.error} />
      {offerTurkey && (
        <Button
          variant="soft"
          icon="flag"
          label={t('calendar.holidays.addTurkey')}
          loading={adding.pending}
          disabled={!online}
          onPress={addTurkey}
        />
      )}
      <Button icon="add" label={t('calendar.holidays.add')} disabled={!online} onPress={() => setEdited('new')} />
    </>
  );

  return (
    <InnerScreen scroll={false} title={t('admin.tiles.holidays')} footer={footer}>
      <PagedList
        ruled
        list={list}
        header={header}
        empty={
          <EmptyState
            icon="event-busy"
            title={t('calendar.holidays.empty', { year })}
            message={t('calendar.holidays.emptyHint')}
          />
        }
        renderItem={(holiday) => (
          <RuledRow
            label={holiday.name}
            hint={[format.date(holiday.date, 'd MMMM, EEEE'), holiday.halfDay && t('words.field.halfDay')]
              .filter(Boolean)
              .join(' · ')}
            icon={holiday.halfDay ? 'contrast' : 'event'}
            onPress={() => setEdited(holiday)}
          />
        )}
      />
      {edited && (
        <HolidaySheet
          holiday={edited === 'new' ? null : edited}
          onSaved={({ date }) => setYear(yearOf(date))}
          onClose={() => setEdited(null)}
        />
      )}
    </InnerScreen>
  );
}

const styles = StyleSheet.create({
  years: { justifyContent: 'space-between' },
});
