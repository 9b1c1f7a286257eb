import { unitEndpoints, unitNameSchema, type UnitNode, type UnitRef } from '@hr-approval/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ConfirmSheet, InlineNotice, OfflineNotice, showToast, TextField } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { useResource } from '@/hooks/use-resource';
import { useWrite, type Write, type WriteOutcome } from '@/hooks/use-write';

import { UnitField } from './unit-picker';

interface UnitDraft {
  name: string;
  parent: UnitRef | null;
}

interface UnitSheetProps {
  title: string;
  draft: UnitDraft;
  onEdit(edit: Partial<UnitDraft>): void;
  outside?: string;
  write: Omit<Write<never, unknown>, 'run'>;
  onSave(): Promise<WriteOutcome<unknown>>;
  onClose(): void;
  children?: ReactNode;
}

function UnitSheet({ title, draft, onEdit, outside, write, onSave, onClose, children }: UnitSheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [tried, setTried] = useState(false);
  const named = unitNameSchema.safeParse(draft.name).success;
  const taken = write.error?.code === 'name_taken';

  const edit = (change: Partial<UnitDraft>): void => {
    write.clearError();
    onEdit(change);
  };
  async function save(): Promise<void> {
    setTried(true);
    if (!named || !(await onSave()).ok) return;
    showToast({ tone: 'success', title: t('common.saved') });
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={title}
      confirmLabel={t('common.save')}
      disabled={!online}
      pending={write.pending}
      error={taken || write.error?.code === 'version_conflict' ? null : write.error}
      onConfirm={save}
      onClose={onClose}
    >
      <Column>
        <TextField
          label={t('units.name')}
          maxLength={unitNameSchema.maxLength ?? undefined}
          value={draft.name}
          error={taken ? t('units.nameTaken') : tried && !named ? t('units.nameMissing') : null}
          onChangeText={(name) => edit({ name })}
          onSubmitEditing={save}
        />
        <UnitField
          label={t('units.parent')}
          noneLabel={t('units.topLevel')}
          outside={outside}
          value={draft.parent}
          onChange={(parent) => edit({ parent })}
        />
        {children}
        <OfflineNotice />
      </Column>
    </ConfirmSheet>
  );
}

export function NewUnitSheet({ parent, onClose }: { parent: UnitRef | null; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<UnitDraft>({ name: '', parent });
  const write = useWrite(unitEndpoints.create);
  return (
    <UnitSheet
      title={t('units.add')}
      draft={draft}
      onEdit={(edit) => setDraft({ ...draft, ...edit })}
      write={write}
      onSave={() => write.run({ body: { name: draft.name, parentUnitId: draft.parent?.id } })}
      onClose={onClose}
    />
  );
}

export function EditUnitSheet(props: { unit: UnitNode; onDelete(): void; onClose(): void }): ReactElement {
  const { unit, onDelete, onClose } = props;
  const { t } = useTranslation();
  const params = { id: unit.id };
  const [edits, setEdits] = useState<Partial<UnitDraft>>({});
  const write = useWrite(unitEndpoints.update);

  // A newer version is merged under the edits, and always shown before Save sends it.
  const latest = useResource(unitEndpoints.get, { params }).data;
  const { name, parentUnitId, parentName, version } = latest && latest.version > unit.version ? latest : unit;
  const draft = { name, parent: parentUnitId ? { id: parentUnitId, name: parentName ?? '' } : null, ...edits };
  const newParentId = draft.parent?.id ?? null;

  return (
    <UnitSheet
      title={t('units.edit')}
      draft={draft}
      onEdit={(edit) => setEdits({ ...edits, ...edit })}
      outside={unit.id}
      write={write}
      onSave={() => write.run({ params, body: { name: draft.name, parentUnitId: newParentId, version } })}
      onClose={onClose}
    >
      {version !== unit.version && (
        <InlineNotice
          tone="warning"
          message={t('units.conflict', { name, parent: parentName ?? t('units.topLevel') })}
        />
      )}
      {newParentId !== parentUnitId && (
        <InlineNotice title={t('units.moveEffect', { count: unit.headCount })} message={t('units.moveNote')} />
      )}
      <Button variant="plain" tone="danger" icon="delete-outline" label={t('units.delete')} onPress={onDelete} />
    </UnitSheet>
  );
}
