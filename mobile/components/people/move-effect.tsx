import type { EndpointResult, peopleEndpoints } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FailureNotice, InlineNotice, LoadingState, ToggleRow } from '@/components/ui';
import type { Resource } from '@/hooks/use-resource';

interface MoveEffectProps {
  preview: Resource<EndpointResult<typeof peopleEndpoints.previewMove>>;
  managerChanges: boolean;
  moveForms: boolean;
  onMoveForms(moveForms: boolean): void;
}

/** What a move will do, and the offer to take the waiting forms along. */
export function MoveEffectNotice({ preview, managerChanges, moveForms, onMoveForms }: MoveEffectProps): ReactElement {
  const { t } = useTranslation();
  const effect = preview.data;
  if (preview.loading) return <LoadingState small />;
  if (!effect || effect.problem)
    return <FailureNotice error={effect?.problem ?? preview.error} onRetry={preview.refresh} />;
  if (effect.people === 0) return <InlineNotice tone="neutral" message={t('people.move.nothing')} />;

  const { people, followers, waitingForms } = effect;
  const lines = [
    followers > 0 && t('people.move.followers', { count: followers }),
    managerChanges && t(waitingForms > 0 ? 'people.move.waiting' : 'people.move.noneWaiting', { count: waitingForms }),
  ];
  return (
    <Column gap="xs">
      <InlineNotice
        tone={waitingForms > 0 ? 'warning' : 'info'}
        title={t('people.move.people', { count: people })}
        message={lines.filter(Boolean).join(' ')}
      />
      {waitingForms > 0 && (
        <ToggleRow
          control="checkbox"
          label={t('people.move.takeForms', { count: waitingForms })}
          hint={t('people.move.takeFormsHint')}
          value={moveForms}
          onChange={onMoveForms}
        />
      )}
    </Column>
  );
}
