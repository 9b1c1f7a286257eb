import {
  daysBetween,
  isWorkingDay,
  profileEndpoints,
  shiftDate,
  type Absence,
  type CalendarDate,
  type DateRange,
} from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, Card, Row, Section, Text } from '@/components/ui';
import { radii, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';
import { useResource } from '@/hooks/use-resource';
import { joinFacts } from '@/lib/form-text';

const fewestDays = 7;
/** Beyond this a phone has no room for a column for each day. */
const mostLabelledDays = 14;
const absencesShown = 4;

const lengthOf = ({ startDate, endDate }: DateRange): number => daysBetween(startDate, endDate) + 1;

function windowAround(leave: DateRange): DateRange {
  const spare = Math.max(0, fewestDays - lengthOf(leave));
  return {
    startDate: shiftDate(leave.startDate, -Math.floor(spare / 2)),
    endDate: shiftDate(leave.endDate, Math.ceil(spare / 2)),
  };
}

/** Who else in the team is away, or has asked, drawn against the requested dates. */
export function TeamStrip({ leave, absences }: { leave: DateRange; absences: Absence[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [showAll, setShowAll] = useState(false);
  // Those who will certainly be away are never the ones left behind "Show more".
  const approvedFirst = [...absences].sort((a, b) => Number(b.status === 'approved') - Number(a.status === 'approved'));
  const shown = showAll ? approvedFirst : approvedFirst.slice(0, absencesShown);
  const span = windowAround(leave);
  const looks = {
    approved: { backgroundColor: colors.secondary },
    pending: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.secondary },
  } as const;

  return (
    <Section title={t('detail.team.title')}>
      {absences.length === 0 ? (
        <Text color="secondary">{t('detail.team.nobody')}</Text>
      ) : (
        <Card testID="team" contentStyle={styles.strip}>
          <DayScale span={span} leave={leave} />
          <Lane
            span={span}
            dates={leave}
            name={t('detail.team.thisRequest')}
            look={{ backgroundColor: colors.accent }}
          />
          {shown.map((absence) => (
            <Lane
              key={absence.userId + absence.startDate}
              span={span}
              dates={absence}
              name={absence.displayName}
              state={t(`detail.team.${absence.status}`)}
              look={looks[absence.status]}
            />
          ))}
          {shown.length < absences.length && (
            <Button
              compact
              variant="plain"
              label={t('detail.team.more', { count: absences.length - shown.length })}
              onPress={() => setShowAll(true)}
            />
          )}
        </Card>
      )}
    </Section>
  );
}

function DayScale({ span, leave }: { span: DateRange; leave: DateRange }): ReactElement {
  const format = useFormat();
  const colors = useColors();
  const calendar = useResource(profileEndpoints.calendar, {}).data;
  if (lengthOf(span) > mostLabelledDays) {
    return (
      <Row aria-hidden style={styles.ends}>
        {[span.startDate, span.endDate].map((date) => (
          <Text key={date} variant="caption" color="muted">
            {format.shortDate(date)}
          </Text>
        ))}
      </Row>
    );
  }
  const asked = (date: CalendarDate): boolean =>
    date >= leave.startDate && date <= leave.endDate && (!calendar || isWorkingDay(date, calendar));
  const dates = Array.from({ length: lengthOf(span) }, (_, index) => shiftDate(span.startDate, index));
  return (
    <View aria-hidden style={styles.days}>
      {dates.map((date) => (
        <View key={date} style={[styles.day, asked(date) && { backgroundColor: colors.soft.brand }]}>
          {[dates.length > 9 ? 'EEEEE' : 'EEE', 'd'].map((pattern) => (
            <Text
              key={pattern}
              variant="caption"
              allowFontScaling={false}
              weight={pattern === 'd' ? 'semibold' : 'regular'}
              color={asked(date) ? 'brand' : 'muted'}
            >
              {format.date(date, pattern)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

interface LaneProps {
  span: DateRange;
  dates: DateRange;
  name: string;
  state?: string;
  look: ViewStyle;
}

function Lane({ span, dates, name, state, look }: LaneProps): ReactElement {
  const format = useFormat();
  const colors = useColors();
  const share = (days: number): `${number}%` => `${(100 * Math.max(0, days)) / lengthOf(span)}%`;
  const place = {
    left: share(daysBetween(span.startDate, dates.startDate)),
    right: share(daysBetween(dates.endDate, span.endDate)),
  };
  return (
    <View style={styles.lane}>
      <View style={styles.caption}>
        <Text variant="small" weight="medium" style={styles.name}>
          {name}
        </Text>
        <Text variant="small" color="muted">
          {joinFacts(state, format.dateRange(dates.startDate, dates.endDate))}
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.soft.neutral }]}>
        <View style={[styles.bar, place, look]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.md },
  ends: { justifyContent: 'space-between' },
  days: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, alignItems: 'center', paddingVertical: space.xs, borderRadius: radii.xs },
  lane: { gap: space.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  track: { height: 8, borderRadius: radii.pill },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 4, borderRadius: radii.pill },
});
