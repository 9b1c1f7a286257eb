import { formEndpoints, type FormPreview } from '@hr-approval/core';

import { requestBodyOf, type DraftValues } from '@/lib/draft';

import { useOnline } from './use-online';
import { useResource } from './use-resource';

/** What only the server knows: who will approve, and the person's other leave. Typed text is not sent. */
export function useFormPreview(formTypeId: string, values: DraftValues): FormPreview | undefined {
  const online = useOnline();
  const ready = values.kind === 'leave' ? values.startDate && values.endDate : values.subject;
  const body = { formTypeId, ...requestBodyOf({ ...values, reason: '', description: '' }) };
  return useResource(formEndpoints.preview, online && ready ? { body } : null).data;
}
