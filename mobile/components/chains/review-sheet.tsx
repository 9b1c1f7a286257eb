import { chainEndpoints, tidyStep, type FieldProblem, type RouteOutcome } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FailureNotice,
  InlineNotice,
  OfflineNotice,
  ResourceState,
  Section,
  Sheet,
  showToast,
} from '@/components/ui';
import type { ChainEditing } from '@/hooks/use-chain-draft';
import { useOnline } from '@/hooks/use-online';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';
import { putResource } from '@/stores/cache-store';

import { ChainChanges } from './chain-changes';
import { SimulatedPeople, SimulationResult } from './simulation-result';

interface ReviewSheetProps {
  draft: ChainEditing;
  /** The server refused these fields of the steps. */
  onRefused(fields: FieldProblem[]): void;
  onClose(): void;
}

/** What the chain would do for everyone and, when it has been edited, the way to save it. */
export function ReviewSheet({ draft, onRefused, onClose }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const params = { id: draft.base.formTypeId };
  const steps = draft.steps.map(tidyStep);
  const simulation = useResource(chainEndpoints.simulate, { params, body: { steps } });
  const saving = useWrite(chainEndpoints.save);
  const [listed, setListed] = useState<RouteOutcome | null>(null);
  const refused = (saving.error ?? simulation.error)?.problem?.fields;
  const pending = simulation.data?.pendingForms;

  async function save(): Promise<void> {
    const outcome = await saving.run({ params, body: { steps, version: draft.base.version } });
    if (!outcome.ok) return;
    putResource(chainEndpoints.get, { params }, outcome.data);
    draft.reset();
    onClose();
    showToast({ tone: 'success', title: t('chains.review.saved', { version: outcome.data.version }) });
  }

  if (listed) {
    return (
      <Sheet
        tall
        visible
        title={t(`chains.review.outcome.${listed}`)}
        subtitle={t(`chains.review.outcomeHint.${listed}`)}
        onClose={() => setListed(null)}
      >
        <SimulatedPeople formTypeId={params.id} steps={steps} outcome={listed} />
      </Sheet>
    );
  }

  const footer = refused ? (
    <InlineNotice
      tone="danger"
      message={t('chains.fault.refused')}
      action={{ label: t('chains.fault.show'), onPress: () => onRefused(refused) }}
    />
  ) : (
    draft.unsaved && (
      <>
        <OfflineNotice />
        <FailureNotice error={saving.error} />
        <Button
          label={saving.error?.retryable ? t('common.retry') : t('chains.review.save')}
          loading={saving.pending}
          disabled={!online || !simulation.data}
          onPress={save}
        />
      </>
    )
  );

  return (
    <Sheet
      visible
      title={t(draft.unsaved ? 'chains.review.open' : 'chains.review.check')}
      onClose={onClose}
      footer={footer}
    >
      {draft.unsaved && (
        <Section title={t('chains.review.changes')}>
          <ChainChanges before={draft.base.steps} after={draft.steps} />
        </Section>
      )}
      {draft.unsaved && pending !== undefined && (
        <InlineNotice
          icon="schedule"
          message={pending > 0 ? t('chains.review.pending', { count: pending }) : t('chains.review.nonePending')}
        />
      )}
      {simulation.data && <SimulationResult simulation={simulation.data} onList={setListed} />}
      {!simulation.data && !refused && <ResourceState resource={simulation} />}
    </Sheet>
  );
}
