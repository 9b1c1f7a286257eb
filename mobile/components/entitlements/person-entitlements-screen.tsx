import { entitlementEndpoints, type Entitlement, type EntitlementInput } from '@hr-approval/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, InnerScreen, LabelledValue, ResourceState, Row, showToast, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';
import { useThisYear } from '@/hooks/use-year';

import { EntitlementSheet } from './entitlement-sheet';

export function PersonEntitlementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId: id } = useLocalSearchParams<{ userId: string }>();
  const thisYear = useThisYear();
  const balances = useResource(entitlementEndpoints.ofUser, { params: { id } });
  const { user, items = [] } = balances.data ?? {};
  const years = new Set([thisYear, thisYear + 1, ...items.map(({ year }) => year), thisYear - 1]);
  return (
    <InnerScreen title={t('admin.tiles.entitlements')} subtitle={user?.displayName} onRefresh={balances.refresh}>
      {user ? (
        [...years].map((year) => (
          <YearCard
            key={year}
            userId={id}
            name={user.displayName}
            year={year}
            entitlement={items.find((item) => item.year === year)}
          />
        ))
      ) : (
        <ResourceState resource={balances} />
      )}
    </InnerScreen>
  );
}

interface YearCardProps {
  userId: string;
  name: string;
  year: number;
  entitlement: Entitlement | undefined;
}

function YearCard({ userId, name, year, entitlement }: YearCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const saving = useWrite(entitlementEndpoints.set);
  const carried = Boolean(entitlement?.carriedIn || entitlement?.carriedOut);

  async function save(body: EntitlementInput): Promise<void> {
    if (!(await saving.run({ params: { id: userId, year }, body })).ok) return;
    setEditing(false);
    showToast({ tone: 'success', title: t('common.saved') });
  }

  const figure = (label: 'entitled' | 'used' | 'base' | 'carriedIn' | 'carriedOut', days: number): ReactElement => (
    <LabelledValue label={t(`entitlements.person.${label}`)}>{format.days(days)}</LabelledValue>
  );
  return (
    <Card>
      <Row wrap style={styles.heading}>
        <Text variant="title">{year}</Text>
        {entitlement ? (
          <Tag
            tone="success"
            label={t('entitlements.person.left', {
              days: format.days(entitlement.annualEntitled - entitlement.annualUsed),
            })}
          />
        ) : (
          <Tag label={t('entitlements.person.notSet')} />
        )}
      </Row>
      {entitlement && (
        <Row wrap gap="xl">
          {figure('entitled', entitlement.annualEntitled)}
          {figure('used', entitlement.annualUsed)}
          {carried && figure('base', entitlement.base)}
          {entitlement.carriedIn > 0 && figure('carriedIn', entitlement.carriedIn)}
          {entitlement.carriedOut > 0 && figure('carriedOut', entitlement.carriedOut)}
        </Row>
      )}
      <Button
        compact
        variant="soft"
        icon="edit"
        label={t('entitlements.person.set', { year })}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <EntitlementSheet
          title={t('entitlements.person.set', { year })}
          message={name}
          days={entitlement?.annualEntitled}
          daysHint={carried ? t('entitlements.person.totalHint') : undefined}
          write={saving}
          onSave={save}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
