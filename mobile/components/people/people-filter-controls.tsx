import { personGaps, signInStates } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, FieldFrame, FilterPills, Row, Sheet, type Choice } from '@/components/ui';
import { UnitField } from '@/components/units/unit-picker';
import { noPeopleFilters, type PeopleFilters } from '@/lib/people-filters';

import { PersonField } from './person-field';

interface FilterProps {
  filters: PeopleFilters;
  onChange(filters: PeopleFilters): void;
}

const statuses = ['active', 'inactive', 'all'] as const;

export function PeopleFilterSheet(props: FilterProps & { visible: boolean; onClose(): void }): ReactElement {
  const { visible, filters, onChange, onClose } = props;
  const { t } = useTranslation();
  const set = (more: Partial<PeopleFilters>): void => onChange({ ...filters, ...more });
  const any = { value: undefined, label: t('common.all') };
  const pills = (key: keyof PeopleFilters, label: string, options: Choice<unknown>[]): ReactElement => (
    <FieldFrame label={label}>
      <FilterPills
        wrap
        label={label}
        options={options}
        value={filters[key]}
        onChange={(value) => set({ [key]: value })}
      />
    </FieldFrame>
  );
  const statusChoices = statuses.map((value) => ({ value, label: t(`people.filters.statuses.${value}`) }));
  const gapChoices = personGaps.map((value) => ({ value, label: t(`people.filters.gaps.${value}`) }));
  const signInChoices = signInStates.map((value) => ({ value, label: t(`people.signIn.states.${value}`) }));
  const footer = (
    <Row wrap>
      <Button grow variant="soft" tone="neutral" label={t('common.clear')} onPress={() => onChange(noPeopleFilters)} />
      <Button grow label={t('common.done')} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet visible={visible} title={t('people.filters.title')} onClose={onClose} footer={footer}>
      <Column>
        {pills('status', t('people.filters.status'), statusChoices)}
        {pills('gap', t('people.filters.gap'), [any, ...gapChoices])}
        {pills('signIn', t('people.signIn.title'), [any, ...signInChoices])}
        <UnitField
          label={t('units.field')}
          noneLabel={t('units.top')}
          value={filters.unit ?? null}
          onChange={(unit) => set({ unit: unit ?? undefined })}
        />
        <PersonField
          label={t('people.manager')}
          noneLabel={t('people.filters.anyManager')}
          value={filters.manager ?? null}
          onChange={(manager) => set({ manager: manager ?? undefined })}
        />
      </Column>
    </Sheet>
  );
}

/** The filters that are on, each as a button that takes it off. */
export function AppliedFilters({ filters, onChange }: FilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, gap, signIn, unit, manager } = filters;
  const labels: Record<keyof PeopleFilters, string | false | undefined> = {
    status: status !== 'active' && t(`people.filters.statuses.${status}`),
    gap: gap && t(`people.filters.gaps.${gap}`),
    signIn: signIn && t(`people.signIn.states.${signIn}`),
    unit: unit?.name,
    manager: manager && t('people.reportsTo', { name: manager.displayName }),
  };
  const applied = (Object.keys(labels) as (keyof PeopleFilters)[]).filter((key) => labels[key]);
  if (applied.length === 0) return null;
  return (
    <Row wrap>
      {applied.map((key) => (
        <Button
          key={key}
          compact
          variant="soft"
          icon="close"
          label={String(labels[key])}
          accessibilityLabel={t('people.filters.remove', { label: labels[key] })}
          style={styles.applied}
          onPress={() => onChange({ ...filters, [key]: noPeopleFilters[key] })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  applied: { maxWidth: '100%' },
});
