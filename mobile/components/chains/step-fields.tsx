import {
  leaveTypes,
  resolvers,
  stepRoles,
  tidyStep,
  type FormKind,
  type LeaveType,
  type StepCondition,
} from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColleagueField } from '@/components/admin/colleague-field';
import { DaysField } from '@/components/admin/days-field';
import { Button, Column, FieldFrame, FilterPills, Pill, Text } from '@/components/ui';
import { UnitField } from '@/components/units/unit-picker';
import { space } from '@/constants/theme';
import { faultsOf, type DraftStep } from '@/lib/chain-draft';

interface StepFieldsProps {
  kind: FormKind;
  step: DraftStep;
  onChange(changes: Partial<DraftStep>, typedInto?: string): void;
}

export function StepFields({ kind, step, onChange }: StepFieldsProps): ReactElement {
  const { t } = useTranslation();
  const faults = faultsOf(step);
  const [conditional, setConditional] = useState(false);
  // Once shown they stay, so that clearing the last one does not take its field away.
  if (!conditional && tidyStep(step).when) setConditional(true);

  return (
    <Column>
      <FieldFrame label={t('chains.step.who')} hint={t(`chains.step.hints.${step.resolver}`)}>
        <FilterPills
          wrap
          label={t('chains.step.who')}
          options={resolvers.map((value) => ({ value, label: t(`words.resolver.${value}`) }))}
          value={step.resolver}
          onChange={(resolver) => onChange({ resolver, roleName: step.roleName ?? 'hr' })}
        />
      </FieldFrame>
      {step.resolver === 'role' && (
        <FieldFrame label={t('chains.step.role')}>
          <FilterPills
            wrap
            label={t('chains.step.role')}
            options={stepRoles.map((value) => ({ value, label: t(`words.role.${value}`) }))}
            value={step.roleName}
            onChange={(roleName) => onChange({ roleName })}
          />
        </FieldFrame>
      )}
      {step.resolver === 'user' && (
        <ColleagueField
          label={t('chains.step.person')}
          value={step.userName}
          error={faults.person && t(`chains.fault.${faults.person}`)}
          onPick={({ id, displayName }) => onChange({ userId: id, userName: displayName, userInactive: false })}
        />
      )}

      {conditional ? (
        <ConditionFields kind={kind} step={step} onChange={onChange} />
      ) : (
        <Button
          compact
          variant="outline"
          tone="info"
          icon="filter-list"
          label={t('chains.step.addConditions')}
          onPress={() => setConditional(true)}
        />
      )}
    </Column>
  );
}

function ConditionFields({ kind, step, onChange }: StepFieldsProps): ReactElement {
  const { t } = useTranslation();
  const faults = faultsOf(step);
  const { leaveTypes: chosenTypes = [], minDays, unitId } = step.when ?? {};
  const withCondition = (condition: StepCondition): Partial<DraftStep> => ({ when: { ...step.when, ...condition } });

  function toggleType(type: LeaveType): void {
    const next = leaveTypes.filter((other) => chosenTypes.includes(other) !== (other === type));
    onChange(withCondition({ leaveTypes: next.length > 0 ? next : undefined }));
  }

  return (
    <Column>
      <View>
        <Text weight="semibold">{t('chains.step.conditions')}</Text>
        <Text variant="caption" color="muted">
          {t('chains.step.conditionsHint')}
        </Text>
      </View>
      {kind === 'leave' && (
        <>
          <FieldFrame label={t('chains.step.leaveTypes')}>
            <View role="group" aria-label={t('chains.step.leaveTypes')} style={styles.pills}>
              {leaveTypes.map((type) => (
                <Pill
                  key={type}
                  label={t(`words.leaveType.${type}`)}
                  selected={chosenTypes.includes(type)}
                  onPress={() => toggleType(type)}
                />
              ))}
            </View>
          </FieldFrame>
          <DaysField
            label={t('chains.step.minDays')}
            placeholder={t('chains.step.anyLength')}
            value={minDays}
            error={faults.minDays && t(`chains.fault.${faults.minDays}`)}
            onChange={(days) => onChange(withCondition({ minDays: days }), 'minDays')}
          />
        </>
      )}
      <UnitField
        label={t('chains.step.unit')}
        noneLabel={t('chains.step.anyUnit')}
        value={unitId ? { id: unitId, name: step.unitName ?? '' } : null}
        error={faults.unit && t(`chains.fault.${faults.unit}`)}
        onChange={(unit) =>
          onChange({ ...withCondition({ unitId: unit?.id }), unitName: unit?.name ?? null, unitGone: false })
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
