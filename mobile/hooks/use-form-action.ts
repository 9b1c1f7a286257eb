import {
  formEndpoints,
  type CorrectionInput,
  type DecisionAction,
  type FormAction,
  type FormView,
} from '@hr-approval/core';
import { useState } from 'react';

import { callApi } from '@/lib/api';
import type { ApiFailure } from '@/lib/api-failure';
import { createKeyedSender } from '@/lib/attempt-keys';
import type { FormNews, KnownForm } from '@/lib/form-news';
import { refreshMounted } from '@/stores/cache-store';
import { keepComment, useCommentStore } from '@/stores/comment-store';

import { useMe } from './use-me';
import type { OpenForm } from './use-open-form';
import { useTask } from './use-write';

/** A write to one form: its route, and its body without the version and the comment. */
export type FormWrite =
  | { route: 'decide'; body: { action: DecisionAction } }
  | { route: 'reassign'; body: { userId: string } }
  | { route: 'correct'; body: Omit<CorrectionInput, 'version' | 'comment'> };

export interface FormActionState {
  comment: string;
  setComment(comment: string): void;
  /**
   * `changed`: the form is no longer what the person was looking at, and they must `accept` the new version first.
   * `over`: the action is no longer theirs to take.
   */
  stage: 'ready' | 'changed' | 'over';
  news: FormNews | null;
  /** Absent until the changed form has been reloaded. */
  accept?(): void;
  pending: boolean;
  error: ApiFailure | null;
  run(write: FormWrite): Promise<FormView | null>;
}

// Shared, so that an unanswered decision keeps its key even if its sheet is closed and opened again.
const sendKeyed = createKeyedSender();

/** One action on an open form, chosen at version `openedAt`. It only ever sends a version that was seen. */
export function useFormAction(open: OpenForm, form: KnownForm, action: FormAction, openedAt: number): FormActionState {
  const commentKey = `${useMe().id}/${form.id}`;
  const comment = useCommentStore((comments) => comments[commentKey] ?? '');
  const setComment = (text: string): void => keepComment(commentKey, text);
  const [accepted, setAccepted] = useState(openedAt);
  const task = useTask(({ route, body }: FormWrite) => {
    const input = { params: { id: form.id }, body: { ...body, version: accepted, comment: comment.trim() } };
    return sendKeyed(input, (idempotencyKey) => callApi(formEndpoints[route], { ...input, idempotencyKey }));
  });

  const conflict = task.error?.code === 'version_conflict';
  // Until a write is answered, a newer version may be its own doing, and only repeating it can tell.
  const unanswered = task.pending || task.error?.retryable;
  const allowed = !open.gone && form.allowedActions.includes(action);
  const moved = form.version !== accepted;
  const settledStage = !allowed ? 'over' : moved || conflict ? 'changed' : 'ready';

  return {
    comment,
    setComment,
    stage: unanswered ? 'ready' : settledStage,
    news: open.news ?? open.newsAfter(openedAt),
    accept: moved
      ? () => {
          setAccepted(form.version);
          task.clearError();
        }
      : undefined,
    pending: task.pending,
    error: conflict || open.gone ? null : task.error,
    async run(write) {
      open.expectOwnWrite(accepted);
      const outcome = await task.run(write);
      if (outcome.ok) {
        setComment('');
        open.showOwnWrite(outcome.data);
        return outcome.data;
      }
      if (outcome.error && !outcome.error.retryable) open.expectOwnWrite(null);
      if (outcome.error?.code === 'not_found' || outcome.error?.code === 'not_allowed') void refreshMounted();
      return null;
    },
  };
}
