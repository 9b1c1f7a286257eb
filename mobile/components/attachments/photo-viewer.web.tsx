import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { palettes } from '@/constants/theme';

import type { PhotoViewerProps } from './photo-viewer-props';
import { ViewerHeader } from './viewer-header';

export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const { uri, name } = props.photo;
  return (
    <Modal aria-label={name} onRequestClose={props.onClose}>
      <View style={styles.backdrop}>
        <ViewerHeader {...props} />
        <Image source={{ uri }} accessibilityLabel={name} contentFit="contain" style={styles.photo} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palettes.dark.background },
  photo: { flex: 1 },
});
