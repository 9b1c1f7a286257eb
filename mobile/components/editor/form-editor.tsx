import type { FormType, ProblemCode } from '@hr-approval/core';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { AttachmentField } from '@/components/attachments/attachment-field';
import { PlannedSteps } from '@/components/forms/planned-steps';
import {
  Button,
  Card,
  ConfirmSheet,
  DiscardSheet,
  FailureNotice,
  IconButton,
  InlineNotice,
  InnerScreen,
  OfflineNotice,
  Row,
  Section,
  showToast,
} from '@/components/ui';
import { useDraftEditor, type SaveIntent, type SaveResult } from '@/hooks/use-draft-editor';
import { useFormPreview } from '@/hooks/use-form-preview';
import { useLeaveCount } from '@/hooks/use-leave-count';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOnline } from '@/hooks/use-online';
import { useUploadQueue } from '@/hooks/use-upload-queue';
import { ApiFailure, failureWithCode } from '@/lib/api-failure';
import type { Draft } from '@/lib/draft';
import { haptics } from '@/lib/haptics';
import { useDraftStore } from '@/stores/draft-store';

import { DisciplinaryFields } from './disciplinary-fields';
import { KindCards } from './kind-cards';
import { LeaveFields } from './leave-fields';
import { LeaveSummary } from './leave-summary';
import { TwoVersionsSheet } from './two-versions';

/** What a preview can tell that the phone cannot work out itself. */
const serverOnlyProblems: ProblemCode[] = ['overlap', 'no_approver', 'not_a_report'];

