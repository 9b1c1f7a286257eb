import { formEndpoints, type DateRange, type FormView, type LeaveData } from '@hr-approval/core';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormSheetProps, SheetAction } from '@/components/decisions/action-sheet';
import { CorrectionSheet } from '@/components/decisions/correction-sheet';
import { DecisionSheet } from '@/components/decisions/decision-sheet';
import { NewsNotice } from '@/components/decisions/news-notice';
import { ReassignSheet } from '@/components/decisions/reassign-sheet';
import { laterScreens } from '@/components/shell/deferred-parts';
import { Timeline } from '@/components/timeline/timeline';
import { Button, EmptyState, FailureNotice, InnerScreen, ResourceState, Section } from '@/components/ui';
import { useMe } from '@/hooks/use-me';
import { useOnline } from '@/hooks/use-online';
import { useOpenForm, type OpenForm } from '@/hooks/use-open-form';
import { useResource } from '@/hooks/use-resource';
import type { KnownForm } from '@/lib/form-news';
import { haptics } from '@/lib/haptics';

import { ActionBar } from './action-bar';
import { DoneNotice, NextFormButton } from './after-decision';
import { BalanceCard } from './balance-card';
import { FormFields } from './form-fields';
import { FormHeading } from './form-heading';
import { FormNotices } from './form-notices';
import { TeamStrip } from './team-strip';

const AttachmentList = laterScreens.component('AttachmentList');

function datedLeave(form: KnownForm): (LeaveData & DateRange) | null {
  if (form.kind !== 'leave') return null;
  const { startDate, endDate } = form.data;
  return startDate && endDate ? { ...form.data, startDate, endDate } : null;
}

export function FormDetailScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const open = useOpenForm(id);
  const { form, gone, news } = open;
  const [sheet, setSheet] = useState<{ action: SheetAction; openedAt: number } | null>(null);
  const [done, setDone] = useState<{ action: SheetAction; result: FormView } | null>(null);

  const allowed = form && !gone ? form.allowedActions : [];
  const deciding = allowed.includes('approve');
  const [wasDeciding, setWasDeciding] = useState(deciding);
  if (deciding && !wasDeciding) setWasDeciding(true);
  // Neither what lies low on the screen nor the next form holds up the first frame.
  const settled = useDeferredValue(true, false);
  // Of the first two in the inbox, at least one is not this form.
  const queue = useResource(formEndpoints.list, settled && wasDeciding ? { query: { inbox: '1', limit: 2 } } : null);
  const offersNext = wasDeciding && !deciding && !gone;
  const choose = (action: SheetAction): void => setSheet(form ? { action, openedAt: form.version } : null);

  const footer = form && !gone && (allowed.length > 0 || news || done || offersNext) && (
    <>
      {news && !sheet && (
        <NewsNotice
          form={form}
          news={news}
          dismiss={{ label: t('decision.news.dismiss'), onPress: open.dismissNews }}
        />
      )}
      {done?.result.version === form.version && <DoneNotice {...done} />}
      {offersNext && <NextFormButton next={queue.data?.items.find((row) => row.id !== id)} />}
      {!offersNext && allowed.length > 0 && <ActionBar form={form} onChoose={choose} />}
    </>
  );
  // While the foot of the screen serves an approver, what they may do as an administrator moves to the header.
  const headerAction = wasDeciding && (['reassign', 'correct'] as const).find((action) => allowed.includes(action));

  return (
    <InnerScreen
      title={form ? t(`words.formName.${form.kind}`) : t('detail.title')}
      onRefresh={open.refresh}
      footer={footer}
      actions={
        headerAction && (
          <Button
            compact
            variant="plain"
            label={t(`decision.action.${headerAction}`)}
            disabled={!online}
            onPress={() => choose(headerAction)}
          />
        )
      }
    >
      <FormBody open={open} drawsRest={settled} />
      {form && sheet && (
        <FormSheet
          {...sheet}
          open={open}
          form={form}
          onClose={() => setSheet(null)}
          onDone={(result) => {
            haptics.success();
            setDone({ action: sheet.action, result });
            setSheet(null);
          }}
        />
      )}
    </InnerScreen>
  );
}

function FormBody({ open, drawsRest }: { open: OpenForm; drawsRest: boolean }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const myId = useMe().id;
  const { form, view, error } = open;
  // A link with a malformed id is refused as invalid, and leads nowhere either.
  if (open.gone || error?.code === 'invalid') {
    return (
      <EmptyState
        icon="visibility-off"
        title={t('detail.gone.title')}
        message={t('detail.gone.message')}
        action={{ label: t('decision.next.none'), onPress: () => router.dismissTo('/') }}
      />
    );
  }
  if (!form) return <ResourceState resource={open} />;
  const leave = datedLeave(form);
  const seesTeam = form.status === 'pending' && form.requesterId !== myId;
  return (
    <>
      {view && online && <FailureNotice error={error} onRetry={open.refresh} />}
      <FormHeading form={form} />
      <FormNotices form={form} view={view} />
      <FormFields form={form} />
      {!view && <ResourceState resource={open} />}
      {drawsRest && view?.balances.map((effect) => <BalanceCard key={effect.year} effect={effect} />)}
      {drawsRest && view && leave && seesTeam && <TeamStrip leave={leave} absences={view.teamAbsences} />}
      {drawsRest && view && view.attachments.length > 0 && (
        <Section title={t('attachments.title')}>
          <AttachmentList form={view} />
        </Section>
      )}
      {drawsRest && view && view.timeline.length > 0 && <Timeline view={view} />}
    </>
  );
}

function FormSheet({ action, ...props }: FormSheetProps & { action: SheetAction }): ReactNode {
  if (action === 'reassign') return <ReassignSheet {...props} />;
  if (action !== 'correct') return <DecisionSheet {...props} action={action} />;
  const leave = datedLeave(props.form);
  return leave && <CorrectionSheet {...props} leave={leave} />;
}
