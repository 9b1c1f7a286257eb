import { daysByYear } from '../calendar';
import type { DecisionAction } from '../contract/timeline';
import { checkBalance } from '../leave';
import { nextStop } from '../routing';
import type { FormChange } from './change';
import { principalOf, requireAction, requireComment } from './permissions';
import type { Actor } from './state';
import { startRound } from './submission';
import { including, moveTo, notWaiting } from './waiting';

function close(change: FormChange, status: 'approved' | 'rejected' | 'withdrawn'): FormChange {
  return change.set({ status, closedAt: change.facts.now, ...notWaiting });
}

/** The chain restarts on resubmission, so earlier approvals no longer stand. */
export function sendBack(change: FormChange): FormChange {
  return change
    .set({ status: 'returned', approvedIds: [], hrApproved: false, ...notWaiting })
    .tell('returned', [change.form.requesterId]);
}

function grant(change: FormChange): FormChange {
  const { content, charges, requesterId, subjectUserId } = change.form;
  if (content.kind === 'leave' && content.data.leaveType === 'annual') {
    change.usedDays = daysByYear(charges);
    checkBalance(change.usedDays, change.facts.balances);
  }
  return close(change, 'approved')
    .tell('approved', [requesterId])
    .tell('about_you', subjectUserId ? [subjectUserId] : []);
}

function approve(change: FormChange, actor: Actor): FormChange {
  const { waiting, approvedIds, hrApproved } = change.form;
  if (!waiting) throw new Error('Only a waiting step can be approved.');
  const { form } = change.set({
    approvedIds: including(approvedIds, [actor.id]),
    hrApproved: hrApproved || waiting.hrStep,
  });
  const stop = nextStop(form.steps, waiting.step.order + 1, form, change.facts.directory, form);
  moveTo(change, stop);
  return stop.step ? change : grant(change);
}

/** The state machine. The caller has already checked that the actor may see the form and holds its latest version. */
export function decide(change: FormChange, actor: Actor, action: DecisionAction, comment?: string | null): FormChange {
  const { form } = change;
  requireAction(action, actor, form);
  if (action === 'submit' || action === 'resubmit') return startRound(change, actor, comment);
  if (action === 'reject' || action === 'return') requireComment(comment);

  change.record(
    action,
    actor,
    { step: form.waiting?.step, onBehalfOf: principalOf(actor, form) ?? undefined },
    comment,
  );
  if (action === 'withdraw') return close(change, 'withdrawn');

  change.set({ actorIds: including(form.actorIds, [actor.id]) });
  if (action === 'approve') return approve(change, actor);
  return action === 'return' ? sendBack(change) : close(change, 'rejected').tell('rejected', [form.requesterId]);
}
