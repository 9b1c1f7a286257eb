import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useProblemText } from '@/hooks/use-format';
import type { Resource } from '@/hooks/use-resource';
import type { ApiFailure } from '@/lib/api-failure';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void; loading?: boolean };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} />
      <Text variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text color="muted" centered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="search-off" title={t('common.noMatches')} message={t('common.noMatchesHint')} />;
}

function ErrorState({ error, onRetry }: { error: ApiFailure; onRetry(): Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const [retrying, setRetrying] = useState(false);
  const retry = (): void => {
    setRetrying(true);
    void onRetry().finally(() => setRetrying(false));
  };
  return (
    <EmptyState
      icon={error.problem ? 'error-outline' : 'cloud-off'}
      title={t('common.loadFailed')}
      message={problemText(error)}
      action={error.retryable ? { label: t('common.retry'), onPress: retry, loading: retrying } : undefined}
    />
  );
}

export function LoadingState({ small }: { small?: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={small ? styles.small : styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} size={small ? 'small' : 'large'} color={colors.accent} />
    </View>
  );
}

/** Stands in for a resource that has no data yet: its error with a retry, or else a spinner. */
export function ResourceState({ resource }: { resource: Pick<Resource<unknown>, 'error' | 'refresh'> }): ReactElement {
  return resource.error ? <ErrorState error={resource.error} onRetry={resource.refresh} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xxl },
  small: { padding: space.lg },
  action: { marginTop: space.md, paddingHorizontal: space.sm },
});
