import type { NewPerson } from '@hr-approval/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '@/lib/api-failure';
import { changedInput, faultyFields, withEdits, type PersonDraft, type PersonEdits } from '@/lib/person-draft';

import { useProblemText } from './use-format';

export interface PersonForm {
  draft: PersonDraft;
  /** What differs from the saved person. */
  changes: Partial<NewPerson>;
  dirty: boolean;
  edit(edits: PersonEdits): void;
  reset(): void;
  /** Whether `input` can be sent. If not, its faults appear beside their fields. */
  check(input: Partial<NewPerson>): boolean;
  /** Puts a refusal beside the fields that it names. */
  showRefusal(failure: ApiFailure | null): void;
  errors: Record<string, string>;
}

export function usePersonDraft(saved: PersonDraft): PersonForm {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const [edits, setEdits] = useState<PersonEdits>({});
  const [errors, setErrors] = useState<Record<string, string>>({});
  const draft = withEdits(saved, edits);
  const changes = changedInput(saved, draft);

  const faultText = (field: string): string =>
    field === 'displayName' || field === 'login' || field === 'email'
      ? t(`people.editor.faults.${field}`)
      : t('problems.codes.invalid');

  return {
    draft,
    changes,
    dirty: Object.keys(changes).length > 0,
    errors,
    edit(more) {
      setEdits((earlier) => ({ ...earlier, ...more, roles: { ...earlier.roles, ...more.roles } }));
      const touched = (field: string): boolean => field.replace(/Id$/, '') in more;
      setErrors((shown) => Object.fromEntries(Object.entries(shown).filter(([field]) => !touched(field))));
    },
    reset() {
      setEdits({});
      setErrors({});
    },
    check(input) {
      const faults = faultyFields(input);
      setErrors(Object.fromEntries(faults.map((field) => [field, faultText(field)])));
      return faults.length === 0;
    },
    showRefusal(failure) {
      const problem = failure?.problem;
      if (!problem?.fields) return;
      const textFor = (field: string): string => {
        if (problem.code === 'login_taken') return t('people.editor.taken', { name: problem.params?.name });
        return problem.code === 'invalid' ? faultText(field) : problemText(problem);
      };
      setErrors(Object.fromEntries(problem.fields.map(({ field }) => [field, textFor(field)])));
    },
  };
}
