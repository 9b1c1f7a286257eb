import {
  attentionKinds,
  formEndpoints,
  formKinds,
  formStatuses,
  oversightEndpoints,
  type FormKind,
  type FormRow,
} from '@hr-approval/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fact } from '@/components/decisions/decision-facts';
import { FormSummary } from '@/components/decisions/form-summary';
import {
  Card,
  EmptyState,
  FilterPills,
  InnerScreen,
  PagedList,
  Pill,
  SearchField,
  StatusTag,
  Text,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useDebounced } from '@/hooks/use-debounced';
import { useFormat } from '@/hooks/use-format';
import { usePagedList } from '@/hooks/use-paged-list';
import { useResource } from '@/hooks/use-resource';
import { formAge, formStep, joinFacts } from '@/lib/form-text';
import { stepApprovers } from '@/lib/step-text';

// A draft is its requester's alone.
const statuses = formStatuses.filter((status) => status !== 'draft');

export function AllFormsScreen(): ReactElement {
  const { t } = useTranslation();
  const linked = useLocalSearchParams();
  const [attention, setAttention] = useState(attentionKinds.find((name) => name === linked.attention));
  const [status, setStatus] = useState(statuses.find((name) => name === linked.status));
  const [kind, setKind] = useState(formKinds.find((name) => name === linked.kind));
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const list = usePagedList(formEndpoints.list, { query: { all: '1', attention, status, kind, q } });
  const counts = useResource(oversightEndpoints.overview, {}).data?.forms;
  const troubles = attentionKinds.filter((name) => name === attention || counts?.[name]);

  function clear(): void {
    setAttention(undefined);
    setStatus(undefined);
    setKind(undefined);
    setText('');
  }

  const filters = (
    <>
      <SearchField value={text} onChangeText={setText} />
      <View>
        <FilterPills<FormKind | undefined>
          label={t('admin.forms.kind')}
          options={[
            { value: undefined, label: t('admin.forms.allKinds') },
            ...formKinds.map((value) => ({ value, label: t(`words.kind.${value}`) })),
          ]}
          value={kind}
          onChange={setKind}
        />
        <FilterPills<typeof status>
          label={t('admin.forms.status')}
          options={[
            { value: undefined, label: t('admin.forms.anyStatus') },
            ...statuses.map((value) => ({ value, label: t(`words.status.${value}`) })),
          ]}
          value={status}
          onChange={setStatus}
        />
        <View role="group" aria-label={t('admin.attention.title')} style={styles.attention}>
          {troubles.map((name) => (
            <Pill
              key={name}
              label={t(`admin.forms.attention.${name}`)}
              selected={name === attention}
              onPress={() => setAttention(name === attention ? undefined : name)}
            />
          ))}
        </View>
      </View>
    </>
  );
  const empty =
    attention || status || kind || q ? (
      <EmptyState
        icon="search-off"
        title={t('admin.forms.noneFiltered')}
        action={{ label: t('admin.forms.clearFilters'), onPress: clear }}
      />
    ) : (
      <EmptyState icon="folder-open" title={t('admin.forms.empty')} message={t('admin.forms.emptyHint')} />
    );

  return (
    <InnerScreen scroll={false} title={t('admin.tiles.forms')}>
      <PagedList list={list} header={filters} empty={empty} renderItem={(row) => <FormCard row={row} />} />
    </InnerScreen>
  );
}

function FormCard({ row }: { row: FormRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { currentApprovers: approvers = [] } = row;
  return (
    <Card testID="any-form" onPress={() => router.push(`/form/${row.id}`)}>
      <FormSummary form={row} status={<StatusTag status={row.status} />}>
        <Text variant="caption" color="muted">
          {joinFacts(formAge(t, format, row), formStep(t, row))}
        </Text>
        {approvers.length > 0 && (
          <Fact
            icon="hourglass-empty"
            text={t('timeline.waitingFor', { names: stepApprovers(t, { approvers, skipped: false }) })}
          />
        )}
        {row.flags.map((flag) => (
          <Fact key={flag} icon="warning-amber" tone="warning" text={t(`detail.flag.${flag}`)} />
        ))}
        {row.correction && <Fact icon="edit" text={t(`detail.correction.${row.correction}`)} />}
      </FormSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  attention: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
