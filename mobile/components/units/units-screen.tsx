import { unitEndpoints, type UnitNode } from '@hr-approval/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NodeCard } from '@/components/chart/node-card';
import { Trail } from '@/components/chart/trail';
import { Card, EmptyState, IconButton, IconTile, InnerScreen, PagedList, RuledRow } from '@/components/ui';
import { useChartLevel } from '@/hooks/use-chart-level';
import { useDrillDown } from '@/hooks/use-drill-down';
import { useFormat } from '@/hooks/use-format';

import { DeleteUnitSheet } from './delete-unit-sheet';
import { EditUnitSheet, NewUnitSheet } from './unit-sheets';

type OpenSheet = { kind: 'new' } | { kind: 'edit' | 'delete'; unit: UnitNode };

export function UnitsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const drill = useDrillDown('parentId');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { level, list, isNested } = useChartLevel(unitEndpoints.level, drill.id, (parentId) => ({
    query: { parentId },
  }));
  const open = level?.trail.at(-1) ?? null;
  const close = (): void => setSheet(null);
  const add = { label: t(drill.id ? 'units.addUnder' : 'units.add'), onPress: () => setSheet({ kind: 'new' }) };

  const header = level && (
    <>
      <Trail top={t('units.top')} steps={level.trail} onOpen={drill.open} />
      {open && (
        <Card flush>
          <RuledRow
            icon="groups"
            label={t('units.members', { name: open.name })}
            hint={t('units.membersHere', { count: level.members })}
            onPress={() => router.push({ pathname: '/admin/people', params: { unitId: open.id, unitName: open.name } })}
          />
        </Card>
      )}
      {!open && level.members > 0 && list.items.length > 0 && (
        <Card flush>
          <RuledRow
            icon="person-search"
            label={t('units.unplaced')}
            value={format.number(level.members)}
            onPress={() => router.push({ pathname: '/admin/people', params: { filter: 'no_unit' } })}
          />
        </Card>
      )}
    </>
  );

  return (
    <InnerScreen
      scroll={false}
      title={t('units.title')}
      onBack={drill.back}
      actions={<IconButton filled icon="add" disabled={!level} {...add} />}
    >
      <PagedList
        key={drill.id}
        list={list}
        header={header}
        empty={
          <EmptyState
            icon="domain"
            title={t(open ? 'units.noSubUnits' : 'units.emptyTitle')}
            message={open ? undefined : t('units.emptyMessage')}
            action={add}
          />
        }
        renderItem={(unit) => (
          <NodeCard
            leading={<IconTile name="domain" size={40} />}
            title={unit.name}
            detail={unit.subUnits > 0 ? t('units.subUnits', { count: unit.subUnits }) : null}
            headCount={unit.headCount}
            waitingForms={unit.waitingForms}
            nested={isNested(unit)}
            onOpen={() => drill.open(unit.id)}
            onEdit={() => setSheet({ kind: 'edit', unit })}
          />
        )}
      />
      {sheet?.kind === 'new' && <NewUnitSheet parent={open} onClose={close} />}
      {sheet?.kind === 'edit' && (
        <EditUnitSheet unit={sheet.unit} onDelete={() => setSheet({ ...sheet, kind: 'delete' })} onClose={close} />
      )}
      {sheet?.kind === 'delete' && <DeleteUnitSheet unit={sheet.unit} onClose={close} />}
    </InnerScreen>
  );
}
