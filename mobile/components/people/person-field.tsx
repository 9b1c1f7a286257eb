import { peopleEndpoints, type PersonRef } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PersonPicker, PressField, RuledRow } from '@/components/ui';

interface PersonFieldProps {
  label: string;
  /** Undefined is "not chosen yet", which reads as `keep.label`. */
  value: PersonRef | null | undefined;
  onChange(person: PersonRef | null): void;
  noneLabel: string;
  keep?: { label: string; onPress(): void };
  /** Offers only those who could manage all of these people without making a loop. */
  canManage?: string[];
  excludeIds?: string[];
  error?: string | null;
  hint?: string;
}

/** A field that opens a searchable sheet of active people. */
export function PersonField(props: PersonFieldProps): ReactElement {
  const { label, value, onChange, noneLabel, keep, canManage, excludeIds, error, hint } = props;
  const [open, setOpen] = useState(false);
  const choose = (choice: () => void): void => {
    choice();
    setOpen(false);
  };
  return (
    <>
      <PressField
        label={label}
        value={value?.displayName}
        placeholder={value === undefined ? keep?.label : noneLabel}
        error={error}
        hint={hint}
        onPress={() => setOpen(true)}
      />
      <PersonPicker
        visible={open}
        title={label}
        endpoint={peopleEndpoints.list}
        input={{ query: { status: 'active', canManage: canManage?.join() } }}
        excludeIds={excludeIds}
        describe={({ unitName, login }) => [unitName, login].filter(Boolean).join(' · ')}
        header={
          <View>
            {keep && <RuledRow icon="undo" label={keep.label} onPress={() => choose(keep.onPress)} />}
            <RuledRow icon="person-off" label={noneLabel} onPress={() => choose(() => onChange(null))} />
          </View>
        }
        onPick={({ id, displayName }) => onChange({ id, displayName })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
