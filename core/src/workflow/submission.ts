import type { z } from 'zod';

import { totalDays } from '../calendar';
import { disciplinaryRequestSchema, leaveRequestSchema } from '../contract/form-data';
import { invalidField, invalidFields, fieldRefusal, Refusal } from '../contract/problems';
import type { PlannedStep } from '../contract/steps';
import { checkLeave } from '../leave';
import { freezeChain, type FrozenStep, hasNobody, nextStop, planRoute } from '../routing';
import type { FormChange } from './change';
import { reportAsSubject } from './drafts';
import { fieldChanges } from './field-changes';
import type { Actor, FormFacts, FormState } from './state';
import { moveTo } from './waiting';

function complete<T>(schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw invalidFields(
    result.error.issues.map(({ path, message }) => ({ field: ['data', ...path].join('.'), message })),
  );
}

function checkedContent(form: FormState, facts: FormFacts): Partial<FormState> {
  if (form.content.kind === 'leave') {
    const request = complete(leaveRequestSchema, form.content.data);
    const charges = checkLeave(request, facts);
    return { charges, content: { kind: 'leave', data: { ...request, workingDays: totalDays(charges) } } };
  }
  const { incidentDate } = complete(disciplinaryRequestSchema, form.content.data);
  if (incidentDate > facts.today) {
    throw fieldRefusal('future_incident', 'incidentDate', 'The incident date is in the future.');
  }
  if (!form.subjectUserId) throw invalidField('subjectUserId', 'Choose whom the form is about.');
  // A case that has begun goes on even if its subject has since moved to another team.
  return form.round === 0 ? reportAsSubject(facts) : {};
}

function chainFor({ content }: FormState, facts: FormFacts): FrozenStep[] {
  const leave = content.kind === 'leave' ? content.data : null;
  return freezeChain(facts.chain.steps, { leave, unitPath: facts.requester.unitPath });
}

/** Whom the form would reach if it were submitted now. */
export function routeIfSubmitted(form: FormState, facts: FormFacts): PlannedStep[] {
  return planRoute(chainFor(form, facts), form, facts.directory);
}

export function startRound(change: FormChange, actor: Actor, comment?: string | null): FormChange {
  const { facts } = change;
  const { submittedData, round } = change.form;
  const { form } = change.set(checkedContent(change.form, facts));

  const empty = routeIfSubmitted(form, facts).find(hasNobody);
  if (empty) {
    throw new Refusal(
      'no_approver',
      `Nobody can take step ${empty.order}. An administrator must give someone else the HR role.`,
      {
        params: { step: empty.order },
      },
    );
  }

  change.set({
    status: 'pending',
    round: round + 1,
    requesterName: facts.requester.displayName,
    submittedAt: facts.now,
    submittedOn: facts.today,
    submittedData: form.content.data,
    chainVersion: facts.chain.version,
  });
  if (submittedData)
    change.record('resubmit', actor, { changes: fieldChanges(submittedData, form.content.data) }, comment);
  else change.record('submit', actor, {}, comment);
  moveTo(change, nextStop(chainFor(form, facts), 1, form, facts.directory, form));
  return change;
}
