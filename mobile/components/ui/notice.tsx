import type { Problem } from '@hr-approval/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useProblemText } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useSpoken } from '@/hooks/use-spoken';
import { ApiFailure } from '@/lib/api-failure';

import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'info-outline',
  brand: 'info-outline',
  info: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface InlineNoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): void };
  dismiss?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function InlineNotice({
  tone = 'info',
  icon,
  title,
  message,
  action,
  dismiss,
  children,
}: InlineNoticeProps): ReactElement {
  const colors = useColors();
  useSpoken(tone === 'danger' ? message : null);
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: colors.soft[tone] }]}>
      <Icon name={icon ?? toneIcons[tone]} color={tone} />
      <View style={styles.body}>
        {title ? (
          <Text variant="small" weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
        {action && <Button {...action} compact variant="outline" tone={tone} style={styles.action} />}
      </View>
      {dismiss && (
        <View style={styles.dismiss}>
          <IconButton {...dismiss} icon="close" size={20} color={tone} />
        </View>
      )}
    </View>
  );
}

interface FailureNoticeProps {
  error: ApiFailure | Problem | null | undefined;
  /** Offered only when trying again could work. */
  onRetry?(): void;
}

export function FailureNotice({ error, onRetry }: FailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const problemText = useProblemText();
  if (!error) return null;
  const retry = onRetry && error instanceof ApiFailure && error.retryable;
  return (
    <InlineNotice
      tone="danger"
      message={problemText(error)}
      action={retry ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}

/** Says why the buttons beside it are disabled. Shows nothing while online. */
export function OfflineNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return <InlineNotice tone="neutral" icon="cloud-off" message={message ?? t('common.offlineAction')} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radii.md },
  body: { flex: 1, gap: space.xs },
  dismiss: { margin: -space.md, marginLeft: -space.sm },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});
