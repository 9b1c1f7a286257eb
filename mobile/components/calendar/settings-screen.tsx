import { calendarEndpoints, reminderDayLimits, workSettingsSchema, type WorkSettings } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DaysField } from '@/components/admin/days-field';
import {
  Button,
  DiscardSheet,
  FailureNotice,
  InlineNotice,
  InnerScreen,
  OfflineNotice,
  ResourceState,
  Section,
  showToast,
  Text,
  ToggleRow,
} from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOnline } from '@/hooks/use-online';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';
import { weekdayName } from '@/lib/weekday-names';
import { putResource } from '@/stores/cache-store';

const weekdays = [1, 2, 3, 4, 5, 6, 7];

type Edits = Omit<WorkSettings, 'reminderDays'> & { reminderDays: number | undefined };

export function WorkWeekScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useResource(calendarEndpoints.settings, {});
  if (settings.data) return <SettingsForm saved={settings.data} />;
  return (
    <InnerScreen title={t('admin.tiles.settings')}>
      <ResourceState resource={settings} />
    </InnerScreen>
  );
}

function SettingsForm({ saved }: { saved: WorkSettings }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const saving = useWrite(calendarEndpoints.saveSettings);
  const [edits, setEdits] = useState<Edits | null>(null);
  const shown = edits ?? saved;
  const weekChanged = shown.countedWeekdays.join() !== saved.countedWeekdays.join();
  const unsaved = weekChanged || shown.reminderDays !== saved.reminderDays;
  const guard = useLeaveGuard(unsaved);
  const overtaken = unsaved && saved.version > shown.version;
  // Once the newer settings are on show, saving knowingly replaces them.
  const parsed = workSettingsSchema.safeParse({ ...shown, version: saved.version });
  const invalid = (field: keyof WorkSettings): boolean =>
    parsed.error?.issues.some(({ path }) => path[0] === field) ?? false;

  async function save(): Promise<void> {
    const outcome = parsed.data && (await saving.run({ body: parsed.data }));
    if (!outcome?.ok) return;
    putResource(calendarEndpoints.settings, {}, outcome.data);
    setEdits(null);
    showToast({ tone: 'success', title: t('common.saved') });
  }

  const theirs = {
    week: format.list(saved.countedWeekdays.map((day) => weekdayName(format, day))),
    days: t('common.workingDays', { count: saved.reminderDays }),
  };
  const footer = (
    <>
      <OfflineNotice />
      {overtaken && <InlineNotice tone="warning" message={t('calendar.settings.conflict', theirs)} />}
      {weekChanged && !overtaken && <InlineNotice message={t('calendar.settings.weekEffect')} />}
      <FailureNotice error={saving.error?.code === 'version_conflict' ? null : saving.error} />
      <Button
        label={t('common.save')}
        loading={saving.pending}
        disabled={!online || !unsaved || !parsed.success}
        onPress={save}
      />
    </>
  );

  return (
    <InnerScreen title={t('admin.tiles.settings')} footer={footer}>
      <Section title={t('calendar.settings.week')}>
        <Text variant="small" color={invalid('countedWeekdays') ? 'danger' : 'muted'} aria-live="polite">
          {t(invalid('countedWeekdays') ? 'calendar.settings.weekEmpty' : 'calendar.settings.weekHint')}
        </Text>
        <View role="group" aria-label={t('calendar.settings.week')}>
          {weekdays.map((day) => (
            <ToggleRow
              key={day}
              control="checkbox"
              label={weekdayName(format, day)}
              value={shown.countedWeekdays.includes(day)}
              onChange={(on) =>
                setEdits({
                  ...shown,
                  countedWeekdays: weekdays.filter((other) =>
                    other === day ? on : shown.countedWeekdays.includes(other),
                  ),
                })
              }
            />
          ))}
        </View>
      </Section>
      <Section title={t('calendar.settings.reminders')}>
        <DaysField
          label={t('calendar.settings.reminderDays')}
          hint={t('calendar.settings.reminderHint')}
          error={invalid('reminderDays') ? t('calendar.settings.reminderRange', reminderDayLimits) : null}
          value={shown.reminderDays}
          onChange={(reminderDays) => setEdits({ ...shown, reminderDays })}
        />
      </Section>
      <DiscardSheet guard={guard} />
    </InnerScreen>
  );
}
