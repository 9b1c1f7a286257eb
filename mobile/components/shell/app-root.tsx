import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, loadIconFont, ToastHost } from '@/components/ui';
import { useAppLanguage } from '@/hooks/use-app-language';
import { useColors } from '@/hooks/use-colors';
import { watchConnection } from '@/stores/connection-store';
import { restoreSession, useSessionStore } from '@/stores/session-store';

import { AppTheme } from './app-theme';
import { BackgroundWork } from './background-work';
import { LinkHolder } from './link-holder';
import { MembersOnly } from './members-only';
import { OfflineBanner } from './offline-banner';

const publicRoutes = ['sign-in', 'signed-in'];

export function AppRoot(): ReactElement | null {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const starting = useSessionStore((state) => state.status === 'starting');

  const owner = useSessionStore((state) => state.owner);

  useAppLanguage();
  useEffect(loadIconFont, []);
  useEffect(() => watchConnection(), []);
  useEffect(() => {
    if (starting) void restoreSession();
  }, [starting]);

  if (starting) return null;
  const frame = { backgroundColor: colors.background, paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <AppTheme>
      <ToastHost>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, frame]}>
          <OfflineBanner />
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) =>
              publicRoutes.includes(route.name) ? children : <MembersOnly>{children}</MembersOnly>
            }
          />
          <LinkHolder />
          {owner && <BackgroundWork key={owner} />}
        </KeyboardAvoidingView>
      </ToastHost>
    </AppTheme>
  );
}

// A browser never fetches a screen's file twice, and after an upgrade of the server the old file is gone.
const needsReload = (): boolean => Platform.OS === 'web' && navigator.onLine;

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="error-outline"
        title={t('common.crash.title')}
        message={`${t('common.crash.message')}\n\n${error.message}`}
        action={{ label: t('common.retry'), onPress: () => (needsReload() ? window.location.reload() : retry()) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
