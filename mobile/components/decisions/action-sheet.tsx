import { formLimits, problemOf, requireComment, type FormView } from '@hr-approval/core';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button, ConfirmSheet, OfflineNotice, TextField } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormAction, type FormActionState, type FormWrite } from '@/hooks/use-form-action';
import { useOnline } from '@/hooks/use-online';
import type { OpenForm } from '@/hooks/use-open-form';
import type { KnownForm } from '@/lib/form-news';
import { stepApprovers } from '@/lib/step-text';

import { NewsNotice } from './news-notice';

export type SheetAction = 'approve' | 'reject' | 'return' | 'withdraw' | 'reassign' | 'correct';

export interface FormSheetProps {
  open: OpenForm;
  form: KnownForm;
  /** The version that the person was looking at when they chose the action. */
  openedAt: number;
  onDone(result: FormView): void;
  onClose(): void;
}

interface ActionSheetProps extends FormSheetProps {
  action: SheetAction;
  /** What to send, or null after showing why the sheet's own fields are not valid. */
  prepare(): FormWrite | null;
  disabled?: boolean;
  children: ReactNode;
}

const tones: Partial<Record<SheetAction, Tone>> = { reject: 'danger', return: 'warning', withdraw: 'danger' };

/** Confirms one action on a form, with its comment. It is mounted only while it is open. */
export function ActionSheet(props: ActionSheetProps): ReactElement {
  const { open, form, action, prepare, disabled, onDone, onClose, children } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const state = useFormAction(open, form, action, props.openedAt);
  const [tries, setTries] = useState(0);

  const needsComment = action !== 'approve' && action !== 'withdraw';
  const lacksComment = needsComment && problemOf(() => requireComment(state.comment)) !== null;
  // Steps that will only be skipped do not count, which a list row cannot know.
  const stepsLeft = open.view
    ? open.view.upcomingSteps.slice(1).some(({ skipped }) => !skipped)
    : (form.currentStepOrder ?? 0) < form.stepCount;
  const onward = action === 'approve' && stepsLeft;
  const nextStep = open.view?.upcomingSteps.slice(1).find((step) => step.approvers.length > 0);
  const effect =
    onward && nextStep
      ? t('decision.effect.approveTo', { names: stepApprovers(t, nextStep) })
      : t(`decision.effect.${onward ? 'approveOnward' : action}`);

  async function confirm(): Promise<void> {
    setTries(tries + 1);
    const write = prepare();
    if (!write || lacksComment) return;
    const result = await state.run(write);
    if (result) onDone(result);
  }

  return (
    <ConfirmSheet
      visible
      title={t(`decision.title.${action}`)}
      message={state.stage === 'over' ? undefined : effect}
      cancelLabel={state.stage === 'over' ? t('decision.news.back') : undefined}
      tone={tones[action]}
      confirmLabel={t(`decision.action.${action}`)}
      pending={state.pending}
      disabled={disabled || !online || state.stage !== 'ready'}
      error={state.error}
      notice={
        <>
          <SheetNews form={form} state={state} gone={open.gone} />
          <OfflineNotice message={t('decision.offline')} />
        </>
      }
      onConfirm={() => void confirm()}
      // The answer must find the sheet open, or a refusal would go unseen.
      onClose={() => !state.pending && onClose()}
    >
      {children}
      <CommentField
        action={action}
        state={state}
        required={needsComment}
        missing={tries > 0 && lacksComment}
        tries={tries}
      />
    </ConfirmSheet>
  );
}

function SheetNews({ form, state, gone }: { form: KnownForm; state: FormActionState; gone: boolean }): ReactNode {
  const { t } = useTranslation();
  const { stage, news, accept } = state;
  if (stage === 'ready') return news && <NewsNotice form={form} news={news} />;
  if (stage === 'over')
    return <NewsNotice form={form} news={news} advice={t(`decision.news.${gone ? 'gone' : 'over'}`)} />;
  return (
    <NewsNotice form={form} news={news} action={accept && { label: t('decision.news.accept'), onPress: accept }} />
  );
}

interface CommentFieldProps {
  action: SheetAction;
  state: FormActionState;
  required: boolean;
  missing: boolean;
  tries: number;
}

function CommentField({ action, state, required, missing, tries }: CommentFieldProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(required || state.comment !== '');
  const input = useRef<TextInput>(null);
  // On a small phone the field may lie out of view when its error appears.
  useEffect(() => {
    if (missing) input.current?.focus();
  }, [missing, tries]);
  const isReason = action === 'reassign' || action === 'correct';
  if (!shown) {
    return (
      <Button
        compact
        variant="plain"
        icon="chat-bubble-outline"
        label={t('decision.addComment')}
        onPress={() => setShown(true)}
        style={styles.addComment}
      />
    );
  }
  return (
    <TextField
      multiline
      ref={input}
      autoFocus={!isReason}
      label={t(`decision.${isReason ? 'reason' : required ? 'comment' : 'optionalComment'}`)}
      hint={action === 'withdraw' ? undefined : t('decision.commentHint')}
      error={missing ? t('problems.codes.comment_required') : null}
      maxLength={formLimits.comment}
      disabled={state.pending}
      value={state.comment}
      onChangeText={state.setComment}
    />
  );
}

const styles = StyleSheet.create({
  addComment: { alignSelf: 'flex-start' },
});
