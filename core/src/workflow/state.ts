import type { Charges } from '../calendar';
import type { CalendarDate, PersonRef, Role } from '../contract/common';
import type { FormContent } from '../contract/form-data';
import type { FormStatus } from '../contract/form-views';
import type { PlannedStep, StepRule } from '../contract/steps';
import type { CorrectionKind } from '../contract/timeline';
import type { LeaveFacts } from '../leave';
import type { Candidate, Directory, FrozenStep, Parties, RoundProgress } from '../routing';

export interface WaitingStep {
  step: PlannedStep;
  hrStep: boolean;
  /** An administrator chose the approver, so the step's own rule no longer does. */
  reassigned: boolean;
}

export interface FormState extends Parties, RoundProgress {
  id: string;
  orgId: string;
  formTypeId: string;
  content: FormContent;
  requesterName: string;
  subjectName: string | null;
  status: FormStatus;
  version: number;
  createdAt: string;
  submittedAt: string | null;
  submittedOn: CalendarDate | null;
  closedAt: string | null;
  attachmentCount: number;
  eventCount: number;

  /** 0 until the first submission. */
  round: number;
  /** As last submitted, so that a resubmission can show what changed. */
  submittedData: FormContent['data'] | null;
  chainVersion: number | null;
  steps: FrozenStep[];
  waiting: WaitingStep | null;
  uncovered: boolean;
  /** The inbox's order. From this date on the form is urgent. */
  dueOn: CalendarDate | null;
  overdueOn: CalendarDate | null;
  remindOn: CalendarDate | null;

  actorIds: string[];
  routedIds: string[];
  /** Reached as HR, so they read the form only while they hold that role. */
  routedHrIds: string[];

  charges: Charges;
  correction: CorrectionKind | null;
  needsRecount: boolean;
}

/** Everything outside a form that its next state depends on. */
export interface FormFacts extends LeaveFacts {
  now: string;
  today: CalendarDate;
  reminderDays: number;
  directory: Directory;
  /** Today's stand-ins of the people in the directory. */
  cover: { userId: string; delegate: Candidate }[];
  /** The newest chain of the form's type. */
  chain: { version: number; steps: StepRule[] };
  requester: { displayName: string; unitPath: string[] };
  /** Null unless the subject is active and somewhere under the requester. */
  report: PersonRef | null;
}

export interface Actor extends PersonRef {
  roles: Role[];
  coveringFor: string[];
}

export function approverIdsOf(form: Pick<FormState, 'waiting'>): string[] {
  return form.waiting?.step.approvers.map(({ id }) => id) ?? [];
}
