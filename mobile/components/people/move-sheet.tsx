import { peopleEndpoints, type Person, type PersonRef, type UnitRef } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ConfirmSheet, InlineNotice, OfflineNotice, showToast } from '@/components/ui';
import { UnitField } from '@/components/units/unit-picker';
import { useOnline } from '@/hooks/use-online';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';
import type { Destination } from '@/lib/people-filters';

import { MoveEffectNotice } from './move-effect';
import { PersonField } from './person-field';

interface MoveSheetProps {
  people: Person[];
  /** Someone has changed since they were chosen. Resolves once `people` is up to date. */
  onStale(): Promise<unknown>;
  onMoved(to: Destination): void;
  onClose(): void;
}

export function MoveSheet({ people, onStale, onMoved, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [manager, setManager] = useState<PersonRef | null>();
  const [unit, setUnit] = useState<UnitRef | null>();
  const [moveForms, setMoveForms] = useState(false);
  const [reloading, setReloading] = useState(false);
  const write = useWrite(peopleEndpoints.move);

  const userIds = people.map(({ id }) => id);
  const destination = { managerId: manager && manager.id, unitId: unit && unit.id };
  const chosen = manager !== undefined || unit !== undefined;
  const preview = useResource(peopleEndpoints.previewMove, chosen ? { body: { userIds, ...destination } } : null);
  const conflict = write.error?.code === 'version_conflict';

  async function move(): Promise<void> {
    const versions = people.map(({ id, version }) => ({ id, version }));
    const outcome = await write.run({ body: { people: versions, ...destination, moveForms } });
    if (outcome.ok) {
      showToast({ tone: 'success', title: t('people.move.done', { count: outcome.data.people }) });
      onMoved({ manager, unit });
    } else if (outcome.error?.code === 'version_conflict') {
      setReloading(true);
      await onStale();
      setReloading(false);
    }
  }

  const names = people.slice(0, 3).map(({ displayName }) => displayName);
  return (
    <ConfirmSheet
      visible
      title={t('people.move.title', { count: people.length })}
      message={names.join(', ') + (people.length > names.length ? ', …' : '')}
      confirmLabel={t('people.move.confirm')}
      disabled={!online || !preview.data?.people}
      pending={write.pending || reloading}
      error={conflict ? null : write.error}
      onConfirm={move}
      onClose={onClose}
    >
      <Column>
        <PersonField
          label={t('people.move.manager')}
          noneLabel={t('people.noManager')}
          keep={{ label: t('people.move.keep'), onPress: () => setManager(undefined) }}
          canManage={userIds}
          value={manager}
          onChange={setManager}
        />
        <UnitField
          label={t('people.move.unit')}
          noneLabel={t('units.none')}
          keep={{ label: t('people.move.keep'), onPress: () => setUnit(undefined) }}
          value={unit}
          onChange={setUnit}
        />
        {conflict && <InlineNotice tone="warning" message={t('people.move.conflict')} />}
        {chosen && (
          <MoveEffectNotice
            preview={preview}
            managerChanges={manager !== undefined}
            moveForms={moveForms}
            onMoveForms={setMoveForms}
          />
        )}
        <OfflineNotice />
      </Column>
    </ConfirmSheet>
  );
}
