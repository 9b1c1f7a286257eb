import { chainEndpoints, routeOutcomes, type RouteOutcome, type Simulation, type StepRule } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlannedSteps } from '@/components/forms/planned-steps';
import {
  Card,
  EmptyState,
  IconTile,
  InlineNotice,
  PagedList,
  Row,
  RuledRow,
  Section,
  Text,
  Icon,
} from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { radii, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';
import { usePagedList } from '@/hooks/use-paged-list';

const outcomeLooks: Record<RouteOutcome, { name: IconName; tone: Tone }> = {
  clean: { name: 'check', tone: 'success' },
  skips: { name: 'redo', tone: 'neutral' },
  fallback: { name: 'alt-route', tone: 'info' },
  twice: { name: 'repeat', tone: 'warning' },
  nobody: { name: 'person-off', tone: 'danger' },
};

interface SimulationResultProps {
  simulation: Simulation;
  onList(outcome: RouteOutcome): void;
}

export function SimulationResult({ simulation, onList }: SimulationResultProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const { people, outcomes, stepReach, requestsTried } = simulation;
  const met = routeOutcomes.filter((outcome) => outcomes[outcome] > 0);

  return (
    <Section title={t('chains.review.everyone', { count: people })}>
      <View aria-hidden style={styles.bar}>
        {met.map((outcome) => (
          <View
            key={outcome}
            style={[styles.share, { flexGrow: outcomes[outcome], backgroundColor: colors[outcomeLooks[outcome].tone] }]}
          />
        ))}
      </View>
      <Card flush>
        {routeOutcomes.map((outcome) => {
          const anyone = met.includes(outcome);
          return (
            <RuledRow
              key={outcome}
              leading={<IconTile round size={32} {...outcomeLooks[outcome]} {...(!anyone && { tone: 'neutral' })} />}
              label={t(`chains.review.outcome.${outcome}`)}
              hint={anyone ? t(`chains.review.outcomeHint.${outcome}`) : null}
              trailing={
                <Row gap="xs">
                  <Text weight="semibold" color={anyone ? 'text' : 'muted'}>
                    {format.number(outcomes[outcome])}
                  </Text>
                  <View style={styles.chevron}>{anyone && <Icon name="chevron-right" />}</View>
                </Row>
              }
              onPress={anyone ? () => onList(outcome) : undefined}
            />
          );
        })}
      </Card>
      {requestsTried > 1 && (
        <Text variant="caption" color="muted">
          {t('chains.review.worstCase', { count: requestsTried })}
        </Text>
      )}
      {people > 0 &&
        stepReach.map(
          (reach, index) =>
            reach === 0 && (
              <InlineNotice
                key={index}
                tone="warning"
                message={t('chains.review.unreached', { position: index + 1 })}
              />
            ),
        )}
    </Section>
  );
}

interface SimulatedPeopleProps {
  formTypeId: string;
  steps: StepRule[];
  outcome: RouteOutcome;
}

export function SimulatedPeople({ formTypeId, steps, outcome }: SimulatedPeopleProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const list = usePagedList(chainEndpoints.simulatedPeople, { params: { id: formTypeId }, body: { steps, outcome } });
  return (
    <PagedList
      list={list}
      empty={<EmptyState icon="people-outline" title={t('chains.review.nobodyListed')} />}
      renderItem={({ displayName, unitName, example, route }) => {
        const request =
          example &&
          t('chains.review.example', {
            type: t(`words.leaveType.${example.leaveType}`),
            days: format.days(example.workingDays),
          });
        return (
          <Card>
            <View>
              <Text variant="heading">{displayName}</Text>
              {(unitName ?? request) && (
                <Text variant="small" color="muted">
                  {[unitName, request].filter(Boolean).join(' · ')}
                </Text>
              )}
            </View>
            <PlannedSteps steps={route} />
          </Card>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  // One person in a hundred thousand must still show.
  share: { minWidth: 6 },
  chevron: { width: 20 },
});
