import type { FormKind, PersonRef } from '../contract/common';
import type { FormAction } from '../contract/form-views';
import { fieldRefusal, Refusal } from '../contract/problems';
import { isParty, type Parties } from '../routing';
import { type Actor, approverIdsOf, type FormState } from './state';

/** The little of a form that says who may do what, so that list rows need not load the rest. */
export interface Standing extends Parties, Pick<FormState, 'status' | 'waiting' | 'approvedIds' | 'correction'> {
  content: { kind: FormKind };
}

export function mayStandIn(userId: string, form: Standing): boolean {
  return form.content.kind === 'leave' && !isParty(userId, form) && !form.approvedIds.includes(userId);
}

/** The approver in whose place the actor would decide. Null when they decide in their own right, or not at all. */
export function principalOf(actor: Actor, form: Standing): PersonRef | null {
  if (actor.coveringFor.length === 0 || approverIdsOf(form).includes(actor.id) || !mayStandIn(actor.id, form))
    return null;
  return form.waiting?.step.approvers.find(({ id }) => actor.coveringFor.includes(id)) ?? null;
}

function requesterActions(form: Standing): FormAction[] {
  if (form.status === 'draft') return ['edit', 'attach', 'submit', 'delete'];
  if (form.status === 'returned') return ['edit', 'attach', 'resubmit'];
  return form.status === 'pending' && form.approvedIds.length === 0 ? ['withdraw'] : [];
}

export function allowedActions(actor: Actor, form: Standing): FormAction[] {
  if (actor.id === form.requesterId) return requesterActions(form);
  if (isParty(actor.id, form)) return [];
  const actions: FormAction[] = [];
  if (approverIdsOf(form).includes(actor.id) || principalOf(actor, form)) actions.push('approve', 'reject', 'return');
  if (actor.roles.includes('admin')) {
    if (form.status === 'pending') actions.push('reassign');
    if (form.status === 'approved' && form.content.kind === 'leave' && form.correction !== 'cancel')
      actions.push('correct');
  }
  return actions;
}

export function requireAction(action: FormAction, actor: Actor, form: Standing): void {
  if (!allowedActions(actor, form).includes(action)) {
    throw new Refusal('not_allowed', `You may not ${action} this form while it is ${form.status}.`);
  }
}

export function requireComment(comment: string | null | undefined): void {
  // Invisible characters are no more a comment than spaces are.
  if (!comment || !/[^\s\u00ad\u200b-\u200f\u2060\u2800\u3164]/.test(comment)) {
    throw fieldRefusal('comment_required', 'comment', 'A comment is required.');
  }
}
