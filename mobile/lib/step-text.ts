import type { PlannedStep, StepRule } from '@hr-approval/core';
import type { TFunction } from 'i18next';

const namesShown = 3;

/** "Direct manager", "HR". */
export function stepName(t: TFunction, { resolver, roleName }: Pick<StepRule, 'resolver' | 'roleName'>): string {
  return resolver === 'role' ? t(`words.role.${roleName ?? 'hr'}`) : t(`words.resolver.${resolver}`);
}

/** Who can decide the step: "Ayşe Kaya or Can Demir". */
export function stepApprovers(t: TFunction, step: Pick<PlannedStep, 'approvers' | 'skipped'>): string {
  if (step.skipped) return t('words.route.skipped');
  const names = step.approvers.map((person) => person.displayName);
  if (names.length <= 1) return names[0] ?? t('words.route.nobody');
  if (names.length > namesShown) {
    return t('words.route.orOthers', { names: names.slice(0, 2).join(', '), count: names.length - 2 });
  }
  return t('words.route.or', { names: names.slice(0, -1).join(', '), last: names.at(-1) });
}

/** Why the step was skipped or went to someone else; empty when there is nothing to explain. */
export function stepNotes(t: TFunction, step: Pick<PlannedStep, 'notes'>): string {
  return step.notes.map((note) => t(`words.routeNote.${note}`)).join(' ');
}
