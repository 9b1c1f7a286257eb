import { busiestDate, formEndpoints, type BulkResult, type FormRow } from '@hr-approval/core';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionFacts } from '@/components/decisions/decision-facts';
import { FormSummary } from '@/components/decisions/form-summary';
import { NewsNotice } from '@/components/decisions/news-notice';
import {
  Button,
  Card,
  ConfirmSheet,
  FailureNotice,
  InlineNotice,
  OfflineNotice,
  Sheet,
  showToast,
} from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useOpenForm } from '@/hooks/use-open-form';
import { useWrite } from '@/hooks/use-write';

interface BulkApprovalProps {
  /** As they were when they were selected. Theirs are the versions that are sent. */
  rows: FormRow[];
  /** The list as it is now. */
  listed: FormRow[];
  onApproved(rows: FormRow[]): void;
  onClose(): void;
}

export function BulkApproval({ rows, listed, onApproved, onClose }: BulkApprovalProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const decide = useWrite(formEndpoints.decideMany);
  const [results, setResults] = useState<BulkResult[] | null>(null);

  async function approve(): Promise<void> {
    const items = rows.map(({ id, version }) => ({ formId: id, action: 'approve' as const, version }));
    const outcome = await decide.run({ body: { items } });
    if (!outcome.ok) return;
    const approved = rows.filter((_, index) => outcome.data.items[index]?.ok);
    onApproved(approved);
    if (approved.length < rows.length) return setResults(outcome.data.items);
    onClose();
    showToast({ tone: 'success', title: t('inbox.bulk.done', { count: rows.length }) });
  }

  if (results) return <BulkResults rows={rows} results={results} onClose={onClose} />;

  // While the write is unanswered, a row may have left the list because of it.
  const answered = !decide.pending && !decide.error?.retryable;
  const inDoubt = (row: FormRow): boolean =>
    answered && !listed.some(({ id, version }) => id === row.id && version === row.version);
  return (
    <ConfirmSheet
      visible
      title={t('inbox.bulk.title', { count: rows.length })}
      message={t('inbox.bulk.message')}
      confirmLabel={t('inbox.select.approve', { count: rows.length })}
      pending={decide.pending}
      disabled={!online}
      error={decide.error}
      notice={<OfflineNotice message={t('decision.offline')} />}
      onConfirm={() => void approve()}
      onClose={() => !decide.pending && onClose()}
    >
      <Overlap rows={rows} />
      {rows.map((row) => (
        <Card key={row.id}>
          <FormSummary form={row}>
            <DecisionFacts form={row} />
          </FormSummary>
          {inDoubt(row) && <RowNews row={row} />}
        </Card>
      ))}
    </ConfirmSheet>
  );
}

/** A row speaks of its own team; this adds up the selection, across teams. */
function Overlap({ rows }: { rows: FormRow[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const busiest = busiestDate(
    rows.flatMap(({ kind, data, requesterId }) =>
      kind === 'leave' && data.startDate && data.endDate && requesterId
        ? [{ userId: requesterId, startDate: data.startDate, endDate: data.endDate }]
        : [],
    ),
  );
  return (
    busiest && (
      <InlineNotice
        tone="warning"
        message={t('inbox.bulk.overlap', { people: busiest.people, date: format.shortDate(busiest.date) })}
      />
    )
  );
}

function BulkResults({
  rows,
  results,
  onClose,
}: {
  rows: FormRow[];
  results: BulkResult[];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const left = rows.flatMap((row, index) => {
    const problem = results[index]?.problem;
    return problem ? [{ row, problem }] : [];
  });
  return (
    <Sheet
      visible
      title={t('inbox.bulk.partly', { done: rows.length - left.length, count: rows.length })}
      subtitle={t('inbox.bulk.leftOver', { count: left.length })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {left.map(({ row, problem }) => (
        <Card key={row.id}>
          <FormSummary form={row} />
          {problem.code === 'version_conflict' || problem.code === 'not_found' ? (
            <RowNews certain row={row} />
          ) : (
            <FailureNotice error={problem} />
          )}
          {problem.code !== 'not_found' && (
            <Button
              compact
              variant="soft"
              label={t('inbox.bulk.open')}
              accessibilityLabel={t('inbox.bulk.openFor', { name: row.requesterName })}
              onPress={() => {
                onClose();
                router.push(`/form/${row.id}`);
              }}
            />
          )}
        </Card>
      ))}
    </Sheet>
  );
}

/** Reads the form to say who changed it. Unless that is `certain`, the row may only have been filtered out. */
function RowNews({ row, certain }: { row: FormRow; certain?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { gone, newsAfter } = useOpenForm(row.id, row);
  const news = newsAfter(row.version);
  return (
    (certain || gone || news) && (
      <NewsNotice form={row} news={news} advice={gone ? t('decision.news.gone') : undefined} />
    )
  );
}
