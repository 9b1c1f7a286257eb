import { notificationEndpoints, profileEndpoints, type Notice, type NotificationKind } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, EmptyState, IconButton, IconTile, PagedList, showToast, TabScreen, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { radii, space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormat, useProblemText } from '@/hooks/use-format';
import { usePagedList } from '@/hooks/use-paged-list';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';
import { pushChannel } from '@/lib/push-channel';

const looks: Record<NotificationKind, [IconName, Tone]> = {
  waiting: ['inbox', 'brand'],
  reminder: ['alarm', 'brand'],
  approved: ['check', 'success'],
  rejected: ['close', 'danger'],
  returned: ['undo', 'warning'],
  corrected: ['edit-calendar', 'warning'],
  needs_approver: ['person-off', 'danger'],
  uncovered: ['person-off', 'warning'],
  about_you: ['gavel', 'info'],
  cover_given: ['swap-horiz', 'info'],
  sign_in_reset: ['lock-reset', 'warning'],
};

export function NotificationHistory(): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const list = usePagedList(notificationEndpoints.list, {});
  const unread = useResource(profileEndpoints.counts, {}).data?.unreadNotifications;
  const markRead = useWrite(notificationEndpoints.markRead);

  async function markAllRead(): Promise<void> {
    const outcome = await markRead.run({ body: {} });
    if (!outcome.ok && outcome.error) showToast({ tone: 'danger', title: problemText(outcome.error) });
  }

  return (
    <TabScreen
      scroll={false}
      title={t('common.tabs.notifications')}
      actions={
        unread ? <IconButton icon="done-all" color="brand" label={t('notices.markAll')} onPress={markAllRead} /> : null
      }
    >
      <PagedList
        list={list}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={<EmptyState icon="notifications-none" title={t('notices.empty')} message={t('notices.emptyHint')} />}
      />
    </TabScreen>
  );
}

function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const [icon, tone] = looks[notice.kind];
  const when = format.ago(notice.at);
  return (
    <Card
      accessibilityLabel={[!notice.read && t('notices.unread'), notice.title, when].filter(Boolean).join(', ')}
      onPress={() => pushChannel.open(notice)}
      style={!notice.read && { backgroundColor: colors.soft.brand, borderColor: 'transparent' }}
      contentStyle={styles.card}
    >
      <IconTile round name={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="small" weight={notice.read ? 'regular' : 'semibold'}>
          {notice.title}
        </Text>
        <Text variant="caption" color="secondary">
          {when}
        </Text>
      </View>
      {!notice.read && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1, gap: 2 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