export function FormEditor({ start, formTypes }: { start: Draft; formTypes: FormType[] }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [uploads, queue] = useUploadQueue();
  const editor = useDraftEditor(start, formTypes, queue.send);
  const { fields, values, form, theirs, save, remove } = editor;
  const guard = useLeaveGuard(editor.unsaved || uploads.length > 0);
  const count = useLeaveCount(values);
  const preview = useFormPreview(editor.formTypeId, values);
  const onDevice = useDraftStore((state) => start.id in state.drafts);
  const scroller = useRef<ScrollView>(null);
  const [intent, setIntent] = useState<SaveIntent>('save');
  const [sheet, setSheet] = useState<'delete' | 'versions' | null>(null);

  const returned = form?.status === 'returned';
  const returnEntry = returned ? form.timeline.findLast((entry) => entry.action === 'return') : undefined;
  const deletable = form ? form.allowedActions.includes('delete') : onDevice && editor.isNew;
  const fileFailed = uploads.some(({ error }) => error);
  const previewProblem = preview?.problem && serverOnlyProblems.includes(preview.problem.code) ? preview.problem : null;
  // A problem with one field is shown beside that field.
  const blocker = count.problem ? (count.problem.fields ? null : count.problem) : previewProblem;

  function finish(result: SaveResult): void {
    if (result.outcome === 'conflict') return setSheet('versions');
    if (result.outcome === 'detached') return showToast({ tone: 'warning', title: t('editor.outcome.detached') });
    if (result.outcome === 'files-unsent' || fileFailed)
      return showToast({ tone: 'warning', title: t('attachments.unsent') });
    guard.release();
    showToast({ tone: 'success', title: t(`editor.outcome.${result.outcome}`) });
    if ('formId' in result) openDetail(result.formId);
    else router.dismissTo('/my-forms');
  }

  // Back to the detail that the editor was opened from, or to one in the editor's place.
  function openDetail(id: string): void {
    if (id === start.id) router.dismissTo(`/form/${id}`);
    else router.replace(`/form/${id}`);
  }

  async function run(next: SaveIntent): Promise<void> {
    if (theirs) return setSheet('versions');
    setIntent(next);
    const saved = await save.run(next);
    if (saved.ok) finish(saved.data);
    else if (saved.error) haptics.error();
  }

  // A file needs a form to belong to, so picking one saves the draft, and the editor stays open.
  async function sendFiles(): Promise<void> {
    setIntent('save');
    const saved = await save.run('save');
    if (!saved.ok) return saved.error ? queue.fail(saved.error) : undefined;
    const { outcome } = saved.data;
    if (outcome === 'saved' || outcome === 'files-unsent') return;
    queue.fail(outcome === 'on-device' ? new ApiFailure('unreachable') : failureWithCode('version_conflict', outcome));
  }

  function pointToErrors(): void {
    haptics.error();
    scroller.current?.scrollTo({ y: 0 });
  }

  const submit = (): Promise<void> =>
    fields.handleSubmit(() => (count.problem ? pointToErrors() : run('submit')), pointToErrors)();

  async function deleteDraft(): Promise<void> {
    if (!(await remove.run()).ok) return;
    guard.release();
    setSheet(null);
    showToast({ tone: 'success', title: t('editor.deleted') });
    router.dismissTo('/my-forms');
  }

  // A refusal is about the text that was sent, so it goes once that text changes.
  const saveError = editor.unsaved && !save.error?.retryable ? null : save.error;
  const footer = (
    <>
      {!blocker && <OfflineNotice message={t('editor.offline')} />}
      {fileFailed && online && <InlineNotice tone="warning" message={t('attachments.unsent')} />}
      <FailureNotice
        error={(online && saveError) || blocker}
        onRetry={intent === 'submit' ? submit : () => run('save')}
      />
      <Row>
        <Button
          grow
          variant="outline"
          label={t(returned ? 'common.save' : 'editor.saveDraft')}
          loading={save.pending && intent === 'save'}
          disabled={save.pending && intent !== 'save'}
          onPress={() => run('save')}
        />
        <Button
          grow
          label={t(returned ? 'editor.resubmit' : 'editor.submit')}
          loading={save.pending && intent === 'submit'}
          disabled={
            !online ||
            fileFailed ||
            (save.pending && intent !== 'submit') ||
            (blocker !== null && blocker === count.problem)
          }
          onPress={submit}
        />
      </Row>
    </>
  );

  return (
    <InnerScreen
      title={formTypes.length > 1 && editor.isNew ? t('editor.newTitle') : t(`words.formName.${values.kind}`)}
      actions={
        deletable && <IconButton icon="delete-outline" label={t('editor.delete')} onPress={() => setSheet('delete')} />
      }
      scrollRef={scroller}
      footer={footer}
    >
      {theirs && (
        <InlineNotice
          tone="warning"
          title={t('editor.twoVersions.title')}
          message={t('editor.twoVersions.message')}
          action={{ label: t('editor.twoVersions.compare'), onPress: () => setSheet('versions') }}
        />
      )}
      {returnEntry?.comment && (
        <InlineNotice
          tone="warning"
          icon="undo"
          title={t('editor.returnedBy', { name: returnEntry.actorName })}
          message={returnEntry.comment}
        />
      )}
      {editor.isNew && formTypes.length > 1 && (
        <KindCards
          kinds={formTypes.map((type) => type.kind)}
          value={values.kind}
          onChange={(kind) => fields.reset({ ...values, kind })}
        />
      )}
      {values.kind === 'leave' ? (
        <LeaveFields
          control={fields.control}
          problem={count.problem}
          summary={<LeaveSummary leaveType={values.leaveType} count={count} preview={preview} />}
        />
      ) : (
        <DisciplinaryFields control={fields.control} subjectLocked={returned} />
      )}
      <AttachmentField form={form} uploads={uploads} queue={queue} saving={save.pending} onSend={sendFiles} />
      {preview && preview.steps.length > 0 && (
        <Section title={t('words.route.title')}>
          <Card>
            <PlannedSteps steps={preview.steps} />
          </Card>
        </Section>
      )}

      {theirs && sheet === 'versions' && (
        <TwoVersionsSheet
          mine={values}
          theirs={theirs}
          onChoose={(choice) => editor.resolveConflict(choice).then(() => setSheet(null))}
          onClose={() => setSheet(null)}
        />
      )}
      <ConfirmSheet
        visible={sheet === 'delete'}
        tone="danger"
        title={t('editor.deleteTitle')}
        message={t('editor.deleteMessage')}
        confirmLabel={t('common.delete')}
        pending={remove.pending}
        error={remove.error}
        disabled={!online && !editor.isNew}
        onConfirm={deleteDraft}
        onClose={() => setSheet(null)}
      >
        {!editor.isNew && <OfflineNotice />}
      </ConfirmSheet>
      <DiscardSheet guard={guard} />
    </InnerScreen>
  );
}
