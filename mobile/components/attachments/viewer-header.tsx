import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '@/components/ui';
import { palettes, space } from '@/constants/theme';

import type { PhotoViewerProps } from './photo-viewer-props';

export function ViewerHeader({ photo, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: insets.top + space.xs }]}>
      <Text color="onFilled" weight="medium" numberOfLines={2} style={styles.name}>
        {photo.name}
      </Text>
      <IconButton icon="close" color="onFilled" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, padding: space.xs, backgroundColor: palettes.dark.scrim },
  name: { flex: 1 },
});
