import { formEndpoints } from '@hr-approval/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, InnerScreen, ResourceState } from '@/components/ui';
import { useResource } from '@/hooks/use-resource';
import { blankValues, draftOf, newDraft, type Draft } from '@/lib/draft';
import { useDraftStore } from '@/stores/draft-store';

import { FormEditor } from './form-editor';

/** The first draft that `find` gives. After that the editor owns the text, whatever the cache does. */
function useStartingDraft(find: () => Draft | undefined): Draft | undefined {
  const [start, setStart] = useState<Draft>();
  const found = start ?? find();
  if (found && !start) setStart(found);
  return found;
}

/** With `?draft=`, a new form that so far is saved only on this phone. */
export function NewFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { draft: draftId = '' } = useLocalSearchParams<{ draft?: string }>();
  const local = useDraftStore((state) => state.drafts[draftId]);
  const formTypes = useResource(formEndpoints.formTypes, {});
  const types = formTypes.data?.items ?? [];
  const firstType = types.find((type) => type.kind === 'leave') ?? types[0];
  const start = useStartingDraft(() => local ?? (firstType && newDraft(firstType.id, blankValues(firstType.kind))));

  if (start) return <FormEditor start={start} formTypes={types} />;
  return (
    <InnerScreen title={t('editor.newTitle')}>
      {formTypes.data ? (
        <EmptyState icon="block" title={t('editor.noTypes')} message={t('editor.noTypesHint')} />
      ) : (
        <ResourceState resource={formTypes} />
      )}
    </InnerScreen>
  );
}

export function EditFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const local = useDraftStore((state) => state.drafts[id]);
  const form = useResource(formEndpoints.get, { params: { id } });
  const start = useStartingDraft(
    () => local ?? (form.data?.allowedActions.includes('edit') ? draftOf(form.data) : undefined),
  );

  if (start) return <FormEditor start={start} formTypes={[]} />;
  const showForm = { label: t('editor.showForm'), onPress: () => router.dismissTo(`/form/${id}`) };
  return (
    <InnerScreen title={t('common.edit')}>
      {form.data ? (
        <EmptyState icon="lock-outline" title={t('editor.locked')} action={showForm} />
      ) : (
        <ResourceState resource={form} />
      )}
    </InnerScreen>
  );
}
