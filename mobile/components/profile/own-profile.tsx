import { formEndpoints, profileEndpoints, type Language } from '@hr-approval/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguagePills } from '@/components/shell/language-pills';
import { Avatar, Card, ConfirmSheet, Row, RuledRow, Section, showToast, TabScreen, Text } from '@/components/ui';
import { useProblemText } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useWrite } from '@/hooks/use-write';
import { pushChannel } from '@/lib/push-channel';
import { peekResource, putResource, refreshMounted } from '@/stores/cache-store';
import { useDraftStore } from '@/stores/draft-store';
import { signOut } from '@/stores/session-store';

import { BalanceCard } from './balance-card';

export function OwnProfile(): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const me = useMe();
  const hasLocalDrafts = useDraftStore((state) => Object.keys(state.drafts).length > 0);
  const setLocale = useWrite(profileEndpoints.setLocale);
  const [signingOut, setSigningOut] = useState(false);

  async function changeLanguage(locale: Language): Promise<void> {
    const outcome = await setLocale.run({ body: { locale } });
    if (outcome.ok) putResource(profileEndpoints.me, {}, outcome.data);
    else if (outcome.error) showToast({ tone: 'danger', title: problemText(outcome.error) });
  }

  function sendTestNotification(): void {
    const newestForm = peekResource(formEndpoints.list, { query: { mine: '1' } })?.items[0];
    pushChannel.emit({ title: t('profile.testTitle'), formId: newestForm?.id ?? null });
  }

  return (
    <TabScreen title={t('common.tabs.profile')} onRefresh={refreshMounted}>
      <Row gap="lg">
        <Avatar name={me.displayName} size={60} />
        <View style={styles.names}>
          <Text variant="title">{me.displayName}</Text>
          <Text variant="small" color="muted">
            {me.roles.map((role) => t(`words.role.${role}`)).join(' · ')}
          </Text>
        </View>
      </Row>
      <BalanceCard />
      <Card flush>
        <RuledRow label={t('profile.organisation')} value={me.organisation.name} />
        <RuledRow label={t('profile.unit')} value={me.unit?.name ?? t('common.none')} />
        <RuledRow label={t('profile.manager')} value={me.manager?.displayName ?? t('common.none')} />
        <RuledRow label={t('profile.login')} value={me.login} />
      </Card>
      <Card flush>
        {me.hasReports && <RuledRow icon="groups" label={t('profile.team')} onPress={() => router.push('/team')} />}
        <RuledRow
          icon="swap-horiz"
          label={t('profile.standIns')}
          hint={t('profile.standInsHint')}
          onPress={() => router.push('/stand-ins')}
        />
      </Card>
      <Section title={t('signIn.language')}>
        <LanguagePills onChange={changeLanguage} />
      </Section>
      <Card flush>
        <RuledRow icon="notifications-none" label={t('profile.test')} trailing={false} onPress={sendTestNotification} />
        <RuledRow danger icon="logout" label={t('profile.signOut')} onPress={() => setSigningOut(true)} />
      </Card>
      <ConfirmSheet
        visible={signingOut}
        tone="danger"
        title={t('profile.signOutTitle')}
        message={t(hasLocalDrafts ? 'profile.signOutWithDrafts' : 'profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        onConfirm={signOut}
        onClose={() => setSigningOut(false)}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1, gap: 2 },
});
