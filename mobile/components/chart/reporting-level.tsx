import type { peopleEndpoints, TeamMember } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, PagedList, Tag, Text } from '@/components/ui';
import { useChartLevel } from '@/hooks/use-chart-level';
import type { DrillDown } from '@/hooks/use-drill-down';
import { useFormat } from '@/hooks/use-format';

import { NodeCard } from './node-card';
import { Trail } from './trail';

interface ReportingLevelProps {
  endpoint: typeof peopleEndpoints.chart | typeof peopleEndpoints.team;
  top: string;
  drill: DrillDown;
  /** For administrators. */
  onEdit?(userId: string): void;
}

/** One manager's reports, under the way down to them. */
export function ReportingLevel({ endpoint, top, drill, onEdit }: ReportingLevelProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { level, list, isNested } = useChartLevel(endpoint, drill.id, (managerId) => ({ query: { managerId } }));

  const renderMember = (member: TeamMember): ReactElement => {
    const { id, displayName: name, teamSize, active, awayUntil } = member;
    const away = awayUntil && t('people.chart.awayUntil', { date: format.shortDate(awayUntil) });
    return (
      <NodeCard
        leading={<Avatar name={name} tone={active ? 'brand' : 'neutral'} />}
        title={name}
        detail={member.unitName}
        headCount={teamSize || undefined}
        waitingForms={member.waitingForms}
        tags={[
          ...(active ? [] : [<Tag key="inactive" tone="danger" icon="block" label={t('people.inactive')} />]),
          ...(away ? [<Tag key="away" tone="warning" icon="event-busy" label={away} />] : []),
        ]}
        nested={isNested(member)}
        onOpen={teamSize > 0 ? () => drill.open(id) : undefined}
        onEdit={onEdit && (() => onEdit(id))}
      />
    );
  };

  const header = level && (
    <>
      <Trail
        top={top}
        steps={level.trail.map(({ id, displayName }) => ({ id, name: displayName }))}
        onOpen={drill.open}
      />
      {level.headCount > 0 && (
        <Text variant="small" color="muted">
          {t('people.chart.total', { count: level.headCount })}
        </Text>
      )}
    </>
  );
  return (
    <PagedList
      key={drill.id}
      list={list}
      header={header}
      empty={<EmptyState icon="groups" title={t('people.chart.noReports')} message={t('people.chart.noReportsHint')} />}
      renderItem={renderMember}
    />
  );
}
