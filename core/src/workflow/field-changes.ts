import type { FormContent } from '../contract/form-data';
import type { FieldChange } from '../contract/timeline';

export function fieldChanges(before: FormContent['data'], after: FormContent['data']): FieldChange[] {
  const old: Record<string, FieldChange['from']> = before;
  return Object.entries(after)
    .map(([field, to]) => ({ field, from: old[field] ?? null, to }))
    .filter(({ from, to }) => from !== to);
}
