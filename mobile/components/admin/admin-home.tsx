import { oversightEndpoints, type Overview } from '@hr-approval/core';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Card,
  FailureNotice,
  IconTile,
  InlineNotice,
  LoadingState,
  RuledRow,
  Section,
  TabScreen,
  Text,
} from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';
import { useMe } from '@/hooks/use-me';
import { useResource } from '@/hooks/use-resource';
import { attentionTasks, setUpTasks, type AdminTask } from '@/lib/admin-tasks';

const tiles = [
  { name: 'chains', icon: 'low-priority', href: '/admin/chains' },
  { name: 'forms', icon: 'folder-open', href: '/admin/forms' },
  { name: 'people', icon: 'people-outline', href: '/admin/people' },
  { name: 'invite', icon: 'person-add-alt', href: '/admin/people/new' },
  { name: 'chart', icon: 'account-tree', href: '/admin/chart' },
  { name: 'units', icon: 'domain', href: '/admin/units' },
  { name: 'entitlements', icon: 'beach-access', href: '/admin/entitlements' },
  { name: 'holidays', icon: 'event', href: '/admin/holidays' },
  { name: 'import', icon: 'upload-file', href: '/admin/import' },
  { name: 'payroll', icon: 'request-quote', href: '/admin/payroll' },
  { name: 'settings', icon: 'tune', href: '/admin/settings' },
  { name: 'audit', icon: 'history', href: '/admin/audit' },
] as const satisfies { name: string; icon: IconName; href: Href }[];

/** Fits the longest word of a label. Two tiles share a row on a small phone, unless its text is enlarged. */
const tileWidth = 132;

export function AdminHome(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMe();
  const tile = { flexGrow: 1, flexBasis: tileWidth * useWindowDimensions().fontScale };
  const overview = useResource(oversightEndpoints.overview, {});
  return (
    <TabScreen title={t('common.tabs.admin')} subtitle={organisation.name} onRefresh={overview.refresh}>
      <FailureNotice error={overview.error} onRetry={overview.refresh} />
      {overview.loading && <LoadingState small />}
      {overview.data && <Tasks overview={overview.data} />}
      <Section title={t('admin.tiles.title')}>
        <View style={styles.grid}>
          {tiles.map(({ name, icon, href }) => (
            <Card key={name} style={tile} contentStyle={styles.tileContent} onPress={() => router.push(href)}>
              <IconTile name={icon} size={40} />
              <Text weight="semibold">{t(`admin.tiles.${name}`)}</Text>
            </Card>
          ))}
        </View>
      </Section>
    </TabScreen>
  );
}

function Tasks({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const setUp = setUpTasks(t, overview);
  const done = setUp.filter((task) => task.done).length;
  if (!overview.inUse && done < setUp.length) {
    const progress = (
      <Text variant="small" color="muted">
        {t('admin.setUp.progress', { done, total: setUp.length })}
      </Text>
    );
    return (
      <Section title={t('admin.setUp.title')} action={progress}>
        <TaskRows tasks={setUp.map((task) => ({ ...task, tone: 'brand' }))} />
      </Section>
    );
  }

  const tasks = attentionTasks(t, overview);
  if (tasks.length === 0) return <InlineNotice tone="success" title={t('admin.attention.clear')} />;
  return (
    <Section title={t('admin.attention.title')}>
      <TaskRows tasks={tasks} />
    </Section>
  );
}

function TaskRows({ tasks }: { tasks: AdminTask[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush>
      {tasks.map(({ title, hint, icon, tone, href, done }) => (
        <RuledRow
          key={title + hint}
          label={title}
          hint={done ? t('admin.setUp.done') : hint}
          leading={<IconTile round size={36} name={done ? 'check' : icon} tone={done ? 'success' : tone} />}
          onPress={() => router.push(href)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tileContent: { padding: space.md },
});
