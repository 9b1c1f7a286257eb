import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useOnline } from '@/hooks/use-online';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (useOnline()) return null;
  return (
    <Row role="alert" testID="offline-banner" style={[styles.banner, { backgroundColor: colors.soft.warning }]}>
      <Icon name="cloud-off" size={16} color="warning" />
      <Text variant="caption" weight="semibold" color="warning" style={styles.text}>
        {t('common.offlineBanner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.sm },
  text: { flexShrink: 1 },
});
