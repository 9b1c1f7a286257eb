import { entitledDaysSchema, entitlementEndpoints, maxEntitledDays, type YearOpening } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DaysField } from '@/components/admin/days-field';
import {
  Button,
  Card,
  ConfirmSheet,
  FieldFrame,
  FilterPills,
  goBack,
  InlineNotice,
  InnerScreen,
  OfflineNotice,
  ResourceState,
  RuledRow,
  Section,
  showToast,
  ToggleRow,
} from '@/components/ui';
import { useDebounced } from '@/hooks/use-debounced';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';
import { useChosenYear, useThisYear } from '@/hooks/use-year';

const copyFigures: (keyof YearOpening)[] = ['copied', 'alreadySet', 'withoutEntitlement'];
const carryFigures: (keyof YearOpening)[] = ['carriedPeople', 'carriedDays', 'heldDays'];

export function OpenYearScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const thisYear = useThisYear();
  const [year, setYear] = useChosenYear();
  const [carryForward, setCarryForward] = useState(false);
  const [typedLimit, setTypedLimit] = useState<number | undefined>();
  const [asking, setAsking] = useState(false);
  const settledLimit = useDebounced(typedLimit);
  const badLimit = carryForward && !entitledDaysSchema.optional().safeParse(typedLimit).success;
  const ready = !badLimit && Object.is(settledLimit, typedLimit);

  const input = { params: { year }, body: { carryForward, carryLimit: carryForward ? typedLimit : undefined } };
  const preview = useResource(entitlementEndpoints.previewOpening, ready ? input : null);
  const opening = useWrite(entitlementEndpoints.open);
  const plan = preview.data;
  const idle = plan?.copied === 0 && plan.carriedPeople === 0;
  const years = { year, previous: year - 1 };

  async function open(): Promise<void> {
    if (!(await opening.run(input)).ok) return;
    setAsking(false);
    showToast({ tone: 'success', title: t('entitlements.opening.done', years) });
    goBack();
  }

  const footer = (
    <>
      <OfflineNotice />
      {idle && (
        <InlineNotice
          tone="neutral"
          message={t(`entitlements.opening.${carryForward ? 'nothing' : 'nothingToCopy'}`, years)}
        />
      )}
      <Button
        label={t('entitlements.opening.action', years)}
        disabled={!online || !plan || idle}
        onPress={() => setAsking(true)}
      />
    </>
  );
  return (
    <InnerScreen title={t('entitlements.opening.title')} footer={footer}>
      <FieldFrame label={t('entitlements.opening.year')} hint={t('entitlements.opening.explanation', years)}>
        <FilterPills
          wrap
          label={t('entitlements.opening.year')}
          options={[thisYear, thisYear + 1].map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={setYear}
        />
      </FieldFrame>
      <ToggleRow
        label={t('entitlements.opening.carry')}
        hint={t('entitlements.opening.carryHint', years)}
        value={carryForward}
        onChange={setCarryForward}
      />
      {year > thisYear && (
        <InlineNotice
          tone={carryForward ? 'warning' : 'neutral'}
          message={t(`entitlements.opening.${carryForward ? 'early' : 'later'}`, years)}
        />
      )}
      {carryForward && (
        <DaysField
          label={t('entitlements.opening.limit')}
          placeholder={t('entitlements.opening.noLimit')}
          value={typedLimit}
          error={badLimit ? t('entitlements.badDays', { max: maxEntitledDays }) : null}
          onChange={setTypedLimit}
        />
      )}
      {!badLimit && (
        <Section title={t('entitlements.opening.preview')}>
          {plan ? (
            <Card flush>
              {[...copyFigures, ...(carryForward ? carryFigures : [])].map((name) => (
                <RuledRow key={name} label={t(`entitlements.opening.${name}`)} value={format.number(plan[name])} />
              ))}
            </Card>
          ) : (
            <ResourceState resource={preview} />
          )}
        </Section>
      )}
      <ConfirmSheet
        visible={asking}
        title={t('entitlements.opening.confirm', years)}
        message={
          plan?.carriedDays
            ? t('entitlements.opening.confirmCarry', { ...years, days: format.days(plan.carriedDays) })
            : t('entitlements.opening.explanation', years)
        }
        confirmLabel={t('entitlements.opening.action', years)}
        pending={opening.pending}
        error={opening.error}
        onConfirm={open}
        onClose={() => setAsking(false)}
      />
    </InnerScreen>
  );
}
