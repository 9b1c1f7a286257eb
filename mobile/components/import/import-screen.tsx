import { importLimits } from '@hr-approval/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  FailureNotice,
  InlineNotice,
  InnerScreen,
  OfflineNotice,
  RuledRow,
  ToggleRow,
} from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { type PeopleImport, usePeopleImport } from '@/hooks/use-people-import';

import { ColumnSummary } from './column-summary';
import { ImportProgress } from './import-progress';
import { BadRows, Changes } from './report-lists';
import { ReportSummary } from './report-summary';

const limits = { rows: importLimits.rows, megabytes: importLimits.bytes / 1024 / 1024 };

function Introduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="upload-file"
        title={t('peopleImport.intro.title')}
        message={t('peopleImport.intro.message', limits)}
      />
      <Card flush>
        {(['login', 'displayName', 'email', 'manager', 'unit', 'roles', 'annualEntitled'] as const).map((field) => (
          <RuledRow key={field} label={t(`peopleImport.fields.${field}`)} hint={t(`peopleImport.intro.${field}`)} />
        ))}
      </Card>
    </>
  );
}

function Verdict({ report, failure, error, retry }: PeopleImport): ReactElement | null {
  const { t } = useTranslation();
  if (error?.code === 'file_too_large' || error?.code === 'request_too_large')
    return <InlineNotice tone="danger" message={t('peopleImport.fileTooLarge', limits)} />;
  if (error) return <FailureNotice error={error} onRetry={retry} />;
  if (report?.badRowCount) {
    const title = t('peopleImport.badRowCount', { count: report.badRowCount });
    return <InlineNotice tone="danger" title={title} message={t('peopleImport.failures.bad_rows')} />;
  }
  if (failure)
    return (
      <InlineNotice
        tone="danger"
        message={t(`peopleImport.failures.${failure.reason}`, { ...limits, value: failure.value })}
      />
    );
  if (!report) return null;
  if (!report.dryRun)
    return (
      <InlineNotice
        tone="success"
        title={t('peopleImport.done')}
        message={report.created > 0 ? t('peopleImport.inviteNext') : undefined}
      />
    );
  return (
    <InlineNotice
      message={t(report.created + report.updated > 0 ? 'peopleImport.ready' : 'peopleImport.nothingToDo')}
    />
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const state = usePeopleImport();
  const { file, progress, report, layout } = state;
  const [moveForms, setMoveForms] = useState(false);

  const valid = report?.badRowCount === 0 ? report : null;
  const done = valid && !valid.dryRun;
  const changeCount = valid?.dryRun ? valid.created + valid.updated : 0;
  const blocked = !online || progress !== null;
  const footer = (
    <>
      <OfflineNotice />
      {done && <Button label={t('peopleImport.seePeople')} onPress={() => router.replace('/admin/people')} />}
      {changeCount > 0 && (
        <Button
          label={t('peopleImport.apply', { count: changeCount })}
          disabled={blocked}
          onPress={() => state.apply(moveForms)}
        />
      )}
      <Button
        variant={done || changeCount > 0 ? 'plain' : 'filled'}
        label={t(file ? 'peopleImport.chooseAgain' : 'peopleImport.choose')}
        disabled={blocked}
        onPress={state.chooseFile}
      />
    </>
  );

  return (
    <InnerScreen
      title={t('peopleImport.title')}
      subtitle={[file?.name, report?.sheet].filter(Boolean).join(' · ')}
      footer={footer}
    >
      {!file && <Introduction />}
      {progress ? (
        <ImportProgress {...progress} rows={report?.rows} />
      ) : (
        <>
          <Verdict {...state} />
          {report && <BadRows report={report} />}
          {valid && <ReportSummary report={valid} />}
          {valid?.dryRun && valid.formsOnOldManagers > 0 && (
            <ToggleRow
              label={t('peopleImport.moveForms')}
              hint={t('peopleImport.formsOnOldManagers', { count: valid.formsOnOldManagers })}
              value={moveForms}
              onChange={setMoveForms}
            />
          )}
          {layout && !done && <ColumnSummary layout={layout} disabled={blocked} onChange={state.mapColumns} />}
          {valid && <Changes report={valid} />}
        </>
      )}
    </InnerScreen>
  );
}
