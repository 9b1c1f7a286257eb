import type { PersonRef } from '../contract/common';
import type { NotificationKind } from '../contract/notifications';
import type { TimelineDetail, TimelineEntry } from '../contract/timeline';
import type { FormFacts, FormState } from './state';

export interface NoticeDraft {
  userId: string;
  kind: NotificationKind;
  formId: string | null;
  aboutName: string | null;
}

/** A form's next state with all that must be stored beside it. The state that it starts from is left untouched. */
export class FormChange {
  form: FormState;
  readonly events: TimelineEntry[] = [];
  readonly notices: NoticeDraft[] = [];
  /** Annual days to add to those used, by year. Negative for a refund. */
  usedDays = new Map<number, number>();

  constructor(
    readonly before: FormState,
    readonly facts: FormFacts,
  ) {
    this.form = before;
  }

  /** Changes the form, which raises its version once however often it is called. */
  set(fields: Partial<FormState>): this {
    this.form = { ...this.form, ...fields, version: this.before.version + 1 };
    return this;
  }

  /** Updates bookkeeping that no decision depends on, so that an approver with the form open meets no conflict. */
  note(fields: Partial<Pick<FormState, 'uncovered' | 'remindOn' | 'outsiderIds'>>): this {
    this.form = { ...this.form, ...fields };
    return this;
  }

  record(
    action: TimelineEntry['action'],
    actor: PersonRef | null,
    detail: TimelineDetail = {},
    comment?: string | null,
  ): this {
    this.set({ eventCount: this.form.eventCount + 1 });
    const { eventCount, round, version } = this.form;
    this.events.push({
      id: eventCount,
      formId: this.form.id,
      round,
      version,
      action,
      stepOrder: detail.step?.order ?? null,
      actorId: actor?.id ?? null,
      actorName: actor?.displayName ?? null,
      comment: comment || null,
      at: this.facts.now,
      detail,
    });
    return this;
  }

  tell(kind: NotificationKind, userIds: string[]): this {
    const aboutName = kind === 'about_you' ? null : this.form.requesterName;
    for (const userId of new Set(userIds)) this.notices.push({ userId, kind, formId: this.form.id, aboutName });
    return this;
  }
}
